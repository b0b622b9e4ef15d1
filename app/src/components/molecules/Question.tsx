import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Illustration, type Art } from '@/covers'
import { useGrid } from '@/hooks'
import { RADIUS, SPACE } from '@/theme'
import { Text } from '../atoms'

const ART_HEIGHT = 260

interface Props {
	title: string
	hint: string
	/** Fills the second column on a tablet. A phone omits it. */
	art?: Art
}

/** What a step asks, in large type. */
export const Question = ({ title, hint, art }: Props) => {
	const { isSplit, cellWidth } = useGrid()
	return (
		<View style={styles.question}>
			<View style={styles.text}>
				<Text role='heading' variant='title'>
					{title}
				</Text>
				<Text variant='prose' colour='muted'>
					{hint}
				</Text>
			</View>
			{art && isSplit && (
				<View style={styles.art}>
					<Illustration art={art} width={cellWidth} height={ART_HEIGHT} />
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	question: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACE.column,
		paddingVertical: SPACE.gutter
	},
	text: { flex: 1, gap: SPACE.small },
	art: { borderRadius: RADIUS.panel, overflow: 'hidden' }
})
