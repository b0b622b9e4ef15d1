import { APP_SCHEME } from '@tercet/contract'
import Config from 'react-native-config'

export const SERVER_URL = (Config.TERCET_SERVER_URL ?? '').replace(/\/$/, '')

export const LINK_PREFIXES = [
	APP_SCHEME,
	...(Config.TERCET_LINK_HOST ? [`https://${Config.TERCET_LINK_HOST}`] : [])
]
