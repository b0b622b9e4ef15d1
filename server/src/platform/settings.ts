import { homedir } from 'node:os'
import { resolve } from 'node:path'
import { z } from 'zod'

// No shell expands a `~` in `.env`.
const Directory = z.string().transform(path => resolve(path.replace(/^~(?=\/|$)/, homedir)))
const Count = z.coerce.number().int().positive()
const List = z.string().transform(list =>
	list
		.split(',')
		.map(item => item.trim())
		.filter(Boolean)
)
const ProxyAddress = z
	.union(
		[z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
		'expected an address, a range such as 10.0.0.0/8, loopback or uniquelocal'
	)
	.refine(address => !address.endsWith('/0'), 'expected an address or a range narrower than /0')
const Fingerprints = List.pipe(
	z.array(
		z
			.string()
			.toUpperCase()
			.regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'expected SHA-256 as AB:CD:…')
	)
)

// An unencoded `/`, `?` or `#` in a password ends the authority early, which moves the `@` past the host.
const isUnambiguousUrl = (text: string) => {
	// PostgreSQL allows an empty host, for a Unix socket.
	const url = URL.parse(text.replace('@/', '@localhost/'))
	if (!url) return false
	return ![url.pathname, ...url.searchParams.keys(), url.hash].some(part => part.includes('@'))
}

const createConnectionUrlSchema = (scheme: RegExp, example: string) =>
	z
		.string()
		.regex(scheme, { error: `expected ${example}`, abort: true })
		.refine(isUnambiguousUrl, 'not a valid URL. Percent-encode any /, ? or # in the password')

const Sender = z
	.string()
	.regex(/[^\s<>@"']@[^\s<>@"']+\s*>?$/, 'expected hello@example.com or Name <hello@example.com>')

const Settings = z
	.object({
		HOST: z.string().default('127.0.0.1'),
		PORT: z.coerce.number().int().min(0).max(65535).default(4000),
		PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'expected http://… or https://…' }).optional(),
		LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
		DATABASE_URL: createConnectionUrlSchema(/^postgres(ql)?:\/\//, 'postgres://…').optional(),
		SMTP_URL: createConnectionUrlSchema(/^smtps?:\/\//i, 'smtp://… or smtps://…').optional(),
		MAIL_FROM: Sender.optional(),
		TERCET_SECRET: z.string().min(16).optional(),
		TERCET_DATA_DIR: Directory.prefault('.data'),
		TERCET_CATALOGUE_DIR: Directory.optional(),
		TERCET_APP_ID: z.string().default('app.tercet'),
		TERCET_APPLE_TEAM_ID: z.string().length(10).optional(),
		TERCET_ANDROID_FINGERPRINTS: Fingerprints.optional(),
		TERCET_MODEL: z.string().default('builtin'),
		TERCET_TRUSTED_PROXIES: List.pipe(z.array(ProxyAddress)).optional(),
		TERCET_METRICS_HOST: z.string().default('127.0.0.1'),
		TERCET_METRICS_PORT: Count.max(65535).optional(),
		TERCET_SEARCHES_PER_MINUTE: Count.default(30),
		TERCET_CODES_PER_CLIENT_HOUR: Count.default(30)
	})
	.refine(({ DATABASE_URL, TERCET_SECRET }) => !DATABASE_URL || TERCET_SECRET, {
		path: ['TERCET_SECRET'],
		error: 'must be set with DATABASE_URL, so that every server shares it'
	})
	.transform(({ PUBLIC_URL, ...settings }) => ({
		...settings,
		PUBLIC_URL: new URL(PUBLIC_URL ?? `http://localhost:${settings.PORT}`).origin
	}))

export type Settings = z.output<typeof Settings>

export const readSettings = (environment: Record<string, string | undefined>): Settings => {
	const given = Object.entries(environment)
		.map(([name, value]) => [name, value?.trim()])
		.filter(([, value]) => value)
	const { data, error } = Settings.safeParse(Object.fromEntries(given))
	if (data) return data
	const faults = error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`)
	throw new Error(['Some settings are not valid.', ...faults].join('\n'))
}
