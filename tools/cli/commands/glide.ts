// PLACEHOLDER
export const glide = async (..._args: unknown[]): Promise<void> => {}
