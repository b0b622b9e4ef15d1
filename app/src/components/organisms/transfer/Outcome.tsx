import type { Work } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { useAnnouncement } from '@/hooks'
import { SPACE } from '@/theme'
import { PosterStack } from '../lists/PosterStack'

interface Props {
	works: Work[]
	posterWidth: number
	title: string
	hint: string
}

/** The first covers of an import over what became of it. */
export const Outcome = ({ works, posterWidth, title, hint }: Props) => {
	useAnnouncement(title)
	return (
		<View style={styles.outcome}>
			{works.length > 0 && <PosterStack works={works} depth={2} posterWidth={posterWidth} />}
			<Text role='heading' variant='character' centred style={styles.title}>
				{title}
			</Text>
			<Text colour='muted' centred style={styles.hint}>
				{hint}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	outcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
	title: { paddingTop: SPACE.gutter },
	hint: { maxWidth: 320, paddingBottom: SPACE.small }
})
