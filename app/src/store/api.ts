import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react'
import { endpoints, type EndpointName, type Endpoints, type RequestOf } from '@tercet/contract'
import type { Failure } from './failure'
import { request, type Call, type Reply } from './request'

const baseQuery: BaseQueryFn<Call, unknown, Failure> = request

export const api = createApi({
	baseQuery,
	// What is held shows at once, and is checked with the server each time a screen asks for it.
	refetchOnMountOrArgChange: true,
	refetchOnReconnect: true,
	tagTypes: [
		// Stale when the country, the services or "only my services" change.
		'Availability',
		// Stale when a pick is replaced.
		'Bulletin',
		// Stale when an editor saves a note or a list, or moves a report.
		'Editorial',
		// By id: a saved list or the watchlist's copy, stale when its members change.
		'Saved',
		// Stale when interactions reach the server, or favourite genres change.
		'Taste',
		// Stale when the app returns to the foreground, the hour changes or Home is pulled down.
		'Today'
	],
	endpoints: () => ({})
})

type Argument<Name extends EndpointName> = keyof RequestOf<Endpoints[Name]> extends never
	? // eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- RTK Query's mark for "no argument"
		void
	: RequestOf<Endpoints[Name]>

interface Options {
	/** Keeps replies on the device. The query must have the same name as its endpoint. */
	keepOffline?: boolean
}

export const keptOffline = new Set<string>()

const define = <Name extends EndpointName>(name: Name, { keepOffline }: Options) => {
	if (keepOffline) keptOffline.add(name)
	return {
		transformResponse: (reply: unknown) => reply as Reply<Name>,
		...(keepOffline && { keepUnusedDataFor: Infinity })
	}
}

const callOf = (name: EndpointName, argument: unknown): Call => ({ ...(argument as object), name })

/** A query or mutation for one of the contract's endpoints, typed by it. */
export const call = <Name extends EndpointName>(name: Name, options: Options = {}) => ({
	...define(name, options),
	query: (argument: Argument<Name>) => callOf(name, argument)
})

/** The same for `build.infiniteQuery`: each page's `next` goes back as `cursor`. */
export const pagedCall = <Name extends EndpointName>(name: Name, options: Options = {}) => ({
	...define(name, options),
	infiniteQueryOptions: {
		initialPageParam: '',
		getNextPageParam: (page: Reply<Name>) => (page as { next: string | null }).next
	},
	query: ({ queryArg, pageParam }: { queryArg: Argument<Name>; pageParam: string }): Call => {
		const first = callOf(name, queryArg)
		const part = endpoints[name].method === 'GET' ? 'query' : 'body'
		return pageParam ? { ...first, [part]: { ...first[part], cursor: pageParam } } : first
	}
})
