import type { Work } from '@tercet/contract'

const invent = (work: Pick<Work, 'id' | 'medium' | 'title' | 'summary'> & Partial<Work>): Work => ({
	externalId: `stand-in:${work.id}`,
	year: 2021,
	runtimeMin: null,
	seasons: null,
	episodeMin: null,
	pages: null,
	genres: [],
	subcategories: [],
	tones: [],
	keywords: [],
	creators: [],
	cast: [],
	franchise: null,
	posterUrl: null,
	availability: null,
	...work
})

const availability: Work['availability'] = {
	state: 'available',
	country: 'US',
	asOf: '2027-01-04',
	offers: [
		{
			serviceId: 'lantern',
			serviceName: 'Lantern',
			logoUrl: null,
			type: 'flatrate',
			asOf: '2027-01-04'
		}
	]
}

export const film = invent({
	id: 'film',
	medium: 'film',
	title: 'The Night Ferry',
	runtimeMin: 98,
	genres: ['thriller', 'mystery'],
	subcategories: ['whodunit'],
	tones: ['tense', 'atmospheric'],
	keywords: ['sea', 'fog'],
	summary:
		'A purser counts one more passenger off the overnight boat than she counted on. By the return crossing she has worked out who it was, and they have worked out that she knows.',
	availability
})

const series = invent({
	id: 'series',
	medium: 'series',
	title: 'Lost Property',
	seasons: 2,
	episodeMin: 27,
	genres: ['comedy'],
	subcategories: ['workplace'],
	tones: ['warm', 'funny'],
	keywords: ['train', 'friendship'],
	summary:
		'The three clerks of a railway lost property office decide to return every item in person, beginning with an urn, a tuba and a wedding dress that nobody wants back.',
	availability
})

const book = invent({
	id: 'book',
	medium: 'book',
	title: 'A Map of Salt',
	pages: 284,
	genres: ['fantasy', 'adventure'],
	subcategories: ['quest'],
	tones: ['dreamlike'],
	keywords: ['desert', 'maps'],
	summary:
		'Sent to chart a sea that dried up overnight, a surveyor finds roads already laid across its bed, and milestones counting down to a city that is on no map.'
})

export const works = [film, series, book]
