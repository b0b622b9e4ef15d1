export * from './Dealing'
export * from './Round'
