import type { Stores } from '@vario/types/runtime'
import { utcOffsetMinAt } from '@vario/engine/book/local-time'
import {
    type FlightFiles,
    listFlightFiles,
    recordPathOf,
} from '@vario/services/local/flight-files'
import type {
    FlightIndex,
    IndexEntry,
} from '@vario/services/local/flight-index'
import {
    type FlightRecord,
    type RecordChange,
    decodeChanges,
    decodeRecord,
    endsTorn,
    hasTornLine,
    pilotsPart,
} from '@vario/models/flight-record'

export interface Entries {
    index: FlightIndex
    entries: Map<string, IndexEntry>
}

/** A record's file as it was found, and the line that it needs, if it needs one. */
export interface Reading {
    entry: IndexEntry
    score: FlightRecord['score']
    mend: RecordChange | null
}

/** Enough to keep the disk busy, and few enough to let samples through in between. */
const READS_AT_ONCE = 16

export const entryOf = (
    id: string,
    recordBytes: number,
    { score, ...record }: IndexEntry['record'] & RecordChange,
): IndexEntry => {
    const { takeoff, startedAt } = record.summary
    return {
        id,
        recordBytes,
        record,
        utcOffsetMin: takeoff && utcOffsetMinAt(takeoff, Date.parse(startedAt)),
    }
}

export const changed = (
    old: IndexEntry,
    change: RecordChange,
    moreBytes = 0,
): IndexEntry =>
    entryOf(old.id, old.recordBytes + moreBytes, { ...old.record, ...change })

export const markText = (record: RecordChange): string =>
    JSON.stringify(pilotsPart(record))

const hasWrongSize = (
    { isIgcDamaged, igcSum }: IndexEntry['record'],
    { igcBytes }: FlightFiles,
): boolean => !isIgcDamaged && !!igcSum && igcSum.bytes !== igcBytes

/**
 * Holds a record's file against the entry that was made from it earlier. The file only ever grows. One that has
 * shrunk, or whose torn lines took something with them, is mended from the entry and the lines added since.
 */
export const readEntry = async (
    { files }: Stores,
    id: string,
    known?: IndexEntry,
): Promise<Reading> => {
    const bytes = await files.read(recordPathOf(id))
    const stored = decodeRecord(id, bytes)
    const entry = entryOf(id, bytes?.length ?? 0, stored)
    const { score } = stored
    if (!known) {
        const isTorn = bytes !== null && endsTorn(bytes)
        return { entry, score, mend: isTorn ? { mayLackMarks: true } : null }
    }
    const due = {
        ...known.record,
        ...(bytes && decodeChanges(bytes.subarray(known.recordBytes))),
    }
    const isHarmed =
        entry.recordBytes < known.recordBytes ||
        (markText(stored) !== markText(due) && (!bytes || hasTornLine(bytes)))
    // An entry holds all of its record but the score, which is worked out again.
    return isHarmed
        ? { entry, score: null, mend: { ...due, stage: 'unread', score: null } }
        : { entry, score, mend: null }
}

/** The files are the truth. Their sizes tell which rows of the index are out of date, and which logs are cut short. */
export const openEntries = async (
    stores: Stores,
    mendEntry: (
        found: IndexEntry,
        mend: RecordChange,
        known?: IndexEntry,
    ) => Promise<IndexEntry>,
): Promise<Entries> => {
    const index = await stores.openFlightIndex()
    const onDisk = await listFlightFiles(
        stores.files,
        index.entries.filter(({ record }) => record.igcSum).map(({ id }) => id),
    )
    const indexed = new Map(index.entries.map(entry => [entry.id, entry]))
    const entries = new Map<string, IndexEntry>()
    const stale = onDisk.filter(file => {
        const entry = indexed.get(file.id)
        if (
            entry?.recordBytes === file.recordBytes &&
            !hasWrongSize(entry.record, file)
        )
            entries.set(file.id, entry)
        return !entries.has(file.id)
    })
    const reread = async (file: FlightFiles): Promise<IndexEntry> => {
        const known = indexed.get(file.id)
        const { entry, mend } = await readEntry(stores, file.id, known)
        if (hasWrongSize({ ...entry.record, ...mend }, file))
            return mendEntry(entry, { ...mend, isIgcDamaged: true }, known)
        return mend ? mendEntry(entry, mend, known) : entry
    }
    for (let at = 0; at < stale.length; at += READS_AT_ONCE) {
        const fresh = await Promise.all(
            stale.slice(at, at + READS_AT_ONCE).map(reread),
        )
        fresh.forEach(entry => entries.set(entry.id, entry))
        index.put(fresh)
    }
    index.remove([...indexed.keys()].filter(id => !entries.has(id)))
    return { index, entries }
}
