import ArrowBack from '@material-symbols/svg-400/outlined/arrow_back.svg'
import { StackActions, useNavigation } from '@react-navigation/native'
import { IconButton, type IconSource, type Look } from '../atoms'

export interface BackButtonProps {
	icon?: IconSource
	label?: string
	look?: Look
	onPress?: () => void
}

export const BackButton = ({
	icon = ArrowBack,
	label = 'Back',
	look,
	onPress
}: BackButtonProps) => {
	const navigation = useNavigation()

	const goBack = () => {
		// A screen opened by a link has nothing behind it.
		const first = navigation.getState()?.routeNames[0]
		if (navigation.canGoBack()) navigation.goBack()
		else if (first) navigation.dispatch(StackActions.replace(first))
	}

	return <IconButton icon={icon} label={label} look={look} round onPress={onPress ?? goBack} />
}
