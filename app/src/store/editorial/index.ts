export * from './editorial.api'
