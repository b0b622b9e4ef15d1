import { genreLabel, MEDIUM_NAMES, type Medium, type Relaxation } from '@tercet/contract'
import { counted } from '@/utils'
import { limitsInWords } from './lengths'

export const countedWorks = (count: number, medium: Medium) => {
	const { one, many } = MEDIUM_NAMES[medium]
	return count === 0 ? `No ${many}` : counted(count, one, many)
}

export const relaxationInWords = ({ kind, request }: Relaxation) => {
	const [addedGenre] = request.genres.slice(-1).map(genre => genreLabel(genre, request.medium))
	return {
		length: `Allow ${limitsInWords(request).toLowerCase()}`,
		subcategories: 'Allow any subcategory',
		services: 'Include other services',
		genres: `Add ${addedGenre}`,
		everything: 'Keep only the genres'
	}[kind]
}
