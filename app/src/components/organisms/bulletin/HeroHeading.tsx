import { MEDIA, MEDIUM_NAMES } from '@tercet/contract'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Touchable } from '@/components/atoms'
import { RADIUS, SPACE } from '@/theme'
import { formatDate } from '@/utils'

interface Props {
	date: string
	page: number
	onTurn: (page: number) => void
}

export const HeroHeading = ({ date, page, onTurn }: Props) => {
	const { top } = useSafeAreaInsets()
	return (
		<View style={styles.heading(top)}>
			<Text role='heading' variant='heading' colour='onArt' maxFontSizeMultiplier={1.5}>
				{formatDate(date, 'EEEE')}’s three
			</Text>
			<View role='tablist' style={styles.pills}>
				{MEDIA.map((medium, index) => (
					<Touchable
						key={medium}
						role='tab'
						aria-selected={index === page}
						onPress={() => onTurn(index)}
						style={styles.target}>
						<View style={styles.pill(index === page)}>
							<Text
								variant='control'
								colour={index === page ? 'onArtInverse' : 'onArt'}
								maxFontSizeMultiplier={1.5}>
								{MEDIUM_NAMES[medium].label}
							</Text>
						</View>
					</Touchable>
				))}
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	heading: (top: number) => ({
		position: 'absolute',
		zIndex: 1,
		top: top + SPACE.large,
		alignSelf: 'center',
		alignItems: 'center'
	}),
	pills: { flexDirection: 'row', gap: SPACE.small },
	target: { justifyContent: 'center' },
	pill: (selected: boolean) => ({
		paddingHorizontal: SPACE.inset,
		paddingVertical: SPACE.small,
		borderRadius: RADIUS.round,
		backgroundColor: selected ? theme.colours.onArt : theme.colours.artShade
	})
}))
