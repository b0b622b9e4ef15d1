import { useNavigation } from '@react-navigation/native'
import { SCORE_WEIGHTS, type BulletinEntry } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button, ProgressBar, Text } from '@/components/atoms'
import { Sheet } from '@/components/organisms'
import { SPACE } from '@/theme'

const PARTS = [
	{ part: 'genre', label: 'Your genres' },
	{ part: 'similarity', label: 'What you have liked' },
	{ part: 'editor', label: 'Editors and acclaim' }
] as const

interface Props {
	entry: BulletinEntry
	visible: boolean
	onClose: () => void
}

export const WhyThis = ({ entry: { work, score }, visible, onClose }: Props) => {
	const navigation = useNavigation()
	const openGenres = () => {
		onClose()
		navigation.navigate('FavouriteGenres')
	}

	return (
		<Sheet visible={visible} title={`Why ${work.title}?`} onClose={onClose}>
			<Text colour='muted'>Every title gets points for three things. This one came top today.</Text>
			{PARTS.map(({ part, label }) => {
				const most = SCORE_WEIGHTS[part] * 100
				return (
					<View key={part} style={styles.part}>
						<View style={styles.heading}>
							<Text variant='button' style={styles.label}>
								{label}
							</Text>
							<Text variant='meta' colour='muted'>
								{Math.round(score[part].value * most)} of {most}
							</Text>
						</View>
						<ProgressBar label={label} value={score[part].value} />
						<Text variant='reason'>{score[part].text}</Text>
					</View>
				)
			})}
			<Button label='Change favourite genres' onPress={openGenres} />
		</Sheet>
	)
}

const styles = StyleSheet.create({
	part: { gap: 8, paddingVertical: SPACE.small },
	heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
	label: { flex: 1 }
})
