export const pickFiles = () =>
	new Promise<{ size: number; formPart: File }[]>(resolve => {
		const input = Object.assign(document.createElement('input'), {
			type: 'file',
			multiple: true,
			hidden: true
		})
		const finish = () => {
			resolve(Array.from(input.files ?? [], file => ({ size: file.size, formPart: file })))
			input.remove()
		}
		input.addEventListener('change', finish)
		input.addEventListener('cancel', finish)
		// Safari sends no event to an input that is not in the page.
		document.body.append(input)
		input.click()
	})
