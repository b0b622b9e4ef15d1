export * from './Dna'
export * from './ProfileLinks'
