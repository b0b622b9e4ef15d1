/** A phone has no tab to close or reload. */
export const askBeforeUnload = (): (() => void) | undefined => undefined
