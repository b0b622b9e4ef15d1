import { Switch } from '../atoms'
import { PreferenceRow, type PreferenceRowProps } from './PreferenceRow'

interface Props extends PreferenceRowProps {
	on: boolean
	onChange: (on: boolean) => void
}

export const SwitchRow = ({ on, onChange, ...props }: Props) => (
	<PreferenceRow
		{...props}
		role='switch'
		aria-checked={on}
		onPress={() => onChange(!on)}
		trailing={<Switch on={on} dimmed={Boolean(props.disabled)} />}
	/>
)
