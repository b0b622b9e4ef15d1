import Checked from '@material-symbols/svg-400/outlined/check_circle-fill.svg'
import Unchecked from '@material-symbols/svg-400/outlined/radio_button_unchecked.svg'
import {
	MEDIUM_NAMES,
	type MatchedTitle,
	type SkippedRows,
	type UnmatchedTitle,
	type Work
} from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, Text, Touchable } from '@/components/atoms'
import { Poster, PreferenceRow } from '@/components/molecules'
import { POSTER_WIDTH, SPACE } from '@/theme'
import { dotted, formatCount, KIND_WORDS } from '@/utils'
import { SKIP_REASONS } from './words'

export type PreviewItem = MatchedTitle | UnmatchedTitle | SkippedRows

/** From an ambiguous title's key to the work that the person says it is. */
export type Choices = Record<string, string>

interface Props<Item> {
	item: Item
	choices: Choices
	onChoose: (choices: Choices) => void
}

const kindWords = ({ kinds }: MatchedTitle | UnmatchedTitle) => kinds.map(kind => KIND_WORDS[kind])

const asTheFileHasIt = (item: UnmatchedTitle) => dotted(item.year, item.creator, ...kindWords(item))

const Named = ({ work }: { work: Work }) => (
	<>
		<Poster work={work} width={POSTER_WIDTH.compact} />
		<View style={styles.words}>
			<Text variant='row' numberOfLines={2}>
				{work.title}
			</Text>
			<Text variant='meta' colour='muted' numberOfLines={1}>
				{dotted(MEDIUM_NAMES[work.medium].label, work.year, work.creators[0])}
			</Text>
		</View>
	</>
)

const Ambiguous = ({ item, choices, onChoose }: Props<UnmatchedTitle>) => {
	const { [item.key]: chosenId, ...others } = choices
	return (
		<View role='radiogroup' aria-label={item.title} style={styles.question}>
			<View>
				<Text variant='rowTitle'>{item.title}</Text>
				<Text variant='meta' colour='muted'>
					{asTheFileHasIt(item)}
				</Text>
			</View>
			{item.choices.map(work => {
				const isChosen = work.id === chosenId
				return (
					<Touchable
						key={work.id}
						role='radio'
						aria-checked={isChosen}
						look='surface'
						onPress={() => onChoose(isChosen ? others : { ...others, [item.key]: work.id })}
						style={[styles.row, styles.choice]}>
						<Named work={work} />
						<Icon
							icon={isChosen ? Checked : Unchecked}
							colour={isChosen ? 'primaryText' : 'muted'}
						/>
					</Touchable>
				)
			})}
		</View>
	)
}

export const PreviewRow = ({ item, ...choosing }: Props<PreviewItem>) => {
	if ('work' in item) {
		return (
			<View accessible style={[styles.row, styles.divided]}>
				<Named work={item.work} />
				<Text variant='meta' colour='muted' style={styles.kinds}>
					{kindWords(item).join('\n')}
				</Text>
			</View>
		)
	}
	if ('count' in item) {
		return (
			<PreferenceRow
				label={SKIP_REASONS[item.reason]}
				hint={dotted(...item.examples)}
				value={formatCount(item.count)}
			/>
		)
	}
	if (item.reason === 'ambiguous') return <Ambiguous item={item} {...choosing} />
	return <PreferenceRow label={item.title} hint={asTheFileHasIt(item)} />
}

const styles = StyleSheet.create(theme => ({
	row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
	divided: { borderBottomWidth: 1, borderBottomColor: theme.colours.divider },
	choice: { paddingLeft: 8, paddingRight: 12 },
	question: { gap: SPACE.small, paddingTop: SPACE.gutter, paddingBottom: SPACE.small },
	words: { flex: 1 },
	kinds: { textAlign: 'right' }
}))
