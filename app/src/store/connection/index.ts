export { selectIsOnline } from './connection.slice'
