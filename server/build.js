import { rmSync } from 'node:fs'
import { build } from 'esbuild'
import root from '../package.json' with { type: 'json' }

rmSync('dist', { recursive: true, force: true })

// One flat folder, so that a thread's file lies beside its caller as it does in the source.
await build({
	entryPoints: ['src/cli/main.ts', 'src/**/*.thread.ts'],
	entryNames: '[name]',
	outdir: 'dist',
	bundle: true,
	splitting: true,
	format: 'esm',
	platform: 'node',
	target: 'node20',
	external: Object.keys(root.dependencies)
})
