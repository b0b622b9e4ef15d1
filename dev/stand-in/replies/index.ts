import { film, works } from '../works.ts'
import { accountReplies } from './accounts.ts'
import { bulletinReplies } from './bulletin.ts'
import type { Canned } from './canned.ts'
import { languageReplies } from './language.ts'
import { listReplies } from './lists.ts'
import { sharingReplies } from './sharing.ts'
import { tasteReplies } from './taste.ts'
import { transferReplies } from './transfer.ts'
import { wizardReplies } from './wizard.ts'

export const replies: Canned = {
	getHealth: {
		status: 'ok',
		version: 'stand-in',
		works: works.length,
		search: 'lexical'
	},
	getWork: film,
	listSimilarWorks: { works },
	listWorksToRate: { works },
	changeInteractions: { refused: [] },
	listInteractions: { items: [], next: null },
	reportProblem: { id: 'sample', state: 'new' },
	...accountReplies,
	...bulletinReplies,
	...languageReplies,
	...listReplies,
	...sharingReplies,
	...tasteReplies,
	...transferReplies,
	...wizardReplies
}
