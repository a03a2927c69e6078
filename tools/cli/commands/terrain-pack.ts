// PLACEHOLDER
export const terrainPack = async (..._args: unknown[]): Promise<void> => {}
