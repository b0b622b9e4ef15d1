import { AppRegistry } from 'react-native'
import { name } from './app.json'
import { App } from './src/App'
import { startCrashReports } from './src/device/crashReports'
import { reminders } from './src/device/reminders'

startCrashReports()
reminders.start()
AppRegistry.registerComponent(name, () => App)
