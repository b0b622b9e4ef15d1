import { LENGTH_PRESETS, type LengthLimits, type Medium, type WizardCounts } from '@tercet/contract'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { shallowEqual } from 'react-redux'
import { Chip } from '@/components/atoms'
import { Question, Segments, Stepper } from '@/components/molecules'
import type { Art } from '@/covers'
import { useGrid } from '@/hooks'
import { SPACE } from '@/theme'
import { counted } from '@/utils'
import { useAnswers, type WizardForm } from './form'
import { DIALS, limitsFor, limitsInWords, SERIES_MEASURES, type Limit } from './lengths'
import { countedWorks } from './words'

const ART: Art = { motif: 'hourglass', palette: 'dusk' }
const PRESET_HEIGHT = { narrow: 52, wide: 64 }

const TITLES: Record<Medium, string> = {
	film: 'How long have you got?',
	series: 'How long a series?',
	book: 'How long a read?'
}

interface LimitProps {
	limit: Limit
	limits: LengthLimits
	onChange: (limits: LengthLimits) => void
}

const LimitStepper = ({ limit, limits, onChange }: LimitProps) => {
	const { label, unit, stops, open } = DIALS[limit]
	const { [limit]: value = open, ...rest } = limits
	const others: LengthLimits = rest
	const { minPages = 0, maxPages = Infinity } = others
	return (
		<Stepper
			label={label}
			// One end of a page range cannot pass the other.
			stops={stops.filter(stop => stop >= minPages && stop <= maxPages)}
			value={value}
			inWords={stop => (stop === open ? 'No limit' : counted(stop, unit))}
			onChange={stop => onChange(stop === open ? others : { ...others, [limit]: stop })}
		/>
	)
}

export const LengthQuestion = ({ counts }: { counts?: WizardCounts }) => {
	const { medium } = useAnswers()
	const presetHeight = useGrid().isSplit ? PRESET_HEIGHT.wide : PRESET_HEIGHT.narrow
	const { value: limits, onChange } = useController<WizardForm, 'limits'>({ name: 'limits' }).field
	const [measure, setMeasure] = useState<Limit>(
		limits.maxEpisodeMin ? 'maxEpisodeMin' : 'maxSeasons'
	)

	const shown = limitsFor(medium, measure)
	const presets = LENGTH_PRESETS[medium].filter(preset =>
		Object.keys(preset).every(key => shown.some(limit => limit === key))
	)
	const countOf = (preset: LengthLimits) => {
		const tally = counts?.lengths.find(length => shallowEqual(length.limits, preset))
		return tally && countedWorks(tally.count, medium)
	}
	const measureBy = (next: Limit) => {
		if (next !== measure) onChange({})
		setMeasure(next)
	}

	return (
		<>
			<Question title={TITLES[medium]} hint='Pick a length, or set your own.' art={ART} />
			{medium === 'series' && (
				<Segments
					label='Measure by'
					options={SERIES_MEASURES}
					value={measure}
					onChange={measureBy}
				/>
			)}
			<View role='radiogroup' aria-label='Lengths' style={styles.presets}>
				{presets.map(preset => (
					<Chip
						key={limitsInWords(preset)}
						role='radio'
						label={limitsInWords(preset)}
						detail={countOf(preset)}
						selected={shallowEqual(preset, limits)}
						onPress={() => onChange(preset)}
						style={styles.preset(presetHeight)}
					/>
				))}
			</View>
			{shown.map(limit => (
				<LimitStepper key={limit} limit={limit} limits={limits} onChange={onChange} />
			))}
		</>
	)
}

const styles = StyleSheet.create({
	presets: { gap: SPACE.small, paddingBottom: SPACE.small },
	preset: (minHeight: number) => ({ minHeight, justifyContent: 'space-between' })
})
