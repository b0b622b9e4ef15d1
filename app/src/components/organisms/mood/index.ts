export * from './examples'
export * from './MoodQuote'
export * from './MoodResults'
