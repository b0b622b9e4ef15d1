import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useAnnouncement } from '@/hooks'
import { SPACE, TARGET } from '@/theme'
import { ProgressBar, Text } from '../atoms'
import { BackButton, type BackButtonProps } from './BackButton'

/** The header does not scroll, so larger text would take the room of the content. */
const MAX_TEXT_SCALE = 1.4

export interface HeaderProps {
	title: string
	/** False on a tab, whose title is then large. */
	back?: BackButtonProps | false
	trailing?: ReactNode
	/** Shown as "Step 2 of 5" over a bar. */
	progress?: { unit: string; value: number; max: number }
}

export const Header = ({ title, back = {}, trailing, progress }: HeaderProps) => {
	const position = progress ? `${progress.unit} ${progress.value} of ${progress.max}` : ''
	useAnnouncement(position)
	return (
		<View style={styles.header}>
			<View style={styles.row}>
				{back && (
					<View style={styles.back}>
						<BackButton {...back} />
					</View>
				)}
				<Text
					role='heading'
					aria-level={1}
					variant={back || progress ? 'heading' : 'title'}
					numberOfLines={2}
					maxFontSizeMultiplier={MAX_TEXT_SCALE}
					style={styles.title}>
					{title}
				</Text>
				{progress && (
					<Text variant='meta' colour='muted' maxFontSizeMultiplier={MAX_TEXT_SCALE}>
						{position}
					</Text>
				)}
				{trailing}
			</View>
			{progress && <ProgressBar label={position} value={progress.value} max={progress.max} />}
		</View>
	)
}

const styles = StyleSheet.create({
	header: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gutter, gap: 2 },
	row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
	back: { marginLeft: -8 },
	title: { flex: 1 }
})
