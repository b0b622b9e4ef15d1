import { StackActions, useNavigation } from '@react-navigation/native'
import { MEDIA, MEDIUM_NAMES, type Medium } from '@tercet/contract'
import { useState } from 'react'
import { Button } from '@/components/atoms'
import { Banner, Columns, Segments } from '@/components/molecules'
import { FormScreen } from '@/components/organisms'
import {
	FactFields,
	FailureBanner,
	FormExit,
	GenreField,
	NO_LENGTHS,
	TypedFacts,
	typedFactsOf
} from '@/components/organisms/editor'
import { editorialApi } from '@/store'

const KINDS = MEDIA.map(value => ({ value, label: MEDIUM_NAMES[value].label }))

export const AddWork = () => {
	const navigation = useNavigation()
	const [medium, setMedium] = useState<Medium>('film')
	const [facts, setFacts] = useState(() => typedFactsOf({}))
	const [tried, setTried] = useState(false)
	const [add, { data, error, isLoading }] = editorialApi.useAddMissingWorkMutation()

	const checked = TypedFacts.safeParse(facts)
	const faults = tried ? checked.error : undefined
	const onChange = (change: Partial<TypedFacts>) => setFacts({ ...facts, ...change })
	const fields = { medium, facts, faults, onChange }
	const submit = () => {
		setTried(true)
		if (checked.success) void add({ body: { ...checked.data, medium } })
	}

	return (
		<FormScreen
			title='Add a missing work'
			footer={
				<>
					{faults && (
						<Banner isError text='Some details need another look. They are marked above.' />
					)}
					<FailureBanner error={error} />
					<Button label='Add to the catalogue' busy={isLoading} onPress={submit} />
				</>
			}>
			<Segments
				label='Medium'
				options={KINDS}
				value={medium}
				onChange={chosen => {
					if (chosen !== medium) onChange(NO_LENGTHS)
					setMedium(chosen)
				}}
			/>
			<Columns aside={<GenreField {...fields} />}>
				<FactFields {...fields} />
			</Columns>
			<FormExit
				unsaved={facts.title !== '' || facts.summary !== ''}
				outcome={data && `${data.work.title} is in the catalogue`}
				onFinished={() =>
					navigation.dispatch(StackActions.replace('WorkDetail', { id: data?.work.id }))
				}
			/>
		</FormScreen>
	)
}
