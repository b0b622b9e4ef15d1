import { AddWork } from './screens/editor/AddWork'
import { AllLists } from './screens/editor/AllLists'
import { AllNotes } from './screens/editor/AllNotes'
import { ArrivingAndLeaving } from './screens/editor/ArrivingAndLeaving'
import { CorrectWork } from './screens/editor/CorrectWork'
import { EditList } from './screens/editor/EditList'
import { EditNote } from './screens/editor/EditNote'
import { EditorConsole } from './screens/editor/EditorConsole'
import { NewNote } from './screens/editor/NewNote'
import { Reports } from './screens/editor/Reports'

export const editorScreens = {
	EditorConsole: { screen: EditorConsole, linking: 'editor' },
	AddWork: { screen: AddWork, linking: 'editor/new-work' },
	AllLists: { screen: AllLists, linking: 'editor/lists' },
	AllNotes: { screen: AllNotes, linking: 'editor/notes' },
	ArrivingAndLeaving: { screen: ArrivingAndLeaving, linking: 'editor/arriving-and-leaving' },
	CorrectWork: { screen: CorrectWork, linking: 'editor/works/:id' },
	EditList: { screen: EditList, linking: 'editor/lists/:id' },
	EditNote: { screen: EditNote, linking: 'editor/notes/:id' },
	NewNote: { screen: NewNote, linking: 'editor/new-note' },
	Reports: { screen: Reports, linking: 'editor/reports' }
}
