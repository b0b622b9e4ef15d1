import type { OfferChange, OfferPlace, StreamingService } from '@tercet/contract'
import { useState } from 'react'
import { Section } from '@/components/molecules'
import { ServiceChoice, type Market } from './ServiceChoice'

interface Props {
	firstCountry: string
	offers: OfferPlace[]
	changes: OfferChange[]
	onChange: (changes: OfferChange[]) => void
}

export const OfferFields = ({ firstCountry, offers, changes, onChange }: Props) => {
	const [market, setMarket] = useState<Market>({ country: firstCountry, type: 'flatrate' })
	const isAt = (service: StreamingService) => (offer: OfferPlace) =>
		offer.serviceId === service.id && offer.country === market.country && offer.type === market.type
	const isOffered = (service: StreamingService) =>
		changes.find(isAt(service))?.on ?? offers.some(isAt(service))

	const toggle = (service: StreamingService) => {
		const undone = changes.find(isAt(service))
		const change = { ...market, serviceId: service.id, on: !isOffered(service) }
		onChange(undone ? changes.filter(other => other !== undone) : [...changes, change])
	}

	return (
		<Section title='Where to watch'>
			<ServiceChoice
				role='checkbox'
				market={market}
				onMarketChange={setMarket}
				isChosen={isOffered}
				onPress={toggle}
			/>
		</Section>
	)
}
