import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SPACE } from '@/theme'
import { Text } from '../atoms'

interface Props {
	title: string
	children: ReactNode
}

export const Section = ({ title, children }: Props) => (
	<View style={styles.section}>
		<Text role='heading' aria-level={2} variant='heading'>
			{title}
		</Text>
		{children}
	</View>
)

const styles = StyleSheet.create({ section: { gap: 8, paddingTop: SPACE.gutter } })
