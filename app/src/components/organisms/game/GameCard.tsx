import Info from '@material-symbols/svg-400/outlined/info.svg'
import type { Work } from '@tercet/contract'
import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, Text, Touchable } from '@/components/atoms'
import { Poster, ServiceBadges } from '@/components/molecules'
import { MOTION_MS, SPACE } from '@/theme'
import { dotted, workLength } from '@/utils'

const TIMING = { duration: MOTION_MS }

interface Props {
	work: Work
	width: number
	/** 0 on the left, where the winner stays, and 1 on the right. */
	place: number
	beaten: boolean
	onChoose: () => void
	onDetails: () => void
}

/** Fades in as a challenger, slides left when it wins, and fades out when it is beaten. */
export const GameCard = ({ work, width, place, beaten, onChoose, onDetails }: Props) => {
	const left = place * (width + SPACE.gutter)
	const offset = useSharedValue(left)
	const presence = useSharedValue(0)
	useEffect(() => offset.set(withTiming(left, TIMING)), [offset, left])
	useEffect(() => presence.set(withTiming(beaten ? 0 : 1, TIMING)), [presence, beaten])
	const motion = useAnimatedStyle(() => ({
		opacity: presence.get(),
		transform: [{ translateX: offset.get() }, { scale: 0.9 + presence.get() / 10 }]
	}))

	return (
		<Animated.View style={[{ width, marginRight: -width }, motion]}>
			<Touchable
				testID='game-card'
				accessibilityHint='Chooses this one'
				onPress={onChoose}
				onLongPress={onDetails}
				style={styles.card}>
				<Poster work={work} width={width} />
				<View style={styles.words}>
					<Text variant='heading' numberOfLines={3} maxFontSizeMultiplier={1.3}>
						{work.title}
					</Text>
					<Text variant='meta' colour='muted'>
						{dotted(work.year, workLength(work))}
					</Text>
				</View>
				<ServiceBadges work={work} />
				<Text numberOfLines={4} style={styles.summary}>
					{work.summary}
				</Text>
			</Touchable>
			<Touchable aria-label={`Details of ${work.title}`} onPress={onDetails} style={styles.details}>
				<Icon icon={Info} size={18} colour='primaryText' />
				<Text variant='control' colour='primaryText'>
					Details
				</Text>
			</Touchable>
		</Animated.View>
	)
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, gap: SPACE.small, _web: { userSelect: 'none' } },
	words: { paddingTop: SPACE.small, paddingRight: SPACE.small },
	summary: { paddingRight: SPACE.small },
	details: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small }
})
