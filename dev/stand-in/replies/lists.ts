import { works } from '../works.ts'
import type { Canned } from './canned.ts'

const list = {
	id: 'sample-list',
	title: 'One of each',
	theme: 'A film, a series and a book, all invented for the stand-in.',
	weekStart: '2027-01-04',
	credit: 'Sample Editor',
	works
}

export const listReplies: Canned = {
	getWeeklyLists: { lists: [list] },
	getPastLists: { items: [], next: null },
	getList: list
}
