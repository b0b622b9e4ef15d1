const path = require('node:path')

module.exports = {
	presets: ['module:@react-native/babel-preset'],
	plugins: [
		[
			'module-resolver',
			{ alias: { '@': path.join(__dirname, 'src') }, extensions: ['.ts', '.tsx'] }
		],
		// zod uses `export * as`, which the preset leaves alone.
		'@babel/plugin-transform-export-namespace-from',
		['react-native-unistyles/plugin', { root: 'src' }],
		// Must come last.
		'react-native-worklets/plugin'
	]
}
