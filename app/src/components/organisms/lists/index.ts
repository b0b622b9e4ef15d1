export * from './ListPage'
export * from './PastLists'
export * from './WeeklyShelves'
