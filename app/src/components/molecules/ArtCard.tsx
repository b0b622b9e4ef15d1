import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Illustration, type Art } from '@/covers'
import { useColumn } from '@/hooks'
import { RADIUS, SPACE } from '@/theme'
import { Icon, Text, Touchable, type IconSource, type TouchableProps } from '../atoms'

const LEAST_HEIGHT = 160
const ART_SHARE = 0.48

export interface ArtCardProps extends TouchableProps {
	title: string
	pitch: string
	icon: IconSource
	art: Art
}

/** A large way in: words on the left, a picture on the right. It grows with its text. */
export const ArtCard = ({ title, pitch, icon, art, ...props }: ArtCardProps) => {
	const [height, setHeight] = useState(LEAST_HEIGHT)
	const width = Math.round((useColumn().width - 2 * SPACE.gutter) * ART_SHARE)
	return (
		<Touchable
			look='surface'
			{...props}
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || LEAST_HEIGHT)}
			style={styles.card(width)}>
			<Icon icon={icon} colour='muted' />
			<View style={styles.words}>
				<Text variant='section'>{title}</Text>
				<Text variant='reason' colour='muted'>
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
	card: (artWidth: number) => ({
		minHeight: LEAST_HEIGHT,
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
