/** Answers the wizard's questions in a browser, from its first step to its results. */
export const answerWizard = async (app, medium, genres, length = 'Any length') => {
	await app.tap(new RegExp(`^${medium}`))
	for (const genre of genres) await app.tap(new RegExp(`^${genre}`), 'checkbox')
	await app.tap('Next: length')
	await app.tap(new RegExp(`^${length}`), 'radio')
	await app.tap('Next: subcategories')
	await app.tap('Show my matches')
}

/** The lines of each result on show, without the lettering of its cover. */
export const resultRows = async app => {
	const rows = await app.page.getByTestId('work-row').allInnerTexts()
	return rows.map(text => text.slice(text.search(/^\d+\. /m)).split('\n'))
}

export const resultTitles = async app =>
	(await resultRows(app)).map(([title]) => title.replace(/^\d+\. /, ''))
