import { sharePath } from '@tercet/contract'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Button, Text } from '@/components/atoms'
import { browser } from '@/device/browser'
import { useAppDispatch, useAppSelector, useGoToStart } from '@/hooks'
import { linksHeld, selectSignedInUser, useGetShareQuery } from '@/store'
import { FONTS } from '@/theme'
import { Screen } from '../Screen'
import { Summary, WorkFacts, WorkPanel } from '../work'
import { SharedBy } from './SharedBy'
import { isDead, UnopenedLink } from './UnopenedLink'

/** A link as someone sees it who has no account ready. It waits on the device until they do. */
export const LinkPreview = ({ token }: { token: string }) => {
	const dispatch = useAppDispatch()
	const goToStart = useGoToStart()
	const user = useAppSelector(selectSignedInUser)
	const query = useGetShareQuery({ params: { token } })
	useEffect(() => void dispatch(linksHeld([token])), [dispatch, token])

	if (!query.currentData || isDead(query)) return <UnopenedLink query={query} />
	const { work } = query.currentData

	return (
		<Screen
			bleed
			focusable
			footer={
				<>
					<Text variant='meta' colour='muted' centred>
						<Text style={styles.name}>Tercet</Text> picks you a film, a series and a book each
						morning.
					</Text>
					<Button
						label={user ? 'Finish setting up to save' : 'Sign in to save'}
						onPress={goToStart}
					/>
					{browser.openInstalledApp && (
						<Button
							label='Open in the Tercet app'
							look='surface'
							onPress={() => browser.openInstalledApp?.(sharePath(token))}
						/>
					)}
				</>
			}>
			<WorkPanel work={work}>
				<SharedBy {...query.currentData} />
				{work.summary ? <Summary text={work.summary} /> : null}
				<WorkFacts work={work} />
			</WorkPanel>
		</Screen>
	)
}

const styles = StyleSheet.create({ name: { fontFamily: FONTS.serif } })
