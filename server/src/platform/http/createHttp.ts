import multipart from '@fastify/multipart'
import swagger from '@fastify/swagger'
import swaggerUi from '@fastify/swagger-ui'
import { LIMITS } from '@tercet/contract'
import fastify, { LogController, type FastifyInstance } from 'fastify'
import {
	jsonSchemaTransform,
	jsonSchemaTransformObject,
	validatorCompiler
} from 'fastify-type-provider-zod'
import helmet from 'helmet'
import { z } from 'zod'
import { VERSION } from '../../installation.ts'
import { MINUTE } from '../clock.ts'
import type { Platform } from '../platform.ts'
import { serveBrowserApp } from './browserApp.ts'
import { refuseUnreadableRequest, sendProblem } from './problems.ts'

// Fastify's plugin for it would work these out again on every request.
const setSecurityHeaders = helmet({
	contentSecurityPolicy: {
		directives: {
			imgSrc: ["'self'", 'data:', 'https:'],
			// It would break the app on a home network, where there is no TLS.
			upgradeInsecureRequests: null
		}
	}
})

const describeApi = async (http: FastifyInstance) => {
	await http.register(swagger, {
		openapi: {
			openapi: '3.1.0',
			info: { title: 'Tercet', version: VERSION },
			components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } }
		},
		transform: jsonSchemaTransform,
		transformObject: jsonSchemaTransformObject
	})
	await http.register(swaggerUi, { routePrefix: '/docs', theme: { title: 'Tercet API' } })
}

// Many clients label every request as JSON, even one with nothing in it.
const acceptEmptyJson = (http: FastifyInstance) => {
	const parse = http.getDefaultJsonParser('error', 'error')
	http.addContentTypeParser<string>(
		'application/json',
		{ parseAs: 'string' },
		(request, body, done) => {
			if (body) void parse(request, body, done)
			else done(null)
		}
	)
}

/** Checks a reply and drops undeclared fields. Compiling waits for first use, to spare the start. */
const serialiserFor = ({ schema }: { schema: z.ZodType }) => {
	let compiled: z.ZodType | undefined
	return (reply: unknown) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply))
}

export const createHttp = async ({ settings, log }: Pick<Platform, 'settings' | 'log'>) => {
	const http = fastify({
		loggerInstance: log,
		// Fastify's own lines hold the whole address, share tokens included.
		logController: new LogController({ disableRequestLogging: true }),
		bodyLimit: LIMITS.bodyBytes,
		requestTimeout: 2 * MINUTE,
		trustProxy: settings.TERCET_TRUSTED_PROXIES ?? false,
		frameworkErrors: sendProblem,
		clientErrorHandler: refuseUnreadableRequest
	})
	http.setValidatorCompiler(validatorCompiler)
	http.setSerializerCompiler<z.ZodType>(serialiserFor)
	http.setErrorHandler(sendProblem)
	acceptEmptyJson(http)
	http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
		log.debug({ method, route: routeOptions.url, status: statusCode, ms: elapsedTime }, 'request')
		done()
	})

	http.addHook('onRequest', (request, reply, done) =>
		setSecurityHeaders(request.raw, reply.raw, () => done())
	)
	await http.register(multipart)
	await describeApi(http)
	await serveBrowserApp(http)
	return http
}
