import Ticked from '@material-symbols/svg-400/outlined/check_circle-fill.svg'
import Unticked from '@material-symbols/svg-400/outlined/circle.svg'
import { countryName, type StreamingService } from '@tercet/contract'
import { memo } from 'react'
import { View } from 'react-native'
import { Icon, Skeleton } from '@/components/atoms'
import { Banner, Grid, PreferenceRow, QueryState } from '@/components/molecules'
import { useStableCallback } from '@/hooks'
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

interface RowProps {
	service: StreamingService
	isOwned: boolean
	onToggle: (serviceId: string) => void
}

const ServiceRow = memo(({ service, isOwned, onToggle }: RowProps) => (
	<PreferenceRow
		role='checkbox'
		aria-checked={isOwned}
		label={service.name}
		hint={holdings(service) || 'No data on what it carries'}
		onPress={() => onToggle(service.id)}
		leading={<ServiceLogo service={service} />}
		trailing={
			<Icon
				icon={isOwned ? Ticked : Unticked}
				size={28}
				colour={isOwned ? 'primaryText' : 'track'}
			/>
		}
	/>
))

const Skeletons = () => (
	<Grid rowGap={SPACE.gutter}>
		{Array.from({ length: 6 }, (_, index) => (
			<Skeleton key={index} height={48} />
		))}
	</Grid>
)

export const ServicePicker = ({ country, serviceIds, onChange }: Props) => {
	const query = useListServicesQuery({ query: { country } })
	const toggleService = useStableCallback((id: string) => onChange(toggled(serviceIds, id)))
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
				{[...known, ...services.filter(service => !holdings(service))].map(service => (
					<ServiceRow
						key={service.id}
						service={service}
						isOwned={serviceIds.includes(service.id)}
						onToggle={toggleService}
					/>
				))}
			</Grid>
		</View>
	)
}
