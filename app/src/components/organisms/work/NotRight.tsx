import Missing from '@material-symbols/svg-400/outlined/add_to_queue.svg'
import Edit from '@material-symbols/svg-400/outlined/edit_note.svg'
import Gone from '@material-symbols/svg-400/outlined/tv_off.svg'
import { useNavigation } from '@react-navigation/native'
import { countryName, type Work } from '@tercet/contract'
import { useState } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Touchable } from '@/components/atoms'
import { Banner, PreferenceRow } from '@/components/molecules'
import { useUser } from '@/hooks'
import { failureOf, showSnackbar, useReportProblemMutation } from '@/store'
import { Sheet } from '../Sheet'

const SCREEN = 'Work Detail'

const Choices = ({ work, onDone }: { work: Work; onDone: () => void }) => {
	const navigation = useNavigation()
	const country = countryName(useUser().country)
	const [send, { error, isLoading }] = useReportProblemMutation()
	const services = new Map(
		work.availability?.offers.map(offer => [offer.serviceId, offer.serviceName])
	)

	const report = async (fault: string, thanks: string, goneFrom?: string) => {
		const text = `${work.title} ${fault} (${country}).`
		if (
			(await send({ category: 'wrong_data', text, screen: SCREEN, workId: work.id, goneFrom }))
				.error
		)
			return
		onDone()
		showSnackbar({ text: thanks })
	}
	const describe = () => {
		onDone()
		navigation.navigate('ReportProblem', { from: SCREEN, workId: work.id })
	}
	const choice = { look: 'surface', disabled: isLoading, dimmed: true } as const

	return (
		<>
			{Array.from(services, ([id, name]) => (
				<PreferenceRow
					key={id}
					{...choice}
					icon={Gone}
					label={`${name}: not there any more`}
					hint='We will stop suggesting it there'
					onPress={() =>
						void report(
							`is no longer on ${name}`,
							`Thank you. We no longer show it on ${name}.`,
							id
						)
					}
				/>
			))}
			{work.availability && (
				<PreferenceRow
					{...choice}
					icon={Missing}
					label='A service is missing'
					hint='It is streaming somewhere not listed'
					onPress={() =>
						void report('is on a service that is not listed', 'Thank you. Your report was sent.')
					}
				/>
			)}
			<PreferenceRow
				{...choice}
				icon={Edit}
				label='Something else is wrong'
				hint='The year, length, genres or summary'
				onPress={describe}
			/>
			{error && <Banner isError text={failureOf(error).detail} />}
		</>
	)
}

/** A quiet link, and the sheet that it opens for reporting wrong data about a work. */
export const NotRight = ({ work }: { work: Work }) => {
	const [visible, setVisible] = useState(false)
	const close = () => setVisible(false)
	return (
		<>
			<Touchable onPress={() => setVisible(true)} style={styles.link}>
				<Text variant='hint' style={styles.label}>
					Not right?
				</Text>
			</Touchable>
			<Sheet visible={visible} title='What is not right?' onClose={close}>
				<Choices work={work} onDone={close} />
			</Sheet>
		</>
	)
}

const styles = StyleSheet.create({
	link: { alignSelf: 'flex-start', justifyContent: 'center' },
	label: { textDecorationLine: 'underline' }
})
