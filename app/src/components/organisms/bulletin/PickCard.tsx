import type { BulletinNote, Work } from '@tercet/contract'
import { useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Scrim, Text, Wrap } from '@/components/atoms'
import { Backdrop, ServiceBadges } from '@/components/molecules'
import { SPACE, WIDE_FROM } from '@/theme'
import { dotted, genreLabels, noteCredit, workLength } from '@/utils'
import { useHeroSize } from './heroSize'

/** The art that stays clear between the heading and the words, and the fade into them. */
const CLEAR_ART = 120
const FADE = 90

interface Props {
	work: Work
	note: BulletinNote
	onPress?: () => void
	aboveTitle?: ReactNode
	besideCredit?: ReactNode
	children?: ReactNode
}

/** How a pick looks: its art, facts and note. `EntryCard` adds what can be done with it. */
export const PickCard = ({ work, note, onPress, aboveTitle, besideCredit, children }: Props) => {
	const { width, minHeight, headroom } = useHeroSize()
	const [height, setHeight] = useState(minHeight)
	const [wordsHeight, setWordsHeight] = useState(minHeight * 0.4)
	const wordsTop = height - wordsHeight

	return (
		<View
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
			style={styles.card(width, minHeight)}>
			<Backdrop work={work} width={width} height={height} />
			<Scrim
				stops={[
					[0, 0.65],
					[(headroom - 50) / height, 0.55],
					[(headroom + 40) / height, 0],
					[(wordsTop - FADE) / height, 0],
					[(wordsTop + SPACE.inset) / height, 0.66],
					[1, 0.9]
				]}
			/>
			{/* A convenience for thumbs: "See details" is the control that assistive technology gets. */}
			<Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.face(headroom)}>
				<View style={styles.clearing}>{aboveTitle}</View>
				<View
					onLayout={({ nativeEvent }) => setWordsHeight(nativeEvent.layout.height || wordsHeight)}
					style={styles.words}>
					<Text role='heading' aria-level={2} variant='title' colour='onArt' numberOfLines={3}>
						{work.title}
					</Text>
					<Wrap gap={SPACE.small}>
						<Text variant='meta' colour='onArtMuted' style={styles.facts}>
							{dotted(
								work.medium === 'book' && work.creators[0],
								work.year,
								workLength(work),
								genreLabels(work).slice(0, 2).join(', ')
							)}
						</Text>
						<ServiceBadges work={work} onArt />
					</Wrap>
					<Text testID='note' variant='note' colour='onArt' style={styles.note}>
						{note.text}
					</Text>
					<View style={styles.credit}>
						<Text variant='hint' colour='onArtMuted' style={styles.author}>
							{noteCredit(note)}
						</Text>
						{besideCredit}
					</View>
					{children}
				</View>
			</Pressable>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	card: (width: number, minHeight: number) => ({
		flexGrow: 1,
		width,
		minHeight,
		overflow: 'hidden',
		backgroundColor: theme.colours.artGround
	}),
	face: (paddingTop: number) => ({ flexGrow: 1, justifyContent: 'flex-end', paddingTop }),
	clearing: { minHeight: CLEAR_ART, justifyContent: 'flex-end', paddingHorizontal: SPACE.inset },
	words: { maxWidth: WIDE_FROM, paddingHorizontal: SPACE.inset, paddingBottom: SPACE.inset },
	facts: { marginVertical: 4, marginRight: 3 },
	note: { marginTop: 8 },
	credit: { flexDirection: 'row', alignItems: 'center' },
	author: { flex: 1, marginVertical: SPACE.small }
}))
