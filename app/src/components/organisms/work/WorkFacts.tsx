import { SUBCATEGORIES, TONES, type Work } from '@tercet/contract'
import { Facts, Section, type Fact } from '@/components/molecules'
import { formatMinutes, genreLabels } from '@/utils'

const MADE_BY = { film: 'Directed by', series: 'Created by', book: 'Written by' }
const CAST_SHOWN = 6

const factsOf = (work: Work): Fact[] => {
	const { medium, creators, cast, episodeMin, franchise, subcategories, tones } = work
	const onlyRepeatsTitle = franchise?.name === work.title && !franchise.position
	return [
		{ label: MADE_BY[medium], value: creators.join(', ') },
		{ label: 'Starring', value: cast.slice(0, CAST_SHOWN).join(', ') },
		{ label: 'Episodes', value: episodeMin ? `About ${formatMinutes(episodeMin)}` : null },
		{
			label: franchise?.position ? `Part ${franchise.position} of` : 'Part of',
			value: onlyRepeatsTitle ? null : franchise?.name
		},
		{ label: 'Genres', value: genreLabels(work).join(', ') },
		{ label: 'Themes', value: subcategories.map(id => SUBCATEGORIES[id].label).join(', ') },
		{ label: 'Tone', value: tones.map(id => TONES[id].label).join(', ') }
	]
}

export const WorkFacts = ({ work }: { work: Work }) => {
	const facts = factsOf(work)
	if (!facts.some(({ value }) => value)) return null
	return (
		<Section title='Details'>
			<Facts facts={facts} />
		</Section>
	)
}
