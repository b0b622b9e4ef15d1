import { buffer } from 'node:stream/consumers'
import { crc32 } from 'node:zlib'
import { fromBufferPromise, type Entry } from 'yauzl'
import { MEGABYTE } from '../../platform/http/uploads.ts'
import { unique } from '../../platform/lists.ts'
import { Refusal } from '../../platform/refusal.ts'

export interface UploadedFile {
	path: string
	bytes: Uint8Array
}

const MOST_ENTRIES = 2000
const MOST_UNPACKED_MEGABYTES = 100

/** What Letterboxd keeps beside the history, and what macOS adds to a ZIP. */
const ASIDE =
	/(^|\/)(__MACOSX\/|\._|(deleted|orphaned|lists)\/|likes\/(?!films)|(profile|comments)\.csv$)/i
const HISTORY =
	/(^|\/)(watched|watchlist|ratings|diary|reviews|likes\/films|ViewingActivity|MyList)( ?\(\d+\))?\.csv$/i
/** Single-file exports, which a person may have packed together with the others. */
const SINGLE_EXPORT = /(goodreads|storygraph|imdb|NetflixViewingHistory)[^/]*\.csv$/i

export const isAside = (path: string) => ASIDE.test(path.replaceAll('\\', '/'))

export const isArchive = ({ bytes }: UploadedFile) =>
	/^504b(0304|0506)/.test(Buffer.from(bytes.subarray(0, 4)).toString('hex'))

const tooLarge = (limit: string) =>
	new Refusal(
		413,
		'too-large',
		`A ZIP can hold at most ${limit}. Unpack it, and bring only the CSV files of your history.`
	)

/** The rest of a download is private account data, and is never even unpacked. */
const chooseEntries = (entries: Entry[]) => {
	const named = (pattern: RegExp) =>
		entries.filter(({ fileName }) => pattern.test(fileName) && !isAside(fileName))
	const history = named(HISTORY)
	if (history.length > 0) return unique([...history, ...named(SINGLE_EXPORT)])
	const chosen = [/\.csv$/i, /tercet[^/]*\.json$/i].map(named).find(({ length }) => length)
	if (chosen) return chosen
	if (named(/\.(json|zip)$/i).length > 0) {
		const detail = 'This looks like Goodreads’ privacy download, not its library export.'
		throw new Refusal(400, 'privacy-download', detail)
	}
	const detail = named(/^(xl\/workbook\.xml|content\.xml|Index\/Document\.iwa)$/).length
		? 'This is a spreadsheet. Save it as CSV first.'
		: 'The ZIP holds no history.'
	throw new Refusal(400, 'unknown_layout', detail)
}

/** Gives a reader of ZIPs. Those of one upload share one limit. */
export const createUnpacker = () => {
	let unpackedBytes = 0

	const unpack = async (bytes: Uint8Array) => {
		const zip = await fromBufferPromise(Buffer.from(bytes))
		if (zip.entryCount > MOST_ENTRIES) throw tooLarge(`${MOST_ENTRIES.toLocaleString('en')} files`)
		const entries: Entry[] = []
		for await (const entry of zip.eachEntry()) entries.push(entry)

		const files: UploadedFile[] = []
		for (const entry of chooseEntries(entries)) {
			// yauzl fails on an entry that outgrows its declared size.
			unpackedBytes += entry.uncompressedSize
			if (unpackedBytes > MOST_UNPACKED_MEGABYTES * MEGABYTE) {
				throw tooLarge(`${MOST_UNPACKED_MEGABYTES} MB once unpacked`)
			}
			if (entry.isEncrypted()) throw new Refusal(400, 'unreadable_file', 'The ZIP has a password.')
			const unpacked = await buffer(await zip.openReadStreamPromise(entry))
			if (crc32(unpacked) !== entry.crc32) throw new Error('Wrong checksum')
			files.push({ path: entry.fileName, bytes: unpacked })
		}
		return files
	}

	return ({ bytes }: UploadedFile) =>
		unpack(bytes).catch((error: unknown) => {
			if (error instanceof Refusal) throw error
			throw new Refusal(400, 'unreadable_file', 'The ZIP is damaged or cut off.')
		})
}
