export * from './DeleteAccount'
export * from './Identity'
export * from './Reminder'
export * from './ThemePicker'
