import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { BLANK_WORK, Cover, type CoverWork } from '@/covers'
import { useColumn } from '@/hooks'
import { posterHeight, RADIUS, SPACE } from '@/theme'

const MAX_COVER_WIDTH = 200

/** In drawing order, so that the middle one lies on top. */
const FAN: { side: number; work: CoverWork }[] = [
	{
		side: -1,
		work: {
			...BLANK_WORK,
			medium: 'film',
			title: 'One film',
			genres: ['science-fiction'],
			keywords: ['space']
		}
	},
	{
		side: 1,
		work: {
			...BLANK_WORK,
			medium: 'book',
			title: 'One book',
			genres: ['adventure'],
			keywords: ['desert']
		}
	},
	{ side: 0, work: { ...BLANK_WORK, medium: 'series', title: 'One series', genres: ['comedy'] } }
]

export const CoverFan = () => {
	const width = Math.min(Math.round(useColumn().width * 0.3), MAX_COVER_WIDTH)
	return (
		<View aria-hidden style={styles.fan(width)}>
			{FAN.map(({ side, work }) => (
				<View key={side} style={styles.card(side, width)}>
					<Cover work={work} width={width} />
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	fan: (width: number) => ({ height: posterHeight(width) + SPACE.section, alignItems: 'center' }),
	card: (side: number, width: number) => ({
		position: 'absolute',
		top: Math.abs(side) * SPACE.large,
		overflow: 'hidden',
		borderWidth: 3,
		borderRadius: RADIUS.control + 3,
		borderColor: theme.colours.page,
		transform: [{ translateX: side * width * 0.86 }, { rotate: `${side * 10}deg` }]
	})
}))
