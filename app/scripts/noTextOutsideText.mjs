import ts from 'typescript'

const TEXT_FLAGS = ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike

/** Excludes `ReactNode`, recognised by its `Iterable` member, because it always allows `string`. */
const isTextType = type => {
	const members = type.isUnion() ? type.types : [type]
	const isReactNode = members.some(member => member.symbol?.name === 'Iterable')
	return !isReactNode && members.some(member => member.flags & TEXT_FLAGS)
}

/** Looks at the nearest enclosing element that is not a fragment. */
const isInsideText = ({ parent }) => {
	if (!parent) return false
	const parentName = parent.openingElement?.name.name
	if (parent.type !== 'JSXElement' || parentName === 'Fragment') return isInsideText(parent)
	return parentName === 'Text'
}

/** An ESLint rule. A browser renders a string or number outside `Text`, and a phone does not. */
export const noTextOutsideText = {
	meta: {
		type: 'problem',
		messages: {
			textChild: 'A string or number must be a direct child of <Text>.',
			leakedCondition: "This condition can render '' or 0. Use a boolean or a ternary."
		}
	},
	create(context) {
		const hasTextType = node =>
			isTextType(context.sourceCode.parserServices.getTypeAtLocation(node))

		return {
			JSXText(node) {
				// JSX removes whitespace only where it contains a line break.
				const isRendered = /[^ \t\r\n]/.test(node.value) || !node.value.includes('\n')
				if (isRendered && !isInsideText(node)) context.report({ node, messageId: 'textChild' })
			},
			':matches(JSXElement, JSXFragment) > JSXExpressionContainer'(node) {
				if (hasTextType(node.expression) && !isInsideText(node)) {
					context.report({ node, messageId: 'textChild' })
				}
			},
			// Also covers elements that are returned or passed as props.
			'LogicalExpression[operator="&&"][right.type=/^JSX/]'({ left }) {
				if (hasTextType(left)) context.report({ node: left, messageId: 'leakedCondition' })
			}
		}
	}
}
