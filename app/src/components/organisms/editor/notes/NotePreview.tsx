import type { Work } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Section } from '@/components/molecules'
import { useColumn } from '@/hooks'
import { RADIUS } from '@/theme'
import { PickCard } from '../../bulletin'

/** Home's card, less the room that its heading and buttons take. */
const SIZE = { minHeight: 440, headroom: 60 }

interface Props {
	work: Work
	text: string
	editorName: string | null
}

export const NotePreview = ({ work, text, editorName }: Props) => {
	const { contentWidth } = useColumn()
	const note = { text: text.trim() || 'Your note will appear here.', generated: false, editorName }
	return (
		<Section title='How it will look'>
			<View role='group' aria-label='Preview' style={styles.frame}>
				<PickCard work={work} note={note} size={{ ...SIZE, width: contentWidth }} />
			</View>
		</Section>
	)
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.sheet, overflow: 'hidden' } })
