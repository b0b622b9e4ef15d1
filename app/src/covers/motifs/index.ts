import * as buildings from './buildings'
import * as creatures from './creatures'
import * as crime from './crime'
import * as home from './home'
import * as ideas from './ideas'
import * as intrigue from './intrigue'
import * as journeys from './journeys'
import * as land from './land'
import * as legend from './legend'
import * as pastimes from './pastimes'
import * as patterns from './patterns'
import * as sky from './sky'
import * as town from './town'
import * as water from './water'

export const MOTIFS = {
	...buildings,
	...creatures,
	...crime,
	...home,
	...ideas,
	...intrigue,
	...journeys,
	...land,
	...legend,
	...pastimes,
	...patterns,
	...sky,
	...town,
	...water
}

export type MotifName = keyof typeof MOTIFS
