// PLACEHOLDER
export const startAeroData = async (): Promise<void> => {}
