const PUBLISHED_AS_MODULES = [
	'react-native[^/]*',
	'@react-native[^/]*',
	'@react-navigation',
	'@reduxjs',
	'@sentry',
	'@shopify/flash-list',
	'immer',
	'react-redux',
	'uuid'
]

module.exports = {
	preset: '@react-native/jest-preset',
	resolver: 'react-native-reanimated/jest/resolver',
	roots: ['<rootDir>/src', '<rootDir>/test'],
	setupFiles: ['<rootDir>/test/support/nativeModules.ts'],
	moduleNameMapper: {
		'\\.svg$': '<rootDir>/test/support/SvgFile.ts',
		'^@/(.*)$': '<rootDir>/src/$1'
	},
	transformIgnorePatterns: [`node_modules/(?!(${PUBLISHED_AS_MODULES.join('|')})/)`],
	clearMocks: true,
	// The first test of a cold run also waits for Babel to compile React Native.
	testTimeout: 180_000
}
