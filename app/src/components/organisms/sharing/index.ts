export * from './LinkPreview'
export * from './OpenedLink'
