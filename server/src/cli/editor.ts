import { Email } from '@tercet/contract'
import type { Command } from 'commander'
import { setRole } from '../editorial/roles.ts'
import { parsedBy } from './arguments.ts'
import { print } from './print.ts'
import { withPlatform } from './withPlatform.ts'

const CHANGES = [
	{ name: 'grant', role: 'editor', does: 'make someone an editor', outcome: 'is now' },
	{ name: 'revoke', role: 'user', does: 'take the role away, at once', outcome: 'is no longer' }
] as const

export const addEditorCommands = (program: Command) => {
	const editor = program.command('editor').description('give or take the editor role')

	for (const { name, role, does, outcome } of CHANGES) {
		editor
			.command(name)
			.description(does)
			.argument('<email>', 'the address they sign in with', parsedBy(Email))
			.action((email: string) =>
				withPlatform(async ({ db }) => {
					await setRole(db, email, role)
					print(`${email} ${outcome} an editor.`)
				})
			)
	}
}
