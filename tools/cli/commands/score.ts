// PLACEHOLDER
export const score = async (..._args: unknown[]): Promise<void> => {}
