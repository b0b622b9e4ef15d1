import type { Work } from '@tercet/contract'
import { StyleSheet } from 'react-native-unistyles'
import { useAppSelector } from '@/hooks'
import { selectSignedInUser } from '@/store'
import { SPACE } from '@/theme'
import { dotted, monthIfStale } from '@/utils'
import { Badge, Text, Wrap } from '../atoms'

const MOST_SHOWN = 3

const WITHOUT_SUBSCRIPTION = {
	available: 'Rent or buy',
	unavailable: 'Not streaming',
	unknown: 'Availability unknown'
}

interface Props {
	work: Pick<Work, 'availability'>
	onArt?: boolean
}

/** The subscriptions that carry a film or series, the person's own first. */
export const ServiceBadges = ({ work: { availability }, onArt }: Props) => {
	const mine = useAppSelector(state => selectSignedInUser(state)?.serviceIds) ?? []
	if (!availability) return null

	const offers = availability.offers
		.filter(({ type }) => type === 'flatrate')
		.sort((a, b) => Number(mine.includes(b.serviceId)) - Number(mine.includes(a.serviceId)))
	const shown = offers.slice(0, MOST_SHOWN)
	const oldest = shown.map(({ asOf }) => asOf).sort()[0] ?? availability.asOf
	const month = oldest && availability.state !== 'unknown' && monthIfStale(oldest)
	const remark = dotted(
		offers.length === 0 && WITHOUT_SUBSCRIPTION[availability.state],
		offers.length > MOST_SHOWN && `+${offers.length - MOST_SHOWN}`,
		month && `as of ${month}`
	)

	return (
		<Wrap gap={SPACE.small} style={styles.badges}>
			{shown.map(({ serviceId, serviceName, logoUrl }) => (
				<Badge
					key={serviceId}
					label={serviceName}
					logoUrl={logoUrl}
					look={onArt ? 'artSurface' : 'surface'}
				/>
			))}
			{remark ? (
				<Text variant='hint' colour={onArt ? 'onArtMuted' : 'muted'}>
					{remark}
				</Text>
			) : null}
		</Wrap>
	)
}

const styles = StyleSheet.create({ badges: { maxWidth: '100%' } })
