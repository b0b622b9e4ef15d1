import {
	Email,
	MEDIUM_NAMES,
	type Bulletin,
	type BulletinEntry,
	type Medium
} from '@tercet/contract'
import type { Command } from 'commander'
import { z } from 'zod'
import { readAccountByEmail } from '../accounts/users.ts'
import { parsedBy } from './arguments.ts'
import { print, printJson } from './print.ts'
import { withFeatures } from './withFeatures.ts'
import { withPlatform } from './withPlatform.ts'

const Days = z.coerce.number().int().min(1).max(366)

const printSlot = (medium: Medium, lines: string[]) => {
	for (const [position, line] of lines.entries()) {
		print(`  ${(position === 0 ? MEDIUM_NAMES[medium].label : '').padEnd(8)}${line}`)
	}
}

const printEntry = ({ medium, work, note, score }: BulletinEntry) => {
	const services = work.availability?.offers.filter(({ type }) => type === 'flatrate') ?? []
	const facts = [
		work.title,
		work.year,
		work.genres.join(', '),
		...services.map(offer => offer.serviceName)
	]
	const terms = (['genre', 'similarity', 'editor'] as const).map(
		term => `${term} ${score[term].value.toFixed(2)}`
	)
	printSlot(medium, [
		facts.filter(Boolean).join(' · '),
		note.text,
		`Score ${score.total.toFixed(2)} from ${terms.join(', ')}`
	])
}

const printBulletin = ({ date, entries, empty }: Bulletin) => {
	print(date)
	entries.forEach(printEntry)
	for (const { medium, reason } of empty) printSlot(medium, [reason.replaceAll('-', ' ')])
	print()
}

export const addBulletinCommand = (program: Command) => {
	program
		.command('bulletin')
		.description('show someone’s bulletins, today’s and the coming ones, storing nothing')
		.argument('<email>', 'the address they sign in with', parsedBy(Email))
		.option('--days <count>', 'how many days to show', parsedBy(Days), 1)
		.option('--json', 'print them as GET /v1/bulletin does')
		.action((email: string, { days, json }: { days: number; json?: true }) =>
			withPlatform(async platform => {
				const account = await readAccountByEmail(platform.db, email)
				await withFeatures(platform, async ({ bulletins }) => {
					const preview = await bulletins.preview(account, days)
					if (json) printJson(preview)
					else preview.forEach(printBulletin)
				})
			})
		)
}
