export const USER_KEY = 'user'

export const PREFERENCES_KEY = 'preferences'

export const WAITING_LINKS_KEY = 'waiting-links'

/** Everything under here can be spared, and is dropped whenever a sign-in ends. */
export const CACHE_ROOT = 'cache/'

export const replyKey = (userId: string, query = '') => `${CACHE_ROOT}${userId}/replies/${query}`

export const interactionsKey = (userId: string) => `${CACHE_ROOT}${userId}/interactions`

export const searchesKey = (userId: string) => `${CACHE_ROOT}${userId}/searches`

export const wizardKey = (userId: string, medium: string) =>
	`${CACHE_ROOT}${userId}/wizard/${medium}`

/** Apart from the cache, so that unsent changes outlive a 401 and wait for their own account. */
export const queueKey = (userId: string, changeId = '') => `queue/${userId}/${changeId}`
