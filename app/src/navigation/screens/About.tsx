import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { Article } from '@/components/organisms'
import { APP_VERSION } from '@/device/version'
import { SPACE } from '@/theme'

const CREDITS = {
	'The catalogue':
		'Summaries, tags and Tercet’s own weekly lists were written by a language model, so they can hold mistakes. Casts and rough ratings draw on public data sets of JustWatch, IMDb and TMDB, and on Zygmunt Zając’s goodbooks-10k (CC BY-SA 4.0). Most works were checked against those, TVmaze, Wikipedia or Google Books. Whoever runs this server may have added more.',
	'Where to watch':
		'From public data sets of JustWatch and OctopusTeam, from each service’s own productions, and from the operator’s files. Every title shows the date of its source.',
	'Mood and Search':
		'Tercet learns what words mean from its catalogue and from WordNet 3.1, © Princeton University, under the WordNet licence.',
	'Type, icons and covers':
		'Inter by Rasmus Andersson, Fraunces by Undercase Type and Bebas Neue by Dharma Type, under the SIL Open Font Licence. Material Symbols by Google, under the Apache Licence 2.0. The app draws its own covers where it has no poster.',
	Libraries:
		'React, React Native and its web version, React Navigation, Redux Toolkit, React Redux, Reanimated, Worklets, Gesture Handler, Screens, Safe Area Context, Unistyles, Nitro Modules, FlashList, SVG, Keyboard Controller, Keychain, Async Storage, NetInfo, Device Info, Haptic Feedback, Share, Document Picker, Localize, BootSplash, Config, Get Random Values, Sentry, React Hook Form, Workbox, axios, countries-list, date-fns, unicode-segmenter, use-debounce, uuid and Zod, under the MIT Licence. Notify Kit, under the Apache Licence 2.0.'
}

export const About = () => (
	<Article title='About' sections={CREDITS}>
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
	</Article>
)

const styles = StyleSheet.create({ name: { gap: SPACE.small, paddingVertical: SPACE.large } })
