import ErrorMark from '@material-symbols/svg-400/outlined/error.svg'
import Info from '@material-symbols/svg-400/outlined/info.svg'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useAnnouncement } from '@/hooks'
import { RADIUS, SPACE, type Colour } from '@/theme'
import { Button, Icon, Text } from '../atoms'

interface Props {
	text: string
	isError?: boolean
	action?: { label: string; onPress: () => void }
}

/** A hint or a failure that stays in the page. */
export const Banner = ({ text, isError, action }: Props) => {
	useAnnouncement(isError ? text : undefined)
	return (
		<View
			role={isError ? 'alert' : undefined}
			style={styles.banner(isError ? 'dangerSurface' : 'surface')}>
			<Icon icon={isError ? ErrorMark : Info} size={20} colour={isError ? 'dangerText' : 'text'} />
			<Text style={styles.text}>{text}</Text>
			{action && <Button {...action} look='plain' style={styles.action} />}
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
	text: { flex: 1, padding: SPACE.gutter },
	action: { maxWidth: '45%' }
}))
