import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Illustration, type Art } from '@/covers'
import { useTextScale } from '@/device/textScale'
import { useColumn } from '@/hooks'
import { RADIUS, SPACE } from '@/theme'
import { Text, Touchable, Wrap } from '../atoms'

const ART_SIZE = { narrow: 52, wide: 88 }
const MAX_TEXT_SCALE_FOR_PAIRS = 1.3

export interface Suggestion {
	text: string
	art: Art
}

interface Props {
	suggestions: Suggestion[]
	/** Two to a row, for short ones. */
	inPairs?: boolean
	onChoose: (text: string) => void
}

/** Things that a person could type, each a tap away. */
export const Suggestions = ({ suggestions, inPairs = false, onChoose }: Props) => {
	const fitsPairs = useTextScale() <= MAX_TEXT_SCALE_FOR_PAIRS
	const artSize = useColumn().isWide ? ART_SIZE.wide : ART_SIZE.narrow
	return (
		<Wrap>
			{suggestions.map(({ text, art }) => (
				<Touchable
					key={text}
					look='surface'
					onPress={() => onChoose(text)}
					style={styles.suggestion(inPairs && fitsPairs)}>
					<View aria-hidden style={styles.art}>
						<Illustration art={art} width={artSize} height={artSize} />
					</View>
					<Text variant={inPairs ? 'row' : 'note'} style={styles.text}>
						{text}
					</Text>
				</Touchable>
			))}
		</Wrap>
	)
}

const styles = StyleSheet.create({
	suggestion: (inPairs: boolean) => ({
		flexGrow: 1,
		flexBasis: inPairs ? '40%' : '100%',
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACE.gutter,
		padding: SPACE.small
	}),
	art: { borderRadius: RADIUS.control - 2, overflow: 'hidden' },
	text: { flex: 1, paddingRight: SPACE.small }
})
