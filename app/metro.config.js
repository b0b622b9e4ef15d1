const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')
const { withSentryConfig } = require('@sentry/react-native/metro')

const defaults = getDefaultConfig(__dirname)

module.exports = withSentryConfig(
	mergeConfig(defaults, {
		watchFolders: ['../node_modules', '../contract'].map(folder => path.join(__dirname, folder)),
		transformer: {
			babelTransformerPath: require.resolve('react-native-svg-transformer/react-native')
		},
		resolver: {
			assetExts: defaults.resolver.assetExts.filter(extension => extension !== 'svg'),
			sourceExts: [...defaults.resolver.sourceExts, 'svg']
		}
	}),
	// Both work only in a browser.
	{ includeWebReplay: false, includeWebFeedback: false }
)
