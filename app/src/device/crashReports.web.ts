// The page may call no host but its own server, and a browser already logs its errors.

export const startCrashReports = () => undefined

export const reportCrash = () => undefined
