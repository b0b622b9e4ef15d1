import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SwitchRow } from '@/components/molecules'
import { useUser } from '@/hooks'
import { useListServicesQuery } from '@/store'
import { RADIUS } from '@/theme'
import { canFilterByServices } from '@/utils'
import { ServiceHint } from '../bulletin'
import type { WizardForm } from './form'

export const ServicesSwitch = () => {
	const user = useUser()
	const { field } = useController<WizardForm, 'onlyMyServices'>({ name: 'onlyMyServices' })
	const { currentData } = useListServicesQuery({ query: { country: user.country } })
	const mine = currentData?.services.filter(({ id }) => user.serviceIds.includes(id))
	const canFilter = canFilterByServices(user)

	return (
		<View style={styles.card}>
			<SwitchRow
				look='surface'
				label='Only my services'
				hint={
					user.serviceIds.length === 0
						? 'You have not added any yet'
						: mine?.map(({ name }) => name).join(', ')
				}
				disabled={!canFilter}
				on={canFilter && field.value}
				onChange={field.onChange}
			/>
			<ServiceHint />
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	card: { marginTop: 'auto', borderRadius: RADIUS.control, backgroundColor: theme.colours.surface }
}))
