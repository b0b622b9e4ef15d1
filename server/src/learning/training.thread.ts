import { connect } from '../platform/database/connect.ts'
import type { Settings } from '../platform/settings.ts'
import { answerWith } from '../platform/threads.ts'
import { train } from '../recommend/train.ts'
import { allHistories } from './trainingRows.ts'

await answerWith((settings: Settings) => {
	const db = connect(settings)
	return train(allHistories(db)).finally(() => db.destroy())
})
