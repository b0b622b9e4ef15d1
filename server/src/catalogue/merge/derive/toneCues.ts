import type { Genre, Subcategory, Tone } from '@tercet/contract'

interface Cues {
	/** Any one of these gives the tone. */
	sure?: (Genre | Subcategory)[]
	/** Any two of these do. */
	hints?: (Genre | Subcategory)[]
	/** So does any of these in a summary or a keyword: alternatives of a regular expression. */
	phrases?: string
	/** The same, but worth only one hint. */
	hintPhrases?: string
}

// prettier-ignore
export const TONE_CUES: Record<Tone, Cues> = {
	atmospheric: { sure: ['gothic', 'noir', 'neo-noir', 'folk-horror', 'neo-western'], hints: ['ghost-story', 'western', 'mystery'], phrases: 'atmospheric|moody|evocative' },
	bittersweet: { hints: ['drama', 'star-crossed', 'slice-of-life'], phrases: 'bittersweet|tragicom\\w+|wistful', hintPhrases: 'unrequited love|lost love' },
	bleak: { hints: ['dystopia', 'post-apocalyptic', 'prison', 'war'], phrases: 'bleak|harrowing|genocide|holocaust|concentration camp|heroin addict\\w*' },
	cerebral: { sure: ['mind-bender', 'science'], hints: ['artificial-intelligence', 'politics', 'nonfiction', 'cyberpunk', 'classics'], phrases: 'thought-provoking|existential\\w*|metaphysical', hintPhrases: 'philosoph\\w+' },
	cosy: { sure: ['cosy-mystery', 'food'], hints: ['family', 'romantic-comedy', 'sitcom', 'small-town', 'slice-of-life'], hintPhrases: 'co[sz]y|christmas|quaint' },
	dark: { sure: ['serial-killer', 'noir', 'neo-noir', 'psychological-horror', 'dark-comedy', 'true-crime'], hints: ['horror', 'dystopia', 'psychological-thriller', 'gothic', 'revenge', 'crime'], phrases: 'disturbing|macabre|sadistic|torture|psychopath' },
	dreamlike: { hints: ['magical-realism', 'fantasy', 'mind-bender'], phrases: 'surreal\\w*|dreamlike|hallucinatory', hintPhrases: 'hallucination|psychedelic' },
	eerie: { sure: ['ghost-story', 'folk-horror', 'psychological-horror'], hints: ['supernatural', 'gothic', 'horror'], phrases: 'eerie|strange (?:occurrence|happening)', hintPhrases: 'uncanny|creepy|unsettling' },
	epic: { sure: ['epic-fantasy', 'space-opera', 'ancient-world'], hints: ['adventure', 'family-saga', 'medieval', 'mythology'], phrases: 'sweeping (?:epic|saga|tale|story|novel)|epic (?:saga|historical|war|drama|western)|(?:historical|war) epic', hintPhrases: 'epic' },
	exciting: { sure: ['action', 'adventure', 'heist'], hints: ['espionage', 'quest', 'disaster', 'survival', 'seafaring'], phrases: 'action-packed|fast-paced|swashbuckl\\w+' },
	funny: { sure: ['comedy'], phrases: 'hilarious|laugh-out-loud' },
	gentle: { sure: ['picture-book', 'nature', 'slice-of-life'], hints: ['talking-animals', 'family', 'poetry'], phrases: 'preschool\\w*|soothing' },
	gritty: { sure: ['drug-trade', 'gangster', 'prison', 'vietnam-war'], hints: ['police-procedural', 'neo-noir', 'neo-western'], phrases: 'gritty|inner[- ]city|street gang|police (?:brutality|corruption)' },
	light: { sure: ['romantic-comedy', 'sitcom', 'parody', 'competition'], hints: ['comedy', 'family', 'musical', 'reality', 'buddy', 'high-school'], phrases: 'light-?hearted|madcap|screwball|slapstick|romp' },
	moving: { sure: ['civil-rights', 'star-crossed'], hints: ['drama', 'true-story', 'immigration', 'family-saga', 'friendship', 'memoir'], phrases: 'poignant|touching|(?:deeply|a|and) moving|terminal(?:ly)? ill\\w*' },
	nostalgic: { hints: ['coming-of-age'], phrases: 'nostalgic', hintPhrases: 'nostalgia|summer of 19\\d\\d|19[5-8]0s|childhood memories' },
	quirky: { sure: ['mockumentary'], hints: ['dark-comedy', 'parody'], phrases: 'quirky|offbeat|oddball|zany|absurd\\w*|wacky' },
	reflective: { sure: ['philosophy', 'poetry', 'memoir'], hints: ['artists', 'psychology', 'slice-of-life', 'documentary', 'biography'], phrases: 'meditation on|introspective|contemplative|reflects on|self-discovery|mid-?life crisis' },
	romantic: { sure: ['romance'], phrases: 'love story' },
	sad: { hints: ['drama', 'star-crossed'], phrases: 'heart-?(?:breaking|wrenching)|tear-?jerker', hintPhrases: 'grief|grieving|mourning|bereave\\w+|terminal(?:ly)? (?:ill\\w*|cancer)|dying (?:of|and death)' },
	stylish: { sure: ['cyberpunk'], hints: ['heist', 'neo-noir', 'con-artists', 'espionage'], phrases: 'stylish|styli[sz]ed|glamorous' },
	scary: { sure: ['horror'] },
	tense: { sure: ['thriller'], hints: ['survival', 'conspiracy', 'espionage', 'courtroom', 'disaster', 'crime', 'war'], phrases: 'suspenseful|hostage|cat[- ]and[- ]mouse|race against time' },
	twisty: { sure: ['whodunit', 'psychological-thriller', 'mind-bender'], hints: ['mystery', 'thriller', 'conspiracy', 'con-artists', 'detective'], phrases: 'twists and turns|(?:twist|surprise) ending|double-cross\\w*' },
	uplifting: { hints: ['sport', 'musical', 'true-story'], phrases: 'uplifting|inspiring|inspirational|feel-good|underdog' },
	violent: { sure: ['slasher'], hints: ['revenge', 'gangster', 'martial-arts', 'zombies', 'drug-trade', 'serial-killer'], phrases: 'gore|gory|bloodbath|killing spree', hintPhrases: 'violence|massacre|brutality' },
	warm: { hints: ['family', 'friendship', 'sitcom', 'romantic-comedy', 'slice-of-life'], phrases: 'heart-?warming|heartfelt|warm-?hearted|unlikely friendship' },
	whimsical: { sure: ['fairy-tale'], hints: ['family', 'talking-animals', 'magic', 'magical-realism', 'picture-book'], phrases: 'whims(?:y|ical)|enchanting|fanciful' },
	witty: { sure: ['satire'], hints: ['stand-up', 'dark-comedy'], phrases: 'witty|wry|comedy of manners' }
}
