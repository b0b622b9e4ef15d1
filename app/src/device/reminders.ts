import notifee, {
	AlarmType,
	AuthorizationStatus,
	RepeatFrequency,
	TriggerType
} from 'react-native-notify-kit'

const ID = 'daily-reminder'

interface Reminders {
	start: () => void
	/** Resolves to whether notifications are allowed. The system asks only the first time. */
	askPermission: () => Promise<boolean>
	/** Takes the place of the one before. */
	repeatDaily: (first: Date, words: { title: string; body: string }) => Promise<void>
	cancel: () => Promise<void>
}

/** Null where nothing can be scheduled. */
export const reminders: Reminders | null = {
	// Pressing the reminder only opens the app, but the library warns if nothing listens.
	start: () => notifee.onBackgroundEvent(() => Promise.resolve()),

	askPermission: async () =>
		(await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,

	async repeatDaily(first, words) {
		const channelId = await notifee.createChannel({ id: ID, name: 'Daily reminder' })
		await notifee.createTriggerNotification(
			{
				id: ID,
				...words,
				android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } }
			},
			{
				type: TriggerType.TIMESTAMP,
				timestamp: first.getTime(),
				repeatFrequency: RepeatFrequency.DAILY,
				// Inexact, so it needs no permission for exact alarms.
				alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }
			}
		)
	},

	cancel: () => notifee.cancelTriggerNotification(ID)
}
