import { LIMITS } from '@tercet/contract'
import type { Mail } from '../platform/mail.ts'

const TERMS = `It works once, for the next ${LIMITS.codeMinutes} minutes. If you did not ask for it, you can ignore this e-mail.`

export const signInMail = (to: string, code: string): Mail => ({
	to,
	subject: 'Your Tercet sign-in code',
	text: `Your Tercet sign-in code is ${code}\n\n${TERMS}\n`,
	html: `<div style="max-width:420px;margin:auto;padding:32px;border-radius:16px;background:#F0F5F9;color:#1E2022;font:16px/1.5 system-ui,sans-serif">
<p style="margin:0;font:600 28px Georgia,serif">Tercet</p>
<p>Your sign-in code is</p>
<p style="font-size:32px;font-weight:700;letter-spacing:4px">${code}</p>
<p style="margin:0;color:#48555D;font-size:14px">${TERMS}</p>
</div>`
})
