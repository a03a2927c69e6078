// PLACEHOLDER
export const startSound = async (): Promise<void> => {}
