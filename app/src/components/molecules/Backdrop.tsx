import type { Work } from '@tercet/contract'
import { Image, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { CoverArt } from '@/covers'

interface Props {
	work: Work
	width: number
	height: number
	/** Keeps the subject of generated art this many points below the top edge. */
	subjectTop?: number
}

/** A work's art behind other things. A real poster is blurred when the frame would crop most of it. */
export const Backdrop = ({ work, width, height, subjectTop }: Props) => (
	<View aria-hidden style={styles.frame(width, height)}>
		<CoverArt work={work} width={width} height={height} subjectTop={subjectTop} />
		{work.posterUrl ? (
			<Image
				key={work.posterUrl}
				source={{ uri: work.posterUrl }}
				blurRadius={width > height ? 20 : 0}
				style={styles.frame(width, height)}
			/>
		) : null}
	</View>
)

const styles = StyleSheet.create({
	frame: (width: number, height: number) => ({
		position: 'absolute',
		top: 0,
		left: 0,
		width,
		height,
		overflow: 'hidden'
	})
})
