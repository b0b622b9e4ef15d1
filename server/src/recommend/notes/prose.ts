const LIST = new Intl.ListFormat('en-GB')

export const listOf = (items: readonly string[]) =>
	items.length > 2 ? LIST.format(items) : items.join(' and ')

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1)

export const withArticle = (phrase: string) =>
	`${/^([aeiou]|8|1[18](\d\d)?\b)/i.test(phrase) ? 'an' : 'a'} ${phrase}`

/** A title such as "Airplane!" brings its own stop. */
export const asSentence = (text: string) => capitalised(/[.!?]$/.test(text) ? text : `${text}.`)

/** The choices take turns, so that neighbouring days never get the same one. */
export const inTurn = <Choice>(choices: readonly Choice[], turn: number) =>
	choices.at(turn % choices.length)
