import Add from '@material-symbols/svg-400/outlined/add.svg'
import Down from '@material-symbols/svg-400/outlined/keyboard_arrow_down.svg'
import Up from '@material-symbols/svg-400/outlined/keyboard_arrow_up.svg'
import Remove from '@material-symbols/svg-400/outlined/close.svg'
import { LIST_WORKS, type Work } from '@tercet/contract'
import { useState } from 'react'
import { View } from 'react-native'
import { Button, IconButton, Text } from '@/components/atoms'
import { Section } from '@/components/molecules'
import { announce } from '@/device/announce'
import { counted } from '@/utils'
import { CompactWork } from '../CompactWork'
import { WorkPicker } from '../WorkPicker'

interface Props {
	works: Work[]
	error?: string
	onChange: (works: Work[]) => void
}

/** A list's works in order. Buttons move them, so a keyboard or a screen reader can too. */
export const ListWorks = ({ works, error, onChange }: Props) => {
	const [searching, setSearching] = useState(false)
	const without = (work: Work) => works.filter(({ id }) => id !== work.id)
	const toggle = (work: Work) =>
		onChange(works.some(({ id }) => id === work.id) ? without(work) : [...works, work])
	const movingTo = (work: Work, position: number) => ({
		disabled: position < 0 || position >= works.length,
		onPress: () => {
			const others = without(work)
			onChange([...others.slice(0, position), work, ...others.slice(position)])
			announce(`${work.title} is now number ${position + 1}`)
		}
	})

	return (
		<Section title={works.length > 0 ? counted(works.length, 'work') : 'The works'}>
			{works.length === 0 && (
				<Text colour='muted'>
					{`A list needs at least ${LIST_WORKS.min}. The first five make its cover.`}
				</Text>
			)}
			<View>
				{works.map((work, position) => (
					<CompactWork
						key={work.id}
						work={work}
						trailing={
							<>
								<IconButton
									icon={Up}
									label={`Move ${work.title} up`}
									{...movingTo(work, position - 1)}
								/>
								<IconButton
									icon={Down}
									label={`Move ${work.title} down`}
									{...movingTo(work, position + 1)}
								/>
								<IconButton
									icon={Remove}
									label={`Remove ${work.title}`}
									onPress={() => toggle(work)}
								/>
							</>
						}
					/>
				))}
			</View>
			{error ? <Text colour='dangerText'>{error}</Text> : null}
			<Button look='surface' icon={Add} label='Add works' onPress={() => setSearching(true)} />
			<WorkPicker
				visible={searching}
				title='Add works'
				chosen={works}
				onPick={toggle}
				onClose={() => setSearching(false)}
			/>
		</Section>
	)
}
