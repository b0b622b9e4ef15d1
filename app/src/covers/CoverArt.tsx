import { memo } from 'react'
import { chooseArt } from './design'
import { Illustration } from './Illustration'
import type { CoverWork } from './work'

interface Props {
	work: CoverWork
	width: number
	height: number
	subjectTop?: number
}

/** A cover's picture without its words. */
export const CoverArt = memo(({ work, ...size }: Props) => (
	<Illustration art={chooseArt(work)} {...size} />
))
