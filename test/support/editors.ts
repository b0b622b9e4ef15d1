import { setRole } from '@tercet/server/editorial/roles.ts'
import type { Profile } from './client.ts'
import type { TestServer } from './server.ts'

export const signInEditor = async (server: TestServer, profile?: Profile) => {
	const editor = await server.signIn({ displayName: 'Test Editor', ...profile })
	await setRole(server.db, editor.email, 'editor')
	return editor
}
