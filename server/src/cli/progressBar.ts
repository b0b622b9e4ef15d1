import { Presets, SingleBar } from 'cli-progress'
import type { ProgressListener } from '../platform/progress.ts'

/** Draws the bar only if stderr is a terminal. */
export const withProgressBar = <Result>(
	task: (onProgress: ProgressListener) => Promise<Result>
) => {
	const bar = new SingleBar(
		{ format: '{bar} {percentage}% {step}', clearOnComplete: true, linewrap: true },
		Presets.shades_classic
	)
	bar.start(1, 0, { step: '' })
	return task((fraction, step) => bar.update(fraction, { step })).finally(() => bar.stop())
}
