import type { Genre } from '@tercet/contract'
import type { Art } from './design'

/** Each genre has its own motif, and genres that are adjacent in a grid differ in hue. */
export const GENRE_ART: Record<Genre, Art> = {
	action: { motif: 'storm', palette: 'ember' },
	adventure: { motif: 'mountains', palette: 'morning' },
	animation: { motif: 'balloon', palette: 'candy' },
	biography: { motif: 'profile', palette: 'parchment' },
	classics: { motif: 'portrait', palette: 'velvet' },
	comedy: { motif: 'chatter', palette: 'butter' },
	comics: { motif: 'burst', palette: 'cobalt' },
	crime: { motif: 'fedora', palette: 'petrol' },
	documentary: { motif: 'globe', palette: 'glacier' },
	drama: { motif: 'umbrella', palette: 'harbour' },
	family: { motif: 'kite', palette: 'lagoon' },
	fantasy: { motif: 'castle', palette: 'violet' },
	history: { motif: 'columns', palette: 'sand' },
	horror: { motif: 'skull', palette: 'blood' },
	music: { motif: 'record', palette: 'tangerine' },
	mystery: { motif: 'keyhole', palette: 'fir' },
	nonfiction: { motif: 'book', palette: 'coral' },
	poetry: { motif: 'quill', palette: 'lilac' },
	reality: { motif: 'toast', palette: 'neon' },
	romance: { motif: 'hearts', palette: 'blush' },
	'science-fiction': { motif: 'planet', palette: 'abyss' },
	thriller: { motif: 'eye', palette: 'plum' },
	war: { motif: 'poppies', palette: 'olive' },
	western: { motif: 'mesas', palette: 'apricot' },
	'young-adult': { motif: 'paperPlane', palette: 'aurora' }
}
