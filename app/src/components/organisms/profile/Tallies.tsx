import { useNavigation } from '@react-navigation/native'
import type { CultureDna } from '@tercet/contract'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Touchable, Wrap } from '@/components/atoms'
import { useTextScale } from '@/device/textScale'

const TALLIES = [
	{ kind: 'like', label: 'Liked' },
	{ kind: 'watched', label: 'Watched' },
	{ kind: 'read', label: 'Read' }
] as const

/** Each count opens the works behind it. */
export const Tallies = ({ counts }: Pick<CultureDna, 'counts'>) => {
	const navigation = useNavigation()
	const textScale = useTextScale()
	return (
		<Wrap>
			{TALLIES.map(({ kind, label }) => (
				<Touchable
					key={kind}
					look='surface'
					onPress={() =>
						navigation.navigate('Tabs', { screen: 'Saved', params: { list: 'history', kind } })
					}
					style={styles.tally(textScale)}>
					<Text variant='section'>{counts[kind].toLocaleString('en-GB')}</Text>
					<Text variant='badge'>{label}</Text>
				</Touchable>
			))}
		</Wrap>
	)
}

const styles = StyleSheet.create({
	tally: (textScale: number) => ({
		flexGrow: 1,
		flexBasis: 80 * textScale,
		alignItems: 'center',
		padding: 8
	})
})
