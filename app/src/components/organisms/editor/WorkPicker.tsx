import Magnifier from '@material-symbols/svg-400/outlined/search.svg'
import NotFound from '@material-symbols/svg-400/outlined/search_off.svg'
import { SEARCH_LENGTH, SearchRequest, type Work } from '@tercet/contract'
import { useState } from 'react'
import { useDebounce } from 'use-debounce'
import { Button } from '@/components/atoms'
import { LongList, MoreButton, QueryState, SearchField, StateBlock } from '@/components/molecules'
import { useSearchInfiniteQuery } from '@/store'
import { Sheet } from '../Sheet'
import { CompactWork } from './CompactWork'

/** Searches are counted by the minute, so only a real pause in typing starts one. */
const PAUSE_MS = 500

interface Choice {
	/** Makes it a choice of several. */
	chosen?: Work[]
	onPick: (work: Work) => void
}

const Results = ({ text, chosen, onPick }: Choice & { text: string }) => {
	const query = useSearchInfiniteQuery({ body: { text } })
	const results = query.currentData?.pages.flatMap(page => page.results)

	if (!results) return <QueryState query={query} />
	if (results.length === 0) {
		return (
			<StateBlock
				icon={NotFound}
				title='Nothing found'
				hint='Try other words. If the work is missing, you can add it from the console.'
			/>
		)
	}
	return (
		<LongList
			data={results}
			extraData={chosen}
			keyExtractor={({ work }) => work.id}
			keyboardShouldPersistTaps='handled'
			ListFooterComponent={<MoreButton label='More results' query={query} />}
			renderItem={({ item: { work } }) => (
				<CompactWork
					work={work}
					checked={chosen?.some(({ id }) => id === work.id)}
					onPress={() => onPick(work)}
				/>
			)}
		/>
	)
}

const Finder = (choice: Choice) => {
	const [typed, setTyped] = useState('')
	const [text, pause] = useDebounce(typed.trim(), PAUSE_MS)
	return (
		<>
			<SearchField
				label='Search works'
				placeholder='A title, a person or a theme'
				autoFocus
				maxLength={SEARCH_LENGTH.max}
				value={typed}
				onChangeText={setTyped}
				onSubmitEditing={() => pause.flush()}
			/>
			{SearchRequest.safeParse({ text }).success ? (
				<Results text={text} {...choice} />
			) : (
				<StateBlock
					icon={Magnifier}
					title='Search the catalogue'
					hint='A theme works as well as a title. Try “a heist that goes wrong”.'
				/>
			)}
		</>
	)
}

interface Props extends Choice {
	visible: boolean
	title: string
	onClose: () => void
}

export const WorkPicker = ({ chosen, onPick, ...sheet }: Props) => (
	<Sheet tall {...sheet}>
		<Finder
			chosen={chosen}
			onPick={work => {
				if (!chosen) sheet.onClose()
				onPick(work)
			}}
		/>
		{chosen && <Button label={`Done · ${chosen.length} chosen`} onPress={sheet.onClose} />}
	</Sheet>
)
