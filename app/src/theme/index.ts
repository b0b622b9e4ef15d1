export { CHART_COLOURS, DEFAULT_SERVICE_COLOUR, SERVICE_COLOURS, type Colour } from './colours'
export * from './metrics'
export * from './typography'
export * from './unistyles'
