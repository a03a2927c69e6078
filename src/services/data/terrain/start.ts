// PLACEHOLDER
export const startTerrain = async (): Promise<void> => {}
