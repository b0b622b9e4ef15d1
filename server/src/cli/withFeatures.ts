import type { Features } from '../features.ts'
import type { Platform } from '../platform/platform.ts'

export const withFeatures = async (
	platform: Platform,
	command: (features: Features) => Promise<unknown>
) => {
	// Imported here, so that the commands that need no feature start sooner.
	const { openFeatures } = await import('../features.ts')
	const features = await openFeatures(platform)
	await command(features).finally(features.close)
}
