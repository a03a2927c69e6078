import type { Track } from '@vario/types/flight'

/** Text that is absent is empty. */
export interface IgcHeader {
    /** Midnight UTC before the first fix, in epoch milliseconds. Null if it is missing or absurd; times then count from 1970. */
    dateT: number | null
    pilot: string
    glider: string
    site: string
    gnssDatum: Track['gnssDatum']
    /** Written by this app from a replay. */
    isReplay: boolean
}

/** Where an extra field lies in a B record. */
export interface Extension {
    offset: number
    length: number
}

export type Extensions = Partial<Record<string, Extension>>

/** The comment line that marks a replay, so that it stays one when exported and imported. */
export const REPLAY_MARK = 'LXXXREPLAY: NOT A REAL FLIGHT'

/** How this app's logs begin. */
export const OWN_MARK = 'AXXXVFL'

/** What loggers write for "not set". */
const UNSET = /^(|\?|-+|nkn|nil|none|not set|unknown|default)$/i
const TEXT_FIELDS = { PLT: 'pilot', GTY: 'glider', SIT: 'site' } as const
const MAX_TEXT_LENGTH = 100
/** GNSS loggers date from the 1990s. One that knows no date writes 1970, 1980 or the first day of 2000. */
const FIRST_YEAR = 90
const FIRST_UNSET_YEAR = 50
const UNSET_DATE_T = Date.UTC(2000, 0, 1)

export const emptyHeader = (): IgcHeader => ({
    dateT: null,
    pilot: '',
    glider: '',
    site: '',
    gnssDatum: 'unknown',
    isReplay: false,
})

const readDate = (text: string): number | null => {
    const match = /^\D*(\d\d)(\d\d)(\d\d)(?!\d)/.exec(text)
    if (!match) return null
    const [day, month, year] = match.slice(1).map(Number)
    const date = new Date(
        Date.UTC(year + (year < FIRST_YEAR ? 2000 : 1900), month - 1, day),
    )
    const exists = date.getUTCDate() === day && date.getUTCMonth() === month - 1
    const isUnset =
        (year >= FIRST_UNSET_YEAR && year < FIRST_YEAR) ||
        date.getTime() === UNSET_DATE_T
    return exists && !isUnset ? date.getTime() : null
}

/** Takes an H record into `header`. Returns what is wrong with it, if anything. */
export const readHeaderLine = (
    line: string,
    header: IgcHeader,
): string | null => {
    const code = line.slice(2, 5).toUpperCase()
    const rest = line.slice(5)
    const value = rest.slice(rest.indexOf(':') + 1).trim()
    if (code === 'DTE') {
        header.dateT ??= readDate(rest)
        if (header.dateT === null) return 'the date is not a possible DDMMYY'
    } else if (code === 'ALG') {
        if (/^ELL/i.test(value)) header.gnssDatum = 'ellipsoid'
        if (/^(GEO|MSL)/i.test(value)) header.gnssDatum = 'geoid'
    } else if (code in TEXT_FIELDS && !UNSET.test(value)) {
        const field = TEXT_FIELDS[code as keyof typeof TEXT_FIELDS]
        header[field] = value.slice(0, MAX_TEXT_LENGTH)
    }
    return null
}

/** The fields that an I record declares, by their three-letter codes. */
export const readExtensions = (line: string): Extensions => {
    const fields = line.slice(3).match(/\d{4}[A-Z]\w\w/gi) ?? []
    return Object.fromEntries(
        fields.map(field => {
            const offset = Number(field.slice(0, 2)) - 1
            const length = Number(field.slice(2, 4)) - offset
            return [field.slice(4).toUpperCase(), { offset, length }]
        }),
    )
}
