import { typedNumber } from '@vario/utils/typed-number'
import { z } from 'zod'

export const INTERVAL_S = { min: 10, max: 120, usual: 30 } as const

/** This machine, or a private network. */
const NEARBY_HOST =
    /^(localhost|.+\.local|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/

const NOT_AN_ADDRESS = 'Enter an address such as https://track.example.org'

/** A server's address as typed. Empty gives null: the built-in one. */
export const serverAddressSchema = z
    .string()
    .trim()
    .transform((text, context) => {
        if (!text) return null
        const whole = text.includes('://') ? text : `https://${text}`
        const isUrl = /^https?:\/\/[^\s@?#]+$/i.test(whole)
        if (!isUrl || !z.url().safeParse(whole).success) {
            context.addIssue(NOT_AN_ADDRESS)
            return z.NEVER
        }
        const url = new URL(whole)
        if (url.protocol === 'http:' && !NEARBY_HOST.test(url.hostname))
            context.addIssue('Use https://, or others can read your position')
        return url.href.replace(/\/+$/, '')
    })

export const liveSettingsForm = z.object({
    intervalS: typedNumber('Interval', INTERVAL_S.min, INTERVAL_S.max),
    serverUrl: serverAddressSchema,
})
export type LiveSettings = z.output<typeof liveSettingsForm>
