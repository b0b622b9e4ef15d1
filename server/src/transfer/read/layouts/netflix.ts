import type { InteractionKind } from '@tercet/contract'
import { defineLayout, said, type Line } from '../layout.ts'
import { opinionOfStars } from '../opinions.ts'

const source = 'netflix'
const SHORTEST_PLAY_SECONDS = 5 * 60

const THUMBS = new Map<number, InteractionKind[]>([
	[1, ['dislike']],
	[2, ['like']],
	[3, ['like']]
])

const played = (duration: string, start: string): Line['says'] => {
	if (!/^\d+(:\d+){1,2}$/.test(duration)) return 'unreadable'
	const [hours = 0, minutes = 0, seconds = 0] = duration.split(':').map(Number)
	const isLongEnough = hours * 3600 + minutes * 60 + seconds >= SHORTEST_PLAY_SECONDS
	return isLongEnough ? said(['watched'], [start]) : 'too-short'
}

const activity = defineLayout({
	source,
	columns: ['Profile Name', 'Start Time', 'Duration', 'Title', 'Supplemental Video Type'],
	read: cell => ({
		profile: cell('Profile Name'),
		clue: { title: cell('Title'), naming: 'netflix-play' },
		says: /^(|n\/a)$/i.test(cell('Supplemental Video Type'))
			? played(cell('Duration'), cell('Start Time'))
			: 'supplemental'
	})
})

const ratings = defineLayout({
	source,
	columns: ['Profile Name', 'Title Name', 'Thumbs Value', 'Event Utc Ts'],
	optionalColumns: ['Star Value'],
	read: cell => {
		const stars = cell('Star Value')
		const opinion =
			THUMBS.get(Number(cell('Thumbs Value'))) ?? (Number(stars) > 0 && opinionOfStars(stars))
		return {
			profile: cell('Profile Name'),
			clue: { title: cell('Title Name'), naming: 'netflix-title' },
			says: opinion ? said(['watched', ...opinion], [cell('Event Utc Ts')]) : 'unrated'
		}
	}
})

const myList = defineLayout({
	source,
	columns: ['Profile Name', 'Title Name', 'Utc Title Add Date'],
	read: cell => ({
		profile: cell('Profile Name'),
		clue: { title: cell('Title Name'), naming: 'netflix-title' },
		says: said(['watchlist'], [cell('Utc Title Add Date')])
	})
})

const history = defineLayout({
	source,
	columns: ['Title', 'Date'],
	// Other apps' files have those two columns as well.
	foreignColumns: ['Year', 'Author', 'Authors', 'ISBN', 'Rating', 'Type', 'Status'],
	read: cell => ({
		clue: { title: cell('Title'), naming: 'netflix-play' },
		says: said(['watched'], [cell('Date')])
	})
})

export const NETFLIX = [activity, ratings, myList, history]
