import { AVERSIONS } from './aversions.ts'
import { FEELINGS } from './feelings.ts'
import type { Sense } from './sense.ts'
import { WISHES } from './wishes.ts'

export type { Label, Sense } from './sense.ts'

export type Kind = 'wish' | 'feeling' | 'aversion'

const examplesOf = (kind: Kind, senses: Sense[]) =>
	senses.flatMap(sense => sense.sayings.map(saying => ({ kind, sense, saying })))

/** A mood is read by finding the examples that it is most like. */
export const EXAMPLES = [
	...examplesOf('wish', WISHES),
	...examplesOf('feeling', FEELINGS),
	...examplesOf('aversion', Object.values(AVERSIONS))
]

export const SENSES = [...WISHES, ...FEELINGS, ...Object.values(AVERSIONS)]
