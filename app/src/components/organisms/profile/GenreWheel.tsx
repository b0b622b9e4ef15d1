import { genreLabel, rankGenres, type GenreWeights } from '@tercet/contract'
import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'
import { Text, Wrap } from '@/components/atoms'
import { useTextScale } from '@/device/textScale'
import { useColumn } from '@/hooks'
import { CHART_COLOURS, RADIUS, SPACE } from '@/theme'
import { counted } from '@/utils'
import { layOutWheel, wedgePath } from './wheel'

const HUB_RADIUS = 14
/** A faint track leads the eye from a short wedge out to its label. */
const TRACK_OPACITY = 0.14

const percent = (weight: number) => (weight < 0.005 ? '<1%' : `${Math.round(weight * 100)}%`)

const Caption = ({ name, share }: { name: string; share: string }) => (
	<>
		<Text variant='badge'>{name}</Text>
		<Text variant='hint' colour='muted'>
			{share}
		</Text>
	</>
)

/** The heaviest genres as wedges of equal angle, whose areas are in proportion to their weights. */
export const GenreWheel = ({ weights }: { weights: GenreWeights }) => {
	const { colours, isDark } = useUnistyles().theme
	const fontScale = useTextScale()
	const { contentWidth } = useColumn()
	const ranked = rankGenres(weights)
	const heaviest = ranked[0]?.weight
	if (!heaviest) return null

	const wedges = ranked.slice(0, CHART_COLOURS.length).map(({ genre, weight }, position) => ({
		name: genreLabel(genre),
		share: percent(weight),
		scale: Math.sqrt(weight / heaviest),
		colour: CHART_COLOURS[position]
	}))
	const rest = ranked.slice(wedges.length)
	const restShare = percent(rest.reduce((sum, { weight }) => sum + weight, 0))
	const { radius, reach, labels } = layOutWheel(wedges.length, contentWidth, fontScale)
	const inWords = wedges.map(({ name, share }) => `${name} ${share}`).join(', ')

	return (
		<View style={[styles.wheel, styles.spaced]}>
			<View accessible role='img' aria-label={`Your genres: ${inWords}`} style={styles.wheel}>
				<Svg
					width={2 * reach}
					height={2 * reach}
					viewBox={`${-reach} ${-reach} ${2 * reach} ${2 * reach}`}>
					{wedges.map(({ name, scale, colour }, position) => (
						<G
							key={name}
							fill={colour}
							stroke={colours.page}
							strokeWidth={3}
							strokeLinejoin='round'>
							<Path
								d={wedgePath(position, wedges.length, radius)}
								fill={isDark ? colours.track : colour}
								fillOpacity={TRACK_OPACITY}
							/>
							<Path d={wedgePath(position, wedges.length, radius * scale)} />
						</G>
					))}
					<Circle r={HUB_RADIUS} fill={colours.page} />
				</Svg>
				{labels ? (
					<View style={styles.centre(reach)}>
						{wedges.map(({ name, share }, position) => (
							<View key={name} style={[styles.label, labels[position]]}>
								<Caption name={name} share={share} />
							</View>
						))}
					</View>
				) : (
					<Wrap style={styles.legend}>
						{wedges.map(({ name, share, colour }) => (
							<Wrap key={name} gap={SPACE.small}>
								<View style={styles.swatch(colour)} />
								<Caption name={name} share={share} />
							</Wrap>
						))}
					</Wrap>
				)}
			</View>
			{rest.length > 0 && (
				<Text variant='hint' colour='muted' centred>
					{`And ${restShare} in ${counted(rest.length, 'other genre')}`}
				</Text>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	wheel: { alignSelf: 'stretch', alignItems: 'center', gap: SPACE.small },
	spaced: { paddingVertical: SPACE.small },
	centre: (top: number) => ({ position: 'absolute', top, left: '50%' }),
	label: { position: 'absolute' },
	legend: { justifyContent: 'center', columnGap: SPACE.inset },
	swatch: (backgroundColor?: string) => ({
		width: 10,
		height: 10,
		borderRadius: RADIUS.round,
		backgroundColor
	})
})
