import { View } from 'react-native'
import { Banner, PreferenceRow, Section } from '@/components/molecules'
import { useIsOnline } from '@/hooks'
import { useListImportsQuery } from '@/store'
import { counted, dotted, formatDate } from '@/utils'
import { UndoImport } from './UndoImport'
import { sourceNames } from './words'

export const EarlierImports = () => {
	const { data, error, refetch } = useListImportsQuery()
	const isOnline = useIsOnline()
	if (error && isOnline) {
		const action = { label: 'Try again', onPress: () => void refetch() }
		return <Banner text='Your earlier imports did not load.' action={action} />
	}
	if (!data?.imports.length) return null

	return (
		<Section title='Earlier imports'>
			<View>
				{data.imports.map(applied => (
					<PreferenceRow
						key={applied.id}
						label={sourceNames(applied.sources)}
						hint={dotted(
							formatDate(applied.appliedAt),
							counted(applied.added, 'title'),
							applied.waiting > 0 && counted(applied.waiting, 'waiting', 'waiting')
						)}
						trailing={<UndoImport applied={applied} />}
					/>
				))}
			</View>
		</Section>
	)
}
