import type { Book } from './book'
import { DAY_MS } from '@vario/engine/logging/track'
import type { FoundFlight } from '@vario/engine/logging/find-flights'
import type { IndexEntry } from '@vario/services/local/flight-index'
import type { InputFile } from '@vario/types/files'
import { findTwins } from './twins'
import { igcPathOf } from '@vario/services/local/flight-files'
import { listFlights } from './flights'
import { messageOf } from '@vario/utils/errors'
import { nullIfNoFlight } from '@vario/formats/igc/read'
import { readWithinLimit } from '@vario/formats/limits'
import { refineFlights } from './refine'
import { reportError } from '@vario/services/core/faults'
import { runJob } from '@vario/services/core/jobs'
import { tallyOf } from '@vario/engine/book/import-tally'
import { type ArchivedLog, logsIn } from './archive'
import type {
    ImportProgress,
    ImportReport,
    ImportTally,
} from '@vario/types/book'
import { JUDGING, type RecordChange } from '@vario/models/flight-record'
import { type LogContents, readLog } from '@vario/engine/book/log-contents'
import { flightFor, partFor, partsOf, studyPart } from './study'
import { newFlightId, originOf } from '@vario/models/flight-id'

interface NewEntry {
    id: string
    figures: RecordChange
}

/** All of a file's entries, or none. */
const store = async (
    book: Book,
    bytes: Uint8Array,
    entries: NewEntry[],
    marks: RecordChange,
): Promise<string[]> => {
    try {
        for (const { id, figures } of entries) {
            await book.base.stores.files.write(igcPathOf(id), bytes)
            await book.put(id, { ...figures, ...marks })
        }
    } catch (error) {
        for (const { id } of entries) await book.remove(id).catch(reportError)
        throw error
    }
    return entries.map(({ id }) => id)
}

/** The entry that holds this flight of this log already. A replay is not the flight that it replays. */
const copyOf = async (
    book: Book,
    log: LogContents,
    { track: { t } }: FoundFlight,
    isReplay: boolean,
): Promise<IndexEntry | undefined> =>
    (await book.all()).find(
        ({ id, record: { summary, shiftDays } }) =>
            summary.fingerprint === log.fingerprint &&
            (originOf(id) === 'replay') === isReplay &&
            Date.parse(summary.startedAt) <=
                t[t.length - 1] + shiftDays * DAY_MS &&
            Date.parse(summary.endedAt ?? summary.startedAt) >=
                t[0] + shiftDays * DAY_MS,
    )

const importLog = async (book: Book, file: InputFile): Promise<string[]> => {
    const bytes = await readWithinLimit(file, 'an IGC file')
    const log = await runJob(readLog(bytes))
    const { isReplay } = log.header
    const entries: NewEntry[] = []
    const origin = isReplay ? 'replay' : 'imported'
    for (const flight of partsOf(origin, log))
        if (!(await copyOf(book, log, flight, isReplay)))
            entries.push({
                id: newFlightId(origin, flight.track.t[0]),
                figures: await studyPart(book, log, flight),
            })
    return store(book, bytes, entries, {
        state: 'finished',
        fileName: file.name,
        judgedBy: JUDGING,
    })
}

/** Only the pilot's own marks are taken from the archive; the figures are worked out anew. */
const restoreLog = async (
    book: Book,
    file: InputFile,
    id: string,
    marks: RecordChange,
): Promise<string[]> => {
    // A restore that was killed may have left the file cut short.
    let copy = await book.find(id)
    if (copy && (await book.readIgc(id)).length < file.size) copy = undefined
    if (!copy) {
        const bytes = await readWithinLimit(file, 'an IGC file')
        const log = await runJob(readLog(bytes)).catch(nullIfNoFlight)
        const flight = log && partFor(id, log)
        // The same flight may have come in under another id, as a plain IGC file.
        if (flight && originOf(id) !== 'replay')
            copy = await copyOf(book, log, flight, false)
        if (!copy) {
            const figures = log
                ? await studyPart(book, log, flightFor(id, log, marks))
                : {}
            return store(book, bytes, [{ id, figures }], marks)
        }
    }
    if (marks.notes && !copy.record.notes)
        await book.change(copy.id, { notes: marks.notes })
    return []
}

/**
 * Imports IGC files, zips of them, and archives of the whole book. Each file
 * is taken whole or not at all. After `signal`, the rest is left out.
 */
export const importFlights = async (
    book: Book,
    picked: readonly InputFile[],
    onProgress: (progress: ImportProgress) => void = () => {},
    signal?: AbortSignal,
): Promise<ImportReport> => {
    const report: Omit<ImportReport, keyof ImportTally> = {
        added: [],
        duplicates: [],
        failed: [],
    }
    const fail = ({ name }: InputFile, error: unknown): void => {
        reportError(error)
        report.failed.push({ name, message: messageOf(error) })
    }
    const logs: ArchivedLog[] = []
    for (const file of picked) {
        try {
            for (const log of await logsIn(file)) logs.push(log)
        } catch (error) {
            fail(file, error)
        }
    }
    for (const [done, { file, saved }] of logs.entries()) {
        if (signal?.aborted) break
        onProgress({ done, total: logs.length, name: file.name })
        try {
            const added = saved
                ? await restoreLog(
                      book,
                      file,
                      saved.id,
                      await saved.readMarks(),
                  )
                : await importLog(book, file)
            report.added.push(...added)
            if (added.length === 0) report.duplicates.push(file.name)
        } catch (error) {
            fail(file, error)
        }
    }
    await findTwins(book)
    void refineFlights(book)
    return { ...report, ...tallyOf(await listFlights(book), report.added) }
}
