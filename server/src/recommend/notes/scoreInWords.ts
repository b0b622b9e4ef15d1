import { genreLabel, type Score } from '@tercet/contract'
import { EDITOR_BOOSTS } from '../person.ts'
import { praiseOf } from './facts.ts'
import { asSentence, listOf } from './prose.ts'
import type { NoteSubject } from './reason.ts'

const genreText = ({ pick, work }: NoteSubject) => {
	const [favourites = '', habits = ''] = [pick.favouriteGenres, pick.habitualGenres].map(genres =>
		listOf(genres.slice(0, 3).map(genre => genreLabel(genre, work.medium)))
	)
	if (pick.favouriteGenres.length > 1) return `${favourites} are among your favourite genres`
	if (favourites) return `${favourites} is one of your favourite genres`
	if (habits) return `What you have liked, watched and read includes ${habits}`
	return pick.known.genres
		? 'It lies outside the genres you choose most'
		: 'You have no favourite genres yet, so they all take turns'
}

const similarityText = ({ pick, liked }: NoteSubject) => {
	if (liked.length > 0) {
		return `Of the titles you liked, it is closest to ${listOf(liked.map(work => work.title))}`
	}
	if (pick.known.likes) return 'It has little in common with your latest likes'
	return pick.known.dislikes
		? 'You have no likes yet, so this mostly measures its distance from what you disliked'
		: 'Like a few titles and this will count for more'
}

const editorText = (subject: NoteSubject) => {
	if (subject.pick.boost >= EDITOR_BOOSTS.note) return 'An editor chose it for today'
	if (subject.pick.boost > 0) return 'It is on one of this week’s lists'
	const praise = praiseOf(subject)
	const standIn = 'No editor has chosen it, so its reputation stands in'
	return praise ? `${standIn}: it is ${praise}` : standIn
}

export const scoreInWords = (subject: NoteSubject): Score => {
	const { total, genre, similarity, editor } = subject.pick.terms
	return {
		total,
		genre: { value: genre, text: asSentence(genreText(subject)) },
		similarity: { value: similarity, text: asSentence(similarityText(subject)) },
		editor: { value: editor, text: asSentence(editorText(subject)) }
	}
}
