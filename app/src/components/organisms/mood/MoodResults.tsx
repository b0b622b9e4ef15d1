import SearchOff from '@material-symbols/svg-400/outlined/search_off.svg'
import { MEDIUM_NAMES, type MoodReading, type MoodRequest } from '@tercet/contract'
import { useState } from 'react'
import { Grid, StateBlock, Unavailable, WorkRow } from '@/components/molecules'
import { useAnnouncement, useUser } from '@/hooks'
import { useMatchMoodQuery } from '@/store'
import { counted } from '@/utils'
import { ServiceHint } from '../bulletin'
import { MoodChips } from './MoodChips'

interface Props extends Pick<MoodRequest, 'text' | 'medium'> {
	onReword: () => void
}

const isBlank = ({ understood, avoided }: MoodReading) =>
	[...Object.values(understood), avoided].flat().length === 0

export const MoodResults = ({ text, medium, onReword }: Props) => {
	const { serviceFilter } = useUser()
	const [ignore, setIgnore] = useState<string[]>([])
	const query = useMatchMoodQuery({ body: { text, medium, ignore } })
	const reply = query.currentData
	useAnnouncement(reply?.results.length ? counted(reply.results.length, 'result') : undefined)

	const works = () => {
		if (!reply) return <Unavailable feature='Mood' query={query} />
		if (reply.results.length === 0) {
			const where = serviceFilter === 'on' && medium !== 'book' ? ' on your services' : ''
			return (
				<StateBlock
					icon={SearchOff}
					title='Nothing found'
					hint={
						isBlank(reply)
							? 'Say how your day went, or what you would like to feel.'
							: `No new ${MEDIUM_NAMES[medium].many}${where} fit that. Remove a tag above, or try another medium.`
					}
					action={{ label: 'Try other words', onPress: onReword }}
				/>
			)
		}
		return (
			<>
				<Grid>
					{reply.results.map((result, index) => (
						<WorkRow key={result.work.id} {...result} position={index + 1} showSummary />
					))}
				</Grid>
				{medium !== 'book' && <ServiceHint />}
			</>
		)
	}

	return (
		<>
			{query.data && (
				<MoodChips {...query.data} medium={medium} ignored={ignore} onIgnore={setIgnore} />
			)}
			{works()}
		</>
	)
}
