import { countryName, type Availability, type Offer } from '@tercet/contract'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { Facts, Section } from '@/components/molecules'
import { useUser } from '@/hooks'
import { RADIUS } from '@/theme'
import { dotted, formatDate } from '@/utils'

const WITHOUT_OFFERS = {
	unavailable: 'Not streaming on any service we follow.',
	unknown: 'Availability unknown. We have no data on this title here.'
}

const namesOf = (offers: Offer[]) =>
	[...new Set(offers.map(({ serviceName }) => serviceName))].join(', ')

/** Sources differ in age, and an old offer must not borrow a newer one's date. */
const datesOf = ({ offers, asOf }: Availability) => {
	const days = offers.map(offer => offer.asOf).sort()
	const ends = new Set([days[0] ?? asOf, days.at(-1) ?? asOf])
	return [...ends].flatMap(day => (day ? formatDate(day) : [])).join(' to ')
}

interface Props {
	availability: Availability
	/** Stands beside the country and date. */
	link: ReactNode
}

export const WhereToWatch = ({ availability, link }: Props) => {
	const { serviceIds } = useUser()
	const { state, offers, country } = availability
	const subscriptions = offers.filter(({ type }) => type === 'flatrate')
	const isMine = ({ serviceId }: Offer) => serviceIds.includes(serviceId)
	const dates = state !== 'unknown' && datesOf(availability)

	return (
		<Section title='Where to watch'>
			<View style={styles.card}>
				{state !== 'available' && <Text>{WITHOUT_OFFERS[state]}</Text>}
				<Facts
					facts={[
						{
							label: 'On your services',
							value: namesOf(subscriptions.filter(isMine)),
							strong: true
						},
						{
							label: 'Other subscriptions',
							value: namesOf(subscriptions.filter(offer => !isMine(offer)))
						},
						{
							label: 'Rent or buy',
							value: namesOf(offers.filter(({ type }) => type !== 'flatrate'))
						}
					]}
				/>
				<View style={styles.foot}>
					<Text variant='hint' colour='muted' style={styles.source}>
						{dotted(country && countryName(country), dates && `as of ${dates}`)}
					</Text>
					{link}
				</View>
			</View>
		</Section>
	)
}

const styles = StyleSheet.create(theme => ({
	card: {
		gap: 8,
		padding: 12,
		borderRadius: RADIUS.control,
		backgroundColor: theme.colours.surface
	},
	// The link's target is taller than its words, and takes the room of the padding.
	foot: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: -8, marginBottom: -12 },
	source: { flex: 1 }
}))
