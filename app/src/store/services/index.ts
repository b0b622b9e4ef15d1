export * from './services.api'
