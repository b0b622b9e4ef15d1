import type { Bulletin } from '@tercet/contract'
import { works } from '../works.ts'
import type { Canned } from './canned.ts'

const bulletin: Bulletin = {
	date: '2027-01-07',
	entries: works.map(work => ({
		medium: work.medium,
		state: 'ready',
		work,
		note: {
			text: `${work.title} sits squarely in a genre you chose.`,
			generated: true,
			editorName: null
		},
		score: {
			total: 0.72,
			genre: { value: 0.9, text: 'It is in one of your favourite genres.' },
			similarity: { value: 0.5, text: 'It shares a mood with works you liked.' },
			editor: { value: 0.6, text: 'It is well regarded.' }
		},
		onWatchlist: false,
		fromOtherServices: false,
		othersLeft: 3
	})),
	empty: []
}

export const bulletinReplies: Canned = {
	getBulletin: bulletin,
	markBulletinSeen: undefined,
	pickAnother: bulletin,
	pickFromOtherServices: bulletin,
	listEarlierBulletins: {
		items: [
			{
				date: '2027-01-06',
				entries: bulletin.entries.map(({ medium, work, note }) => ({ medium, work, note }))
			}
		],
		next: null
	}
}
