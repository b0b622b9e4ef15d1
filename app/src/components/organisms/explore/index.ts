export * from './FinderCards'
export * from './Shortcuts'
