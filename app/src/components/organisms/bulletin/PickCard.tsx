import type { BulletinNote, Work } from '@tercet/contract'
import { useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Scrim, Text, Wrap } from '@/components/atoms'
import { Backdrop, ServiceBadges } from '@/components/molecules'
import { choosePalette, getSceneHeight } from '@/covers'
import { NARROW_WIDTH, SPACE } from '@/theme'
import { dotted, genreLabels, noteCredit, workLength } from '@/utils'
import { useHeroSize, type HeroSize } from './heroSize'

const FADE = 60

/** The height of the art's subject as a fraction of the card's width. No text overlaps it. */
const SUBJECT_HEIGHT_RATIO = { paged: 0.5, sideBySide: 0.76 }

interface Props {
	work: Work
	note: BulletinNote
	/** Home's unless given. */
	size?: HeroSize
	onPress?: () => void
	aboveTitle?: ReactNode
	besideCredit?: ReactNode
	children?: ReactNode
}

/** How a pick looks: its art, facts and note. `EntryCard` adds what can be done with it. */
export const PickCard = ({
	work,
	note,
	size,
	onPress,
	aboveTitle,
	besideCredit,
	children
}: Props) => {
	const heroSize = useHeroSize()
	const { width, minHeight, headroom, isSideBySide, isCompact } = size ?? heroSize
	const subjectHeight = Math.round(
		width * SUBJECT_HEIGHT_RATIO[isSideBySide ? 'sideBySide' : 'paged']
	)
	const [clearArt, setClearArt] = useState(subjectHeight)
	const shade = work.posterUrl ? 'black' : choosePalette(work).deep
	const artHeight = headroom + getSceneHeight(subjectHeight)
	const wordsTop = Math.min(headroom + clearArt, artHeight - FADE)
	const stop = (depth: number, opacity: number): [number, number] => [depth / artHeight, opacity]

	return (
		<View style={styles.card(width, minHeight, shade)}>
			<View style={styles.art(width, artHeight)}>
				<Backdrop work={work} width={width} height={artHeight} subjectTop={headroom} />
				<Scrim
					colour={shade}
					stops={[
						stop(0, 0.82),
						stop(headroom - FADE, 0.68),
						stop(headroom, 0.2),
						stop(headroom + FADE, 0),
						stop(wordsTop - FADE, 0),
						stop(wordsTop + SPACE.large, 0.86),
						stop(artHeight - SPACE.gutter, 1)
					]}
				/>
			</View>
			{/* A convenience for thumbs: "See details" is the control that assistive technology gets. */}
			<Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.face(headroom)}>
				<View
					onLayout={({ nativeEvent }) => setClearArt(nativeEvent.layout.height || clearArt)}
					style={[styles.clearing(subjectHeight), !isSideBySide && styles.growing]}>
					{aboveTitle}
				</View>
				{/* Side by side, spare height goes below the note, so that titles and buttons align. */}
				<View style={[styles.words, isSideBySide && styles.growing]}>
					<Text
						role='heading'
						aria-level={2}
						variant={isCompact ? 'section' : 'title'}
						colour='onArt'
						numberOfLines={3}>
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

const styles = StyleSheet.create({
	card: (width: number, minHeight: number, backgroundColor: string) => ({
		flexGrow: 1,
		width,
		minHeight,
		backgroundColor
	}),
	art: (width: number, height: number) => ({ position: 'absolute', width, height }),
	face: (paddingTop: number) => ({ flexGrow: 1, paddingTop }),
	clearing: (subjectHeight: number) => ({
		minHeight: subjectHeight + SPACE.gutter,
		justifyContent: 'flex-end',
		paddingHorizontal: SPACE.inset
	}),
	growing: { flexGrow: 1 },
	words: { maxWidth: NARROW_WIDTH, paddingHorizontal: SPACE.inset, paddingBottom: SPACE.inset },
	facts: { marginVertical: 4, marginRight: 3 },
	note: { flexGrow: 1, marginTop: 8 },
	credit: { flexDirection: 'row', alignItems: 'center' },
	author: { flex: 1, marginVertical: SPACE.small }
})
