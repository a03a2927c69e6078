// PLACEHOLDER
export const startLogbook = async (): Promise<void> => {}
