// PLACEHOLDER
export const startScoring = async (): Promise<void> => {}
