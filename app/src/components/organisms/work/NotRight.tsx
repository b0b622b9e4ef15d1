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

/** Reports wrong data about a work. With no offer that could be gone, it goes straight to the form. */
export const NotRight = ({ work }: { work: Work }) => {
	const navigation = useNavigation()
	const { country } = useUser()
	const [visible, setVisible] = useState(false)
	const [send, { error, isLoading }] = useReportProblemMutation()
	const services = new Map(
		work.availability?.offers.map(offer => [offer.serviceId, offer.serviceName])
	)

	const reportGone = async (goneFrom: string, name: string) => {
		const { data } = await send({
			category: 'wrong_data',
			text: `${work.title} is no longer on ${name} (${countryName(country)}).`,
			screen: SCREEN,
			workId: work.id,
			goneFrom
		})
		if (!data) return
		setVisible(false)
		showSnackbar({ text: `Thank you. We no longer show it on ${name}.` })
	}
	const describe = () => {
		setVisible(false)
		navigation.navigate('ReportProblem', { from: SCREEN, workId: work.id })
	}

	return (
		<>
			<Touchable
				onPress={services.size > 0 ? () => setVisible(true) : describe}
				style={styles.link}>
				<Text variant='hint' style={styles.label}>
					Not right?
				</Text>
			</Touchable>
			<Sheet visible={visible} title='What is not right?' onClose={() => setVisible(false)}>
				{Array.from(services, ([id, name]) => (
					<PreferenceRow
						key={id}
						look='surface'
						icon={Gone}
						label={name}
						hint='Not there any more'
						trailing={
							<Text variant='button' colour='primaryText'>
								Report
							</Text>
						}
						dimmed
						disabled={isLoading}
						onPress={() => void reportGone(id, name)}
					/>
				))}
				<PreferenceRow
					look='surface'
					icon={Edit}
					label='Something else'
					hint='A missing service, or a wrong detail'
					onPress={describe}
				/>
				{error && <Banner isError text={failureOf(error).detail} />}
			</Sheet>
		</>
	)
}

const styles = StyleSheet.create({
	link: { alignSelf: 'flex-start', justifyContent: 'center' },
	label: { textDecorationLine: 'underline' }
})
