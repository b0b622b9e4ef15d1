import type { ComponentProps } from 'react'
import { Banner } from '@/components/molecules'
import { failureOf } from '@/store'

interface Props extends Pick<ComponentProps<typeof Banner>, 'action'> {
	error: unknown
}

export const FailureBanner = ({ error, action }: Props) =>
	error ? <Banner isError text={failureOf(error).detail} action={action} /> : null
