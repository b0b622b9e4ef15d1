import { useAutosave, useUser } from '@/hooks'
import { useUpdateMeMutation } from '@/store'
import { CountryPicker } from './CountryPicker'

/** The account's country, saved as soon as it is chosen. */
export const MyCountry = () => {
	const [updateMe] = useUpdateMeMutation()
	const [country, setCountry] = useAutosave(useUser().country, value =>
		updateMe({ body: { country: value } })
	)
	return (
		<CountryPicker
			country={country}
			consequence='Your services stay ticked if the new country has them too. The rest are dropped, and today’s film and series may change.'
			onChange={setCountry}
		/>
	)
}
