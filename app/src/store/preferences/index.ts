export { preferencesChanged } from './preferences.slice'
