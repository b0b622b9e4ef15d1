import Bell from '@material-symbols/svg-400/outlined/notifications.svg'
import Clock from '@material-symbols/svg-400/outlined/schedule.svg'
import { format } from 'date-fns/format'
import { useState } from 'react'
import { Linking } from 'react-native'
import { Button } from '@/components/atoms'
import { PreferenceRow, Stepper, SwitchRow } from '@/components/molecules'
import { uses24HourClock } from '@/device/locale'
import { reminders } from '@/device/reminders'
import { useAppDispatch, useAppSelector } from '@/hooks'
import { preferencesChanged, showSnackbar } from '@/store'
import { Sheet } from '../Sheet'

const HOURS = Array.from({ length: 24 }, (_, hour) => hour)
const MINUTES = Array.from({ length: 12 }, (_, step) => step * 5)

const formatClock = (hours: number, minutes: number) =>
	format(new Date(2000, 0, 1, hours, minutes), uses24HourClock() ? 'HH:mm' : 'h:mm aaa')

export const Reminder = () => {
	const dispatch = useAppDispatch()
	const { remind, remindAt } = useAppSelector(state => state.preferences)
	const [draft, setDraft] = useState(remindAt)
	const [isChoosing, setIsChoosing] = useState(false)
	if (!reminders) return null

	const turn = async (on: boolean) => {
		if (!on || (await reminders?.askPermission())) dispatch(preferencesChanged({ remind: on }))
		else {
			showSnackbar({
				text: 'Allow Tercet’s notifications first.',
				action: { label: 'Settings', onPress: () => void Linking.openSettings() }
			})
		}
	}

	const choose = () => {
		setDraft(remindAt)
		setIsChoosing(true)
	}

	const save = () => {
		dispatch(preferencesChanged({ remindAt: draft }))
		setIsChoosing(false)
	}

	return (
		<>
			<SwitchRow
				icon={Bell}
				label='Daily reminder'
				hint='One notification, for the day’s three picks'
				on={remind}
				onChange={on => void turn(on)}
			/>
			{remind && (
				<PreferenceRow
					icon={Clock}
					label='Reminder time'
					value={formatClock(remindAt.hours, remindAt.minutes)}
					onPress={choose}
				/>
			)}
			<Sheet visible={isChoosing} title='When suits you?' onClose={() => setIsChoosing(false)}>
				<Stepper
					label='Hour'
					stops={HOURS}
					value={draft.hours}
					inWords={hours => formatClock(hours, 0).replace(':00', '')}
					onChange={hours => setDraft({ ...draft, hours })}
				/>
				<Stepper
					label='Minutes'
					stops={MINUTES}
					value={draft.minutes}
					inWords={minutes => String(minutes).padStart(2, '0')}
					onChange={minutes => setDraft({ ...draft, minutes })}
				/>
				<Button label={`Remind me at ${formatClock(draft.hours, draft.minutes)}`} onPress={save} />
			</Sheet>
		</>
	)
}
