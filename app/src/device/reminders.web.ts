/** A page cannot notify while it is closed, short of using a push service. */
export const reminders = null
