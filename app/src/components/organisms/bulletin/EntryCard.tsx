import Help from '@material-symbols/svg-400/outlined/help.svg'
import type { BulletinEntry } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Badge, Button, Icon, Text, Touchable, Wrap } from '@/components/atoms'
import { useInteractions, useOpenWork } from '@/hooks'
import { SPACE } from '@/theme'
import { WorkActions } from '../WorkActions'
import { AnotherButton } from './AnotherButton'
import { useHeroSize } from './heroSize'
import { PickCard } from './PickCard'

interface Props {
	entry: BulletinEntry
	onExplain: () => void
}

/** A separate component, so that an interaction does not re-render the whole card. */
const EntryStatus = ({ entry }: Pick<Props, 'entry'>) => {
	const { kinds } = useInteractions(entry.work)
	return (
		<Wrap gap={SPACE.small} style={styles.labels}>
			{kinds.some(kind => kind !== 'watchlist') && <AnotherButton entry={entry} />}
			{kinds.includes('watchlist') && <Badge look='artPrimary' label='On your watchlist' />}
			{entry.fromOtherServices && <Badge look='artPrimary' label='From other services' />}
		</Wrap>
	)
}

export const EntryCard = ({ entry, onExplain }: Props) => {
	const { work, note } = entry
	const openWork = useOpenWork()
	const { isCompact, isSideBySide } = useHeroSize()

	return (
		<PickCard
			work={work}
			note={note}
			onPress={() => openWork(work)}
			aboveTitle={<EntryStatus entry={entry} />}
			besideCredit={
				<Touchable onPress={onExplain} style={styles.why}>
					<Icon icon={Help} size={16} colour='onArt' />
					<Text variant='badge' colour='onArt'>
						Why this?
					</Text>
				</Touchable>
			}>
			<Wrap gap={SPACE.small}>
				<Button
					look='artPrimary'
					aria-label='See details'
					label={isCompact && !isSideBySide ? 'Details' : 'See details'}
					onPress={() => openWork(work)}
					style={styles.details}
				/>
				<View style={styles.actions}>
					<WorkActions work={work} onArt />
				</View>
			</Wrap>
		</PickCard>
	)
}

const styles = StyleSheet.create({
	labels: { marginBottom: 8 },
	why: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
	details: { flexGrow: 1, alignSelf: 'stretch', paddingHorizontal: SPACE.gutter },
	actions: { flexGrow: 1, flexBasis: 205 }
})
