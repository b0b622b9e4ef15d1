import Ticked from '@material-symbols/svg-400/outlined/check_circle-fill.svg'
import Unticked from '@material-symbols/svg-400/outlined/circle.svg'
import { countryName, type StreamingService } from '@tercet/contract'
import { View } from 'react-native'
import { Icon, Skeleton } from '@/components/atoms'
import { Banner, Grid, PreferenceRow, QueryState } from '@/components/molecules'
import { useListServicesQuery } from '@/store'
import { SPACE } from '@/theme'
import { counted, dotted, toggled } from '@/utils'
import { ServiceLogo } from './ServiceLogo'

interface Props {
	country: string
	serviceIds: string[]
	onChange: (serviceIds: string[]) => void
}

const holdings = ({ films, series }: StreamingService) =>
	dotted(films > 0 && counted(films, 'film'), series > 0 && counted(series, 'series', 'series'))

const Skeletons = () => (
	<Grid rowGap={SPACE.gutter}>
		{Array.from({ length: 6 }, (_, index) => (
			<Skeleton key={index} height={48} />
		))}
	</Grid>
)

export const ServicePicker = ({ country, serviceIds, onChange }: Props) => {
	const query = useListServicesQuery({ query: { country } })
	if (!query.currentData) return <QueryState query={query} skeleton={<Skeletons />} />

	const { services } = query.currentData
	const known = services.filter(holdings)
	return (
		<View>
			{known.length === 0 && (
				<Banner
					text={`We have no data on what is streaming in ${countryName(country)}. You will still get all three picks, marked “availability unknown”.`}
				/>
			)}
			<Grid>
				{[...known, ...services.filter(service => !holdings(service))].map(service => {
					const owned = serviceIds.includes(service.id)
					return (
						<PreferenceRow
							key={service.id}
							role='checkbox'
							aria-checked={owned}
							label={service.name}
							hint={holdings(service) || 'No data on what it carries'}
							onPress={() => onChange(toggled(serviceIds, service.id))}
							leading={<ServiceLogo service={service} />}
							trailing={
								<Icon
									icon={owned ? Ticked : Unticked}
									size={28}
									colour={owned ? 'primaryText' : 'track'}
								/>
							}
						/>
					)
				})}
			</Grid>
		</View>
	)
}
