import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button } from '@/components/atoms'
import { Banner } from '@/components/molecules'
import { useAppDispatch, useAppSelector, useStepBack } from '@/hooks'
import { failureOf, onboardingStepOpened } from '@/store'
import { SPACE } from '@/theme'
import { Screen } from '../Screen'

const STEPS = 3

interface Props {
	title: string
	next: { label: string; disabled?: boolean; onPress: () => void }
	onSkip: () => void
	saving: { isLoading: boolean; error?: unknown }
	children: ReactNode
}

export const Step = ({ title, next, onSkip, saving, children }: Props) => {
	const dispatch = useAppDispatch()
	const step = useAppSelector(state => state.onboarding.step)
	const stepBack = step > 1 ? () => void dispatch(onboardingStepOpened(step - 1)) : undefined
	useStepBack(stepBack)

	return (
		<Screen
			title={title}
			back={stepBack ? { onPress: stepBack } : false}
			progress={{ unit: 'Step', value: step, max: STEPS }}
			footer={
				<>
					{saving.error ? <Banner isError text={failureOf(saving.error).detail} /> : null}
					<View style={styles.buttons}>
						<Button
							label='Skip'
							look='surface'
							disabled={saving.isLoading}
							onPress={onSkip}
							style={styles.skip}
						/>
						<Button {...next} busy={saving.isLoading} style={styles.next} />
					</View>
				</>
			}>
			{children}
		</Screen>
	)
}

const styles = StyleSheet.create({
	buttons: { flexDirection: 'row', gap: SPACE.gutter },
	skip: { minWidth: 96 },
	next: { flex: 1 }
})
