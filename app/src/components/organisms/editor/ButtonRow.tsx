import type { ComponentProps } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Button, Wrap } from '@/components/atoms'

/** Secondary actions that share a line for as long as they fit. */
export const ButtonRow = ({ buttons }: { buttons: (ComponentProps<typeof Button> | false)[] }) => (
	<Wrap>
		{buttons.map(
			button =>
				button && <Button key={button.label} look='surface' {...button} style={styles.button} />
		)}
	</Wrap>
)

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } })
