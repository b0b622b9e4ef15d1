import type { SearchResult } from '@tercet/contract'
import { Fragment } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { FONTS } from '@/theme'

export const Snippet = ({ snippet, highlights }: Omit<SearchResult, 'work'>) => (
	<Text colour='muted'>
		{highlights.map(({ start, end }, index) => (
			<Fragment key={start}>
				{snippet.slice(highlights[index - 1]?.end ?? 0, start)}
				<Text testID='highlight' colour='primaryText' style={styles.match}>
					{snippet.slice(start, end)}
				</Text>
			</Fragment>
		))}
		{snippet.slice(highlights[highlights.length - 1]?.end ?? 0)}
	</Text>
)

const styles = StyleSheet.create({ match: { fontFamily: FONTS.bold } })
