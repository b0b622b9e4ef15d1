import type { Medium } from '@tercet/contract'
import { useState } from 'react'
import { Text } from '@/components/atoms'
import { GenrePicker, Screen } from '@/components/organisms'
import { useAutosave, useUser } from '@/hooks'
import { useUpdateMeMutation } from '@/store'

export const FavouriteGenres = () => {
	const [medium, setMedium] = useState<Medium>('film')
	const [updateMe] = useUpdateMeMutation()
	const [genres, setGenres] = useAutosave(useUser().favouriteGenres, favouriteGenres =>
		updateMe({ body: { favouriteGenres } })
	)

	return (
		<Screen title='Favourite Genres'>
			<Text variant='prose' colour='muted'>
				These steer your picks, along with what you like and dislike. Changes are saved as you tap.
			</Text>
			<GenrePicker
				medium={medium}
				onMediumChange={setMedium}
				genres={genres}
				onChange={setGenres}
			/>
		</Screen>
	)
}
