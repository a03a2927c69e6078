// PLACEHOLDER
export const startVario = async (): Promise<void> => {}
