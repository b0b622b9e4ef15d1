import type { ServiceFilterState } from '@tercet/contract'
import { servicesIn, type ServiceDirectory } from '../availability/services.ts'
import type { Account } from './account.ts'

type Subscriber = Pick<Account, 'country' | 'serviceIds' | 'onlyMyServices'>

export const serviceFilterState = (
	{ country, serviceIds, onlyMyServices }: Subscriber,
	directory: ServiceDirectory
): ServiceFilterState => {
	if (serviceIds.length === 0) return 'no-services'
	const holdsData = servicesIn(directory, country).some(
		({ id, films, series }) => serviceIds.includes(id) && films + series > 0
	)
	if (!holdsData) return 'no-data'
	return onlyMyServices ? 'on' : 'off'
}
