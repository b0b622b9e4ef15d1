import type { StreamingService } from '@tercet/contract'
import { Image, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { Text } from '@/components/atoms'
import { DEFAULT_SERVICE_COLOUR, RADIUS, SERVICE_COLOURS } from '@/theme'

const LOGO_SIZE = 40

/** The operator's logo for `service`, or else its initial on a coloured tile. */
export const ServiceLogo = ({ service: { id, name, logoUrl } }: { service: StreamingService }) => {
	if (logoUrl) return <Image aria-hidden source={{ uri: logoUrl }} style={styles.logo} />

	const [initial] = splitGraphemes(name)
	return (
		<View
			aria-hidden
			style={[styles.logo, styles.fallback(SERVICE_COLOURS[id] ?? DEFAULT_SERVICE_COLOUR)]}>
			<Text variant='heading' colour='onArt' maxFontSizeMultiplier={1}>
				{initial?.toUpperCase()}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	logo: { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: RADIUS.control },
	fallback: (backgroundColor: string) => ({
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor
	})
})
