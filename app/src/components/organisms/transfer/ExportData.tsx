import Download from '@material-symbols/svg-400/outlined/download.svg'
import Box from '@material-symbols/svg-400/outlined/inventory_2.svg'
import Table from '@material-symbols/svg-400/outlined/table.svg'
import { ExportFormat } from '@tercet/contract'
import { useState } from 'react'
import { Icon, Spinner, Text } from '@/components/atoms'
import { Banner, PreferenceRow } from '@/components/molecules'
import { useAppDispatch } from '@/hooks'
import { saveExport } from '@/store'
import { Sheet } from '../Sheet'

const FORMATS = {
	json: {
		icon: Box,
		label: 'Everything, as JSON',
		hint: 'Profile, history and picks, ready to import again'
	},
	csv: {
		icon: Table,
		label: 'History, as a spreadsheet',
		hint: 'A CSV of what you liked, saved, watched and read'
	}
}

export const ExportData = () => {
	const dispatch = useAppDispatch()
	const [visible, setVisible] = useState(false)
	const [status, setStatus] = useState<{ saving?: ExportFormat; problem?: string }>({})

	const save = async (format: ExportFormat) => {
		setStatus({ saving: format })
		setStatus({ problem: await dispatch(saveExport(format)) })
	}

	return (
		<>
			<PreferenceRow icon={Download} label='Export your data' onPress={() => setVisible(true)} />
			<Sheet visible={visible} title='Take it with you' onClose={() => setVisible(false)}>
				<Text variant='prose' colour='muted'>
					A copy to keep or to bring elsewhere. Nothing here changes.
				</Text>
				{ExportFormat.options.map(format => (
					<PreferenceRow
						key={format}
						{...FORMATS[format]}
						look='surface'
						disabled={Boolean(status.saving)}
						aria-busy={status.saving === format}
						trailing={status.saving === format ? <Spinner /> : <Icon icon={Download} />}
						onPress={() => void save(format)}
					/>
				))}
				{status.problem ? <Banner isError text={status.problem} /> : null}
			</Sheet>
		</>
	)
}
