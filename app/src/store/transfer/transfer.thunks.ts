import { EXPORT_TYPES, exportName, type ExportFormat } from '@tercet/contract'
import { format as formatTime } from 'date-fns/format'
import { saveFile } from '@/device/saveFile'
import { sendQueue } from '../interactions/interactions.thunks'
import type { AppThunk } from '../reducer'
import { request } from '../request'

/** Resolves to what went wrong, if anything did. */
export const saveExport =
	(format: ExportFormat): AppThunk<Promise<string | undefined>> =>
	async (dispatch, getState) => {
		if (!(await dispatch(sendQueue()))) return 'Your latest changes have not reached Tercet yet.'
		const reply = await request({ name: 'exportMe', query: { format } }, { dispatch, getState })
		if (reply.error) return reply.error.detail
		const name = exportName(formatTime(Date.now(), 'yyyy-MM-dd'), format)
		return saveFile(reply.data, name, EXPORT_TYPES[format]).then(
			() => undefined,
			() => 'This device could not save the file.'
		)
	}
