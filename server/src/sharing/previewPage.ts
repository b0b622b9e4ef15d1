import {
	APP_SCHEME,
	DEAD_LINK,
	genreLabel,
	MEDIUM_NAMES,
	sharePath,
	type SharedWork
} from '@tercet/contract'
import he from 'he'

/** Every value goes in as text, whatever it holds. */
const html = (markup: TemplateStringsArray, ...values: string[]) =>
	String.raw({ raw: markup }, ...values.map(he.escape))

// It waits a moment before it shows, so that it does not flash up ahead of the app.
const STYLE = `<style>
.preview { flex: 1; overflow: auto; display: grid; place-content: safe center; gap: 10px; padding: 20px;
	grid-template-columns: minmax(0, 420px); overflow-wrap: anywhere; animation: preview .2s .5s backwards;
	font: 1rem/1.44 Inter-Regular, system-ui, sans-serif; color: light-dark(#1e2022, #fff) }
.preview > * { margin: 0 }
.preview h1 { font: 2.125rem/1.18 Fraunces-SemiBold, Georgia, serif }
.preview .sender { font: 1.125rem/1.33 Fraunces-Italic, Georgia, serif }
.preview .facts { font-size: .875rem; color: light-dark(#48555d, #b2b2b2) }
.preview .words { padding-bottom: 10px }
.preview a { padding: 13px; border-radius: 6px; text-align: center; text-decoration: none;
	font-family: Inter-SemiBold, system-ui, sans-serif;
	color: light-dark(#f0f5f9, #fff); background: light-dark(#1e2022, #0072da) }
@keyframes preview { from { opacity: 0 } }
</style>`

/** The browser app's page, with tags for chat apps and a plain version that the app replaces. */
const fill = (frame: string, tags: string, plain: string) =>
	frame
		.replace(/<title>.*<\/title>/, () => tags + STYLE)
		.replace('<div id="root">', root => `${root}<main class="preview">${plain}</main>`)

interface Preview extends SharedWork {
	token: string
	origin: string
}

export const previewPage = (frame: string, { work, senderName, token, origin }: Preview) => {
	const medium = MEDIUM_NAMES[work.medium]
	const title = work.year ? `${work.title} (${work.year})` : work.title
	const sender = `${senderName} shared this ${medium.one} with you`
	const genres = work.genres.map(genre => genreLabel(genre, work.medium)).join(', ')
	return fill(
		frame,
		html`<title>${title} · Tercet</title>
			<meta property="og:site_name" content="Tercet" />
			<meta property="og:type" content="website" />
			<meta property="og:url" content="${origin}/${sharePath(token)}" />
			<meta property="og:title" content="${title}" />
			<meta property="og:description" content="${sender}. ${work.summary}" />
			<meta property="og:image" content="${work.posterUrl ?? `${origin}/apple-touch-icon.png`}" />
			<meta name="twitter:card" content="summary" />`,
		html`<p class="sender">${sender}</p>
			<h1>${work.title}</h1>
			<p class="facts">${[medium.label, work.year, genres].filter(Boolean).join(' · ')}</p>
			<p class="words">${work.summary}</p>
			<a href="${APP_SCHEME + sharePath(token)}">Open in the Tercet app</a>`
	)
}

export const deadLinkPage = (frame: string) =>
	fill(
		frame,
		html`<title>${DEAD_LINK.title} · Tercet</title>`,
		html`<h1>${DEAD_LINK.title}</h1>
			<p class="words">${DEAD_LINK.hint}</p>
			<a href="/">Go to Tercet</a>`
	)
