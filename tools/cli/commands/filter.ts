// PLACEHOLDER
export const filter = async (..._args: unknown[]): Promise<void> => {}
