/** Prints one line. Control characters in a title or a person's text cannot drive the terminal. */
export const print = (line = '') => console.log(line.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' '))

export const printJson = (value: unknown) => console.log(JSON.stringify(value, null, 2))
