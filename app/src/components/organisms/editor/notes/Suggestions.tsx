import Magnifier from '@material-symbols/svg-400/outlined/search.svg'
import type { Medium, Placement, Work } from '@tercet/contract'
import { useState } from 'react'
import { View } from 'react-native'
import { Badge, Text } from '@/components/atoms'
import { Banner, QueryState, Section, Segments } from '@/components/molecules'
import { editorialApi } from '@/store'
import { formatCount, MEDIUM_SCOPES } from '@/utils'
import { CompactWork } from '../CompactWork'
import { WorkPicker } from '../WorkPicker'
import { people } from './words'

interface Props {
	placement: Placement
	onPick: (work: Work) => void
}

const Ranking = ({ placement, medium, onPick }: Props & { medium?: Medium }) => {
	const query = editorialApi.useSuggestWorksToNoteQuery({ body: { ...placement, medium } })
	if (!query.currentData) return <QueryState query={query} />

	const { audience, suggestions } = query.currentData
	if (audience === 0) return <Banner text='Nobody is in this segment yet. Try a wider one.' />
	if (suggestions.length === 0) {
		return <Banner text='The bulletins of these days are already made. Choose later ones.' />
	}
	return (
		<>
			<Text variant='meta' colour='muted'>
				{`This segment has ${people(audience)}. Works that reach people with no note yet come first.`}
			</Text>
			<View role='group' aria-label='Suggestions'>
				{suggestions.map(({ work, reach }) => (
					<CompactWork
						key={work.id}
						work={work}
						trailing={<Badge label={`Reaches ${formatCount(reach)}`} />}
						onPress={() => onPick(work)}
					/>
				))}
			</View>
		</>
	)
}

export const Suggestions = (props: Props) => {
	const [kind, setKind] = useState<Medium | 'all'>('all')
	const [searching, setSearching] = useState(false)
	return (
		<Section
			title='Likely to be picked'
			action={{ label: 'Find a work', icon: Magnifier, onPress: () => setSearching(true) }}>
			<Segments label='Medium' options={MEDIUM_SCOPES} value={kind} onChange={setKind} />
			<Ranking {...props} medium={kind === 'all' ? undefined : kind} />
			<WorkPicker
				visible={searching}
				title='Choose a work'
				onPick={props.onPick}
				onClose={() => setSearching(false)}
			/>
		</Section>
	)
}
