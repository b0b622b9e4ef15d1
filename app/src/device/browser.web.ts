import { APP_SCHEME } from '@tercet/contract'

export const browser = {
	...(isSecureContext && { copy: (text: string) => navigator.clipboard.writeText(text) }),
	...(navigator.maxTouchPoints > 0 && {
		openInstalledApp: (path: string) => location.assign(APP_SCHEME + path)
	}),
	restart: () => location.assign('/')
}
