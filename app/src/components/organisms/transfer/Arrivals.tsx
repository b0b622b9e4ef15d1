import { useIsFocused } from '@react-navigation/native'
import type { Work } from '@tercet/contract'
import { useEffect, useState } from 'react'
import { useUser } from '@/hooks'
import { useListArrivalsQuery, useMarkArrivalsSeenMutation } from '@/store'
import { Shelf } from '../Shelf'

/** The server gives each arrival once, so the shelf holds on to it until the app is closed. */
export const Arrivals = () => {
	const { country, serviceIds } = useUser()
	const arrived = useListArrivalsQuery().data?.works
	const [markSeen] = useMarkArrivalsSeenMutation()
	const isFocused = useIsFocused()
	const [shown, setShown] = useState<Work[]>([])

	const fresh = arrived?.filter(({ id }) => !shown.some(work => work.id === id)) ?? []
	if (fresh.length > 0) setShown([...fresh, ...shown])

	useEffect(() => {
		if (isFocused && arrived?.length)
			void markSeen({ body: { workIds: arrived.map(({ id }) => id) } })
	}, [arrived, isFocused, markSeen])

	const isStillTheirs = ({ availability }: Work) =>
		availability?.country === country &&
		availability.offers.some(
			offer => offer.type === 'flatrate' && serviceIds.includes(offer.serviceId)
		)

	return (
		<Shelf
			eyebrow='From your watchlist'
			title='Now on your services'
			works={shown.filter(isStillTheirs)}
		/>
	)
}
