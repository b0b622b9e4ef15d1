export * from './SavedWorks'
export * from './useSavedEntries'
