export class ServerError extends Error {
    constructor(
        message: string,
        /** Null where no answer came, or none from our server. */
        readonly status: number | null = null,
    ) {
        super(message)
    }
}
