import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { sharePath } from '@tercet/contract'
import type { FastifyInstance } from 'fastify'
import type { Features } from '../features.ts'
import { BROWSER_APP_DIR } from '../installation.ts'
import type { Platform } from '../platform/platform.ts'
import { associationFiles } from './associations.ts'
import { deadLinkPage, previewPage } from './previewPage.ts'

const APP_PAGE = join(BROWSER_APP_DIR, 'index.html')

// A server run from source may have no browser build.
const BARE_PAGE = `<!doctype html><html lang="en-GB"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
<title>Tercet</title><div id="root"></div></html>`

/** What a browser, a chat app or a phone's system asks for when it meets a share link. */
export const serveLinkPages = (
	http: FastifyInstance,
	{ shares }: Features,
	{ settings }: Platform
) => {
	const options = { schema: { hide: true } }

	http.get<{ Params: { token: string } }>(
		`/${sharePath(':token')}`,
		options,
		async ({ params: { token } }, reply) => {
			const frame = existsSync(APP_PAGE) ? await readFile(APP_PAGE, 'utf8') : BARE_PAGE
			const shared = await shares.find(token)
			return reply
				.status(shared ? 200 : 404)
				.type('text/html; charset=utf-8')
				.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' })
				.send(
					shared
						? previewPage(frame, { ...shared, token, origin: settings.PUBLIC_URL })
						: deadLinkPage(frame)
				)
		}
	)

	for (const [name, content] of Object.entries(associationFiles(settings))) {
		http.get(`/.well-known/${name}`, options, () => content)
	}
}
