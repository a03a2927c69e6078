import type { ReadAnswer } from '@vario/formats/live/messages'
import { messageOf } from '@vario/utils/errors'
import { z } from 'zod'
import { BATCH_LIMITS, TooManyFixes } from '@vario/formats/live/batch'

/** A request that is turned down, with a message that its sender may see. */
export class Refusal extends Error {
    constructor(
        readonly statusCode: number,
        message: string,
        /** When it is worth asking again. */
        readonly waitS?: number,
    ) {
        super(message)
    }
}

/** The first fault, and where it is: "fixes[3].lat: Too big: …". */
export const causeOf = ({ issues: [issue] }: z.ZodError): string =>
    [z.core.toDotPath(issue.path), issue.message].filter(Boolean).join(': ')

const refusalFor = (error: unknown): Refusal | null => {
    if (error instanceof z.ZodError) return new Refusal(400, causeOf(error))
    if (error instanceof TooManyFixes) return new Refusal(413, error.message)
    const { code, statusCode } = error as { code?: string; statusCode?: number }
    if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
        return new Refusal(
            413,
            `The batch is over the limit of ${BATCH_LIMITS.sentBytes / 1000} kB as sent`,
        )
    }
    return statusCode && statusCode < 500
        ? new Refusal(statusCode, messageOf(error))
        : null
}

/** The answer to whatever was thrown. Only the server's own failures are logged, and never with the request. */
export const answerFor = (
    error: unknown,
    log: (line: string) => void,
): ReadAnswer => {
    const refusal = refusalFor(error)
    if (!refusal) log(`A request failed: ${messageOf(error)}`)
    return {
        status: refusal?.statusCode ?? 503,
        body: { error: refusal?.message ?? 'The server cannot answer now' },
    }
}
