import { MEDIA, MEDIUM_NAMES, type Medium } from '@tercet/contract'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Touchable } from '@/components/atoms'
import { RADIUS, SPACE } from '@/theme'
import { formatDate } from '@/utils'
import { useHeroSize } from './heroSize'

interface Props {
	date: string
	page: number
	onTurn: (page: number) => void
}

const Pill = ({ medium, isSelected }: { medium: Medium; isSelected: boolean }) => (
	<View style={styles.pill(isSelected)}>
		<Text
			variant='control'
			colour={isSelected ? 'onArtInverse' : 'onArt'}
			maxFontSizeMultiplier={1.5}>
			{MEDIUM_NAMES[medium].label}
		</Text>
	</View>
)

export const HeroHeading = ({ date, page, onTurn }: Props) => {
	const { top } = useSafeAreaInsets()
	const { isSideBySide } = useHeroSize()
	return (
		<View style={[styles.heading(top), isSideBySide && styles.fullWidth]}>
			<Text role='heading' variant='heading' colour='onArt' maxFontSizeMultiplier={1.5}>
				{formatDate(date, 'EEEE')}’s three
			</Text>
			{isSideBySide ? (
				<View aria-hidden style={styles.labels}>
					{MEDIA.map(medium => (
						<Pill key={medium} medium={medium} isSelected={false} />
					))}
				</View>
			) : (
				<View role='tablist' style={styles.pills}>
					{MEDIA.map((medium, index) => (
						<Touchable
							key={medium}
							role='tab'
							aria-selected={index === page}
							onPress={() => onTurn(index)}
							style={styles.target}>
							<Pill medium={medium} isSelected={index === page} />
						</Touchable>
					))}
				</View>
			)}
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
	fullWidth: { width: '100%' },
	labels: {
		alignSelf: 'stretch',
		flexDirection: 'row',
		justifyContent: 'space-around',
		paddingTop: SPACE.gutter
	},
	pills: { flexDirection: 'row', gap: SPACE.small },
	target: { justifyContent: 'center' },
	pill: (selected: boolean) => ({
		paddingHorizontal: SPACE.inset,
		paddingVertical: SPACE.small,
		borderRadius: RADIUS.round,
		backgroundColor: selected ? theme.colours.onArt : theme.colours.artShade
	})
}))
