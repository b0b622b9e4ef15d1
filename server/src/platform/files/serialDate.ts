import { DAY } from '../clock.ts'

export const SPREADSHEET_EPOCH = Date.parse('1899-12-30')

/** A date that a spreadsheet saved as its count of days, with the time of day as the fraction. */
export const readSerialDate = (text: string) =>
	/^\d{5}([.,]\d+)?$/.test(text)
		? SPREADSHEET_EPOCH + Math.round(Number(text.replace(',', '.')) * DAY)
		: undefined
