import { ListContent, listNeeds, type EditorList } from '@tercet/contract'
import { useRef, useState } from 'react'
import { useDebouncedCallback } from 'use-debounce'
import { z } from 'zod'
import { editorialApi } from '@/store'

const AUTOSAVE_MS = 600

type Draft = Pick<EditorList, 'title' | 'theme' | 'weekStart' | 'works'>

type Call = (version: number) => Promise<{ data?: EditorList; error?: unknown }>

const contentOf = ({ title, theme, weekStart, works }: Draft): ListContent => ({
	title,
	theme,
	weekStart,
	workIds: works.map(({ id }) => id)
})

/**
 * A list being edited. A draft saves itself; a published list waits for `save`, so that viewers never
 * read half a sentence. Calls take turns, each from the version that the one before it returned.
 */
export const useListDraft = (opened: EditorList) => {
	const params = { id: opened.id }
	const [update] = editorialApi.useUpdateListMutation()
	const [publish] = editorialApi.usePublishListMutation()
	const [unpublish] = editorialApi.useUnpublishListMutation()
	const [remove] = editorialApi.useDeleteListMutation()

	const [draft, setDraft] = useState<Draft>(opened)
	const [saved, setSaved] = useState({ list: opened, draft })
	const [failure, setFailure] = useState<unknown>()
	const latest = useRef(saved)
	const turn = useRef(Promise.resolve(true))

	const inTurn = (step: () => Promise<boolean>) => (turn.current = turn.current.then(step))

	const send = async (call: Call, sent = latest.current.draft) => {
		const { data, error } = await call(latest.current.list.version)
		if (data) latest.current = { list: data, draft: sent }
		setSaved(latest.current)
		setFailure(error)
		return !error
	}

	const store = async (next: Draft) =>
		next === latest.current.draft ||
		(ListContent.safeParse(contentOf(next)).success &&
			send(version => update({ params, body: { ...contentOf(next), version } }), next))

	const autosave = useDebouncedCallback(
		(next: Draft) => void inTurn(() => store(next)),
		AUTOSAVE_MS
	)

	const content = contentOf(draft)
	const { error: invalid } = ListContent.safeParse(content)
	return {
		error: failure,
		draft,
		content,
		faults: invalid && z.flattenError(invalid).fieldErrors,
		needs: listNeeds(content),
		isPublished: saved.list.state === 'published',
		unsaved: draft !== saved.draft,

		edit: (change: Partial<Draft>) => {
			const next = { ...draft, ...change }
			setDraft(next)
			if (saved.list.state === 'draft') autosave(next)
		},
		save: () => inTurn(() => store(draft)),
		publish: () =>
			inTurn(
				async () => (await store(draft)) && send(version => publish({ params, body: { version } }))
			),
		unpublish: () =>
			inTurn(
				async () =>
					(await send(version => unpublish({ params, body: { version } }))) && store(draft)
			),
		remove: () => inTurn(() => send(version => remove({ params, query: { version } })))
	}
}
