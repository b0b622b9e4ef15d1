import { useOpenShareQuery } from '@/store'
import { WorkPage } from '../work'
import { SharedBy } from './SharedBy'
import { isDead, UnopenedLink } from './UnopenedLink'

export const OpenedLink = ({ token }: { token: string }) => {
	const query = useOpenShareQuery({ params: { token } })
	if (!query.currentData || isDead(query)) return <UnopenedLink query={query} />
	return (
		<WorkPage
			id={query.currentData.work.id}
			lead={<SharedBy {...query.currentData} remark='Kept in Shared With Me, on your profile' />}
		/>
	)
}
