import { openFeatures, type Features } from '../features.ts'
import type { Platform } from '../platform/platform.ts'

export const withFeatures = async (
	platform: Platform,
	command: (features: Features) => Promise<unknown>
) => {
	const features = await openFeatures(platform)
	await command(features).finally(features.close)
}
