import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { typedText } from '../text.ts'
import { Cursor, Id, pageOf } from '../values.ts'
import { CuratedList, LIST_WORKS, WeekStart } from './lists.ts'

export const Version = z.int32().describe('The version that was read. An older one gets a 409')

/** A draft may lack anything but its week. */
export const ListContent = z.object({
	title: typedText({ min: 0, max: 80 }),
	theme: typedText({ min: 0, max: 500 }),
	weekStart: WeekStart,
	workIds: z.array(Id).max(LIST_WORKS.max, `A list holds at most ${LIST_WORKS.max} works.`)
})
export type ListContent = z.infer<typeof ListContent>

/** What a list needs before it can be published: "a theme and 2 more works". Empty if nothing. */
export const listNeeds = ({ title, theme, workIds }: Omit<ListContent, 'weekStart'>) => {
	const short = LIST_WORKS.min - workIds.length
	const works = `${short} ${workIds.length > 0 ? 'more ' : ''}${short === 1 ? 'work' : 'works'}`
	return [!title.trim() && 'a title', !theme.trim() && 'a theme', short > 0 && works]
		.filter(Boolean)
		.join(', ')
		.replace(/, ([^,]+)$/, ' and $1')
}

export const EditorList = z
	.object({
		...CuratedList.shape,
		workIds: z.array(z.string()),
		state: z.enum(['draft', 'published']),
		editorId: z.string().nullable(),
		version: z.int()
	})
	.meta({ id: 'EditorList' })
export type EditorList = z.infer<typeof EditorList>

const ofOneList = { access: 'editor', params: z.object({ id: Id }) } as const

export const editorListEndpoints = {
	getEditorLists: {
		method: 'GET',
		path: '/v1/editor/lists',
		summary: 'Every editor’s lists, drafts too, the latest week first',
		access: 'editor',
		query: z.object({ cursor: Cursor.optional() }),
		reply: pageOf(EditorList)
	},
	createList: {
		method: 'POST',
		path: '/v1/editor/lists',
		summary: 'Start a draft',
		access: 'editor',
		body: ListContent,
		reply: EditorList
	},
	getEditorList: {
		...ofOneList,
		method: 'GET',
		path: '/v1/editor/lists/:id',
		summary: 'One list, whatever its state',
		reply: EditorList
	},
	updateList: {
		...ofOneList,
		method: 'PUT',
		path: '/v1/editor/lists/:id',
		summary: 'Replace a list’s content. A published list must stay fit to publish',
		body: ListContent.extend({ version: Version }),
		reply: EditorList
	},
	publishList: {
		...ofOneList,
		method: 'POST',
		path: '/v1/editor/lists/:id/publish',
		summary: 'Publish a list that has five works, a title and a theme',
		body: z.object({ version: Version }),
		reply: EditorList
	},
	unpublishList: {
		...ofOneList,
		method: 'POST',
		path: '/v1/editor/lists/:id/unpublish',
		summary: 'Turn a list back into a draft',
		body: z.object({ version: Version }),
		reply: EditorList
	},
	deleteList: {
		...ofOneList,
		method: 'DELETE',
		path: '/v1/editor/lists/:id',
		summary: 'Delete a list',
		query: z.object({ version: z.coerce.number().pipe(Version) })
	}
} as const satisfies Record<string, Endpoint>
