// PLACEHOLDER
export const startAltimeter = async (): Promise<void> => {}
