export { writeNote } from './note.ts'
export type { NoteSubject } from './reason.ts'
export { writeReasons } from './rowReasons.ts'
