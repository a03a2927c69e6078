/** The text to show for whatever was thrown. */
export const messageOf = (error: unknown): string =>
    error instanceof Error ? error.message : String(error)
