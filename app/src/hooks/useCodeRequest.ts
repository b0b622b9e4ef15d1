import { LIMITS } from '@tercet/contract'
import { useState } from 'react'
import { failureOf, useRequestCodeMutation } from '@/store'

/** `code-just-sent` is no failure: after a restart or a lost reply, the previous code is valid. */
const getSendFailure = (error: unknown) =>
	error && failureOf(error).code !== 'code-just-sent' ? failureOf(error) : undefined

/** Asks for sign-in codes, and knows where the last one went and when another may follow. */
export const useCodeRequest = () => {
	const [requestCode, { isLoading, error, reset }] = useRequestCodeMutation()
	const [sent, setSent] = useState({ email: '', resendAt: 0, isAwaited: false })

	const send = async (email: string) => {
		// Someone who went back only to check the address still has a good code on its way.
		if (email === sent.email && Date.now() < sent.resendAt) {
			setSent({ ...sent, isAwaited: true })
			return
		}
		if (isLoading) return
		const reply = await requestCode({ body: { email } })
		if (getSendFailure(reply.error)) return
		const waitSeconds = failureOf(reply.error).retryAfterSeconds ?? LIMITS.secondsBetweenCodes
		setSent({ email, resendAt: Date.now() + waitSeconds * 1000, isAwaited: true })
	}

	const changeAddress = () => {
		reset()
		setSent({ ...sent, isAwaited: false })
	}

	return { ...sent, send, changeAddress, isSending: isLoading, failure: getSendFailure(error) }
}

export type CodeRequest = ReturnType<typeof useCodeRequest>
