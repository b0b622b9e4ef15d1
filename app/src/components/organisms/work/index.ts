export * from './Summary'
export * from './WhereToWatch'
export * from './WorkFacts'
export * from './WorkPanel'
