import Check from '@material-symbols/svg-400/outlined/check.svg'
import Globe from '@material-symbols/svg-400/outlined/public.svg'
import Search from '@material-symbols/svg-400/outlined/search.svg'
import { countryName } from '@tercet/contract'
import { useState } from 'react'
import { Icon, TextField } from '@/components/atoms'
import { LongList, PreferenceRow, StateBlock } from '@/components/molecules'
import { findCountries } from '@/utils'
import { Sheet } from '../Sheet'

interface Props {
	title?: string
	country: string
	/** What choosing another country will do. */
	consequence?: string
	onChange: (country: string) => void
}

const CountryList = ({ country, consequence, onChange }: Props) => {
	const [text, setText] = useState('')
	return (
		<>
			<TextField
				label='Search countries'
				labelHidden
				placeholder='Search countries'
				icon={Search}
				hint={consequence}
				autoCorrect={false}
				value={text}
				onChangeText={setText}
			/>
			<LongList
				data={findCountries(text, country)}
				keyExtractor={({ code }) => code}
				keyboardShouldPersistTaps='handled'
				maintainVisibleContentPosition={{ disabled: true }}
				ListEmptyComponent={
					<StateBlock
						icon={Globe}
						title='No such country'
						hint='Try its English name, or its own.'
					/>
				}
				renderItem={({ item: { code, name } }) => (
					<PreferenceRow
						role='radio'
						aria-checked={code === country}
						label={name}
						trailing={code === country && <Icon icon={Check} colour='primaryText' />}
						onPress={() => onChange(code)}
					/>
				)}
			/>
		</>
	)
}

export const CountryPicker = ({
	title = 'Your country',
	country,
	consequence,
	onChange
}: Props) => {
	const [open, setOpen] = useState(false)
	const choose = (code: string) => {
		setOpen(false)
		if (code !== country) onChange(code)
	}
	return (
		<>
			<PreferenceRow
				look='surface'
				icon={Globe}
				label='Country'
				value={countryName(country)}
				onPress={() => setOpen(true)}
			/>
			<Sheet visible={open} tall title={title} onClose={() => setOpen(false)}>
				<CountryList country={country} consequence={consequence} onChange={choose} />
			</Sheet>
		</>
	)
}
