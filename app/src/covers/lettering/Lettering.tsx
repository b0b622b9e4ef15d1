import { Text, type TextStyle } from 'react-native'
import type { CoverWork } from '../work'
import { BEBAS, INTER } from './faces'
import { CREDIT, creditOf, setTitle, TREATMENTS } from './treatments'

interface Props {
	work: CoverWork
	colour: string
	/** Points to a hundredth of the cover's width. */
	scale: number
}

const SMALLEST_CREDIT_POINTS = 3.6
// Phones clip accents to the line box, so each line is its own text with room above and below.
const LINE_BOX = 1.5
// Lets a line that runs wider than measured spill into the margin.
const SLACK = 6
const ONE_LINE = { allowFontScaling: false, numberOfLines: 1, ellipsizeMode: 'clip' } as const

export const Lettering = ({ work, colour, scale }: Props) => {
	const { align, left, top, width } = TREATMENTS[work.medium]
	const { face, lines, size } = setTitle(work)
	const credit = CREDIT.size * scale >= SMALLEST_CREDIT_POINTS ? creditOf(work) : ''
	const pitch = size * face.leading

	const lineAt = (middle: number, fontFamily: string, fontSize: number): TextStyle => ({
		position: 'absolute',
		top: (middle - (fontSize * LINE_BOX) / 2) * scale,
		left: (align === 'center' ? left - SLACK : left) * scale,
		width: (width + SLACK * (align === 'center' ? 2 : 1)) * scale,
		color: colour,
		fontFamily,
		fontSize: fontSize * scale,
		lineHeight: fontSize * LINE_BOX * scale,
		textAlign: align
	})
	const creditMiddle =
		top +
		lines.length * pitch +
		(face === BEBAS ? CREDIT.gap : CREDIT.gapUnderDescenders) +
		CREDIT.size / 2

	return (
		<>
			{lines.map((line, index) => (
				<Text
					key={index}
					{...ONE_LINE}
					style={lineAt(top + (index + 0.5) * pitch, face.family, size)}>
					{line}
				</Text>
			))}
			{credit ? (
				<Text
					{...ONE_LINE}
					style={{
						...lineAt(creditMiddle, INTER.family, CREDIT.size),
						letterSpacing: CREDIT.tracking * scale
					}}>
					{credit}
				</Text>
			) : null}
		</>
	)
}
