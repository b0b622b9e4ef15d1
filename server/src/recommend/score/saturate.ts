/** Rises from 0 towards 1, and is halfway at `half`. */
export const saturate = (amount: number, half: number) => amount / (amount + half)
