import Check from '@material-symbols/svg-400/outlined/check_circle-fill.svg'
import { genreLabel, genresOfferedFor, type Genre, type Medium } from '@tercet/contract'
import { memo } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { GENRE_ART, Illustration } from '@/covers'
import { useTextScale } from '@/device/textScale'
import { useColumn, useStableCallback } from '@/hooks'
import { RADIUS, SPACE } from '@/theme'
import { toggled } from '@/utils'
import { Icon, LOOKS, Text, Touchable, Wrap } from '../atoms'

const ART_SIZE = { narrow: 40, wide: 96 }
const TILE_PADDING = 3
/** Fits "Documentary" and its margins at the default text size. */
const MIN_LABEL_WIDTH = 104
const MAX_COLUMN_COUNT = 3

interface TileProps {
	genre: Genre
	medium: Medium
	detail?: string
	isSelected: boolean
	width: number
	artSize: number
	onToggle: (genre: Genre) => void
}

const GenreTile = memo(
	({ genre, medium, detail, isSelected, width, artSize, onToggle }: TileProps) => {
		const look = isSelected ? 'primary' : 'surface'
		return (
			<Touchable
				role='checkbox'
				aria-checked={isSelected}
				look={look}
				onPress={() => onToggle(genre)}
				style={styles.tile(width)}>
				<View style={styles.art}>
					<Illustration art={GENRE_ART[genre]} width={artSize} height={artSize} />
					{isSelected && (
						<View style={styles.checkmark}>
							<Icon icon={Check} size={28} colour='onArt' />
						</View>
					)}
				</View>
				<View style={styles.labels}>
					<Text variant='control' colour={LOOKS[look].label}>
						{genreLabel(genre, medium)}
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

interface Props {
	label: string
	medium: Medium
	selectedGenres: Genre[]
	/** Returns secondary text to show under a genre's name. */
	getDetail?: (genre: Genre) => string | undefined
	onChange: (genres: Genre[]) => void
}

/** A checkbox for each genre of `medium`. Tiles have a fixed width, so selecting one moves none. */
export const GenreGrid = ({ label, medium, selectedGenres, getDetail, onChange }: Props) => {
	const { contentWidth, isWide } = useColumn()
	const artSize = isWide ? ART_SIZE.wide : ART_SIZE.narrow
	const minTileWidth = TILE_PADDING + artSize + MIN_LABEL_WIDTH * useTextScale()
	const rowWidth = contentWidth + SPACE.small
	const fittingColumnCount = Math.floor(rowWidth / (minTileWidth + SPACE.small))
	const columnCount = Math.max(1, Math.min(fittingColumnCount, MAX_COLUMN_COUNT))
	const tileWidth = Math.floor(rowWidth / columnCount) - SPACE.small
	const toggleGenre = useStableCallback((genre: Genre) => onChange(toggled(selectedGenres, genre)))

	return (
		<Wrap role='group' aria-label={label} gap={SPACE.small}>
			{genresOfferedFor(medium).map(genre => (
				<GenreTile
					key={genre}
					genre={genre}
					medium={medium}
					detail={getDetail?.(genre)}
					isSelected={selectedGenres.includes(genre)}
					width={tileWidth}
					artSize={artSize}
					onToggle={toggleGenre}
				/>
			))}
		</Wrap>
	)
}

const styles = StyleSheet.create(theme => ({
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
	labels: { flex: 1 }
}))
