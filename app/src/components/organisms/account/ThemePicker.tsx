import { Segments } from '@/components/molecules'
import { useAppDispatch, useAppSelector } from '@/hooks'
import { preferencesChanged } from '@/store'

const OPTIONS = [
	{ value: 'system', label: 'Automatic' },
	{ value: 'light', label: 'Light' },
	{ value: 'dark', label: 'Dark' }
] as const

export const ThemePicker = () => {
	const dispatch = useAppDispatch()
	const chosen = useAppSelector(state => state.preferences.theme)
	return (
		<Segments
			label='Theme'
			options={OPTIONS}
			value={chosen}
			onChange={theme => dispatch(preferencesChanged({ theme }))}
		/>
	)
}
