import AddWork from '@material-symbols/svg-400/outlined/library_add.svg'
import { useNavigation } from '@react-navigation/native'
import type { EditableWork, OfferChange } from '@tercet/contract'
import { useState } from 'react'
import { Button, Text } from '@/components/atoms'
import { Columns, PreferenceRow, SwitchRow } from '@/components/molecules'
import { editorialApi } from '@/store'
import { counted } from '@/utils'
import { FormScreen } from '../../FormScreen'
import { CompactWork } from '../CompactWork'
import { FailureBanner } from '../FailureBanner'
import { FormExit } from '../FormExit'
import { FactFields, GenreField } from './FactFields'
import { OfferFields } from './OfferFields'
import { TypedFacts, typedFactsOf } from './typedFacts'

/** Only what the editor changed is sent, so the rest goes on following its sources. */
const Edits = TypedFacts.partial()

export const CorrectionForm = ({
	work,
	retired,
	offers,
	country
}: EditableWork & { country: string }) => {
	const navigation = useNavigation()
	const [typed, setTyped] = useState<Partial<TypedFacts>>({})
	const [offerChanges, setOfferChanges] = useState<OfferChange[]>([])
	const [retiring, setRetiring] = useState<boolean>()
	const [correct, { error, isLoading, isSuccess }] = editorialApi.useCorrectWorkMutation()

	const before = typedFactsOf(work)
	const edits = Object.entries(typed).filter(
		([name, value]) => String(value) !== String(before[name as keyof TypedFacts])
	)
	const checked = Edits.safeParse(Object.fromEntries(edits))
	const count = edits.length + offerChanges.length + Number(retiring !== undefined)
	const body = { facts: { ...checked.data, retired: retiring }, offers: offerChanges }
	const fields = {
		medium: work.medium,
		facts: { ...before, ...typed },
		faults: checked.error,
		onChange: (change: Partial<TypedFacts>) => setTyped({ ...typed, ...change })
	}

	return (
		<FormScreen
			title='Correct a work'
			footer={
				<>
					<FailureBanner error={error} />
					<Button
						label={count > 0 ? `Save ${counted(count, 'correction')}` : 'Nothing changed yet'}
						disabled={count === 0 || !checked.success}
						busy={isLoading}
						onPress={() => void correct({ params: { id: work.id }, body })}
					/>
				</>
			}>
			<CompactWork work={work} />
			<Text variant='meta' colour='muted'>
				A correction is dated today, and stands until a newer source says otherwise.
			</Text>
			{work.medium !== 'book' && (
				<OfferFields
					firstCountry={country}
					offers={offers}
					changes={offerChanges}
					onChange={setOfferChanges}
				/>
			)}
			<Columns aside={<GenreField {...fields} />}>
				<FactFields {...fields} />
			</Columns>
			<SwitchRow
				label='Retired'
				hint='It stays in people’s histories, and is never recommended.'
				on={retiring ?? retired}
				onChange={on => setRetiring(on === retired ? undefined : on)}
			/>
			<PreferenceRow
				icon={AddWork}
				label='Add a missing work'
				hint='For a remake or a namesake that is not this one'
				onPress={() => navigation.navigate('AddWork')}
			/>
			<FormExit unsaved={count > 0} outcome={isSuccess && 'Correction saved'} />
		</FormScreen>
	)
}
