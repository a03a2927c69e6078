import type { Base } from '@vario/services/data/base'
import type { Flight } from '@vario/types/book'
import type { LaunchIndex } from '@vario/engine/book/sites'
import type { Library } from '@vario/services/data/imports/library'
import type { RuleSetId } from '@vario/types/score'
import type { Site } from '@vario/types/geo'
import { observable } from '@vario/services/core/observable'
import { reportError } from '@vario/services/core/faults'
import { runJob } from '@vario/services/core/jobs'
import { utcOffsetMinAt } from '@vario/engine/book/local-time'
import {
    type FlightFiles,
    igcPathOf,
    listFlightFiles,
    recordPathOf,
    removeFlightFiles,
} from '@vario/services/local/flight-files'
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
    endsTorn,
    pilotsPart,
} from '@vario/models/flight-record'
import { checkIgc, sumOf } from './igc-check'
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

const changed = (
    old: IndexEntry,
    change: RecordChange,
    moreBytes = 0,
): IndexEntry =>
    entryOf(old.id, old.recordBytes + moreBytes, { ...old.record, ...change })

const markText = (record: RecordChange): string =>
    JSON.stringify(pilotsPart(record))

/** An entry holds all of its record but the score, which is worked out again. */
const mendedFrom = ({ record }: IndexEntry): FlightRecord => ({
    ...record,
    stage: 'unread',
    score: null,
})

const isDamaged = ({ record }: IndexEntry): boolean =>
    record.isIgcDamaged || record.mayLackMarks

const hasWrongSize = (
    { record }: IndexEntry,
    { igcBytes }: FlightFiles,
): boolean =>
    !record.isIgcDamaged && !!record.igcSum && record.igcSum.bytes !== igcBytes

/** The flight book's entries. The functions beside it import, study and export them. */
export class Book {
    /** Changes whenever the flight book does. */
    readonly revision = observable(0)
    /** An unchanged flight stays the same object, so that its row is not drawn again. */
    readonly listed = new WeakMap<
        IndexEntry,
        {
            sites: Site[]
            launches: LaunchIndex
            ownName: string
            rules: RuleSetId
            flight: Flight
        }
    >()
    /** For scoring in the background, one flight at a time. */
    readonly refineInTurn = takeTurns()
    readonly matchInTurn = takeTurns()
    private readonly open = loadOnce(() => this.readEntries())
    /** So that no change comes between another's file and its entry. */
    private readonly inTurn = takeTurns()

