import type { ReactNode } from 'react'
import { SPACE } from '@/theme'
import { Grid } from './Grid'

/** Renders `aside` beside `children` on a tablet, and below them on a phone. */
export const Columns = ({ children, aside }: { children: ReactNode; aside: ReactNode }) => (
	<Grid rowGap={SPACE.gutter}>
		<>{children}</>
		<>{aside}</>
	</Grid>
)
