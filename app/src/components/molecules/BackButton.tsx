import ArrowBack from '@material-symbols/svg-400/outlined/arrow_back.svg'
import { useNavigation } from '@react-navigation/native'
import { useGoToStart } from '@/hooks'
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
	const goToStart = useGoToStart()
	// A screen opened by a link has nothing behind it.
	const goBack = () => (navigation.canGoBack() ? navigation.goBack() : goToStart())

	return <IconButton icon={icon} label={label} look={look} round onPress={onPress ?? goBack} />
}
