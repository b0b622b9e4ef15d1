import { memo } from 'react'
import { Text, View } from 'react-native'
import { choosePalette, type CoverWork } from './design'
import { Drawing } from './Drawing'

const FACES = { film: 'BebasNeue-Regular', series: 'Inter-Bold', book: 'Fraunces-SemiBold' }

/** A 2:3 cover. It is decoration: whatever shows it also names the work. */
export const Cover = memo(({ work, width }: { work: CoverWork; width: number }) => (
	<View aria-hidden style={{ width, height: width * 1.5 }}>
		<Drawing work={work} width={width} height={width * 1.5} scale={width / 100} centre={0.65} />
		<Text
			allowFontScaling={false}
			numberOfLines={3}
			style={{
				position: 'absolute',
				top: width * 0.1,
				left: width * 0.08,
				right: width * 0.08,
				textAlign: 'center',
				color: choosePalette(work).ink,
				fontFamily: FACES[work.medium],
				fontSize: width * 0.13
			}}>
			{work.title}
		</Text>
	</View>
))
