// Renders every icon and splash image from the two drawings in app/icon.
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import sharp from 'sharp'

const inApp = path => new URL(`../${path}`, import.meta.url)

const MARK = await readFile(inApp('icon/mark.svg'), 'utf8')
const SILHOUETTE = await readFile(inApp('icon/silhouette.svg'), 'utf8')

const night = (radius = 0) => `
	<linearGradient id="night" x2="0" y2="1">
		<stop stop-color="#2a2166"/><stop offset="1" stop-color="#110d33"/>
	</linearGradient>
	<rect width="100" height="100" rx="${radius}" fill="url(#night)"/>`

const centred = (drawing, percent) => {
	const margin = (100 - percent) / 2
	return drawing.replace(
		'<svg',
		`<svg x="${margin}" y="${margin}" width="${percent}" height="${percent}"`
	)
}

const render = (pixels, content) =>
	sharp(
		Buffer.from(
			`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${content}</svg>`
		)
	)

const save = async (path, image) => {
	await mkdir(new URL('.', inApp(path)), { recursive: true })
	await writeFile(inApp(path), await image.png({ compressionLevel: 9 }).toBuffer())
}

const square = night() + centred(MARK, 80)
const rounded = night(22) + centred(MARK, 86)

const ANDROID = 'android/app/src/main/res'
for (const [density, scale] of Object.entries({ hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 })) {
	const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`
	const drawable = `${ANDROID}/drawable-${density}`
	await save(`${launcher}.png`, render(48 * scale, rounded))
	await save(`${launcher}_background.png`, render(108 * scale, night()))
	// Android may crop these, and the splash, to a circle about three fifths as wide as the image.
	await save(`${launcher}_foreground.png`, render(108 * scale, centred(MARK, 52)))
	await save(`${launcher}_monochrome.png`, render(108 * scale, centred(SILHOUETTE, 50)))
	await save(`${drawable}/bootsplash_logo.png`, render(288 * scale, centred(MARK, 55)))
	await save(`${drawable}/ic_notification.png`, render(24 * scale, centred(SILHOUETTE, 100)))
}

const IOS = 'ios/Tercet/Images.xcassets'
// The App Store refuses a main icon with an alpha channel.
await save(`${IOS}/AppIcon.appiconset/icon.png`, render(1024, square).removeAlpha())
await save(`${IOS}/AppIcon.appiconset/icon-dark.png`, render(1024, centred(MARK, 80)))
await save(
	`${IOS}/AppIcon.appiconset/icon-tinted.png`,
	render(1024, centred(SILHOUETTE, 80)).flatten()
)
for (const scale of [2, 3]) {
	await save(
		`${IOS}/BootSplashLogo.imageset/logo@${scale}x.png`,
		render(160 * scale, centred(MARK, 100))
	)
}

await save('web/public/apple-touch-icon.png', render(180, square).removeAlpha())
await save('web/public/favicon.png', render(96, rounded))
