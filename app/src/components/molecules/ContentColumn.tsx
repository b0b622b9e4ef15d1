import { View, type ViewProps } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ContentWidthContext, useColumn } from '@/hooks'
import { COLUMN_WIDTH, NARROW_WIDTH, SPACE } from '@/theme'

interface Props extends ViewProps {
	/** Limits the width to `NARROW_WIDTH`, so that a tablet does not stretch a form or prose. */
	narrow?: boolean
}

/** A centred column that reports its width to `useColumn`. */
export const ContentColumn = ({ narrow, style, ...props }: Props) => {
	const maxWidth = narrow ? NARROW_WIDTH : COLUMN_WIDTH
	const width = Math.min(useColumn().width, maxWidth)
	return (
		<ContentWidthContext value={width - 2 * SPACE.gutter}>
			<View {...props} style={[styles.column(maxWidth), style]} />
		</ContentWidthContext>
	)
}

const styles = StyleSheet.create({
	column: (maxWidth: number) => ({ width: '100%', maxWidth, alignSelf: 'center' })
})
