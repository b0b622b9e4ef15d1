import type { Work } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Poster } from '@/components/molecules'
import { posterHeight, RADIUS } from '@/theme'

/** Each work's place beside the first, and how a step outwards shrinks and shifts its poster. */
const PLACES = [0, -1, 1, -2, 2]
const STEP = { shrink: 0.16, shift: 0.5 }
const EDGE = 2

interface Props {
	works: Work[]
	/** How many posters stand on each side of the first. */
	depth: 1 | 2
	posterWidth: number
}

/** A list's cover: its first work in front, and the next ones stepping back on either side. */
export const PosterStack = ({ works, depth, posterWidth }: Props) => {
	const widthAt = (place: number) => Math.round(posterWidth * (1 - STEP.shrink * Math.abs(place)))
	const shiftAt = (place: number) => Math.round(posterWidth * STEP.shift * place)
	const posters = PLACES.slice(0, 2 * depth + 1).map((place, position) => {
		const work = works[position]
		return (
			work && (
				<View key={work.id} style={styles.poster(shiftAt(place))}>
					<Poster work={work} width={widthAt(place)} />
				</View>
			)
		)
	})
	const width = 2 * (shiftAt(depth) + EDGE) + widthAt(depth)
	return <View style={styles.stack(width, posterHeight(posterWidth))}>{posters.reverse()}</View>
}

const styles = StyleSheet.create(theme => ({
	stack: (width: number, height: number) => ({
		width,
		height: height + 2 * EDGE,
		alignItems: 'center',
		justifyContent: 'center'
	}),
	poster: (translateX: number) => ({
		position: 'absolute',
		padding: EDGE,
		borderRadius: RADIUS.control + EDGE,
		backgroundColor: theme.colours.page,
		transform: [{ translateX }]
	})
}))
