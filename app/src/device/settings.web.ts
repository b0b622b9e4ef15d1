export const SERVER_URL = location.origin

export const LINK_PREFIXES = [location.origin]
