import type { Work } from '@tercet/contract'
import { Image, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Cover } from '@/covers'
import { posterHeight, RADIUS } from '@/theme'

interface Props {
	work: Work
	width: number
}

/** The generated cover lies beneath, so a slow or missing picture never leaves a hole. */
export const Poster = ({ work, width }: Props) => (
	<View aria-hidden style={styles.frame(width)}>
		<Cover work={work} width={width} />
		{work.posterUrl ? (
			<Image key={work.posterUrl} source={{ uri: work.posterUrl }} style={styles.picture} />
		) : null}
	</View>
)

const styles = StyleSheet.create({
	frame: (width: number) => ({
		width,
		height: posterHeight(width),
		borderRadius: RADIUS.control,
		overflow: 'hidden'
	}),
	picture: { position: 'absolute', width: '100%', height: '100%' }
})
