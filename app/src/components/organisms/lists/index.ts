export * from './ListPage'
export * from './ListRow'
export * from './PastLists'
export * from './WeeklyShelves'
