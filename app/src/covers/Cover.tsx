import { memo } from 'react'
import { View } from 'react-native'
import { Path } from 'react-native-svg'
import { chooseArt, choosePalette, COVER_CENTRE } from './design'
import { Drawing } from './Drawing'
import { Lettering } from './lettering/Lettering'
import { TRIM } from './trim'
import type { CoverWork } from './work'

interface Props {
	work: CoverWork
	width: number
}

/** A 2:3 cover. It is decoration: whatever shows it also names the work. */
export const Cover = memo(({ work, width }: Props) => {
	if (!width) return null
	const palette = choosePalette(work)
	const size = { width, height: width * 1.5 }
	const scale = width / 100

	return (
		<View aria-hidden style={size}>
			<Drawing art={chooseArt(work)} {...size} scale={scale} centre={COVER_CENTRE}>
				{TRIM[work.medium](palette, work).map((layer, index) => (
					<Path key={index} {...layer} />
				))}
			</Drawing>
			<Lettering work={work} colour={palette.ink} scale={scale} />
		</View>
	)
})
