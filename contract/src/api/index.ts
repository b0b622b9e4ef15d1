import { accountEndpoints } from './accounts.ts'
import { availabilityEndpoints } from './availability.ts'
import { bulletinEndpoints } from './bulletin.ts'
import { dnaEndpoints } from './dna.ts'
import { editorialEndpoints } from './editorial.ts'
import { gameEndpoints } from './game.ts'
import { healthEndpoints } from './health.ts'
import { interactionEndpoints } from './interactions.ts'
import { listEndpoints } from './lists.ts'
import { moodEndpoints } from './mood.ts'
import { reportEndpoints } from './reports.ts'
import { savedEndpoints } from './saved.ts'
import { searchEndpoints } from './search.ts'
import { sharingEndpoints } from './sharing.ts'
import { transferEndpoints } from './transfer.ts'
import { wizardEndpoints } from './wizard.ts'
import { workEndpoints } from './works.ts'

export * from './accounts.ts'
export * from './availability.ts'
export * from './bulletin.ts'
export * from './corrections.ts'
export * from './dna.ts'
export * from './editorial.ts'
export * from './editorLists.ts'
export * from './editorNotes.ts'
export * from './exportFile.ts'
export * from './game.ts'
export * from './interactions.ts'
export * from './lists.ts'
export * from './mood.ts'
export * from './reports.ts'
export * from './saved.ts'
export * from './search.ts'
export * from './sharing.ts'
export * from './transfer.ts'
export * from './wizard.ts'
export * from './works.ts'

export const endpoints = {
	...accountEndpoints,
	...availabilityEndpoints,
	...bulletinEndpoints,
	...dnaEndpoints,
	...editorialEndpoints,
	...gameEndpoints,
	...healthEndpoints,
	...interactionEndpoints,
	...listEndpoints,
	...moodEndpoints,
	...reportEndpoints,
	...savedEndpoints,
	...searchEndpoints,
	...sharingEndpoints,
	...transferEndpoints,
	...wizardEndpoints,
	...workEndpoints
}

export type Endpoints = typeof endpoints
export type EndpointName = keyof Endpoints
