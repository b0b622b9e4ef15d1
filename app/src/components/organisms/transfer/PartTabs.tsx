import { StyleSheet } from 'react-native-unistyles'
import { LOOKS, Text, Touchable, Wrap } from '@/components/atoms'
import { SPACE } from '@/theme'
import { formatCount } from '@/utils'

interface Props {
	parts: { label: string; count: number }[]
	open: number
	onOpen: (position: number) => void
}

export const PartTabs = ({ parts, open, onOpen }: Props) => (
	<Wrap role='tablist' gap={SPACE.small}>
		{parts.map(({ label, count }, position) => {
			const look = position === open ? 'primary' : 'surface'
			return (
				<Touchable
					key={label}
					role='tab'
					aria-selected={position === open}
					look={look}
					onPress={() => onOpen(position)}
					style={styles.tab}>
					<Text variant='heading' colour={LOOKS[look].label}>
						{formatCount(count)}
					</Text>
					<Text variant='badge' colour={LOOKS[look].label}>
						{label}
					</Text>
				</Touchable>
			)
		})}
	</Wrap>
)

const styles = StyleSheet.create((_, { fontScale }) => ({
	tab: { flexGrow: 1, flexBasis: 68 * fontScale, alignItems: 'center', paddingVertical: 8 }
}))
