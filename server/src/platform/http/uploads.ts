import type { UploadLimits } from '@tercet/contract'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { Refusal } from '../refusal.ts'

export const MEGABYTE = 1024 * 1024

/** Uploads are held in memory until they are answered, so this bounds what they can take. */
const AT_ONCE = { inAll: 12, fromOnePerson: 4 }
const RETRY_SECONDS = 10

const readParts = async (request: FastifyRequest, limits: UploadLimits) => {
	const mostBytes = limits.megabytes * MEGABYTE
	const tooLarge = () =>
		new Refusal(
			413,
			'too-large',
			`An upload can hold at most ${limits.megabytes} MB in ${limits.files} files. ${limits.advice}`
		)
	if (Number(request.headers['content-length']) > mostBytes + MEGABYTE) throw tooLarge()

	const fields = new Map<string, unknown>()
	const files = new Map<string, File[]>()
	const taken = { bytes: 0, files: 0 }
	const options = {
		preservePath: true,
		throwFileSizeLimit: false,
		limits: { fileSize: mostBytes + 1, fieldSize: 1024 }
	}
	for await (const part of request.parts(options)) {
		if (part.type === 'field') {
			fields.set(part.fieldname, part.value)
			continue
		}
		const file = new File([await part.toBuffer()], part.filename)
		taken.bytes += file.size
		taken.files += 1
		if (taken.bytes > mostBytes || taken.files > limits.files) throw tooLarge()
		files.set(part.fieldname, [...(files.get(part.fieldname) ?? []), file])
	}
	return Object.fromEntries([...fields, ...files])
}

/** Turns a multipart form into the request's body. Nothing is written to disk. */
export const createUploadReader = () => {
	const underWay = new Set<{ senderId: string }>()

	const admit = (reply: FastifyReply, senderId: string) => {
		const own = [...underWay].filter(upload => upload.senderId === senderId)
		if (underWay.size >= AT_ONCE.inAll || own.length >= AT_ONCE.fromOnePerson) {
			const detail = 'Too many uploads are being read just now. Try again in a moment.'
			throw new Refusal(429, 'too-many-uploads', detail, RETRY_SECONDS)
		}
		const upload = { senderId }
		if (!reply.raw.closed) underWay.add(upload)
		reply.raw.once('close', () => underWay.delete(upload))
	}

	return async (reply: FastifyReply, limits: UploadLimits, senderId: string) => {
		const { request } = reply
		admit(reply, senderId)
		try {
			request.body = await readParts(request, limits)
		} catch (error) {
			// A client that is still sending would otherwise never get to read the refusal.
			request.raw.unpipe().resume()
			if (error instanceof Refusal) throw error
			throw new Refusal(400, 'invalid-input', 'Send the files as a whole multipart form.')
		}
	}
}
