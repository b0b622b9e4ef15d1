export const LIMITS = {
	bodyBytes: 64 * 1024,
	changesPerBatch: 100,
	codeDigits: 8,
	codeMinutes: 10,
	secondsBetweenCodes: 60,
	displayName: { min: 1, max: 50 },
	historyUpload: {
		megabytes: 20,
		files: 30,
		advice: 'Bring only the CSV files of your history, or pack a larger file into a ZIP.'
	},
	reportText: { min: 10, max: 1000 },
	reportsPerDay: 10,
	favouriteGenresAsked: 3,
	onboardingWorks: 5,
	daysWithoutRepeats: 60,
	othersPerDay: 3
} as const
