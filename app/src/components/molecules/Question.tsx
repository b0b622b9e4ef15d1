import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SPACE } from '@/theme'
import { Text } from '../atoms'

interface Props {
	title: string
	hint: string
}

/** What a step asks, in large type. */
export const Question = ({ title, hint }: Props) => (
	<View style={styles.question}>
		<Text role='heading' variant='title'>
			{title}
		</Text>
		<Text variant='prose' colour='muted'>
			{hint}
		</Text>
	</View>
)

const styles = StyleSheet.create({ question: { gap: SPACE.small, paddingVertical: SPACE.gutter } })
