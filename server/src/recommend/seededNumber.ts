import { hash } from 'node:crypto'

/** A whole number that looks random, and is always the same for the same text. */
export const seededNumber = (seed: string) => parseInt(hash('sha1', seed).slice(0, 12), 16)
