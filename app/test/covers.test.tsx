import { render, screen } from '@testing-library/react-native'
import { LinearGradient } from 'react-native-svg'
import { Cover, CoverArt, type CoverWork } from '@/covers'

const dune: CoverWork = {
	medium: 'book',
	title: 'Dune',
	year: 1965,
	seasons: null,
	creators: ['Frank Herbert'],
	genres: ['science-fiction'],
	subcategories: ['space-opera'],
	tones: ['epic'],
	keywords: ['desert']
}

const drawn = { includeHiddenElements: true }

test('a cover shows its title without repeating it to a screen reader', () => {
	render(<Cover work={dune} width={120} />)
	expect(screen.getByText('Dune', drawn)).toBeTruthy()
	expect(screen.queryByText('Dune')).toBeNull()
})

test('the art alone has no words', () => {
	render(<CoverArt work={dune} width={390} height={530} />)
	expect(screen.queryByText(/./, drawn)).toBeNull()
})

test('two covers of one work share no gradient id', () => {
	render(
		<>
			<Cover work={dune} width={120} />
			<Cover work={dune} width={120} />
		</>
	)
	const ids = screen.UNSAFE_getAllByType(LinearGradient).map(gradient => gradient.props.id)
	expect(new Set(ids).size).toBe(2)
})
