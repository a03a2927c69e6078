import { gzip } from 'pako'
import { keysSchema } from './keys'
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { z } from 'zod'
import type { LiveBatch, LiveFix } from '@vario/types/live'

export const BATCH_LIMITS = {
    sentBytes: 64_000,
    unpackedBytes: 256_000,
    fixes: 200,
} as const

const FORMAT_VERSION = 1

/** Steps to a unit. Finer ones would only pack noise: a position is kept to ±6 m, as good as GNSS, and a distance as it is shown. */
const STEPS = { t: 1e-3, lat: 1e4, lon: 1e4, altM: 1, distKm: 10 } as const
type Column = keyof typeof STEPS
const COLUMNS = Object.keys(STEPS) as Column[]

export const altitudeSchema = z.number().min(-1000).max(20_000).nullable()
export const distanceSchema = z.number().min(0).max(40_000).nullable()

export const liveFixSchema = z.object({
    t: z.number().min(0),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    altM: altitudeSchema,
    distKm: distanceSchema,
})

/** Each value less the last known one. Null stands for an unknown value. */
const toDeltas = (fixes: readonly LiveFix[], column: Column) => {
    let last = 0
    return fixes.map(({ [column]: value }) => {
        if (value === null) return null
        const delta = Math.round(value * STEPS[column]) - last
        last += delta
        return delta
    })
}

const fromDeltas = (deltas: readonly (number | null)[], column: Column) => {
    let sum = 0
    return deltas.map(delta => {
        if (delta === null) return null
        sum += delta
        return column === 't' ? sum * 1000 : sum / STEPS[column]
    })
}

const eachColumn = <Value>(make: (column: Column) => Value) =>
    Object.fromEntries(COLUMNS.map(column => [column, make(column)])) as Record<
        Column,
        Value
    >

/** The body of `POST /live/fixes`: gzipped JSON with a column of deltas for each field. */
export const packBatch = ({ fixes, ...keys }: LiveBatch): Uint8Array =>
    gzip(
        utf8fromStringLoose(
            JSON.stringify({
                version: FORMAT_VERSION,
                ...keys,
                ...eachColumn(column => toDeltas(fixes, column)),
            }),
        ),
        // A batch is a few kB; the default tables take longer to clear than the text takes to pack.
        { windowBits: 12, memLevel: 6 },
    )

export class TooManyFixes extends Error {}

const packedSchema = keysSchema
    .extend({
        version: z.literal(FORMAT_VERSION),
        ...eachColumn(() => z.array(z.int().nullable())),
    })
    .superRefine((packed, context) => {
        // With a value missing, there is no telling which values belong together.
        const length = Math.max(...COLUMNS.map(column => packed[column].length))
        for (const column of COLUMNS)
            if (packed[column].length < length)
                context.addIssue({
                    code: 'custom',
                    path: ['fixes', packed[column].length, column],
                    message: 'is missing',
                })
    })

export const IN_THE_FUTURE = 'lies in the future'

/** Which fix of a batch a server's complaint is about, if any. */
export const faultyIndex = (complaint: string): number | null => {
    const match = /^fixes\[(\d+)\]/.exec(complaint)
    return match && Number(match[1])
}

/**
 * Reads a batch's unpacked JSON. A fix out of range, or after `latestT`, is left out and named in `dropped`.
 * Throws `TooManyFixes`, or a ZodError that names the field at fault.
 */
export const readBatch = (
    json: unknown,
    latestT = Infinity,
): LiveBatch & { dropped: string[] } => {
    // Before the schema, which would look at every value.
    for (const column of Object.values(json ?? {})) {
        if (Array.isArray(column) && column.length > BATCH_LIMITS.fixes) {
            throw new TooManyFixes(
                `The batch holds ${column.length} fixes; the limit is ${BATCH_LIMITS.fixes}`,
            )
        }
    }
    const packed = packedSchema.parse(json)
    const columns = eachColumn(column => fromDeltas(packed[column], column))
    const fixes: LiveFix[] = []
    const dropped: string[] = []
    columns.t.forEach((_, index) => {
        const { data: fix, error } = liveFixSchema.safeParse(
            eachColumn(column => columns[column][index]),
        )
        if (error) {
            const [{ path, message }] = error.issues
            dropped.push(`fixes[${index}].${path.join()}: ${message}`)
        } else if (fix.t > latestT)
            dropped.push(`fixes[${index}].t: ${IN_THE_FUTURE}`)
        else fixes.push(fix)
    })
    const { shareCode, writeSecret } = packed
    return { shareCode, writeSecret, fixes, dropped }
}
