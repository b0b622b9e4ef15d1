import { Text } from '@/components/atoms'
import { Article } from '@/components/organisms'

const TOPICS = {
	'What the server keeps':
		'Your e-mail address, name, country, time zone, genres and services. What you like, dislike, save, watch and read, with any history you import, titles that the catalogue lacks included. Your daily picks, your games, the links you send and open, and the problems you report.',
	'What it is for':
		'Your address is for sign-in codes and for answering your reports. The rest is for choosing your picks and keeping your lists. The server also learns which titles people tend to like together, and what it learns names nobody.',
	'What it does not keep':
		'What you type into Mood and Search is neither stored nor logged on the server. A file that you import is read in memory and dropped. Your network address is held for a few hours, scrambled, to limit requests for sign-in codes.',
	'What others see':
		'Anyone who has a link you sent sees its title and your name, never your address. Editors see the problems you report, with your name and address, and their own names appear on what they publish. Whoever runs this server can read what it keeps.',
	'On this device':
		'Your sign-in, a copy of your picks and lists for reading offline, your recent searches, and changes waiting to be sent. Signing out removes them. If the operator supplies posters or logos, they load from where the operator keeps them.',
	'Crash reports':
		'If the phone app was built with crash reports on, a crash is sent to Sentry: where in the code it happened, the app’s version and technical facts about the phone, with a random number for this installation. Never your name, your e-mail address or what you typed.',
	Leaving:
		'Deleting your account erases everything that names you, at once, and ends the links you sent. Backups that the operator made earlier are theirs to expire.'
}

export const Privacy = () => (
	<Article title='Privacy' sections={TOPICS}>
		<Text variant='note'>
			Tercet keeps what it needs to choose for you. It has no advertising and no tracking.
		</Text>
	</Article>
)
