import { useNavigation } from '@react-navigation/native'
import type { EditorNote } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Touchable } from '@/components/atoms'
import { Poster } from '@/components/molecules'
import { SPACE } from '@/theme'
import { dotted } from '@/utils'
import { readership, segmentLabel, spanLabel } from './words'

export const NoteRow = ({ note }: { note: EditorNote }) => {
	const navigation = useNavigation()
	return (
		<Touchable onPress={() => navigation.navigate('EditNote', { id: note.id })} style={styles.row}>
			<Poster work={note.work} width={58} />
			<View style={styles.words}>
				<Text variant='hint' colour='muted'>
					{dotted(spanLabel(note), segmentLabel(note.segment), note.editorName)}
				</Text>
				<Text variant='row'>{note.work.title}</Text>
				<Text variant='reason' numberOfLines={2}>
					{note.text}
				</Text>
				<Text variant='hint' colour='muted'>
					{readership(note)}
				</Text>
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', gap: SPACE.inset, paddingVertical: SPACE.small },
	words: { flex: 1, gap: 1 }
})
