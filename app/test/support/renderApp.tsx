import { act, render } from '@testing-library/react-native'
import { endpoints, type EndpointName } from '@tercet/contract'
import axios, { AxiosError } from 'axios'
import { Linking } from 'react-native'
import { App } from '@/App'
import { clearToken, saveToken } from '@/device/keychain'
import { storage } from '@/device/storage'
import { TOKEN } from '../../../dev/stand-in/replies/accounts'
import { replies as cannedReplies } from '../../../dev/stand-in/replies'

interface Options {
	signedIn?: boolean
	/** The link that started the app. */
	link?: string
	/** Replaces the stand-in's canned reply with a value, or with a function of the call. */
	replies?: Partial<Record<EndpointName, unknown>>
}

/** A reply that turns the call down. */
export class Refused {
	constructor(
		readonly status: number,
		readonly code = 'refused',
		readonly detail = 'The server refused.'
	) {}
}

const endpointFor = (method = '', url = '') =>
	Object.entries(endpoints).find(
		([, endpoint]) =>
			endpoint.method === method.toUpperCase() &&
			new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`).test(url)
	)?.[0]

beforeEach(async () => {
	jest.useFakeTimers()
	await clearToken()
	await storage.removeUnder('')
})

/** The whole app on a fresh phone, with fake timers. `calls` lists what it asked the server. */
export const renderApp = async ({ signedIn = true, link, replies }: Options = {}) => {
	const calls = []
	axios.defaults.adapter = async config => {
		const call = {
			name: endpointFor(config.method, config.url),
			url: config.url,
			query: config.params,
			body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data
		}
		calls.push(call)
		const reply = { ...cannedReplies, ...replies }[call.name]
		const data = typeof reply === 'function' ? await reply(call) : reply
		const response = { data: data ?? '', status: 200, statusText: '', headers: {}, config }
		if (!(data instanceof Refused)) return response
		const problem = {
			type: 'about:blank',
			title: data.code,
			status: data.status,
			code: data.code,
			detail: data.detail
		}
		throw new AxiosError(data.detail, undefined, config, undefined, {
			...response,
			status: data.status,
			data: problem
		})
	}

	jest.mocked(Linking.getInitialURL).mockResolvedValue(link ?? null)
	if (signedIn) await saveToken(TOKEN)
	const view = render(<App />)
	await act(() => jest.advanceTimersByTimeAsync(1000))
	return { ...view, calls }
}

/** A link that arrives while the app is running. */
export const openLink = (url: string) =>
	act(async () => {
		for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url })
	})
