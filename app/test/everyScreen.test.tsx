import { screen, waitFor } from '@testing-library/react-native'
import { endpoints } from '@tercet/contract'
import { StackNavigator } from '@/navigation/StackNavigator'
import { TabNavigator } from '@/navigation/TabNavigator'
import { replies } from '../../dev/stand-in/replies'
import { film } from '../../dev/stand-in/works'
import { Refused, renderApp } from './support/renderApp'

const { Arriving, ...groups } = StackNavigator.config.groups
const paths = [TabNavigator.config, ...Object.values(groups)]
	.flatMap(({ screens }) => Object.values(screens))
	.flatMap(({ linking }) => linking ?? [])

const list = {
	...replies.getList,
	workIds: replies.getList.works.map(({ id }) => id),
	state: 'draft',
	editorId: replies.getMe.id,
	version: 1
}
const note = {
	id: 'note',
	date: list.weekStart,
	lastDate: list.weekStart,
	segment: {},
	workId: film.id,
	work: film,
	text: 'Worth an evening.',
	editorName: list.credit,
	version: 1,
	deliveredTo: 0,
	seenBy: 0
}
const getMe = { ...replies.getMe, role: 'editor' }

const ANSWERING = {
	getFortnight: {
		days: [{ date: note.date, notes: 1 }],
		notes: [note],
		weeks: [{ weekStart: list.weekStart, lists: [list], standIn: null }],
		reports: { new: 0, inProgress: 0 }
	},
	getEditorLists: { items: [list], next: null },
	getEditorList: list,
	getEditorNotes: { items: [note], next: null },
	getEditorNote: note,
	getEditableWork: { work: film, retired: false, offers: [] },
	suggestWorksToNote: { audience: 10, suggestions: [{ work: film, reach: 4 }] },
	estimateReach: { audience: 10, reach: 4 },
	getReports: { items: [], next: null }
}
const FAILING = Object.fromEntries(Object.keys(endpoints).map(name => [name, new Refused(503)]))

const wordsOf = node =>
	typeof node === 'string'
		? node
		: (node.props.accessibilityLabel ??
			node.props['aria-label'] ??
			node.children.map(wordsOf).join(''))

/** A browser shows text that lies outside a Text. A phone does not. */
const strayText = node =>
	node.type === 'Text' || node.type.startsWith('RNSVG')
		? []
		: (node.children ?? []).flatMap(child => (typeof child === 'string' ? child : strayText(child)))

describe.each([
	['answers', ANSWERING],
	['fails', FAILING]
])('when the server %s', (_, given) => {
	test.each(paths)('/%s draws on a phone, and each control has a role and a name', async path => {
		await renderApp({
			link: `tercet://${path.replace(/:\w+/, film.id)}`,
			replies: { ...given, getMe, updateMe: getMe }
		})
		await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0))

		expect(screen.queryByText('Tercet has stopped')).toBeNull()
		expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([])
		const controls = screen.root.findAll(
			({ type, props }) => typeof type === 'string' && props.accessible && props.onClick
		)
		expect(controls).not.toHaveLength(0)
		const unclear = controls.filter(
			node => !wordsOf(node) || !(node.props.role ?? node.props.accessibilityRole)
		)
		expect(unclear.map(({ props }) => props.testID ?? props.role ?? 'no role')).toEqual([])
	})
})
