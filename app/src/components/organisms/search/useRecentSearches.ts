import { useEffect, useState } from 'react'
import { useUser } from '@/hooks'
import { keepRecentSearches, readRecentSearches } from '@/store'

const MOST_KEPT = 6

/** Newest first. They stay on this device, and go when the person signs out. */
export const useRecentSearches = () => {
	const { id } = useUser()
	const [searches, setSearches] = useState<string[]>([])
	useEffect(() => {
		void readRecentSearches(id).then(setSearches)
	}, [id])

	const keep = (changed: string[]) => {
		setSearches(changed)
		void keepRecentSearches(id, changed)
	}
	const without = (text: string) =>
		searches.filter(each => each.toLowerCase() !== text.toLowerCase())

	return {
		searches,
		remember: (text: string) => keep([text, ...without(text)].slice(0, MOST_KEPT)),
		forget: (text: string) => keep(without(text))
	}
}
