import Close from '@material-symbols/svg-400/outlined/close.svg'
import History from '@material-symbols/svg-400/outlined/history.svg'
import { ScrollView, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, IconButton, Text, Touchable } from '@/components/atoms'
import { Section, Suggestions, type Suggestion } from '@/components/molecules'
import { SPACE } from '@/theme'

const DESCRIPTIONS: Suggestion[] = [
	{
		text: 'A 90s film where his life is a TV show',
		art: { motif: 'eye', palette: 'morning' }
	},
	{
		text: 'The series with the chess prodigy',
		art: { motif: 'chess', palette: 'velvet' }
	},
	{ text: 'The book with a tiger in a lifeboat', art: { motif: 'openSea', palette: 'coral' } }
]

const THEMES: Suggestion[] = [
	{ text: 'Heists', art: { motif: 'gem', palette: 'petrol' } },
	{ text: 'Time travel', art: { motif: 'clock', palette: 'aurora' } },
	{ text: 'Road trips', art: { motif: 'road', palette: 'sand' } },
	{ text: 'Grief', art: { motif: 'birds', palette: 'storm' } },
	{ text: 'Food', art: { motif: 'supper', palette: 'meadow' } },
	{ text: 'Witches', art: { motif: 'wizardHat', palette: 'absinthe' } }
]

interface Props {
	recent: string[]
	onSearch: (text: string) => void
	onForget: (text: string) => void
}

/** What an empty search offers: the person's own recent searches, and things to try. */
export const SearchStart = ({ recent, onSearch, onForget }: Props) => (
	<ScrollView keyboardDismissMode='on-drag' keyboardShouldPersistTaps='handled'>
		<View style={styles.sections}>
			{recent.length > 0 && (
				<Section title='Recent'>
					<View>
						{recent.map(text => (
							<View key={text} style={styles.row}>
								<Touchable onPress={() => onSearch(text)} style={styles.search}>
									<Icon icon={History} size={20} colour='muted' />
									<Text variant='row' numberOfLines={1} style={styles.text}>
										{text}
									</Text>
								</Touchable>
								<IconButton icon={Close} label={`Forget ${text}`} onPress={() => onForget(text)} />
							</View>
						))}
					</View>
				</Section>
			)}
			<Section title='On the tip of your tongue?'>
				<Suggestions suggestions={DESCRIPTIONS} onChoose={onSearch} />
			</Section>
			<Section title='Everything on a theme'>
				<Suggestions inPairs suggestions={THEMES} onChoose={onSearch} />
			</Section>
		</View>
	</ScrollView>
)

const styles = StyleSheet.create(theme => ({
	sections: { gap: SPACE.gutter, paddingBottom: SPACE.gutter },
	row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: theme.colours.divider },
	search: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
	text: { flex: 1 }
}))
