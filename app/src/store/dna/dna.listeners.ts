import type { Listen } from '../reducer'
import { sessionOpened } from '../session/session.slice'
import { dnaApi } from './dna.api'

/** Stays subscribed, so that Profile is there offline even if it was never opened. */
export const listenToDna = (listen: Listen) =>
	listen({
		actionCreator: sessionOpened,
		effect: (_, { dispatch }) => void dispatch(dnaApi.endpoints.getDna.initiate())
	})
