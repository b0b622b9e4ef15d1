export * from './session.api'
export { selectSignedInUser, sessionEnded } from './session.slice'
export { forgetAccount, openSession, signOut } from './session.thunks'
