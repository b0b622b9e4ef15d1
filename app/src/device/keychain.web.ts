const KEY = 'tercet.token'

export const clearToken = () => {
	localStorage.removeItem(KEY)
	return Promise.resolve()
}

export const saveToken = (token: string) => {
	localStorage.setItem(KEY, token)
	return Promise.resolve()
}

export const readToken = () => Promise.resolve(localStorage.getItem(KEY))
