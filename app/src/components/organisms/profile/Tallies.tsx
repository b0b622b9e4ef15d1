import { useNavigation } from '@react-navigation/native'
import type { CultureDna } from '@tercet/contract'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Touchable, Wrap } from '@/components/atoms'
import { formatCount } from '@/utils'

/** Keeps the three counts in one row on the smallest phone. */
const MAX_TEXT_SCALE = 1.4

const TALLIES = [
	{ kind: 'like', label: 'Liked' },
	{ kind: 'watched', label: 'Watched' },
	{ kind: 'read', label: 'Read' }
] as const

/** Each count opens the works behind it. */
export const Tallies = ({ counts }: Pick<CultureDna, 'counts'>) => {
	const navigation = useNavigation()
	return (
		<Wrap>
			{TALLIES.map(({ kind, label }) => (
				<Touchable
					key={kind}
					look='surface'
					onPress={() =>
						navigation.navigate('Tabs', { screen: 'Saved', params: { list: 'history', kind } })
					}
					style={styles.tally}>
					<Text variant='section' maxFontSizeMultiplier={MAX_TEXT_SCALE}>
						{formatCount(counts[kind])}
					</Text>
					<Text variant='badge' maxFontSizeMultiplier={MAX_TEXT_SCALE}>
						{label}
					</Text>
				</Touchable>
			))}
		</Wrap>
	)
}

const styles = StyleSheet.create({ tally: { flex: 1, alignItems: 'center', paddingVertical: 8 } })
