export * from './lists.api'
export * from './lists.selectors'
