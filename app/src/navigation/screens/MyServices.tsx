import type { ServiceFilterState } from '@tercet/contract'
import { Section, SwitchRow } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { MyCountry, ServicePicker } from '@/components/organisms/services'
import { useAutosave, useUser } from '@/hooks'
import { useSetMyServicesMutation, useUpdateMeMutation } from '@/store'
import { canFilterByServices } from '@/utils'

const FILTER_HINTS: Record<ServiceFilterState, string> = {
	on: 'Films and series come from what you pay for',
	off: 'Films and series come from anywhere',
	'no-services': 'Tick a service below to use this',
	'no-data': 'We have no data on your services'
}

export const MyServices = () => {
	const user = useUser()
	const [updateMe] = useUpdateMeMutation()
	const [setMyServices] = useSetMyServicesMutation()
	const [only, setOnly] = useAutosave(user.onlyMyServices, onlyMyServices =>
		updateMe({ body: { onlyMyServices } })
	)
	const [owned, setOwned] = useAutosave(user.serviceIds, serviceIds =>
		setMyServices({ body: { serviceIds } })
	)
	const canFilter = canFilterByServices(user)

	return (
		<Screen title='My Services'>
			<MyCountry />
			<SwitchRow
				look='surface'
				label='Only my services'
				hint={FILTER_HINTS[user.serviceFilter]}
				disabled={!canFilter}
				on={canFilter && only}
				onChange={setOnly}
			/>
			<Section title='What you pay for'>
				<ServicePicker country={user.country} serviceIds={owned} onChange={setOwned} />
			</Section>
		</Screen>
	)
}
