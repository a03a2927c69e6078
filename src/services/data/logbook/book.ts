import type { Base } from '@vario/services/data/base'
import type { Flight } from '@vario/types/book'
import type { Site } from '@vario/types/geo'
import { observable } from '@vario/services/core/observable'
import { utcOffsetMinAt } from '@vario/engine/book/local-time'
import type {
    FlightIndex,
    IndexEntry,
} from '@vario/services/local/flight-index'
import {
    type FlightRecord,
    type RecordChange,
    blankRecord,
    decodeRecord,
    encodeChange,
} from '@vario/models/flight-record'
import {
    igcPathOf,
    listFlightFiles,
    recordPathOf,
    removeFlightFiles,
} from '@vario/services/local/flight-files'
import { loadOnce, takeTurns } from '@vario/services/core/promises'

interface Opened {
    index: FlightIndex
    entries: Map<string, IndexEntry>
}

/** Enough to keep the disk busy, and few enough to let samples through in between. */
const READS_AT_ONCE = 16

const entryOf = (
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

/** The flight book's entries. The functions beside it import, study and export them. */
export class Book {
    /** Changes whenever the flight book does. */
    readonly revision = observable(0)
    /** An unchanged flight stays the same object, so that its row is not drawn again. */
    readonly listed = new WeakMap<
        IndexEntry,
        { sites: Site[]; ownName: string; flight: Flight }
    >()
    /** For scoring in the background, one flight at a time. */
    readonly refineInTurn = takeTurns()
    readonly matchInTurn = takeTurns()
    private readonly open = loadOnce(() => this.readEntries())
    /** So that no change comes between another's file and its entry. */
    private readonly inTurn = takeTurns()

    constructor(readonly base: Base) {
        base.settings.sites.watch(this.noteChange)
        base.settings.pilot.watch(this.noteChange)
    }

    async all(): Promise<IndexEntry[]> {
        return [...(await this.open()).entries.values()]
    }

    async find(id: string): Promise<IndexEntry | undefined> {
        return (await this.open()).entries.get(id)
    }

    async require(id: string): Promise<IndexEntry> {
        const entry = await this.find(id)
        if (!entry)
            throw new Error('This flight is no longer in the flight book.')
        return entry
    }

    async readRecord(id: string): Promise<FlightRecord> {
        return decodeRecord(
            id,
            await this.base.stores.files.read(recordPathOf(id)),
        )
    }

    async readIgc(id: string): Promise<Uint8Array> {
        return (
            (await this.base.stores.files.read(igcPathOf(id))) ??
            new Uint8Array()
        )
    }

    /** Saves a change, and enters the flight if it is new. */
    put(id: string, change: RecordChange): Promise<void> {
        return this.inTurn(async () =>
            this.save(
                (await this.find(id)) ?? entryOf(id, 0, blankRecord(id)),
                change,
            ),
        )
    }

    /** Saves a change, after `prepare` has written what goes with it. Does nothing if the flight has been deleted meanwhile. */
    change(
        id: string,
        change: RecordChange,
        prepare?: () => Promise<void>,
    ): Promise<void> {
        return this.inTurn(async () => {
            const entry = await this.find(id)
            if (!entry) return
            await prepare?.()
            await this.save(entry, change)
        })
    }

    remove(id: string): Promise<void> {
        return this.inTurn(async () => {
            const { index, entries } = await this.open()
            await removeFlightFiles(this.base.stores.files, id)
            entries.delete(id)
            index.remove([id])
            this.noteChange()
        })
    }

    private readonly noteChange = (): void =>
        this.revision.set(this.revision.get() + 1)

    private async save(old: IndexEntry, change: RecordChange): Promise<void> {
        const { index, entries } = await this.open()
        const line = encodeChange(change)
        await this.base.stores.files.append(recordPathOf(old.id), line)
        const entry = entryOf(old.id, old.recordBytes + line.length, {
            ...old.record,
            ...change,
        })
        entries.set(entry.id, entry)
        index.put([entry])
        this.noteChange()
    }

    /** The files are the truth. A record only ever grows, so its size tells whether the index is up to date. */
    private async readEntries(): Promise<Opened> {
        const { stores } = this.base
        const [index, onDisk] = await Promise.all([
            stores.openFlightIndex(),
            listFlightFiles(stores.files),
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
                        entryOf(id, recordBytes, await this.readRecord(id)),
                    ),
            )
            fresh.forEach(entry => entries.set(entry.id, entry))
            index.put(fresh)
        }
        index.remove([...indexed.keys()].filter(id => !entries.has(id)))
        return { index, entries }
    }
}
