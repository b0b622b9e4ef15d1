import Check from '@material-symbols/svg-400/outlined/check_circle-fill.svg'
import { memo } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Illustration, type Art } from '@/covers'
import { useTextScale } from '@/device/textScale'
import { useColumn, useStableCallback } from '@/hooks'
import { RADIUS, SPACE } from '@/theme'
import { toggled } from '@/utils'
import { Icon, LOOKS, Text, Touchable, Wrap } from '../atoms'

const ART_SIZE = { narrow: 40, wide: 104 }
const TILE_PADDING = 3
const MAX_COLUMN_COUNT = 3

interface Option<Id> {
	id: Id
	label: string
	/** Secondary text under the label. */
	detail?: string
	art: Art
}

interface TileProps extends Option<string> {
	isSelected: boolean
	width: number
	artSize: number
	onToggle: (id: string) => void
}

const CheckboxTile = memo(
	({ id, label, detail, art, isSelected, width, artSize, onToggle }: TileProps) => {
		const look = isSelected ? 'primary' : 'surface'
		return (
			<Touchable
				role='checkbox'
				aria-checked={isSelected}
				look={look}
				onPress={() => onToggle(id)}
				style={styles.tile(width)}>
				<View style={styles.art}>
					<Illustration art={art} width={artSize} height={artSize} />
					{isSelected && (
						<View style={styles.checkmark}>
							<Icon icon={Check} size={28} colour='onArt' />
						</View>
					)}
				</View>
				<View style={styles.labels}>
					<Text variant='control' colour={LOOKS[look].label}>
						{label}
					</Text>
					{detail ? (
						<Text variant='hint' colour={isSelected ? 'onFill' : 'muted'}>
							{detail}
						</Text>
					) : null}
				</View>
			</Touchable>
		)
	}
)

interface Props<Id> {
	label: string
	options: Option<Id>[]
	/** The width of the longest word in a label, with its margins, at the default text size. */
	minLabelWidth: number
	selectedIds: Id[]
	onChange: (selectedIds: Id[]) => void
}

/** A grid of checkboxes with pictures. Tiles have a fixed width, so selecting one moves none. */
export const ArtCheckboxes = <Id extends string>({
	label,
	options,
	minLabelWidth,
	selectedIds,
	onChange
}: Props<Id>) => {
	const { contentWidth, isWide } = useColumn()
	const artSize = isWide ? ART_SIZE.wide : ART_SIZE.narrow
	const minTileWidth = TILE_PADDING + artSize + minLabelWidth * useTextScale()
	const rowWidth = contentWidth + SPACE.small
	const fittingColumnCount = Math.floor(rowWidth / (minTileWidth + SPACE.small))
	const columnCount = Math.max(1, Math.min(fittingColumnCount, MAX_COLUMN_COUNT))
	const tileWidth = Math.floor(rowWidth / columnCount) - SPACE.small
	// `memo` drops the type parameter. A tile passes back only the `id` that it was given.
	const toggleOption = useStableCallback((id: string) => onChange(toggled(selectedIds, id as Id)))

	return (
		<Wrap role='group' aria-label={label} gap={SPACE.small} style={styles.grid}>
			{options.map(option => (
				<CheckboxTile
					key={option.id}
					{...option}
					isSelected={selectedIds.includes(option.id)}
					width={tileWidth}
					artSize={artSize}
					onToggle={toggleOption}
				/>
			))}
		</Wrap>
	)
}

const styles = StyleSheet.create(theme => ({
	grid: { alignItems: 'stretch' },
	tile: (width: number) => ({
		width,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 8,
		padding: TILE_PADDING
	}),
	art: { borderRadius: RADIUS.control - 2, overflow: 'hidden' },
	checkmark: {
		position: 'absolute',
		top: 0,
		right: 0,
		bottom: 0,
		left: 0,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: theme.colours.artShade
	},
	labels: { flex: 1, paddingVertical: 2 }
}))
