import Broken from '@material-symbols/svg-400/outlined/heart_broken.svg'
import { Component, type ReactNode } from 'react'
import { browser } from '@/device/browser'
import { reportCrash } from '@/device/crashReports'
import { hideSplash } from '@/device/splash'
import { useAppDispatch, useIsOnline } from '@/hooks'
import { api } from '@/store'
import { Button } from '../atoms'
import { StateBlock } from '../molecules'

const CrashScreen = ({ onRestart }: { onRestart: () => void }) => {
	const dispatch = useAppDispatch()
	const isOnline = useIsOnline()

	const restart = () => {
		// A held reply may be the cause, but offline it is all there is to show.
		if (isOnline) dispatch(api.util.resetApiState())
		onRestart()
	}

	return (
		<StateBlock
			icon={Broken}
			title='Tercet has stopped'
			titleRole='heading'
			hint='The fault is ours. Your likes and your watchlist are safe.'>
			<Button label='Restart Tercet' onPress={browser.restart ?? restart} />
		</StateBlock>
	)
}

/** Reports an error thrown while drawing, and offers to start the screens afresh. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
	override state = { crashed: false }

	static getDerivedStateFromError = () => ({ crashed: true })

	override componentDidCatch(error: unknown) {
		reportCrash(error)
		hideSplash()
	}

	override render() {
		if (!this.state.crashed) return this.props.children
		return <CrashScreen onRestart={() => this.setState({ crashed: false })} />
	}
}
