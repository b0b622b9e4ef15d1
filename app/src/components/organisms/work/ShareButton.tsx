import Copy from '@material-symbols/svg-400/outlined/content_copy.svg'
import Share from '@material-symbols/svg-400/outlined/share.svg'
import { useNavigation } from '@react-navigation/native'
import type { Work } from '@tercet/contract'
import { useState } from 'react'
import { Button, IconButton, TextField } from '@/components/atoms'
import { browser } from '@/device/browser'
import { openShareSheet } from '@/device/share'
import { useIsOnline } from '@/hooks'
import { showFailure, showSnackbar, useCreateShareMutation } from '@/store'
import { Sheet } from '../Sheet'

const DIMMED = { opacity: 0.45 }

const explain = () => showSnackbar({ text: 'Sharing needs a connection.' })

/** Makes a link and hands it to the system's share sheet or, where there is none, shows it. */
export const ShareButton = ({ work }: { work: Work }) => {
	const navigation = useNavigation()
	const isOnline = useIsOnline()
	const [createShare, { data: link, isLoading }] = useCreateShareMutation()
	const [showingLink, setShowingLink] = useState(false)

	const offer = (url: string) =>
		openShareSheet(`I think you would like ${work.title}.`, url).catch(() => setShowingLink(true))

	const share = async () => {
		if (isLoading) return
		const made = link ? { data: link } : await createShare({ body: { workId: work.id } })
		if (!navigation.isFocused()) return
		if (made.data) await offer(made.data.url)
		else showFailure(made.error, () => void share())
	}

	const copy = (url: string) =>
		browser.copy?.(url).then(
			() => {
				setShowingLink(false)
				showSnackbar({ text: 'Link copied' })
			},
			() => showSnackbar({ text: 'This browser would not copy. Select the link instead.' })
		)

	return (
		<>
			{/* It stays pressable offline, so that it can say why it does nothing. */}
			<IconButton
				icon={Share}
				label={isOnline ? 'Share' : 'Share, needs a connection'}
				look='artShade'
				round
				aria-busy={isLoading}
				onPress={isOnline ? () => void share() : explain}
				style={(isLoading || !isOnline) && DIMMED}
			/>
			{link && (
				<Sheet
					visible={showingLink}
					title={`Share ${work.title}`}
					onClose={() => setShowingLink(false)}>
					<TextField
						label='Link'
						hint='Anyone with the link sees this title and your name.'
						value={link.url}
						readOnly
						selectTextOnFocus
					/>
					{browser.copy && (
						<Button icon={Copy} label='Copy link' onPress={() => void copy(link.url)} />
					)}
				</Sheet>
			)}
		</>
	)
}
