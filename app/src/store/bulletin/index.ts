export * from './bulletin.api'
export * from './bulletin.thunks'
