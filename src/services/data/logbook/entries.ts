import { defineReading } from '@vario/services/data/cockpit/readings'
import { files } from '@vario/services/device/files'
import {
    type FlightIndex,
    type IndexEntry,
    openFlightIndex,
} from '@vario/services/local/flight-index'
import {
    type FlightRecord,
    type RecordChange,
    blankRecord,
    decodeRecord,
    encodeChange,
} from '@vario/models/flight-record'
import {
    listFlightFiles,
    recordPathOf,
    removeFlightFiles,
} from '@vario/services/local/flight-files'

/** Changes whenever the flight book does. */
export const bookRevision = defineReading('bookRevision', 0)

export const bookChanged = (): void => bookRevision.set(bookRevision.get() + 1)

interface Book {
    index: FlightIndex
    entries: Map<string, IndexEntry>
}

/** Enough to keep the disk busy, and few enough to let samples through in between. */
const READS_AT_ONCE = 16

let opening: Promise<Book> | undefined
let lastTurn: Promise<unknown> = Promise.resolve()

export const readRecord = async (id: string): Promise<FlightRecord> =>
    decodeRecord(id, await files.read(recordPathOf(id)))

const entryOf = (
    id: string,
    recordBytes: number,
    { score, ...record }: IndexEntry['record'] & RecordChange,
): IndexEntry => ({
    id,
    recordBytes,
    record,
})

/** The files are the truth. A record only ever grows, so its size tells whether the index is up to date. */
const openBook = async (): Promise<Book> => {
    const [index, onDisk] = await Promise.all([
        openFlightIndex(),
        listFlightFiles(files),
    ])
    const indexed = new Map(index.entries.map(entry => [entry.id, entry]))
    const entries = new Map<string, IndexEntry>()
    const stale = onDisk.filter(({ id, recordBytes }) => {
        const entry = indexed.get(id)
        if (entry?.recordBytes === recordBytes) entries.set(id, entry)
        return !entries.has(id)
    })
    for (let at = 0; at < stale.length; at += READS_AT_ONCE) {
        const fresh = await Promise.all(
            stale
                .slice(at, at + READS_AT_ONCE)
                .map(async ({ id, recordBytes }) =>
                    entryOf(id, recordBytes, await readRecord(id)),
                ),
        )
        fresh.forEach(entry => entries.set(entry.id, entry))
        index.put(fresh)
    }
    index.remove([...indexed.keys()].filter(id => !entries.has(id)))
    return { index, entries }
}

const book = (): Promise<Book> =>
    (opening ??= openBook().catch(error => {
        opening = undefined
        throw error
    }))

/** Changes take turns, so that none comes between another's file and its entry. */
const inTurn = (change: (opened: Book) => Promise<void>): Promise<void> => {
    const turn = (): Promise<void> => book().then(change)
    const result = lastTurn.then(turn, turn)
    lastTurn = result
    return result
}

const save = async (
    { index, entries }: Book,
    old: IndexEntry,
    change: RecordChange,
): Promise<void> => {
    const line = encodeChange(change)
    await files.append(recordPathOf(old.id), line)
    const entry = entryOf(old.id, old.recordBytes + line.length, {
        ...old.record,
        ...change,
    })
    entries.set(entry.id, entry)
    index.put([entry])
    bookChanged()
}

export const allEntries = async (): Promise<IndexEntry[]> => [
    ...(await book()).entries.values(),
]

export const findEntry = async (id: string): Promise<IndexEntry | undefined> =>
    (await book()).entries.get(id)

export const requireEntry = async (id: string): Promise<IndexEntry> => {
    const entry = await findEntry(id)
    if (!entry) throw new Error('This flight is no longer in the flight book.')
    return entry
}

/** Saves a change, and enters the flight if it is new. */
export const putEntry = (id: string, change: RecordChange): Promise<void> =>
    inTurn(opened =>
        save(
            opened,
            opened.entries.get(id) ?? entryOf(id, 0, blankRecord(id)),
            change,
        ),
    )

/** Saves a change, after `prepare` has written what goes with it. Does nothing if the flight has been deleted meanwhile. */
export const changeEntry = (
    id: string,
    change: RecordChange,
    prepare?: () => Promise<void>,
): Promise<void> =>
    inTurn(async opened => {
        const entry = opened.entries.get(id)
        if (!entry) return
        await prepare?.()
        await save(opened, entry, change)
    })

export const removeEntry = (id: string): Promise<void> =>
    inTurn(async ({ index, entries }) => {
        await removeFlightFiles(files, id)
        entries.delete(id)
        index.remove([id])
        bookChanged()
    })
