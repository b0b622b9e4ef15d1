import { showFailure } from '@/store'
import { Button } from '../atoms'

interface Props {
	label: string
	query: {
		hasNextPage: boolean
		isFetchingNextPage: boolean
		fetchNextPage: () => Promise<{ error?: unknown }>
	}
}

/** Loads the next page, for a short list that shares its screen with other things. */
export const MoreButton = ({ label, query }: Props) => {
	const load = async () => {
		const { error } = await query.fetchNextPage()
		if (error) showFailure(error)
	}
	if (!query.hasNextPage) return null
	return (
		<Button
			look='surface'
			label={label}
			busy={query.isFetchingNextPage}
			onPress={() => void load()}
		/>
	)
}
