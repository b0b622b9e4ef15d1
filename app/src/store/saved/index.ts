export {
	LIST_KINDS,
	selectWatchlistCopy,
	useBrowseSavedInfiniteQuery,
	type SavedList,
	type SavedView
} from './saved.api'
export * from './saved.selectors'
