import Go from '@material-symbols/svg-400/outlined/arrow_forward.svg'
import { countCharacters, SEARCH_LENGTH, SearchRequest, type Medium } from '@tercet/contract'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { IconButton } from '@/components/atoms'
import { SearchField, Segments, Unavailable } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { SearchResults, SearchStart, useRecentSearches } from '@/components/organisms/search'
import { useIsOnline } from '@/hooks'
import { MEDIUM_SCOPES } from '@/utils'

export const Search = () => {
	const isOnline = useIsOnline()
	const { searches, remember, forget } = useRecentSearches()
	const [typed, setTyped] = useState('')
	const [asked, setAsked] = useState<string>()
	const [scope, setScope] = useState<Medium | 'all'>('all')
	const { data: valid, error } = SearchRequest.shape.text.safeParse(typed)

	const search = (text: string) => {
		Keyboard.dismiss()
		setTyped(text)
		setAsked(text)
		remember(text)
	}
	const submit = valid && isOnline ? () => search(valid) : undefined
	const type = (text: string) => {
		setTyped(text)
		if (text === '') setAsked(undefined)
	}

	const content = () => {
		if (!isOnline) return <Unavailable feature='Search' />
		if (!asked) return <SearchStart recent={searches} onSearch={search} onForget={forget} />
		return (
			<SearchResults
				key={`${scope} ${asked}`}
				request={{ text: asked, medium: scope === 'all' ? undefined : scope }}
				onWiden={() => setScope('all')}
			/>
		)
	}

	return (
		<Screen title='Mind Search' back={false} scroll={false}>
			<SearchField
				label='What are you looking for?'
				placeholder='A plot, a title or a theme'
				value={typed}
				readOnly={!isOnline}
				aria-disabled={!isOnline}
				error={countCharacters(typed) > SEARCH_LENGTH.max ? error?.issues[0]?.message : undefined}
				onChangeText={type}
				onSubmitEditing={submit}
				trailing={
					<IconButton look='primary' icon={Go} label='Search' disabled={!submit} onPress={submit} />
				}
			/>
			{isOnline && (
				<Segments label='Medium' options={MEDIUM_SCOPES} value={scope} onChange={setScope} />
			)}
			{content()}
		</Screen>
	)
}
