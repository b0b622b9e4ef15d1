export {
	getCountry as deviceCountry,
	getTimeZone as deviceTimeZone,
	uses24HourClock
} from 'react-native-localize'
