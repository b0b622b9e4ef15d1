export * from './reports.api'
