export * from './AddressStep'
export * from './CodeStep'
