import type { EndpointName, Endpoints, ReplyOf } from '@tercet/contract'

export type Canned = { [Name in EndpointName]?: ReplyOf<Endpoints[Name]> }
