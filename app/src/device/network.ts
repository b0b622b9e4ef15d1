import NetInfo from '@react-native-community/netinfo'
import { endpoints } from '@tercet/contract'
import { addOnlineEventListener } from './onlineEvents'
import { SERVER_URL } from './settings'

export const recheckConnection = () => void NetInfo.refresh()

/** "Online" means that our own server answers. No other host is ever probed. */
export const watchConnection = (onChange: (online: boolean) => void) => {
	NetInfo.configure({
		reachabilityUrl: SERVER_URL + endpoints.getHealth.path,
		reachabilityMethod: 'GET',
		reachabilityTest: response => Promise.resolve(response.ok),
		useNativeReachability: false
	})
	const removeOnlineEventListener = addOnlineEventListener(recheckConnection)
	const removeNetInfoListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
		if (isConnected === false) onChange(false)
		else if (typeof isInternetReachable === 'boolean') onChange(isInternetReachable)
	})
	return () => {
		removeOnlineEventListener()
		removeNetInfoListener()
	}
}
