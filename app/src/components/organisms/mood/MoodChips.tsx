import Close from '@material-symbols/svg-400/outlined/close.svg'
import Undo from '@material-symbols/svg-400/outlined/undo.svg'
import { genreLabel, TONES, type Medium, type MoodReading } from '@tercet/contract'
import { StyleSheet } from 'react-native-unistyles'
import { Chip, Wrap } from '@/components/atoms'
import { SPACE } from '@/theme'

interface Props extends MoodReading {
	medium: Medium
	ignored: string[]
	onIgnore: (ids: string[]) => void
}

/** What the mood was taken to mean. A tap takes one thing out of it. */
export const MoodChips = ({ understood, avoided, medium, ignored, onIgnore }: Props) => {
	const chips = [
		...understood.tones.map(id => ({ id, label: TONES[id].label })),
		...understood.genres.map(id => ({ id, label: genreLabel(id, medium) })),
		...understood.keywords.map(id => ({ id, label: `“${id}”` })),
		...avoided.map(id => ({ id, label: id }))
	].filter(({ id }) => !ignored.includes(id))

	return (
		<Wrap role='group' aria-label='What Tercet understood' gap={6}>
			{chips.map(({ id, label }) => (
				<Chip
					key={label}
					label={label}
					aria-label={`Remove ${label}`}
					trailingIcon={Close}
					onPress={() => onIgnore([...ignored, id])}
					style={styles.chip}
				/>
			))}
			{ignored.length > 0 && (
				<Chip
					look='plain'
					label='Undo'
					trailingIcon={Undo}
					onPress={() => onIgnore(ignored.slice(0, -1))}
					style={styles.chip}
				/>
			)}
		</Wrap>
	)
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: SPACE.gutter } })
