/** On a phone, NetInfo already reports every change of connection. */
export const addOnlineEventListener: (listener: () => void) => () => void = () => () => {}
