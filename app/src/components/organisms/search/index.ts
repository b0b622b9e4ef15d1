export * from './SearchResults'
export * from './SearchStart'
export * from './useRecentSearches'
