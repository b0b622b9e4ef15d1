export { getCountry as deviceCountry, getTimeZone as deviceTimeZone } from 'react-native-localize'
