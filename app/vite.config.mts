import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import { join } from 'node:path'
import { defineConfig, loadEnv, normalizePath, type Plugin } from 'vite'
import { compression } from 'vite-plugin-compression2'
import { VitePWA } from 'vite-plugin-pwa'
import svgr from 'vite-plugin-svgr'

const APP = import.meta.dirname
const SOURCE = normalizePath(join(APP, 'src'))
const STYLED = [`${SOURCE}/`, 'react-native-reanimated/lib/module/component/']
const STYLED_PRIMITIVES =
	'ActivityIndicator FlatList Image Pressable RefreshControl ScrollView Text TextInput View'

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json']

// Without these two Babel plugins there are no styles and no animation, and no error either.
const stylesAndWorklets = (): Plugin => ({
	name: 'styles-and-worklets',
	enforce: 'pre',
	async transform(source, filename) {
		if (!/\.(tsx?|js)$/.test(filename) || !STYLED.some(folder => filename.includes(folder))) return
		const { code, map } = await transformAsync(source, {
			filename,
			cwd: APP,
			babelrc: false,
			configFile: false,
			sourceMaps: true,
			parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
			plugins: [['react-native-unistyles/plugin', { root: 'src' }], 'react-native-worklets/plugin']
		})
		return { code, map }
	}
})

// Keeps the app's own files and nothing else. Every page is asked of the server first, and the
// kept one stands in only when there is no answer.
const offlineStart = () =>
	VitePWA({
		manifest: false,
		injectRegister: 'script-defer',
		workbox: {
			globPatterns: ['**/*.{html,js,css,ttf,woff2,png}'],
			maximumFileSizeToCacheInBytes: 5_000_000,
			directoryIndex: null,
			navigateFallback: null,
			runtimeCaching: [
				{
					urlPattern: ({ request }) => request.mode === 'navigate',
					handler: 'NetworkOnly',
					options: { precacheFallback: { fallbackURL: 'index.html' } }
				}
			],
			skipWaiting: true,
			inlineWorkboxRuntime: true
		}
	})

export default defineConfig(({ mode }) => {
	const server = loadEnv(mode, APP, 'TERCET_').TERCET_SERVER_URL ?? 'http://127.0.0.1:4000'
	return {
		root: join(APP, 'web'),
		cacheDir: join(APP, 'node_modules/.vite'),
		plugins: [
			stylesAndWorklets(),
			svgr({ include: '**/*.svg' }),
			react(),
			compression({ algorithms: ['gzip'], include: /assets\/.*\.(js|css|ttf)$/ }),
			offlineStart()
		],
		define: { __DEV__: mode === 'development', global: 'globalThis' },
		resolve: {
			extensions,
			alias: [
				{ find: /^react-native$/, replacement: 'react-native-web' },
				{ find: /^@\//, replacement: `${SOURCE}/` }
			]
		},
		optimizeDeps: {
			include: STYLED_PRIMITIVES.split(' ').map(
				name => `react-native-unistyles/components/native/${name}`
			),
			rolldownOptions: { resolve: { extensions }, plugins: [stylesAndWorklets()] }
		},
		server: { proxy: { '/v1': server, '/health': server } },
		build: { outDir: join(APP, 'dist'), emptyOutDir: true, chunkSizeWarningLimit: 2500 }
	}
})
