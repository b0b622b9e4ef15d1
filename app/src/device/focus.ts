/** The native stack restores focus when a screen is revealed again. */
export const useFocusRestoration = () => {}

export const UNFOCUSABLE_PROPS = { focusable: false }
