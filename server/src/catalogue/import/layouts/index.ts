import type { Layout } from '../layout.ts'
import { tercetLayout } from './tercet.ts'

export const LAYOUTS: Layout[] = [tercetLayout]
