export { Cover } from './Cover'
export { CoverArt } from './CoverArt'
export type { CoverWork } from './work'
