export { selectKinds, selectUnsentCount } from './interactions.slice'
export * from './interactions.thunks'
