import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Illustration, type Art } from '@/covers'
import { useColumn } from '@/hooks'
import { RADIUS, SPACE } from '@/theme'
import { Icon, Text, Touchable, type IconSource, type TouchableProps } from '../atoms'

const MIN_HEIGHT = { regular: 160, tall: 260 }
const ART_SHARE = 0.48

export interface ArtCardProps extends TouchableProps {
	title: string
	pitch: string
	icon: IconSource
	art: Art
	/** Uses the height of a wide card at any width. */
	tall?: boolean
}

/** A large way in: words on the left, a picture on the right. It grows with its text. */
export const ArtCard = ({ title, pitch, icon, art, tall, ...props }: ArtCardProps) => {
	const { contentWidth, isWide } = useColumn()
	const minHeight = isWide || tall ? MIN_HEIGHT.tall : MIN_HEIGHT.regular
	const [height, setHeight] = useState(minHeight)
	const width = Math.round(contentWidth * ART_SHARE)
	return (
		<Touchable
			look='surface'
			{...props}
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || minHeight)}
			style={styles.card(width, minHeight)}>
			<Icon icon={icon} colour='muted' />
			<View style={styles.words}>
				<Text variant={isWide ? 'title' : 'section'}>{title}</Text>
				<Text variant={isWide ? 'note' : 'reason'} colour='muted'>
					{pitch}
				</Text>
			</View>
			<View style={styles.art}>
				<Illustration art={art} width={width} height={height} />
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	card: (artWidth: number, minHeight: number) => ({
		minHeight,
		justifyContent: 'space-between',
		gap: SPACE.gutter,
		padding: SPACE.inset,
		paddingRight: artWidth + SPACE.gutter,
		borderRadius: RADIUS.panel,
		overflow: 'hidden'
	}),
	words: { gap: 2 },
	art: { position: 'absolute', top: 0, right: 0 }
})
