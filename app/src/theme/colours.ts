/** Cover art is dimmed the same way in both themes, so what lies on it does not change. */
const overArt = {
	onArt: '#FFFFFF',
	onArtMuted: '#D9DEE2',
	onArtInverse: '#1E2022',
	artSurface: 'rgba(255, 255, 255, 0.16)',
	artShade: 'rgba(0, 0, 0, 0.55)',
	artGround: '#101820',
	backdrop: 'rgba(0, 0, 0, 0.7)',
	clear: 'transparent'
}

export const lightColours = {
	...overArt,
	page: '#F0F5F9',
	surface: '#C9D6DF',
	divider: '#BFC7D1',
	text: '#1E2022',
	muted: '#48555D',
	primary: '#1E2022',
	primaryPressed: '#34373B',
	primaryText: '#1E2022',
	onFill: '#F0F5F9',
	accent: '#697179',
	track: '#697179',
	danger: '#CF3636',
	dangerSurface: '#F6D9D9',
	dangerText: '#CF3636',
	success: '#178123',
	successText: '#178123'
}

export type Colour = keyof typeof lightColours

export const darkColours: Record<Colour, string> = {
	...overArt,
	page: '#1E1E1E',
	surface: '#2D2D2D',
	divider: '#454545',
	text: '#FFFFFF',
	muted: '#B2B2B2',
	primary: '#0072DA',
	primaryPressed: '#005BB0',
	primaryText: '#2396FF',
	onFill: '#FFFFFF',
	accent: '#2182FF',
	track: '#787878',
	danger: '#BD3939',
	dangerSurface: '#472626',
	dangerText: '#DB7C7C',
	success: '#188524',
	successText: '#22BB33'
}

/** The wedges of the Culture DNA chart, heaviest first, in both themes. */
export const CHART_COLOURS = [
	'#0085FF',
	'#5B6CFF',
	'#9B62E8',
	'#D65DB1',
	'#F0707A',
	'#F59B52',
	'#E2BE3E',
	'#4FBF9F'
]

/** Tile colours by service id, near each service's own hue. White has a contrast of 4.5:1 on all. */
export const SERVICE_COLOURS: Record<string, string> = {
	'apple-tv': '#3A3A3C',
	crunchyroll: '#B8500F',
	'disney-plus': '#0B6474',
	'hbo-max': '#5F2FB5',
	hulu: '#177A45',
	netflix: '#C21F25',
	'paramount-plus': '#1C3AA8',
	'prime-video': '#146EB4'
}

export const DEFAULT_SERVICE_COLOUR = '#56656F'
