import { LRUCache } from 'lru-cache'
import { DateTime } from 'luxon'
import { MINUTE } from './clock.ts'

const byZoneAndMinute = new LRUCache<
	string,
	{ day: string; hour: number },
	{ time: number; zone: string }
>({
	max: 1000,
	memoMethod(_key, _stale, { context: { time, zone } }) {
		const local = DateTime.fromMillis(time, { zone })
		return { day: local.toFormat('yyyy-MM-dd'), hour: local.hour }
	}
})

/** The date and hour in a zone. Nearly every request asks, and looking a zone up is slow. */
export const localTime = (time: number, zone: string) =>
	byZoneAndMinute.memo(`${zone} ${Math.floor(time / MINUTE)}`, { context: { time, zone } })
