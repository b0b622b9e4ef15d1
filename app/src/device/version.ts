import { getVersion } from 'react-native-device-info'

export const APP_VERSION = getVersion()
