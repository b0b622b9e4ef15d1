import { HISTORY_SOURCES, MEDIA } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { Illustration } from '@/covers'
import { useColumn } from '@/hooks'
import { RADIUS, SPACE } from '@/theme'
import { MEDIUM_CARDS } from '../MediumCards'

const ART_HEIGHT = 112

/** Where each site keeps the file to bring. */
export const Sources = () => {
	const artWidth = Math.ceil(useColumn().contentWidth / MEDIA.length)
	return (
		<View tabIndex={0} style={styles.panel}>
			<View style={styles.art}>
				{MEDIA.map(medium => (
					<Illustration
						key={medium}
						art={MEDIUM_CARDS[medium].art}
						width={artWidth}
						height={ART_HEIGHT}
					/>
				))}
			</View>
			<View style={styles.sources}>
				{Object.values(HISTORY_SOURCES).map(({ name, where }) => (
					<View key={name} accessible>
						<Text variant='row'>{name}</Text>
						<Text variant='meta' colour='muted'>
							{where}
						</Text>
					</View>
				))}
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	panel: { borderRadius: RADIUS.panel, overflow: 'hidden', backgroundColor: theme.colours.surface },
	art: { flexDirection: 'row' },
	sources: { gap: SPACE.gutter, padding: SPACE.inset }
}))
