import { countryName, genreLabel, type EditorNote, type Segment } from '@tercet/contract'
import { counted, formatDate } from '@/utils'

export const people = (count: number) => counted(count, 'person', 'people')

export const segmentLabel = ({ country, genre }: Segment) => {
	if (genre) return `${genreLabel(genre)} fans`
	return country ? countryName(country) : 'Everyone'
}

/** "Fri 8 Jan", "8–14 Jan" or "29 Jan – 4 Feb". */
export const spanLabel = ({ date, lastDate }: Pick<EditorNote, 'date' | 'lastDate'>) => {
	if (date === lastDate) return formatDate(date, 'EEE d MMM')
	const sameMonth = date.slice(0, 7) === lastDate.slice(0, 7)
	return formatDate(date, sameMonth ? 'd–' : 'd MMM – ') + formatDate(lastDate, 'd MMM')
}

export const readership = ({ deliveredTo, seenBy }: EditorNote) =>
	deliveredTo === 0
		? 'In no bulletin yet'
		: `In ${counted(deliveredTo, 'bulletin')}, seen by ${people(seenBy)}`
