import type { FlightSummary } from '@vario/types/book'
import { RULE_SET_IDS } from '@vario/engine/scoring/rules'
import { blankSummary } from '@vario/engine/book/summary'
import { storedScoreSchema } from './stored-score'
import { z } from 'zod'
import { originOf, startTOf } from './flight-id'
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js'

const FORMAT_VERSION = 1

/** Raise it when the rules for what counts as flown change: every flight in a book is then judged again. */
export const JUDGING = 1

const figure = z.number().nullable()
const scoredAs = z.enum(['threeTp', 'flat', 'fai'])

const summarySchema: z.ZodType<FlightSummary> = z.object({
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime().nullable(),
    durationS: z.number(),
    maxAltM: figure,
    maxClimbMs: figure,
    minSinkMs: figure,
    openKm: z.number(),
    threeTpKm: z.number(),
    triangleKm: z.number(),
    triangleType: z.enum(['none', 'flat', 'fai']),
    scoredKm: z.number(),
    scoredAs,
    xcontestPoints: z.number(),
    league: z
        .object({
            rules: z.enum(RULE_SET_IDS),
            points: z.number(),
            scoredAs,
            scoredKm: z.number(),
        })
        .optional(),
    takeoff: z.object({ lat: z.number(), lon: z.number() }).nullable(),
    thumbnail: z.string(),
    pilot: z.string(),
    glider: z.string(),
    headerSite: z.string(),
    looksLikeRide: z.boolean(),
    fingerprint: z.string(),
})

/** What only the pilot can tell, and so what a backup must carry. */
const pilotsSchema = z.object({
    state: z.enum(['recording', 'finished', 'corrupt']),
    notes: z.string(),
    /** The pilot has said that it is a flight, whatever it looks like. */
    isConfirmedFlight: z.boolean(),
    /** Of an imported file, whose bytes are kept as they came. */
    fileName: z.string().nullable(),
    /** These three stand in for what was found; null where the pilot has said nothing. */
    site: z.string().nullable(),
    glider: z.string().nullable(),
    isOthers: z.boolean().nullable(),
    /** Parted from the other logs of its flight. */
    isApart: z.boolean(),
    /** Logs that are of its flight, whether or not their tracks agree. */
    joinedWith: z.array(z.string()).nullable(),
    /** Of a flight's logs, the highest counts. */
    preference: z.number(),
    /** The days to add to the log's times, where its date is missing or wrong. */
    shiftDays: z.int().min(-40_000).max(40_000),
    /** Take-off and landing as the pilot has set them, by the log's own date. */
    trim: z.object({ fromT: z.number(), toT: z.number() }).nullable(),
    /** The `JUDGING` that made entries of its file, so that those the pilot deletes stay deleted. 0 for none yet. */
    judgedBy: z.number(),
    /** Its IGC file is no longer what was stored. The figures are those from before. */
    isIgcDamaged: z.boolean(),
    /** This record was found damaged, with no copy to mend it from. */
    mayLackMarks: z.boolean(),
})

const recordSchema = pilotsSchema.extend({
    /** Only the recorder sets it, and only until the log is closed, so no file that came from outside is ever signed. */
    isSignatureDue: z.boolean(),
    // The rest is worked out from the IGC files, and kept only to save time.
    /** The other logs of this flight. Null until it has been held against them. */
    twins: z.array(z.string()).nullable(),
    stage: z.enum(['unread', 'provisional', 'exact']),
    summary: summarySchema,
    score: storedScoreSchema.nullable(),
    hasKml: z.boolean(),
    /** Length and CRC-32 of the IGC file, from when it is closed. */
    igcSum: z.object({ bytes: z.number(), crc: z.number() }).nullable(),
})

const lineSchema = recordSchema
    .partial()
    .extend({ version: z.literal(FORMAT_VERSION) })

/** What the file beside an IGC file says. */
export type FlightRecord = z.infer<typeof recordSchema>
export type RecordChange = Partial<FlightRecord>

const pilotsPartSchema = pilotsSchema.partial()

/** Everything else follows from the IGC file. */
export const pilotsPart = (record: RecordChange): RecordChange =>
    pilotsPartSchema.parse(record)

/** What holds for an IGC file of which nothing else is known. */
export const blankRecord = (id: string): FlightRecord => ({
    state: originOf(id) === 'imported' ? 'finished' : 'recording',
    notes: '',
    isConfirmedFlight: false,
    fileName: null,
    site: null,
    glider: null,
    isOthers: null,
    isApart: false,
    joinedWith: null,
    preference: 0,
    shiftDays: 0,
    trim: null,
    judgedBy: 0,
    isIgcDamaged: false,
    mayLackMarks: false,
    isSignatureDue: false,
    twins: null,
    stage: 'unread',
    summary: blankSummary(startTOf(id)),
    score: null,
    hasKml: false,
    igcSum: null,
})

/**
 * The file is only ever appended to, a JSON line for each change, since phones
 * cannot replace a file in one step. The line break comes first, and shuts off a torn line.
 */
export const encodeChange = (change: RecordChange): Uint8Array =>
    utf8fromStringLoose(
        `\n${JSON.stringify({ version: FORMAT_VERSION, ...change })}`,
    )

const decodeLine = (line: string): RecordChange | null => {
    try {
        const { version, ...change } = lineSchema.parse(JSON.parse(line))
        return change
    } catch {
        return null
    }
}

const linesOf = (bytes: Uint8Array): string[] =>
    utf8toStringLoose(bytes).split('\n').filter(Boolean)

/** A torn line before others is a change that was never saved, and was reported then. At the end, more may be gone. */
export const endsTorn = (bytes: Uint8Array): boolean =>
    !decodeLine(linesOf(bytes).at(-1) ?? '')

export const hasTornLine = (bytes: Uint8Array): boolean =>
    !linesOf(bytes).every(decodeLine)

/** What the whole lines say, the later over the earlier. */
export const decodeChanges = (bytes: Uint8Array): RecordChange =>
    linesOf(bytes).reduce<RecordChange>(
        (all, line) => ({ ...all, ...decodeLine(line) }),
        {},
    )

export const decodeRecord = (
    id: string,
    bytes: Uint8Array | null,
): FlightRecord => ({ ...blankRecord(id), ...(bytes && decodeChanges(bytes)) })
