import type { Migration } from 'kysely'
import * as platform from './0001-platform.ts'
import * as accounts from './0002-accounts.ts'
import * as taste from './0003-taste.ts'
import * as bulletin from './0004-bulletin.ts'
import * as catalogue from './0005-catalogue.ts'
import * as learning from './0006-learning.ts'
import * as reports from './0007-reports.ts'
import * as game from './0008-game.ts'
import * as dna from './0009-dna.ts'
import * as sharing from './0010-sharing.ts'
import * as editorial from './0011-editorial.ts'
import * as transfer from './0012-transfer.ts'

export const migrations: Record<string, Migration> = {
	'0001-platform': platform,
	'0002-accounts': accounts,
	'0003-taste': taste,
	'0004-bulletin': bulletin,
	'0005-catalogue': catalogue,
	'0006-learning': learning,
	'0007-reports': reports,
	'0008-game': game,
	'0009-dna': dna,
	'0010-sharing': sharing,
	'0011-editorial': editorial,
	'0012-transfer': transfer
}
