import Television from '@material-symbols/svg-400/outlined/live_tv.svg'
import Book from '@material-symbols/svg-400/outlined/menu_book.svg'
import Film from '@material-symbols/svg-400/outlined/movie.svg'
import { useNavigation } from '@react-navigation/native'
import { LIMITS, MEDIUM_NAMES, type EmptySlot } from '@tercet/contract'
import { useTransition } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button, Icon, Text } from '@/components/atoms'
import { useAppDispatch } from '@/hooks'
import { pickFromOtherServices } from '@/store'
import { RADIUS, SPACE } from '@/theme'
import { useHeroSize } from './heroSize'

const ICONS = { film: Film, series: Television, book: Book }

export const EmptySlotCard = ({ slot: { medium, reason } }: { slot: EmptySlot }) => {
	const dispatch = useAppDispatch()
	const navigation = useNavigation()
	const { minHeight, headroom, isCompact } = useHeroSize()
	const [busy, run] = useTransition()
	const { one } = MEDIUM_NAMES[medium]
	const where = reason === 'nothing-on-services' ? 'on your services' : 'in the catalogue'

	return (
		<View style={styles.card(minHeight, headroom)}>
			<View style={styles.picture}>
				<View style={styles.disc}>
					<Icon icon={ICONS[medium]} size={64} colour='onArtMuted' />
				</View>
			</View>
			<Text role='heading' aria-level={2} variant={isCompact ? 'section' : 'title'} colour='onArt'>
				No {one} left {where}
			</Text>
			<Text variant='note' colour='onArtMuted'>
				You have rated or finished every {one} we know of there, or had it as a pick in the last{' '}
				{LIMITS.daysWithoutRepeats} days. We will look again tomorrow.
			</Text>
			{reason === 'nothing-on-services' ? (
				<>
					<Button
						look='artPrimary'
						label='Pick from other services'
						busy={busy}
						onPress={() => run(() => dispatch(pickFromOtherServices(medium)))}
					/>
					<Button
						look='artSurface'
						label='Change my services'
						onPress={() => navigation.navigate('MyServices')}
					/>
				</>
			) : (
				<Button
					look='artPrimary'
					label='Look through earlier picks'
					onPress={() => navigation.navigate('EarlierPicks')}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	card: (minHeight: number, paddingTop: number) => ({
		flexGrow: 1,
		minHeight,
		gap: SPACE.gutter,
		paddingTop,
		paddingHorizontal: SPACE.inset,
		paddingBottom: SPACE.inset
	}),
	picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
	disc: { padding: 30, borderRadius: RADIUS.round, backgroundColor: theme.colours.artSurface }
}))
