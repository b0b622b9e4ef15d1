import { z } from 'zod'
import { storage } from '@/device/storage'
import { searchesKey } from '../storageKeys'

export const readRecentSearches = async (userId: string) =>
	(await storage.read(searchesKey(userId), z.array(z.string()))) ?? []

export const keepRecentSearches = (userId: string, searches: string[]) =>
	storage.write(searchesKey(userId), searches)
