import type { AppliedImport, ImportPreview } from '@tercet/contract'
import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button, Text } from '@/components/atoms'
import { Banner, LongList, Segments, SwitchRow } from '@/components/molecules'
import { failureOf, useApplyImportMutation } from '@/store'
import { POSTER_WIDTH, SPACE } from '@/theme'
import { counted, dotted } from '@/utils'
import { Screen } from '../Screen'
import { Outcome } from './Outcome'
import { PartTabs } from './PartTabs'
import { actionOf, partsOf } from './previewParts'
import { PreviewRow, type Choices } from './PreviewRow'
import type { UploadState } from './useUpload'
import { sourceNames } from './words'

const DATE_ORDERS = [
	{ value: 'day-first', label: '3/4 is 3 April' },
	{ value: 'month-first', label: '3/4 is 4 March' }
] as const

interface Props {
	preview: ImportPreview
	upload: UploadState
	onApplied: (applied: AppliedImport) => void
}

export const Preview = ({ preview, upload, onApplied }: Props) => {
	const { id, sources, profile, dateOrder, restoresProfile, counts, ignoredFiles } = preview
	const [applyImport, { error, isLoading }] = useApplyImportMutation()
	const [open, setOpen] = useState(0)
	const [choices, setChoices] = useState<Choices>({})
	const [keepProfile, setKeepProfile] = useState(false)

	const parts = partsOf(preview)
	const { items = [], count = 0, hint } = parts[open] ?? {}
	const action = actionOf(preview, Object.keys(choices).length)
	const problem = error ? failureOf(error).detail : upload.problem

	const apply = async () => {
		const { data } = await applyImport({ params: { id }, body: { choices, keepProfile } })
		if (data) onApplied(data)
	}

	const header = (
		<View style={styles.header}>
			<Outcome
				works={preview.matched.map(({ work }) => work)}
				posterWidth={POSTER_WIDTH.row}
				title={counts.matched > 0 ? `${counted(counts.matched, 'title')} found` : 'No sure match'}
				hint={dotted(
					`From ${sourceNames(sources)}`,
					profile,
					counts.known > 0 && `${counted(counts.known, 'is', 'are')} already here`,
					ignoredFiles.length > 0 && `${counted(ignoredFiles.length, 'file')} left out`
				)}
			/>
			{restoresProfile && (
				<SwitchRow
					look='surface'
					label='Restore my profile too'
					hint='Name, country, genres and services'
					on={!keepProfile}
					onChange={on => setKeepProfile(!on)}
				/>
			)}
			{dateOrder !== null && (
				<>
					<Text colour='muted'>The file’s dates can be read either way.</Text>
					<Segments
						label='Order of dates'
						options={DATE_ORDERS}
						value={upload.sending?.dateOrder ?? dateOrder}
						onChange={order => upload.sendWith({ dateOrder: order })}
					/>
				</>
			)}
			{parts.length > 1 && <PartTabs parts={parts} open={open} onOpen={setOpen} />}
			<Text variant='reason' colour='muted'>
				{hint}
			</Text>
		</View>
	)

	return (
		<Screen
			narrow
			title='Preview'
			back={{ onPress: upload.clear }}
			scroll={false}
			footer={
				<>
					{problem ? <Banner isError text={problem} /> : null}
					<Button
						label={
							action ??
							(counts.ambiguous > 0 ? 'Tick a title to import it' : 'Nothing new to import')
						}
						look={action ? 'primary' : 'surface'}
						dimmed={false}
						disabled={!action}
						busy={isLoading || Boolean(upload.sending)}
						onPress={() => void apply()}
					/>
				</>
			}>
			<LongList
				data={items}
				extraData={choices}
				maintainVisibleContentPosition={{ disabled: true }}
				renderItem={({ item }) => (
					<PreviewRow item={item} choices={choices} onChoose={setChoices} />
				)}
				ListHeaderComponent={header}
				ListFooterComponent={
					count > items.length && items.some(item => 'kinds' in item) ? (
						<Text colour='muted' centred style={styles.more}>
							And {counted(count - items.length, 'more title')}
						</Text>
					) : null
				}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({
	header: { gap: SPACE.gutter, paddingBottom: SPACE.small },
	more: { padding: SPACE.inset }
})
