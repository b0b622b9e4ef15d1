import Swap from '@material-symbols/svg-400/outlined/autorenew.svg'
import { MEDIUM_NAMES, type BulletinEntry } from '@tercet/contract'
import { useTransition } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Badge, Button } from '@/components/atoms'
import { useAppDispatch } from '@/hooks'
import { pickAnother } from '@/store'
import { RADIUS, TARGET } from '@/theme'
import { dotted } from '@/utils'

export const AnotherButton = ({ entry: { work, othersLeft } }: { entry: BulletinEntry }) => {
	const dispatch = useAppDispatch()
	const [busy, run] = useTransition()
	if (othersLeft === 0) {
		return <Badge look='artShade' label={`A new ${MEDIUM_NAMES[work.medium].one} comes tomorrow`} />
	}
	return (
		<Button
			look='artPrimary'
			icon={Swap}
			label={dotted('Show me another', `${othersLeft} left`)}
			busy={busy}
			onPress={() => run(() => dispatch(pickAnother(work.id)))}
			style={styles.pill}
		/>
	)
}

const styles = StyleSheet.create({
	pill: { minHeight: TARGET, maxWidth: '100%', borderRadius: RADIUS.round }
})
