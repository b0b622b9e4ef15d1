import { sharePath } from '@tercet/contract'
import type { Settings } from '../platform/settings.ts'

/** What iOS and Android fetch before they let the app open this host's links. */
export const associationFiles = ({
	TERCET_APP_ID: appId,
	TERCET_APPLE_TEAM_ID: teamId,
	TERCET_ANDROID_FINGERPRINTS: fingerprints
}: Settings) => ({
	'apple-app-site-association': {
		applinks: {
			details: teamId
				? [{ appIDs: [`${teamId}.${appId}`], components: [{ '/': `/${sharePath('*')}` }] }]
				: []
		}
	},
	'assetlinks.json': fingerprints
		? [
				{
					relation: ['delegate_permission/common.handle_all_urls'],
					target: {
						namespace: 'android_app',
						package_name: appId,
						sha256_cert_fingerprints: fingerprints
					}
				}
			]
		: []
})
