import { countryName, type OfferPlace, type StreamingService } from '@tercet/contract'
import { Chip, Wrap } from '@/components/atoms'
import { Banner, QueryState, Segments } from '@/components/molecules'
import { useListServicesQuery } from '@/store'
import { CountryPicker } from '../../services'

const TYPES = [
	{ value: 'flatrate', label: 'Subscription' },
	{ value: 'rent', label: 'Rent' },
	{ value: 'buy', label: 'Buy' }
] as const

export type Market = Omit<OfferPlace, 'serviceId'>

interface Props {
	market: Market
	onMarketChange: (market: Market) => void
	role: 'radio' | 'checkbox'
	isChosen: (service: StreamingService) => boolean
	onPress: (service: StreamingService) => void
}

/** A country, a type of offer and the services there. */
export const ServiceChoice = ({ market, onMarketChange, role, isChosen, onPress }: Props) => {
	const query = useListServicesQuery({ query: { country: market.country } })
	const services = query.currentData?.services
	return (
		<>
			<CountryPicker
				title='Country'
				country={market.country}
				onChange={country => onMarketChange({ ...market, country })}
			/>
			<Segments
				label='Type of offer'
				options={TYPES}
				value={market.type}
				onChange={type => onMarketChange({ ...market, type })}
			/>
			{services ? (
				<Wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label='Services'>
					{services.map(service => (
						<Chip
							key={service.id}
							role={role}
							label={service.name}
							selected={isChosen(service)}
							onPress={() => onPress(service)}
						/>
					))}
				</Wrap>
			) : (
				<QueryState query={query} />
			)}
			{services?.length === 0 && (
				<Banner
					text={`We know of no services in ${countryName(market.country)}. The operator can add them.`}
				/>
			)}
		</>
	)
}
