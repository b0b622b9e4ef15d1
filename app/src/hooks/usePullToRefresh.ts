import { useState } from 'react'

/** Props for a refresh control, which spins for a pull but not for a refetch in the background. */
export const usePullToRefresh = (refresh: () => PromiseLike<unknown>) => {
	const [refreshing, setRefreshing] = useState(false)
	const onRefresh = () => {
		setRefreshing(true)
		void refresh().then(() => setRefreshing(false))
	}
	return { refreshing, onRefresh }
}
