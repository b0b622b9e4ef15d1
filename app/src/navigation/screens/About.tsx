import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { Facts, Section, type Fact } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { APP_VERSION } from '@/device/version'
import { SPACE } from '@/theme'

const CREDITS: Record<string, Fact[]> = {
	'Type and icons': [
		{ label: 'Inter', value: 'Rasmus Andersson, Open Font Licence' },
		{ label: 'Fraunces', value: 'Undercase Type, Open Font Licence' },
		{ label: 'Bebas Neue', value: 'Dharma Type, Open Font Licence' },
		{ label: 'Material Symbols', value: 'Google, Apache Licence 2.0' }
	],
	Data: [
		{
			label: 'Catalogue',
			value:
				'Written for Tercet by a language model, so it can hold mistakes. This server’s operator may have added more.'
		},
		{
			label: 'Cast and ratings',
			value: 'From public data sets: JustWatch, IMDb, TMDB and goodbooks-10k'
		},
		{
			label: 'Availability',
			value:
				'From data sets of JustWatch and OctopusTeam, the services’ own titles and the operator’s files. Each title shows its date.'
		},
		{
			label: 'Search model',
			value:
				'all-MiniLM-L6-v2 by Sentence Transformers, Apache Licence 2.0, unless the operator chose another'
		},
		{ label: 'Covers', value: 'Drawn by the app, unless the operator supplies a poster' }
	],
	Libraries: [
		{
			label: 'MIT Licence',
			value:
				'React, React Native and its web version, React Navigation, Redux Toolkit, Reanimated, Gesture Handler, Screens, Safe Area Context, Unistyles, Nitro Modules, FlashList, SVG, Keyboard Controller, Keychain, Async Storage, NetInfo, Device Info, Haptic Feedback, Share, Document Picker, Localize, BootSplash, Config, Sentry, React Hook Form, Workbox, axios, date-fns, uuid, unicode-segmenter and Zod'
		},
		{ label: 'Apache Licence 2.0', value: 'Notify Kit' }
	]
}

export const About = () => (
	<Screen title='About'>
		<View style={styles.name}>
			<Text variant='brand' centred maxFontSizeMultiplier={1.3}>
				Tercet
			</Text>
			<Text variant='note' centred>
				Three lines of verse that belong together.
			</Text>
			<Text variant='meta' colour='muted' centred selectable>
				Version {APP_VERSION}
			</Text>
		</View>
		{Object.entries(CREDITS).map(([title, facts]) => (
			<Section key={title} title={title}>
				<Facts facts={facts} />
			</Section>
		))}
	</Screen>
)

const styles = StyleSheet.create({ name: { gap: SPACE.small, paddingVertical: SPACE.large } })
