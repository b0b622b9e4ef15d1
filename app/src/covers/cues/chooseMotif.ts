import type { MotifName } from '../motifs'
import { diceFor, type CoverWork } from '../work'
import { motifsThatClashWith } from './clashes'
import { BY_GENRE, BY_SUBCATEGORY } from './taxonomy'
import { WORDS } from './words'

const WEIGHTS = { title: 3.3, keyword: 4.4, subcategory: 3, genre: 1.4 }
const KEYWORDS_READ = 12

const BY_WORD = new Map(
	Object.entries(WORDS).flatMap(([motif, words]) =>
		words.split(' ').map(word => [word, motif as MotifName])
	)
)

const wordsOf = (text: string) => text.toLowerCase().split(/[^a-zé]+/)

const motifsNamedBy = (words: string[]) =>
	words.flatMap(word => BY_WORD.get(word) ?? BY_WORD.get(word.replace(/s$/, '')) ?? [])

/** Everything known about a work votes, the most telling first; chance settles a close result. */
export const chooseMotif = (work: CoverWork): MotifName => {
	const votes = new Map<MotifName, number>()
	const vote = (weight: number, ballots: MotifName[][]) =>
		ballots.forEach((motifs, rank) => {
			// Squared, so that one strong cue beats a motif that merely suits everything a little.
			const count = (weight / (1 + rank * 0.3)) ** 2
			for (const motif of motifs) votes.set(motif, (votes.get(motif) ?? 0) + count)
		})

	vote(WEIGHTS.title, [motifsNamedBy(wordsOf(work.title))])
	// A phrase is about its last word: a "car factory" is no car.
	vote(
		WEIGHTS.keyword,
		work.keywords.slice(0, KEYWORDS_READ).map(keyword => motifsNamedBy(wordsOf(keyword).slice(-1)))
	)
	vote(
		WEIGHTS.subcategory,
		work.subcategories.map(subcategory => BY_SUBCATEGORY[subcategory] ?? [])
	)
	vote(
		WEIGHTS.genre,
		work.genres.map(genre => BY_GENRE[genre])
	)

	const dice = diceFor(work, 'motif')
	const ruledOut = motifsThatClashWith(work)
	const [winner] = Array.from(votes, ([motif, count]) => ({
		motif,
		score: count * dice.between(0.35, 1)
	}))
		.filter(({ motif }) => !ruledOut.includes(motif))
		.sort((a, b) => b.score - a.score)
	return winner?.motif ?? dice.pick(['tiles', 'ribbons', 'birds', 'doorway', 'lake'])
}
