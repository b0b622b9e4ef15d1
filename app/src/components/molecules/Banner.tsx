import ErrorMark from '@material-symbols/svg-400/outlined/error.svg'
import Info from '@material-symbols/svg-400/outlined/info.svg'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useTextScale } from '@/device/textScale'
import { useAnnouncement } from '@/hooks'
import { RADIUS, SPACE, type Colour } from '@/theme'
import { Button, Icon, Text } from '../atoms'

/** With less width left for the text, the action moves below it. */
const MIN_TEXT_WIDTH = 150

interface Props {
	text: string
	isError?: boolean
	action?: { label: string; onPress: () => void }
}

/** A hint or a failure that stays in the page. */
export const Banner = ({ text, isError, action }: Props) => {
	useAnnouncement(isError ? text : undefined)
	const textScale = useTextScale()
	return (
		<View
			role={isError ? 'alert' : undefined}
			style={styles.banner(isError ? 'dangerSurface' : 'surface')}>
			<Icon icon={isError ? ErrorMark : Info} size={20} colour={isError ? 'dangerText' : 'text'} />
			<View style={styles.content}>
				<Text style={styles.text(textScale)}>{text}</Text>
				{action && <Button {...action} look='plain' />}
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	banner: (fill: Colour) => ({
		flexDirection: 'row',
		alignItems: 'center',
		paddingLeft: 12,
		borderRadius: RADIUS.control,
		backgroundColor: theme.colours[fill]
	}),
	content: {
		flex: 1,
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'flex-end'
	},
	text: (textScale: number) => ({
		flexGrow: 1,
		maxWidth: '100%',
		flexBasis: MIN_TEXT_WIDTH * textScale,
		padding: SPACE.gutter
	})
}))
