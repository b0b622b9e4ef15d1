import { randomUUID } from 'node:crypto'
import { uploadOf } from '../histories.ts'
import { AWKWARD_DAYS, AWKWARD_NUMBERS, AWKWARD_TEXTS, AWKWARD_VALUES } from './dice.ts'

const PLAIN_TEXT = 'Something gentle about a stranger in a harbour town'

// Cut short, since the server hangs up on an overlong address while the body is still being sent.
const encode = value => encodeURIComponent(String(value).slice(0, 300).toWellFormed())

export const operationsOf = ({ paths }) =>
	Object.entries(paths).flatMap(([path, methods]) =>
		Object.entries(methods).map(([method, operation]) => ({
			...operation,
			method: method.toUpperCase(),
			path
		}))
	)

/**
 * Makes requests from an OpenAPI document. Most fit their schema, and use the `known` values for a
 * field's name or the ids in earlier replies, so that they get past the checks to the code behind.
 */
export const createRequestMaker = ({ components }, known, { below, oneIn, pick }) => {
	const made = {}
	const topicOf = path => path.split('/{')[0].split('/').at(-1)

	const cursor = () => {
		const [at, day, workId] = [AWKWARD_NUMBERS, AWKWARD_DAYS, known.workId].map(pick)
		const positions = [at, day, [at, workId], [day, workId], [at, workId, 'like'], { at, workId }]
		return Buffer.from(JSON.stringify(pick(positions))).toString('base64url')
	}

	const FORMATS = {
		date: () => pick(AWKWARD_DAYS),
		'date-time': () => `${pick(AWKWARD_DAYS)}T${pick(['00:00:00+14:00', '23:59:59.999Z'])}`,
		uuid: randomUUID
	}

	const within = ({ minimum = -(2 ** 53), maximum = 2 ** 53 }) =>
		pick([minimum, maximum, Math.max(minimum, 1), Math.min(maximum, 100)])

	const TYPES = {
		null: () => null,
		boolean: () => oneIn(2),
		integer: within,
		number: within,
		string: ({ format }) => FORMATS[format]?.() ?? (oneIn(2) ? pick(AWKWARD_TEXTS) : PLAIN_TEXT),
		array: ({ items, minItems = 0 }, name, context) =>
			Array.from({ length: minItems + below(items.type === 'object' ? 3 : 9) }, () =>
				valueFor(items, name.replace(/s$/, ''), context)
			),
		object: ({ properties = {}, required = [], additionalProperties: rest }, _, context) =>
			Object.fromEntries([
				...Object.entries(properties)
					.filter(([name]) => required.includes(name) || oneIn(3))
					.map(([name, schema]) => [name, valueFor(schema, name, context)]),
				...(rest?.type ? [[pick(AWKWARD_VALUES), valueFor(rest, 'workId', context)]] : [])
			])
	}

	const valueFor = (schema, name, context) => {
		if (context.isWild && oneIn(4)) return pick([...AWKWARD_VALUES, null, true, [], {}, undefined])
		const { $ref, anyOf, type } = schema
		if ($ref) return valueFor(components.schemas[$ref.split('/').at(-1)], name, context)
		if (anyOf) return valueFor(pick(anyOf), name, context)
		if (schema.enum) return pick(schema.enum)
		if (name === 'cursor') return cursor()
		const fitting = context.subject?.[name] ?? pick(known[name] ?? [])
		if (fitting !== undefined && !oneIn(schema.format === 'date' ? 2 : 20)) return fitting
		return TYPES[pick([type ?? 'string'].flat())](schema, name, context)
	}

	return {
		make({ method, path, parameters = [], requestBody }) {
			const context = { isWild: oneIn(4), subject: made[topicOf(path)] }
			const query = []
			let address = path
			for (const { name, schema, required, in: place } of parameters) {
				const value = encode(valueFor(schema, name, context))
				if (place === 'path') address = address.replace(`{${name}}`, value)
				else if (required || oneIn(2)) query.push(`${name}=${value}`)
			}
			const json = requestBody?.content['application/json']?.schema
			const upload = () =>
				uploadOf(
					{ [pick(AWKWARD_TEXTS) + '.csv']: 'Title,Date\nNowhere Known,1/31/25' },
					oneIn(2) ? { [pick(['profile', 'limit', ...AWKWARD_TEXTS])]: pick(AWKWARD_VALUES) } : {}
				)
			const body = json ? valueFor(json, '', context) : requestBody && upload()
			return [method, `${address}?${query.join('&')}`, body]
		},

		/** Keeps what a reply created or changed, for the next requests on the same topic. */
		learn({ path }, { id, token, version, round, pair }) {
			if (id ?? token) made[topicOf(path)] = { id, token, version, round, workId: pair?.[0].id }
		}
	}
}
