export * from './genres.ts'
export * from './medium.ts'
export * from './subcategories.ts'
export * from './tones.ts'
