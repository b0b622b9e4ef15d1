export * from './Dealing'
export * from './LeaveGuard'
export * from './Round'
