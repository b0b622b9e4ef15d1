const CONTROL_CHARACTER = /[\p{Cc}\p{Bidi_Control}]/gu

/** Prints one line. Control characters in a title or a person's text cannot drive the terminal. */
export const print = (line = '') => console.log(line.replace(CONTROL_CHARACTER, ' '))

const escapeCharacter = (character: string) =>
	character === '\n' ? character : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`

/** `JSON.stringify` escapes only U+0000 to U+001F, so the other control characters are escaped here. */
export const printJson = (value: unknown) =>
	console.log(JSON.stringify(value, null, 2).replace(CONTROL_CHARACTER, escapeCharacter))

/** A reader such as `head` closes its pipe early. The command still finishes its work. */
export const ignoreBrokenPipe = (error: NodeJS.ErrnoException) => {
	if (error.code !== 'EPIPE') throw error
}
