export * from './CountryPicker'
export * from './MyCountry'
export * from './ServicePicker'
