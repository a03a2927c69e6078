// PLACEHOLDER
export const replay = async (..._args: unknown[]): Promise<void> => {}
