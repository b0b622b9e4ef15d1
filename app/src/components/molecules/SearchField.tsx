import Close from '@material-symbols/svg-400/outlined/close.svg'
import Magnifier from '@material-symbols/svg-400/outlined/search.svg'
import { useRef } from 'react'
import type { TextInput } from 'react-native'
import { IconButton, TextField, type TextFieldProps } from '../atoms'

interface Props extends TextFieldProps {
	value: string
	onChangeText: (text: string) => void
}

export const SearchField = ({ trailing, ...props }: Props) => {
	const input = useRef<TextInput>(null)
	const clear = () => {
		props.onChangeText('')
		input.current?.focus()
	}
	return (
		<TextField
			labelHidden
			role='searchbox'
			icon={Magnifier}
			enterKeyHint='search'
			autoCapitalize='none'
			autoComplete='off'
			{...props}
			ref={input}
			trailing={
				<>
					{props.value !== '' && <IconButton icon={Close} label='Clear' onPress={clear} />}
					{trailing}
				</>
			}
		/>
	)
}
