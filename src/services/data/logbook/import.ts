import type { Book } from './book'
import { DAY_MS } from '@vario/engine/logging/track'
import type { FoundFlight } from '@vario/engine/logging/find-flights'
import type { IndexEntry } from '@vario/services/local/flight-index'
import type { InputFile } from '@vario/types/files'
import { bearsFingerprint } from '@vario/engine/book/fingerprint'
import { findTwins } from './twins'
import { listFlights } from './flights'
import { loadOnce } from '@vario/services/core/promises'
import { marksToAdd } from '@vario/models/restored-marks'
import { messageOf } from '@vario/utils/errors'
import { nullIfNoFlight } from '@vario/formats/igc/read'
import { readWithinLimit } from '@vario/formats/limits'
import { refineFlights } from './refine'
import { reportError } from '@vario/services/core/faults'
import { runJob } from '@vario/services/core/jobs'
import { tallyOf } from '@vario/engine/book/import-tally'
import { wholeLines } from '@vario/formats/igc/write'
import { type ArchivedLog, logsIn } from './archive'
import type {
    ImportProgress,
    ImportReport,
    ImportTally,
} from '@vario/types/book'
import { JUDGING, type RecordChange } from '@vario/models/flight-record'
import { type LogContents, readLog } from '@vario/engine/book/log-contents'
import { beginsWith, isGoodCopy } from './igc-check'
import { flightFor, partFor, partsOf, studyPart } from './study'
import { newFlightId, originOf } from '@vario/models/flight-id'

interface NewEntry {
    id: string
    figures: RecordChange
}

interface Outcome {
    added: string[]
    isRepaired?: boolean
    isMerged?: boolean
    differs?: boolean
}

const STUDY_AGAIN = { stage: 'unread', twins: null } as const

/** All of a file's entries, or none. */
const store = async (
    book: Book,
    bytes: Uint8Array,
    entries: NewEntry[],
    marks: RecordChange,
): Promise<string[]> => {
    try {
        for (const { id, figures } of entries)
            await book.putWithIgc(id, bytes, { ...figures, ...marks })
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
        ({ id, record: { summary, shiftDays, isIgcDamaged } }) =>
            (summary.fingerprint === log.fingerprint ||
                (isIgcDamaged &&
                    bearsFingerprint(log.track, summary.fingerprint))) &&
            (originOf(id) === 'replay') === isReplay &&
            Date.parse(summary.startedAt) <=
                t[t.length - 1] + shiftDays * DAY_MS &&
            Date.parse(summary.endedAt ?? summary.startedAt) >=
                t[0] + shiftDays * DAY_MS,
    )

/** Puts a good copy in the place of an entry's file, if that is damaged. Rejects for a copy that is no better. */
const repair = async (
    book: Book,
    id: string,
    read: () => Promise<Uint8Array>,
): Promise<boolean> => {
    const here = await book.readIgc(id)
    const { record } = await book.require(id)
    if (!record.isIgcDamaged) return false
    const copy = await read()
    if (!(await isGoodCopy(copy, here, record)))
        throw new Error(
            'it does not mend the damaged flight, since it is not a whole copy either',
        )
    await book.putWithIgc(id, copy, STUDY_AGAIN)
    return true
}

/** A backup that was made in flight leaves a log that is only the start of a later backup's. */
const complete = async (
    book: Book,
    { id, record }: IndexEntry,
    file: InputFile,
    { state }: RecordChange,
): Promise<boolean> => {
    const here = await book.readIgc(id)
    if (
        here.length >= file.size ||
        (await book.require(id)).record.isIgcDamaged
    )
        return false
    const whole = await readWithinLimit(file, 'an IGC file')
    if (!(await runJob(beginsWith(whole, wholeLines(here))))) return false
    await book.putWithIgc(id, whole, {
        ...STUDY_AGAIN,
        state: record.state === 'recording' ? state : record.state,
    })
    return true
}

const importLog = async (book: Book, file: InputFile): Promise<Outcome> => {
    const bytes = await readWithinLimit(file, 'an IGC file')
    const log = await runJob(readLog(bytes))
    const { isReplay } = log.header
    const entries: NewEntry[] = []
    const origin = isReplay ? 'replay' : 'imported'
    let isRepaired = false
    for (const flight of partsOf(origin, log)) {
        const copy = await copyOf(book, log, flight, isReplay)
        if (!copy)
            entries.push({
                id: newFlightId(origin, flight.track.t[0]),
                figures: await studyPart(book, log, flight),
            })
        else if (await repair(book, copy.id, async () => bytes))
            isRepaired = true
    }
    const marks = {
        state: 'finished',
        fileName: file.name,
        judgedBy: JUDGING,
    } as const
    return { added: await store(book, bytes, entries, marks), isRepaired }
}

/** Only the pilot's own marks are taken from the archive; the figures are worked out anew. */
const restoreLog = async (
    book: Book,
    file: InputFile,
    id: string,
    marks: RecordChange,
): Promise<Outcome> => {
    const read = loadOnce(() => readWithinLimit(file, 'an IGC file'))
    let copy = await book.find(id)
    if (!copy) {
        const log = await runJob(readLog(await read())).catch(nullIfNoFlight)
        const flight = log && partFor(id, log)
        // The same flight may have come in under another id, as a plain IGC file.
        if (flight && originOf(id) !== 'replay')
            copy = await copyOf(book, log, flight, false)
        if (!copy) {
            const figures = log
                ? await studyPart(book, log, flightFor(id, log, marks))
                : {}
            return {
                added: await store(
                    book,
                    await read(),
                    [{ id, figures }],
                    marks,
                ),
            }
        }
    }
    const { added, differs } = marksToAdd(
        copy.id,
        copy.record,
        copy.id === id ? marks : { ...marks, fileName: null },
    )
    const isMerged = Object.keys(added).length > 0
    const mayLackMarks = copy.record.mayLackMarks && !!marks.mayLackMarks
    if (isMerged || mayLackMarks !== copy.record.mayLackMarks)
        await book.change(copy.id, { ...added, ...STUDY_AGAIN, mayLackMarks })
    const isRepaired =
        !marks.isIgcDamaged &&
        ((copy.id === id &&
            (await complete(book, await book.require(id), file, marks))) ||
            (await repair(book, copy.id, read)))
    return { added: [], isRepaired, isMerged, differs }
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
        merged: [],
        repaired: [],
        kept: [],
        left: [],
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
        if (signal?.aborted) {
            report.left.push(file.name)
            continue
        }
        onProgress({ done, total: logs.length, name: file.name })
        try {
            const { added, isRepaired, isMerged, differs } = saved
                ? await restoreLog(
                      book,
                      file,
                      saved.id,
                      await saved.readMarks(),
                  )
                : await importLog(book, file)
            report.added.push(...added)
            if (isRepaired) report.repaired.push(file.name)
            if (isMerged) report.merged.push(file.name)
            if (differs) report.kept.push(file.name)
            else if (added.length === 0 && !isRepaired && !isMerged)
                report.duplicates.push(file.name)
        } catch (error) {
            fail(file, error)
        }
    }
    await findTwins(book)
    void refineFlights(book)
    return { ...report, ...tallyOf(await listFlights(book), report.added) }
}
