export * from './GenresStep'
export * from './RatingsStep'
export * from './ServicesStep'
