import type { Dispatch } from '@reduxjs/toolkit'
import {
	endpoints,
	type Endpoint,
	type EndpointName,
	type Endpoints,
	type ReplyOf
} from '@tercet/contract'
import axios, { isAxiosError } from 'axios'
import { recheckConnection } from '@/device/network'
import { SERVER_URL } from '@/device/settings'
import { failureOf, TIMED_OUT, UNREACHABLE, type Failure } from './failure'
import { recordServerTime } from './serverTime'
import { sessionExpired, type SessionState } from './session/session.slice'

const TIMEOUT_MS = 15_000
const FILE_TIMEOUT_MS = 120_000

export type Reply<Name extends EndpointName> = Endpoints[Name] extends { download: true }
	? Blob
	: ReplyOf<Endpoints[Name]>

export interface Call<Name extends EndpointName = EndpointName> {
	name: Name
	params?: Record<string, string | number>
	query?: object
	body?: object
}

type Outcome<Data> = { data: Data; error?: undefined } | { error: Failure; data?: undefined }

/** Makes one call as whoever is signed in at this instant. It never throws. */
export const request = async <Name extends EndpointName>(
	{ name, params, query, body }: Call<Name>,
	{ dispatch, getState }: { dispatch: Dispatch; getState: () => unknown }
): Promise<Outcome<Reply<Name>>> => {
	const { method, path, upload, download }: Endpoint = endpoints[name]
	const currentToken = () => (getState() as { session: SessionState }).session.token
	const token = currentToken()
	const deadline = new AbortController()
	const timer = setTimeout(
		() => deadline.abort(),
		upload || download ? FILE_TIMEOUT_MS : TIMEOUT_MS
	)
	try {
		const { data, headers } = await axios.request<Reply<Name>>({
			baseURL: SERVER_URL,
			method,
			url: path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params?.[key] ?? '')),
			params: query,
			// Without a body axios would label a POST as a form.
			data: body ?? (method === 'POST' ? {} : undefined),
			headers: token ? { Authorization: `Bearer ${token}` } : {},
			responseType: download ? 'blob' : undefined,
			signal: deadline.signal
		})
		recordServerTime(headers.date)
		return { data }
	} catch (error) {
		const response = isAxiosError(error) ? error.response : undefined
		if (!response) {
			recheckConnection()
			return { error: deadline.signal.aborted ? TIMED_OUT : UNREACHABLE }
		}
		// A late refusal of an earlier token must not end the sign-in that followed it.
		if (response.status === 401 && token && token === currentToken()) dispatch(sessionExpired())
		return { error: failureOf(response.data) }
	} finally {
		clearTimeout(timer)
	}
}
