/** Phones press the focused control from a keyboard by themselves. */
export const pressWithSpace = {}
