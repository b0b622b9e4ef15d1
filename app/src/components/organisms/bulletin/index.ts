export * from './Hero'
export * from './HeroPlaceholder'
export * from './PickCard'
export * from './ServiceHint'
