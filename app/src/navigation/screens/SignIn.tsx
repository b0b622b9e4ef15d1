import { AddressStep, CodeStep } from '@/components/organisms/signIn'
import { useCodeRequest } from '@/hooks'

export const SignIn = () => {
	const request = useCodeRequest()
	return request.isAwaited ? <CodeStep request={request} /> : <AddressStep request={request} />
}
