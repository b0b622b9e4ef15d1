import { useNavigation } from '@react-navigation/native'
import { countryName, type StreamingService, type User } from '@tercet/contract'
import { Banner } from '@/components/molecules'
import { useUser } from '@/hooks'
import { useListServicesQuery } from '@/store'
import { canFilterByServices } from '@/utils'

const hintFor = ({ serviceFilter, country }: User, services: StreamingService[]) => {
	if (services.every(({ films, series }) => films + series === 0)) {
		return `Availability is unknown in ${countryName(country)}, so picks come from the whole catalogue.`
	}
	return serviceFilter === 'no-data'
		? 'We have no data on your services, so picks come from the whole catalogue.'
		: 'Add your services to get picks you can start tonight.'
}

/** Says why picks are not limited to the person's services, when that is not their choice. */
export const ServiceHint = () => {
	const navigation = useNavigation()
	const user = useUser()
	const skip = canFilterByServices(user)
	const { currentData } = useListServicesQuery({ query: { country: user.country } }, { skip })
	if (skip || !currentData) return null

	return (
		<Banner
			text={hintFor(user, currentData.services)}
			action={{ label: 'My Services', onPress: () => navigation.navigate('MyServices') }}
		/>
	)
}
