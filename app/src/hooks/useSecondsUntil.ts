import { useEffect, useState } from 'react'

export const useSecondsUntil = (time: number) => {
	const [now, setNow] = useState(Date.now)
	useEffect(() => {
		const timer = setInterval(() => setNow(Date.now()), 1000)
		return () => clearInterval(timer)
	}, [])
	return Math.max(0, Math.ceil((time - now) / 1000))
}
