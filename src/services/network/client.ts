import { ServerError } from './server-error'
import { z } from 'zod'
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios'

/** Enough for a weak mobile link. Android sets no time-out of its own. */
const TIMEOUT_MS = 15_000

const refusalSchema = z.object({ error: z.string().max(200) })

/** Calls the server. The answer is checked, since a Wi-Fi sign-in page answers 200 too. */
export const callServer = async <Answer>(
    request: AxiosRequestConfig & { baseURL: string },
    schema: z.ZodType<Answer>,
): Promise<Answer> => {
    const { data } = await axios
        .request<unknown>({ timeout: TIMEOUT_MS, ...request })
        .catch((error: unknown) => {
            if (!isAxiosError(error)) throw error
            if (!error.response)
                throw new ServerError('The server cannot be reached')
            const { status, data: body } = error.response
            throw new ServerError(
                refusalSchema.safeParse(body).data?.error ??
                    `The server answered with error ${status}`,
                status,
            )
        })
    const answer = schema.safeParse(data)
    if (answer.success) return answer.data
    throw new ServerError('That address is not a tracking server')
}
