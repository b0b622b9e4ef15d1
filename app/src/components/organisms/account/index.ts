export * from './DeleteAccount'
export * from './Identity'
export * from './ThemePicker'
