import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'
import plist from 'plist'
import { afterAll, describe, expect, test } from 'vitest'
import xcode from 'xcode'
import { APP, reactNative, readInApp, ROOT, runInApp } from '../support/phoneBuild.ts'

const manifest = JSON.parse(readInApp('package.json'))
const linking = JSON.parse((await reactNative('config')).stdout)

test('every native library is linked on both platforms', () => {
	const native = Object.keys(manifest.dependencies).filter(name =>
		existsSync(join(ROOT, 'node_modules', name, 'android'))
	)
	expect(native).toContain('react-native-keychain')
	for (const name of native) {
		expect(linking.dependencies[name]?.platforms, name).toMatchObject({
			android: { sourceDir: expect.any(String) },
			ios: { podspecPath: expect.any(String) }
		})
	}
	expect(linking.project).toMatchObject({
		android: { applicationId: 'app.tercet', mainActivity: '.MainActivity' },
		ios: { xcodeProject: { name: expect.stringMatching(/^Tercet\./) } }
	})
})

test('each Android permission that a library asks for is either declared or removed', () => {
	const permissionsIn = folder => {
		const path = join(folder, 'src/main/AndroidManifest.xml')
		return existsSync(path)
			? (readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? [])
			: []
	}
	const decided = permissionsIn(join(APP, 'android/app'))
	const asked = Object.values(linking.dependencies).flatMap(({ platforms }) =>
		platforms.android ? permissionsIn(platforms.android.sourceDir) : []
	)
	expect(asked).toContain('android.permission.VIBRATE')
	expect(asked.filter(permission => !decided.includes(permission))).toEqual([])
})

describe('the iOS project', () => {
	const project = xcode.project(join(APP, 'ios/Tercet.xcodeproj/project.pbxproj')).parseSync()

	test('refers only to files that exist', () => {
		const paths = Object.values(project.pbxFileReferenceSection())
			.filter(
				file => file.path && file.sourceTree !== 'BUILT_PRODUCTS_DIR' && !file.path.includes('Pods')
			)
			.map(file => file.path.replaceAll('"', ''))
		expect(paths).toContain('Tercet/AppDelegate.swift')
		expect(paths.filter(path => !existsSync(join(APP, 'ios', path)))).toEqual([])
	})

	test('bundles and registers the same fonts as Android', () => {
		const fonts = Object.values(JSON.parse(readInApp('fonts.json'))).map(path => basename(path))
		const resources = project
			.pbxResourcesBuildPhaseObj()
			.files.map(file => file.comment.replace(' in Resources', ''))
		expect(resources).toEqual(expect.arrayContaining(fonts))
		expect(plist.parse(readInApp('ios/Tercet/Info.plist')).UIAppFonts).toEqual(fonts)
	})

	test('has the version of the package', () => {
		expect(readInApp('ios/Config.xcconfig')).toContain(`MARKETING_VERSION = ${manifest.version}\n`)
	})
})

describe('a release build', () => {
	const folder = mkdtempSync(join(tmpdir(), 'tercet-settings-'))
	afterAll(() => rmSync(folder, { recursive: true }))

	const checkFile = ENVFILE =>
		runInApp(process.execPath, ['scripts/checkReleaseSettings.js'], { ENVFILE })
	const check = (url, host = 'tercet.example') => {
		writeFileSync(join(folder, '.env'), `TERCET_SERVER_URL=${url}\nTERCET_LINK_HOST=${host}\n`)
		return checkFile(join(folder, '.env'))
	}

	test('accepts an HTTPS server', async () => {
		await expect(check('https://tercet.example')).resolves.toMatchObject({ stderr: '' })
	})

	test.each(['', 'tercet.example', 'http://tercet.example', 'https://'])(
		'refuses the server address "%s"',
		async url => {
			await expect(check(url)).rejects.toThrow(/TERCET_SERVER_URL .* must be an https:\/\/ address/)
		}
	)

	test.each(['', 'https://tercet.example'])('refuses the link host "%s"', async host => {
		await expect(check('https://tercet.example', host)).rejects.toThrow(
			/TERCET_LINK_HOST .* must be a host name/
		)
	})

	test('refuses a missing settings file', async () => {
		await expect(checkFile(join(folder, 'absent'))).rejects.toThrow(/absent is missing/)
	})
})
