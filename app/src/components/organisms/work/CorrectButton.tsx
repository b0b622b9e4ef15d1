import Pencil from '@material-symbols/svg-400/outlined/edit.svg'
import { useNavigation } from '@react-navigation/native'
import { Button } from '@/components/atoms'
import { useIsEditor } from '@/hooks'

export const CorrectButton = ({ id }: { id: string }) => {
	const navigation = useNavigation()
	if (!useIsEditor()) return null
	return (
		<Button
			look='surface'
			icon={Pencil}
			label='Correct this work'
			onPress={() => navigation.navigate('CorrectWork', { id })}
		/>
	)
}