    constructor(
        readonly base: Base,
        readonly library: Library,
    ) {
        library.contents.watch(this.noteChange)
        base.settings.sites.watch(this.noteChange)
        base.settings.pilot.watch(this.noteChange)
        base.settings.scoringRules.watch(this.noteChange)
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

    /** With its score, which the entries leave out. A file that no longer says what its entry knows is mended from that. */
    readScored(id: string): Promise<FlightRecord> {
        return this.inTurn(async () => {
            const entry = await this.require(id)
            const stored = await this.readRecord(id)
            if (markText(stored) === markText(entry.record))
                return { ...entry.record, score: stored.score }
            await this.save(entry, mendedFrom(entry)).catch(reportError)
            return mendedFrom(entry)
        })
    }

    /** Each read of a closed flight's file checks it, and notes damage in its entry. */
    async readIgc(id: string): Promise<Uint8Array> {
        const record = (await this.find(id))?.record
        const bytes =
            (await this.base.stores.files.read(igcPathOf(id))) ??
            new Uint8Array()
        const isClosed = record && record.state !== 'recording'
        const found =
            isClosed && !record.isIgcDamaged && (await checkIgc(bytes, record))
        if (found) await this.change(id, found).catch(reportError)
        return bytes
    }

    /**
     * Saves a change together with the flight's whole IGC file. The record goes first: a log without
     * one would pass for a flight that a crash cut short, and with one a torn log is known as such.
     */
    async putWithIgc(
        id: string,
        bytes: Uint8Array,
        change: RecordChange,
    ): Promise<void> {
        const igcSum =
            change.state === 'recording' ? null : await runJob(sumOf(bytes))
        await this.inTurn(async () =>
            this.save(
                await this.findOrBlank(id),
                { isIgcDamaged: false, ...change, igcSum },
                () => this.base.stores.files.write(igcPathOf(id), bytes),
            ),
        )
    }

    /** Saves a change, and enters the flight if it is new. */
    put(id: string, change: RecordChange): Promise<void> {
        return this.inTurn(async () =>
            this.save(await this.findOrBlank(id), change),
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

    private async findOrBlank(id: string): Promise<IndexEntry> {
        return (await this.find(id)) ?? entryOf(id, 0, blankRecord(id))
    }

    private async save(
        old: IndexEntry,
        change: RecordChange,
        writeIgc?: () => Promise<void>,
    ): Promise<void> {
        const { index, entries } = await this.open()
        const entry = await this.append(old, change)
        await writeIgc?.()
        entries.set(entry.id, entry)
        index.put([entry])
        this.noteChange()
    }

    private async append(
        old: IndexEntry,
        change: RecordChange,
    ): Promise<IndexEntry> {
        const line = encodeChange(change)
        await this.base.stores.files.append(recordPathOf(old.id), line)
        const entry = changed(old, change, line.length)
        if (isDamaged(entry) && !isDamaged(old))
            this.base.notices.raise({
                id: 'flight damaged',
                level: 'warning',
                text: 'A stored flight is damaged. The flight book marks it, and a backup mends it.',
                actionLabel: 'OK',
            })
        return entry
    }

    /** The files are the truth. A record only ever grows, so its size tells whether the index is up to date, or the file cut short. */
    private async readEntries(): Promise<Opened> {
        const { stores } = this.base
        const [index, onDisk] = await Promise.all([
            stores.openFlightIndex(),
            listFlightFiles(stores.files),
        ])
        const indexed = new Map(index.entries.map(entry => [entry.id, entry]))
        const entries = new Map<string, IndexEntry>()
        const stale = onDisk.filter(file => {
            const entry = indexed.get(file.id)
            if (
                entry?.recordBytes === file.recordBytes &&
                !hasWrongSize(entry, file)
            )
                entries.set(file.id, entry)
            return !entries.has(file.id)
        })
        for (let at = 0; at < stale.length; at += READS_AT_ONCE) {
            const fresh = await Promise.all(
                stale
                    .slice(at, at + READS_AT_ONCE)
                    .map(file => this.readEntry(file, indexed.get(file.id))),
            )
            fresh.forEach(entry => entries.set(entry.id, entry))
            index.put(fresh)
        }
        index.remove([...indexed.keys()].filter(id => !entries.has(id)))
        return { index, entries }
    }

    private async readEntry(
        file: FlightFiles,
        indexed?: IndexEntry,
    ): Promise<IndexEntry> {
        const bytes = await this.base.stores.files.read(recordPathOf(file.id))
        const entry = entryOf(
            file.id,
            file.recordBytes,
            decodeRecord(file.id, bytes),
        )
        const isTorn = bytes !== null && endsTorn(bytes)
        const isBehind =
            indexed &&
            (file.recordBytes < indexed.recordBytes ||
                (isTorn && markText(entry.record) !== markText(indexed.record)))
        const found: RecordChange = isBehind
            ? mendedFrom(indexed)
            : isTorn && !indexed
              ? { mayLackMarks: true }
              : {}
        if (hasWrongSize(changed(entry, found), file)) found.isIgcDamaged = true
        if (Object.keys(found).length === 0) return entry
        // The book must open on a full disk too.
        return this.append(entry, found).catch((error: unknown) => {
            reportError(error)
            return changed(entry, found)
        })
    }
}
