interface Rated {
	rating: number | null
	ratingCount: number
}

/** The tenth most rated work sets the scale, so that one outlier cannot. */
const YARDSTICK = 9
const OBSCURE_SHARE = 0.002
const PRIOR_SHARE = 0.02
const WELL_KNOWN = 1000

const clamp = (value: number) => Math.min(Math.max(value, 0), 1)

const mean = (values: number[]) =>
	values.reduce((sum, each) => sum + each, 0) / (values.length || 1)

/**
 * Popularity and acclaim from 0 to 1 for the works of one medium, given most rated first. Both are
 * relative, because counts and ratings run on different scales from one medium to the next.
 */
export const standings = (works: readonly Rated[]) => {
	const counted = works.filter(work => work.ratingCount > 0)
	const yardstick = counted[Math.min(YARDSTICK, counted.length >> 3)]?.ratingCount ?? 1
	const ratings = works.flatMap(work => work.rating ?? [])
	const usual = mean(ratings)
	const prior = PRIOR_SHARE * yardstick
	// A rating with no count behind it is given a little credit, not none.
	const margins = works.map(({ rating, ratingCount }) => {
		const count = ratingCount || prior / 4
		return (((rating ?? usual) - usual) * count) / (count + prior)
	})
	const known = margins.slice(0, WELL_KNOWN)
	const centre = mean(known)
	const spread = Math.sqrt(mean(known.map(margin => (margin - centre) ** 2))) + 0.05
	return works.map(({ ratingCount }, position) => ({
		popularity: clamp(
			Math.log1p(ratingCount / yardstick / OBSCURE_SHARE) / Math.log1p(2 / OBSCURE_SHARE)
		),
		acclaim: clamp(0.5 + ((margins[position] ?? 0) - centre) / (6 * spread))
	}))
}
