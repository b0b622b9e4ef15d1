import { execSync } from 'node:child_process'

/** Runs once before the browser tests, so that they never drive a stale build. */
export const setup = () => {
	execSync('npm run build -w app', { env: { ...process.env, NODE_ENV: 'production' } })
}
