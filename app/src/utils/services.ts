import type { User } from '@tercet/contract'

/** False for someone with no services, or with none that we hold data on. */
export const canFilterByServices = ({ serviceFilter }: User) =>
	serviceFilter === 'on' || serviceFilter === 'off'
