import type { StreamingService } from '@tercet/contract'
import { useState } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Button, TextField } from '@/components/atoms'
import { Columns, Section, Segments } from '@/components/molecules'
import { FormScreen } from '@/components/organisms'
import {
	FailureBanner,
	FormExit,
	MatchReview,
	ServiceChoice,
	type Market
} from '@/components/organisms/editor'
import { useUser } from '@/hooks'
import { editorialApi } from '@/store'

const DIRECTIONS = [
	{ value: 'arriving', label: 'Arriving' },
	{ value: 'leaving', label: 'Leaving' }
] as const

export const ArrivingAndLeaving = () => {
	const { country } = useUser()
	const [market, setMarket] = useState<Market>({ country, type: 'flatrate' })
	const [chosen, setChosen] = useState<StreamingService>()
	const [direction, setDirection] = useState<'arriving' | 'leaving'>('arriving')
	const [text, setText] = useState('')
	const [match, { data, error, isLoading, reset }] = editorialApi.useMatchTitlesMutation()
	const service = chosen?.country === market.country ? chosen : undefined

	if (data && service) {
		const change = { ...market, serviceId: service.id, on: direction === 'arriving' }
		return <MatchReview {...data} change={change} serviceName={service.name} onBack={reset} />
	}
	return (
		<FormScreen
			title='Arriving and leaving'
			progress={{ unit: 'Step', value: 1, max: 2 }}
			footer={
				<>
					<FailureBanner error={error} />
					<Button
						label={service ? 'Find the titles' : 'Choose a service'}
						disabled={!service || !text.trim()}
						busy={isLoading}
						onPress={() => void match({ body: { text } })}
					/>
				</>
			}>
			<Columns
				aside={
					<Section title='Its list'>
						<Segments
							label='Direction'
							options={DIRECTIONS}
							value={direction}
							onChange={setDirection}
						/>
						<TextField
							label='Titles, one a line'
							placeholder={'Heat (1995)\nJan 15: Dark, Season 3'}
							hint='Changes hold from today, so leave out titles whose day is still far off.'
							autoCorrect={false}
							multiline
							style={styles.titles}
							value={text}
							onChangeText={setText}
						/>
					</Section>
				}>
				<Section title='The service'>
					<ServiceChoice
						role='radio'
						market={market}
						onMarketChange={setMarket}
						isChosen={({ id }) => id === service?.id}
						onPress={setChosen}
					/>
				</Section>
			</Columns>
			<FormExit unsaved={text.trim() !== ''} />
		</FormScreen>
	)
}

const styles = StyleSheet.create({ titles: { minHeight: 200 } })
