export * from './sharing.api'
export { linksHeld } from './sharing.slice'
export { saveWaitingLinks } from './sharing.thunks'
