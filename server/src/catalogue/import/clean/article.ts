import { sentencesOf } from './text.ts'

const DEFINES_A_FILM =
	/\b(?:is|was) (?:an?|the) (.{0,160}?\b(?:film|movie|documentary|western|comedy|drama|musical|thriller|cartoon|serial)\b(?: noir)?)/i

const OPENS_THE_PLOT = new RegExp(
	[
		'\\b(?<!as )(?:follows(?! the (?:plot|book|novel))|(?:re)?tells (?:the|a|of)|(?:film|story) sees|takes place|(?:is|film|documentary|comedy|drama) about|story (?:of|about))\\b',
		'\\b(?:cent(?:er|re)(?:s|d|ed) (?:on|around)|revolves|concerns|focus(?:es|ing) on|deals with|involves)\\b',
		'\\b(?:depict(?:s|ing)|chronicl(?:es|ing)|recounts|examines|explores|documents|dramati[sz](?:es|ing))\\b',
		'^(?:In the (?:film|story|movie|plot)|Set (?:in|during|on|against)|(?:The|Its) (?:plot|storyline))\\b',
		'\\b(?:as|plays|portrays) .{0,70}\\b(?:an?|two|three) .{3,80}\\b(?:who|whose|after|trying|attempting)\\b'
	].join('|')
)

const TALKS_OF_THE_MAKING =
	/\b(?:was (?:released|filmed|shot|made|produced|remade|distributed|followed)|premiered|box[- ]office|grossed|nominat|Awards?\b|reviews|critics|Film Festival|Principal photography|filming|also stars?|supporting (?:cast|roles)|screenplay|soundtrack|budget)|^(?:It|The film) (?:stars|features)/

const NAME =
	"\\p{Lu}(?:\\.|[\\p{L}'’-]+)(?: (?:(?:de|del|van|von|da|di|la) )?\\p{Lu}(?:\\.|[\\p{L}'’-]+)){1,3}"

const DIRECTORS = new RegExp(
	`[dD]irected(?:(?:,|,? and) [a-z-]+){0,3},? by (${NAME})(?: and (${NAME}))?`,
	'u'
)

const CREATORS = new RegExp(
	`(?:Created|(?:series|sitcom|show|drama|comedy|was),? created) (?:and [a-z]+ )?by (${NAME})(?: and (${NAME}))?`,
	'u'
)

const namesIn = (text: string, credit: RegExp) => credit.exec(text)?.slice(1).filter(Boolean) ?? []

/** No source lists the creators of a series, but many summaries name them. */
export const creatorsNamedIn = (summary = '') => namesIn(summary, CREATORS)

const DESCRIBED_AS =
	/\b(?:neo-noir|neo-western|romantic comedy|(?:black|dark) comedy|psychological (?:thriller|horror)|folk horror|coming-of-age|post-apocalyptic|dystopian|mockumentary|heist|buddy|parody|gangster|road film|zombie|vampire|monster|anthology|gothic|cyberpunk|space opera|prison|survival|period|epic)\b/g

/**
 * An encyclopaedia article opens with credits, and only sometimes goes on to the plot.
 * One that is about something else, such as the novel or another version, gives nothing.
 */
export const readArticle = (opening: string, year: number | undefined) => {
	const sentences = sentencesOf(opening)
	const kind = DEFINES_A_FILM.exec(sentences.slice(0, 2).join(' '))?.[1]
	const statedYear = Number(/\b(?:19|20)\d\d\b/.exec(kind ?? '')?.[0] ?? year)
	if (!kind || /\b(?:list|series|franchise|novel)\b/.test(kind)) return {}
	if (year && Math.abs(statedYear - year) > 3) return {}

	const start = sentences.findIndex(
		sentence => OPENS_THE_PLOT.test(sentence) && !/\b(?:premiered|grossed|reviews)\b/.test(sentence)
	)
	const end = sentences.findIndex(
		(sentence, index) =>
			index > start && TALKS_OF_THE_MAKING.test(sentence) && !OPENS_THE_PLOT.test(sentence)
	)
	const plot = start < 0 ? [] : sentences.splice(start, end < 0 ? Infinity : end - start)

	return {
		summary: plot.join(' '),
		otherSummaries: [sentences.join(' ')],
		creators: namesIn(opening, DIRECTORS),
		labels: kind.toLowerCase().match(DESCRIBED_AS) ?? []
	}
}
