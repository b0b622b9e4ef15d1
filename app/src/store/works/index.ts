export * from './works.api'
export * from './works.selectors'
