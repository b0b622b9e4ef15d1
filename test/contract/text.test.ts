import { countCharacters, typedText } from '@tercet/contract'
import { expect, test } from 'vitest'

test.each([
	['  plain  ', 5],
	['e\u0301', 1],
	['👩‍👩‍👧🇹🇷', 2],
	['기생충', 3]
])('%j is %i characters long', (text, length) => expect(countCharacters(text)).toBe(length))

test('limits are inclusive and count after trimming', () => {
	const accepts = text => typedText({ min: 2, max: 3 }).safeParse(text).success
	expect([' a ', 'ab', '👍🏽👍🏽👍🏽', 'abcd'].map(accepts)).toEqual([false, true, true, false])
})
