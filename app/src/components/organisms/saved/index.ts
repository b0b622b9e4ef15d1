export * from './ListTabs'
export * from './SavedWorks'
export * from './useSavedEntries'
