import type { ReactNode } from 'react'
import { Text } from '../atoms'
import { Section } from '../molecules'
import { Screen } from './Screen'

interface Props {
	title: string
	/** A paragraph under each heading. */
	sections: Record<string, string>
	/** What comes before them. */
	children: ReactNode
}

export const Article = ({ title, sections, children }: Props) => (
	<Screen narrow title={title} focusable>
		{children}
		{Object.entries(sections).map(([heading, text]) => (
			<Section key={heading} title={heading}>
				<Text variant='prose' colour='muted'>
					{text}
				</Text>
			</Section>
		))}
	</Screen>
)
