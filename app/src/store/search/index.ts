export * from './search.api'
export * from './search.storage'
