/** `fraction` runs from 0 to 1 over the whole task. `step` names the part that is running. */
export type ProgressListener = (fraction: number, step: string) => void
