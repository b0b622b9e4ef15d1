import type { NewReport } from '@tercet/contract'
import { APP_VERSION } from '@/device/version'
import { api } from '../api'
import type { Reply } from '../request'

export const { useReportProblemMutation } = api.injectEndpoints({
	endpoints: build => ({
		reportProblem: build.mutation<Reply<'reportProblem'>, Omit<NewReport, 'appVersion'>>({
			query: report => ({ name: 'reportProblem', body: { ...report, appVersion: APP_VERSION } }),
			invalidatesTags: (filed, _, { goneFrom }) => (filed && goneFrom ? ['Availability'] : [])
		})
	})
})
