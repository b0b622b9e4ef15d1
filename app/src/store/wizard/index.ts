export * from './wizard.api'
export * from './wizard.choices'
