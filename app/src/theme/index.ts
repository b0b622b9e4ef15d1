export { CHART_COLOURS, type Colour } from './colours'
export * from './metrics'
export * from './typography'
export * from './unistyles'
