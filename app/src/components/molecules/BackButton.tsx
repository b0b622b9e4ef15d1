import ArrowBack from '@material-symbols/svg-400/outlined/arrow_back.svg'
import { useGoBack } from '@/hooks'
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
	const goBack = useGoBack()
	return <IconButton icon={icon} label={label} look={look} round onPress={onPress ?? goBack} />
}
