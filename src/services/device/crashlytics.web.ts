/** The browser app reports nothing. */
export const startCrashReports = async (): Promise<void> => {}
