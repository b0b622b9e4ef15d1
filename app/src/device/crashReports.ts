import { captureException, init, type ErrorEvent, type Exception } from '@sentry/react-native'
import Config from 'react-native-config'
import { APP_VERSION } from './version'

// A message can quote anything, and some of its lines pass for frames that have no position.
const withoutMessage = ({ type, mechanism, stacktrace }: Exception): Exception => ({
	type,
	mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
	stacktrace: {
		frames: stacktrace?.frames?.filter(frame => frame.lineno ?? frame.instruction_addr)
	}
})

/** Names what may be sent, so that nothing a later SDK adds can slip through. */
const impersonal = ({ contexts, ...event }: ErrorEvent): ErrorEvent => ({
	type: event.type,
	event_id: event.event_id,
	timestamp: event.timestamp,
	level: event.level,
	platform: event.platform,
	sdk: event.sdk,
	debug_meta: event.debug_meta,
	release: event.release,
	dist: event.dist,
	environment: event.environment,
	tags: { version: APP_VERSION },
	contexts: {
		os: { name: contexts?.os?.name, version: contexts?.os?.version },
		device: { model: contexts?.device?.model }
	},
	exception: { values: event.exception?.values?.map(withoutMessage) }
})

export const startCrashReports = () => {
	if (!Config.SENTRY_DSN) return
	init({
		dsn: Config.SENTRY_DSN,
		beforeSend: impersonal,
		// Native crashes do not pass through `beforeSend`, so their SDKs must gather nothing personal.
		sendDefaultPii: false,
		maxBreadcrumbs: 0,
		enableAutoBreadcrumbTracking: false,
		enableNetworkBreadcrumbs: false,
		enableCaptureFailedRequests: false,
		enableMemoryIntrospection: false,
		attachScreenshot: false,
		attachViewHierarchy: false,
		// Nothing is sent unless something goes wrong.
		enableAutoSessionTracking: false,
		sendClientReports: false
	})
}

export const reportCrash = (error: unknown) =>
	void captureException(error, { mechanism: { type: 'react', handled: false } })
