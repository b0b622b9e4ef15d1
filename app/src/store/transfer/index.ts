export * from './transfer.api'
export * from './transfer.thunks'
