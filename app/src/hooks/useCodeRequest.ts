import { LIMITS } from '@tercet/contract'
import { useState } from 'react'
import { failureOf, useRequestCodeMutation } from '@/store'

/** Asks for sign-in codes, and knows where the last one went and when another may follow. */
export const useCodeRequest = () => {
	const [requestCode, { isLoading, error, reset }] = useRequestCodeMutation()
	const [sent, setSent] = useState({ email: '', resendAt: 0, isAwaited: false })

	const send = async (email: string) => {
		// Someone who went back only to check the address still has a good code on its way.
		if (email === sent.email && Date.now() < sent.resendAt) {
			setSent({ ...sent, isAwaited: true })
		} else if (!isLoading && !(await requestCode({ body: { email } })).error) {
			setSent({ email, resendAt: Date.now() + LIMITS.secondsBetweenCodes * 1000, isAwaited: true })
		}
	}

	const changeAddress = () => {
		reset()
		setSent({ ...sent, isAwaited: false })
	}

	return { ...sent, send, changeAddress, isSending: isLoading, failure: error && failureOf(error) }
}

export type CodeRequest = ReturnType<typeof useCodeRequest>
