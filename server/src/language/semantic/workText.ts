import type { CatalogueWork } from '../../catalogue/work.ts'
import { fieldsOf } from '../text/fields.ts'

/** A capitalized word inside a sentence is usually a character's name, which has no topic. */
const PROPER_NOUN = /(?<=[\p{L},] )\p{Lu}[\p{L}'’-]*/gu

/** Returns the text that a work's vector is computed from. */
export const getWorkText = (work: CatalogueWork) => {
	const texts = fieldsOf(work).flatMap(({ kind, texts }) => {
		if (kind === 'names') return []
		return kind === 'prose' ? texts.map(text => text.replace(PROPER_NOUN, '')) : texts
	})
	return [work.title, ...texts].join(' ')
}
