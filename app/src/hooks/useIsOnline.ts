import { selectIsOnline } from '@/store'
import { useAppSelector } from './useAppSelector'

export const useIsOnline = () => useAppSelector(selectIsOnline)
