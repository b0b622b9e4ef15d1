export { useGetDnaQuery } from './dna.api'
