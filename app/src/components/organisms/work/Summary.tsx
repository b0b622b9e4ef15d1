import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Touchable } from '@/components/atoms'
import { useTextScale } from '@/device/textScale'
import { SPACE, TYPE } from '@/theme'

const FOLDED_LINES = 7

export const Summary = ({ text }: { text: string }) => {
	const fontScale = useTextScale()
	const [open, setOpen] = useState(false)
	const [fullHeight, setFullHeight] = useState(0)
	// Folding away a line or two would save less than its button takes.
	const folds = Math.round(fullHeight / (TYPE.prose.lineHeight * fontScale)) > FOLDED_LINES + 2

	return (
		<View style={styles.summary}>
			{/* It is laid out whole once, which tells whether there is anything to fold. */}
			<Text
				variant='prose'
				selectable={open || !folds}
				numberOfLines={folds && !open ? FOLDED_LINES : undefined}
				onLayout={({ nativeEvent }) =>
					setFullHeight(Math.max(fullHeight, nativeEvent.layout.height))
				}>
				{text}
			</Text>
			{folds && (
				<Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.fold}>
					<Text variant='button' colour='primaryText'>
						{open ? 'Show less' : 'Read more'}
					</Text>
				</Touchable>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	summary: { paddingTop: SPACE.gutter },
	fold: { alignSelf: 'flex-start', justifyContent: 'center' }
})
