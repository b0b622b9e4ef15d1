import {
	useController,
	type Control,
	type FieldPathByValue,
	type FieldValues
} from 'react-hook-form'
import { TextField, type TextFieldProps } from '../atoms'

interface Props<Values extends FieldValues> extends TextFieldProps {
	control: Control<Values>
	name: FieldPathByValue<Values, string>
}

/** A text field that belongs to a react-hook-form form. */
export const FormField = <Values extends FieldValues>({
	control,
	name,
	...props
}: Props<Values>) => {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState
	} = useController({ control, name })
	return (
		<TextField
			error={fieldState.error?.message}
			{...props}
			ref={ref}
			value={value}
			onBlur={onBlur}
			onChangeText={text => {
				onChange(text)
				props.onChangeText?.(text)
			}}
		/>
	)
}
