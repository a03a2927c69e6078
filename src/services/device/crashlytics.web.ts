/** The browser app reports nothing. */
export const openCrashReports = async (): Promise<null> => null
