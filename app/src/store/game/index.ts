export * from './game.thunks'
