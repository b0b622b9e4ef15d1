// Gradle and Xcode run this before a release build. Settings are compiled in, so a wrong one
// could only be mended by another trip through the stores.
const { existsSync, readFileSync } = require('node:fs')
const path = require('node:path')
const { parseEnv } = require('node:util')
const { z } = require('zod')

const ReleaseSettings = z.object({
	TERCET_SERVER_URL: z.url({ protocol: /^https$/, error: 'must be an https:// address' }),
	TERCET_LINK_HOST: z.hostname('must be a host name, such as tercet.example.com')
})

const findProblems = file => {
	if (!existsSync(file)) return [`${file} is missing. Start from app/.env.example.`]
	const { error } = ReleaseSettings.safeParse(parseEnv(readFileSync(file, 'utf8')))
	return error?.issues.map(issue => `${issue.path[0]} in ${file} ${issue.message}.`) ?? []
}

for (const problem of findProblems(path.resolve(__dirname, '..', process.env.ENVFILE || '.env'))) {
	// Xcode lists a line that starts with "error:" among the build's issues.
	console.error(`error: ${problem}`)
	process.exitCode = 1
}
