// PLACEHOLDER
export const inspect = async (..._args: unknown[]): Promise<void> => {}
