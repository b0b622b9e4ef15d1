import { useNavigationState, useScrollToTop } from '@react-navigation/native'
import { useRef, useState, type ReactNode } from 'react'
import { RefreshControl, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { useFocusRestoration } from '@/device/focus'
import { useScrollOverflow } from '@/hooks'
import { SPACE } from '@/theme'
import { ArtBar, ContentColumn, Footer, Header, type Corners, type HeaderProps } from '../molecules'

const FILL = { flexGrow: 1 }

/** Scrolled this far, art no longer lies under the status bar. */
const PAST_ART = 120

export interface ScreenProps extends Partial<HeaderProps> {
	children: ReactNode
	/** Stays under the content, where a thumb rests. */
	footer?: ReactNode
	/** False when the content is a list that scrolls by itself. */
	scroll?: boolean
	/** For content with no controls, which a keyboard could not otherwise scroll. */
	focusable?: boolean
	/** For a form or prose, which a tablet centres instead of stretching. */
	narrow?: boolean
	/** Lets art run to the edges and under the status bar. */
	bleed?: boolean
	/** Round buttons that stay in the top corners of a screen that bleeds. */
	corners?: Corners
	refresh?: { refreshing: boolean; onRefresh: () => void }
}

/** The frame of every screen: safe areas, header, scrolling content and footer. */
export const Screen = ({
	title,
	children,
	footer,
	scroll = true,
	focusable,
	narrow,
	bleed,
	corners,
	refresh,
	...header
}: ScreenProps) => {
	const { top, bottom } = useSafeAreaInsets()
	const isTab = useNavigationState(({ type }) => type === 'tab')
	const [pastArt, setPastArt] = useState(false)
	const scroller = useRef<ScrollView>(null)
	const { isOverflowing, scrollViewProps } = useScrollOverflow()
	useScrollToTop(scroller)
	useFocusRestoration()

	return (
		<View style={styles.screen(bleed ? 0 : top, isTab ? 0 : bottom)}>
			{title !== undefined && <Header title={title} {...header} />}
			{bleed && <ArtBar {...corners} solid={pastArt} />}
			{scroll ? (
				<ScrollView
					ref={scroller}
					{...(footer ? scrollViewProps : undefined)}
					tabIndex={focusable ? 0 : undefined}
					keyboardShouldPersistTaps='handled'
					scrollEventThrottle={50}
					onScroll={
						bleed
							? ({ nativeEvent }) => setPastArt(nativeEvent.contentOffset.y > PAST_ART)
							: undefined
					}
					refreshControl={
						refresh && <RefreshControl {...refresh} progressViewOffset={bleed ? top : 0} />
					}
					contentContainerStyle={FILL}>
					<ContentColumn narrow={narrow} style={[styles.content, !bleed && styles.padded]}>
						{children}
					</ContentColumn>
				</ScrollView>
			) : (
				<ContentColumn narrow={narrow} style={[styles.fixed, !bleed && styles.padded]}>
					{children}
				</ContentColumn>
			)}
			{footer ? <Footer hasDivider={!scroll || isOverflowing}>{footer}</Footer> : null}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	screen: (paddingTop: number, paddingBottom: number) => ({
		flex: 1,
		paddingTop,
		paddingBottom,
		backgroundColor: theme.colours.page
	}),
	content: { flexGrow: 1, gap: SPACE.gutter, paddingBottom: SPACE.gutter },
	fixed: { flex: 1, gap: SPACE.gutter },
	padded: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gutter }
}))
