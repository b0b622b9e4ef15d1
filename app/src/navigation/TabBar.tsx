import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, Touchable, type IconSource } from '@/components/atoms'
import { RADIUS } from '@/theme'

const ICON_SIZE = 24

export const tabOptions = (
	title: string,
	icon: IconSource,
	activeIcon: IconSource
): BottomTabNavigationOptions => ({
	title,
	tabBarIcon: ({ focused, size }) => (
		<Icon icon={focused ? activeIcon : icon} size={size} colour={focused ? 'onFill' : 'muted'} />
	)
})

export const TabBar = ({ state, descriptors, navigation, insets }: BottomTabBarProps) => (
	<View role='tablist' style={styles.bar(insets.bottom)}>
		{state.routes.map(({ key, name, params }, index) => {
			const focused = index === state.index
			const options = descriptors[key]?.options
			const open = () => {
				// A screen that is already open hears this event and scrolls to its top.
				const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
				if (!focused && !event.defaultPrevented) navigation.navigate(name, params)
			}
			return (
				<Touchable
					key={key}
					role='tab'
					aria-label={options?.title}
					aria-selected={focused}
					onPress={open}
					style={styles.tab}>
					<View style={styles.tile(focused)}>
						{options?.tabBarIcon?.({ focused, size: ICON_SIZE, color: '' })}
					</View>
				</Touchable>
			)
		})}
	</View>
)

const styles = StyleSheet.create(theme => ({
	bar: (paddingBottom: number) => ({
		flexDirection: 'row',
		paddingBottom,
		borderTopWidth: 1,
		borderTopColor: theme.colours.divider,
		backgroundColor: theme.colours.page
	}),
	tab: { flex: 1, height: 54, alignItems: 'center', justifyContent: 'center' },
	tile: (focused: boolean) => ({
		padding: 4,
		borderRadius: RADIUS.control,
		backgroundColor: focused ? theme.colours.primary : theme.colours.page
	})
}))
