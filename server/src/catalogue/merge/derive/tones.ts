import { TONE_IDS, type Genre, type Subcategory, type Tone } from '@tercet/contract'
import { phrases, type Evidence } from './evidence.ts'
import { TONE_CUES } from './toneCues.ts'

const MOST_TONES = 3

type Label = Genre | Subcategory

/** A horror film set at Christmas is not cosy, and a children's ghost story is not grim. */
const CLASHES: { labels: Label[]; tones: Tone[] }[] = [
	{
		labels: [
			'horror',
			'thriller',
			'war',
			'true-crime',
			'serial-killer',
			'dark-comedy',
			'noir',
			'drug-trade',
			'adult-animation'
		],
		tones: ['cosy', 'gentle', 'light', 'nostalgic', 'uplifting', 'warm', 'whimsical']
	},
	{ labels: ['action', 'survival'], tones: ['cosy', 'gentle'] },
	{ labels: ['action', 'horror', 'thriller'], tones: ['sad'] },
	{
		labels: ['family', 'romantic-comedy', 'sitcom', 'stand-up'],
		tones: ['bleak', 'dark', 'gritty', 'scary', 'violent']
	},
	{ labels: ['comedy'], tones: ['bleak', 'eerie', 'gritty', 'sad', 'scary'] },
	{ labels: ['documentary', 'nonfiction', 'reality'], tones: ['scary', 'violent'] }
]

const RULES = TONE_IDS.map(id => {
	const cues = TONE_CUES[id]
	const [pattern, hintPattern] = [cues.phrases, cues.hintPhrases].map(each =>
		each ? phrases(each) : null
	)
	return { id, ...cues, pattern, hintPattern }
})

export const deriveTones = (work: Evidence, subcategories: Subcategory[]): Tone[] => {
	// A work's third genre colours it too little to set its tone alone.
	const defining = new Set<Label>([...work.genres.slice(0, 2), ...subcategories])
	const all = new Set<Label>([...work.genres, ...subcategories])
	const ruledOut = CLASHES.flatMap(({ labels, tones }) =>
		labels.some(label => all.has(label)) ? tones : []
	)
	const text = `${work.plot} ${work.keywords.join(', ')}`
	const countIn = (held: Set<Label>, labels: Label[] = []) =>
		labels.filter(label => held.has(label)).length

	return RULES.filter(({ id }) => !ruledOut.includes(id))
		.map(({ id, sure, hints, pattern, hintPattern }) => {
			const fromLabels = 1.5 * countIn(defining, sure) + countIn(all, sure) + countIn(all, hints)
			const fromWords = (pattern?.test(text) ? 2 : 0) + (hintPattern?.test(text) ? 1 : 0)
			return { id, score: fromLabels + fromWords }
		})
		.filter(({ score }) => score >= 2)
		.sort((a, b) => b.score - a.score)
		.slice(0, MOST_TONES)
		.map(({ id }) => id)
}
