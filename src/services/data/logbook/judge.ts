import type { Book } from './book'
import type { IndexEntry } from '@vario/services/local/flight-index'
import type { LogContents } from '@vario/engine/book/log-contents'
import { runJob } from '@vario/services/core/jobs'
import {
    type FoundFlight,
    meetsStartRule,
} from '@vario/engine/logging/find-flights'
import { JUDGING, type RecordChange } from '@vario/models/flight-record'
import { flightFor, partFor, partsOf, readLogOf, studyPart } from './study'
import { newFlightId, originOf } from '@vario/models/flight-id'

/** The closed entries that hold a copy of one file, oldest first. Each run of a replay is a file of its own, though its fixes are the same. */
export const entriesOfFile = async (
    book: Book,
    { id, record }: IndexEntry,
    newFingerprint?: string,
): Promise<IndexEntry[]> =>
    (await book.all())
        .filter(other => {
            const { fingerprint } = other.record.summary
            return (
                other.id === id ||
                (fingerprint !== '' &&
                    [record.summary.fingerprint, newFingerprint].includes(
                        fingerprint,
                    ) &&
                    other.record.state !== 'recording' &&
                    originOf(other.id) === originOf(id) &&
                    (originOf(id) !== 'replay' ||
                        (other.record.fileName !== null &&
                            record.fileName !== null)))
            )
        })
        .sort((a, b) => Number(a.id > b.id) - Number(a.id < b.id))

/** What the pilot has said of entries that turn out to be one flight. */
const joinedMarks = (entries: readonly IndexEntry[]): RecordChange => {
    const records = entries.map(({ record }) => record)
    const said = <Key extends 'site' | 'glider' | 'isOthers'>(
        key: Key,
    ): IndexEntry['record'][Key] | null =>
        records.find(record => record[key] !== null)?.[key] ?? null
    return {
        notes: [...new Set(records.map(({ notes }) => notes))]
            .filter(Boolean)
            .join('\n\n'),
        isConfirmedFlight: records.some(record => record.isConfirmedFlight),
        site: said('site'),
        glider: said('glider'),
        isOthers: said('isOthers'),
    }
}

/** New figures for an entry. Where the verdict is the same and nothing was left out, its score stands. */
const figuresOf = async (
    book: Book,
    log: LogContents,
    { id, record }: IndexEntry,
): Promise<RecordChange> => {
    const flight = flightFor(id, log, record)
    const { t } = flight.track
    const { summary } = record
    const stands =
        log.track.faults.length === 0 &&
        flight.looksLikeRide === summary.looksLikeRide &&
        Date.parse(summary.startedAt) === t[0] &&
        Date.parse(summary.endedAt ?? '') === t[t.length - 1]
    return stands
        ? { summary: { ...summary, fingerprint: log.fingerprint } }
        : { ...(await studyPart(book, log, flight)), twins: null }
}

/** An import has always made an entry for each flight that meets a start rule. If none of the file's entries covers it, the pilot has deleted it. */
const wasDeleted = async (
    { track }: FoundFlight,
    entries: readonly IndexEntry[],
): Promise<boolean> =>
    entries.every(
        ({ id, record: { stage, summary } }) =>
            originOf(id) === 'imported' &&
            // A restored entry has new figures, which do not tell what it covered.
            stage === 'exact' &&
            (Date.parse(summary.startedAt) > track.t[track.t.length - 1] ||
                Date.parse(summary.endedAt ?? '') < track.t[0]),
    ) && runJob(meetsStartRule(track))

const addEntry = async (
    book: Book,
    log: LogContents,
    part: FoundFlight,
    { id, record }: IndexEntry,
): Promise<void> => {
    const { state, fileName, site, glider, isOthers, shiftDays } = record
    const marks = {
        state,
        fileName,
        site,
        glider,
        isOthers,
        shiftDays,
    }
    const newId = newFlightId(originOf(id), part.track.t[0])
    const figures = await studyPart(book, log, flightFor(newId, log, marks))
    const bytes = await book.readIgc(id)
    if (!(await book.find(id))) return
    try {
        await book.putWithIgc(newId, bytes, {
            ...figures,
            ...marks,
            judgedBy: JUDGING,
        })
    } catch (error) {
        await book.remove(newId)
        throw error
    }
}

/**
 * Judges an entry's file by today's rules, so that each of its flights has one
 * entry. The pilot's notes, marks and deletions stay, and a ride gets no new entry. It can
 * be cut short at any point, and is then done again.
 */
export const judgeFile = async (
    book: Book,
    entry: IndexEntry,
): Promise<void> => {
    const log = await readLogOf(book, entry.id)
    if (!log) return book.change(entry.id, { judgedBy: JUDGING })
    const entries = await entriesOfFile(book, entry, log.fingerprint)
    const groups = partsOf(originOf(entry.id), log).map(part => ({
        part,
        holders: entries.filter(({ id }) => partFor(id, log) === part),
    }))
    for (const { part, holders } of groups)
        if (
            holders.length === 0 &&
            !part.looksLikeRide &&
            !(await wasDeleted(part, entries))
        )
            await addEntry(book, log, part, entry)
    for (const { holders } of groups) {
        if (holders.length === 0) continue
        const [kept, ...surplus] = holders
        if (surplus.length > 0) await book.change(kept.id, joinedMarks(holders))
        for (const { id } of surplus) await book.remove(id)
        await book.change(kept.id, {
            ...(await figuresOf(book, log, kept)),
            judgedBy: JUDGING,
        })
    }
}
