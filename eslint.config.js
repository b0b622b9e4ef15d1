import js from '@eslint/js'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import ts from 'typescript-eslint'
import { noTextOutsideText } from './app/scripts/noTextOutsideText.mjs'

const UNSHIPPED = ['./dev', './test', './bench', './app/test']

const zones = [
	{ target: './contract', from: ['./app', './server', ...UNSHIPPED] },
	{ target: './server', from: ['./app', ...UNSHIPPED] },
	{ target: ['./app/src', './app/web'], from: ['./server', ...UNSHIPPED] },
	{ target: './server/src/recommend', from: './server/src/platform' }
]

export default defineConfig(
	globalIgnores(['**/dist', '.data', 'app/android', 'app/ios']),
	js.configs.recommended,
	ts.configs.strictTypeChecked,
	{
		languageOptions: {
			parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname }
		},
		plugins: { 'import-x': importX },
		settings: {
			'import-x/extensions': ['.ts', '.tsx'],
			'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
			'import-x/resolver-next': [
				createTypeScriptImportResolver({ project: `${import.meta.dirname}/app/tsconfig.json` })
			]
		},
		rules: {
			eqeqeq: 'error',
			'no-nested-ternary': 'error',
			'import-x/no-cycle': ['error', { ignoreExternal: true }],
			'import-x/no-duplicates': 'error',
			'import-x/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }],
			'@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
			'@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
			'@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
			'@typescript-eslint/switch-exhaustiveness-check': 'error'
		}
	},
	{
		files: ['app/src/**'],
		extends: [reactHooks.configs.flat.recommended],
		plugins: { tercet: { rules: { 'no-text-outside-text': noTextOutsideText } } },
		rules: { 'tercet/no-text-outside-text': 'error' }
	},
	{
		files: ['test/**', 'app/test/**', '**/*.{js,cjs,mjs}', '**/*.config.{ts,mts}'],
		extends: [ts.configs.disableTypeChecked],
		languageOptions: { globals: { ...globals.node, ...globals.jest } },
		rules: { '@typescript-eslint/no-require-imports': 'off' }
	}
)
