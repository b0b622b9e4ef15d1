import type { z } from 'zod'

export interface UploadLimits {
	megabytes: number
	files: number
	/** What to do about an upload that is past them. */
	advice: string
}

/** One route, described once for the server, the app, the stand-in and the OpenAPI document. */
export interface Endpoint {
	method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
	path: string
	summary: string
	access: 'public' | 'user' | 'editor'
	params?: z.ZodType
	query?: z.ZodType
	body?: z.ZodType
	/** The body is a multipart form, whose file fields are arrays. */
	upload?: UploadLimits
	reply?: z.ZodType
	/** The reply is a file to save as it is. */
	download?: boolean
	status?: number
}

export const successStatus = ({ status, reply }: Endpoint) => status ?? (reply ? 200 : 204)

type Part = 'params' | 'query' | 'body'

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> }

/** The same once it has been checked and defaults are filled in. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> }

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
	? z.output<E['reply']>
	: undefined
