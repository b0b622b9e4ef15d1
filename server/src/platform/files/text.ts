import { TextDecoder, TextDecoderStream } from '@exodus/bytes/encoding.js'

// Node's own decoder reads the curly quotes, dashes and œ of Windows-1252 as control characters.
Object.assign(globalThis, { TextDecoder })

/** UTF-8, UTF-16 with a byte-order mark, or Windows-1252. */
export { ensureString as decodeText } from 'ensure-string'

/** UTF-8 alone: telling the others apart takes the whole file. */
export const decodeStream = (bytes: AsyncIterable<Uint8Array>): AsyncIterable<string> =>
	ReadableStream.from(bytes).pipeThrough(new TextDecoderStream())
