// PLACEHOLDER
export const startExternalVario = async (): Promise<void> => {}
