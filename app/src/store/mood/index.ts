export * from './mood.api'
