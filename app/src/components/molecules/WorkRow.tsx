import type { Work } from '@tercet/contract'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useColumn, useOpenWork } from '@/hooks'
import { POSTER_WIDTH, SPACE } from '@/theme'
import { workFacts } from '@/utils'
import { Text, Touchable } from '../atoms'
import { Poster } from './Poster'
import { ServiceBadges } from './ServiceBadges'

interface Props {
	work: Work
	/** Its place in a ranked list, from 1. */
	position?: number
	showSummary?: boolean
	reason?: string
	/** More lines under the facts. Controls go in `trailing` or `footer`. */
	children?: ReactNode
	trailing?: ReactNode
	footer?: ReactNode
	/** Opens Work Detail unless given. */
	onPress?: () => void
}

export const WorkRow = ({
	work,
	position,
	showSummary,
	reason,
	children,
	trailing,
	footer,
	onPress
}: Props) => {
	const openWork = useOpenWork()
	const { isWide } = useColumn()
	const posterWidth = isWide ? POSTER_WIDTH.detail : POSTER_WIDTH.row
	return (
		<View testID='work-row' style={styles.frame}>
			<View style={styles.row}>
				<Touchable onPress={onPress ?? (() => openWork(work))} style={styles.work}>
					<Poster work={work} width={posterWidth} />
					<View style={styles.words}>
						<Text variant={isWide ? 'section' : 'rowTitle'} numberOfLines={3}>
							{position ? `${position}. ${work.title}` : work.title}
						</Text>
						<Text variant='meta' colour='muted'>
							{workFacts(work)}
						</Text>
						<ServiceBadges work={work} />
						{showSummary && (
							<Text variant={isWide ? 'prose' : 'body'} numberOfLines={isWide ? 5 : 3}>
								{work.summary}
							</Text>
						)}
						{children}
						{reason ? (
							<Text variant='reason' colour='primaryText'>
								{reason}
							</Text>
						) : null}
					</View>
				</Touchable>
				{trailing}
			</View>
			{footer ? <View style={styles.footer(posterWidth)}>{footer}</View> : null}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	frame: {
		flexGrow: 1,
		paddingVertical: 12,
		borderBottomWidth: 1,
		borderBottomColor: theme.colours.divider
	},
	row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
	work: { flex: 1, flexDirection: 'row', gap: SPACE.inset },
	words: { flex: 1, gap: 4 },
	footer: (posterWidth: number) => ({
		marginLeft: posterWidth + SPACE.inset,
		marginBottom: -SPACE.gutter
	})
}))
