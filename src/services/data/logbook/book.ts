import type { Base } from '@vario/services/data/base'
import type { Flight } from '@vario/types/book'
import type { IndexEntry } from '@vario/services/local/flight-index'
import type { LaunchIndex } from '@vario/engine/book/sites'
import type { Library } from '@vario/services/data/imports/library'
import type { RuleSetId } from '@vario/types/score'
import type { Site } from '@vario/types/geo'
import { observable } from '@vario/services/core/observable'
import { reportError } from '@vario/services/core/faults'
import { runJob } from '@vario/services/core/jobs'
import {
    type FlightRecord,
    type RecordChange,
    blankRecord,
    decodeRecord,
    encodeChange,
} from '@vario/models/flight-record'
import { changed, entryOf, markText, openEntries, readEntry } from './entries'
import { checkIgc, sumOf } from './igc-check'
import {
    igcPathOf,
    recordPathOf,
    removeFlightFiles,
} from '@vario/services/local/flight-files'
import { loadOnce, takeTurns } from '@vario/services/core/promises'

const DAMAGE_BANNER = 'flight damaged'

const isDamaged = ({ record }: IndexEntry): boolean =>
    record.isIgcDamaged || record.mayLackMarks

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
    private readonly open = loadOnce(() =>
        openEntries(this.base.stores, (...found) => this.mend(...found)),
    )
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
            const known = await this.require(id)
            const { entry, score, mend } = await readEntry(
                this.base.stores,
                id,
                known,
            )
            // Another tab of the browser may have added to the file.
            const isAsKnown = markText(entry.record) === markText(known.record)
            if (!mend && isAsKnown) return { ...known.record, score }
            const now = mend ? await this.mend(entry, mend, known) : entry
            await this.enter(
                now,
                markText(now.record) !== markText(known.record),
            )
            return { ...now.record, score }
        })
    }

    /** Each read of a closed flight's file checks it, and notes in its entry whether it is damaged. */
    async readIgc(id: string): Promise<Uint8Array> {
        const record = (await this.find(id))?.record
        const bytes =
            (await this.base.stores.files.read(igcPathOf(id))) ??
            new Uint8Array()
        const isClosed = record && record.state !== 'recording'
        const found = isClosed && (await checkIgc(bytes, record))
        if (found)
            await this.inTurn(async () => {
                const entry = await this.find(id)
                // A verdict on a file that has been replaced meanwhile is void.
                if (entry && entry.record.igcSum === record.igcSum)
                    await this.enter(await this.mend(entry, found))
            })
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
            change.state === 'recording' || change.isIgcDamaged
                ? null
                : await runJob(sumOf(bytes))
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
            // First, or a deletion that is cut short would pass for a lost file.
            index.remove([id])
            await removeFlightFiles(this.base.stores.files, id)
            entries.delete(id)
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
        const entry = await this.append(old, change)
        await writeIgc?.()
        this.tellOfDamage(entry, old)
        await this.enter(entry)
    }

    private async enter(entry: IndexEntry, isNews = true): Promise<void> {
        const { index, entries } = await this.open()
        const old = entries.get(entry.id)
        entries.set(entry.id, entry)
        index.put([entry])
        if (old && isDamaged(old) && ![...entries.values()].some(isDamaged))
            this.base.notices.clear(DAMAGE_BANNER)
        if (isNews) this.noteChange()
    }

    private async append(
        old: IndexEntry,
        change: RecordChange,
    ): Promise<IndexEntry> {
        const line = encodeChange(change)
        await this.base.stores.files.append(recordPathOf(old.id), line)
        return changed(old, change, line.length)
    }

    /** What has been found out about the files holds on a full disk too. */
    private async mend(
        found: IndexEntry,
        change: RecordChange,
        known = found,
    ): Promise<IndexEntry> {
        const entry = await this.append(found, change).catch(
            (error: unknown) => {
                reportError(error)
                // Its old size makes the next reading try again.
                return changed(
                    { ...found, recordBytes: known.recordBytes },
                    change,
                )
            },
        )
        this.tellOfDamage(entry, known)
        return entry
    }

    private tellOfDamage(entry: IndexEntry, old: IndexEntry): void {
        if (isDamaged(entry) && !isDamaged(old))
            this.base.notices.raise({
                id: DAMAGE_BANNER,
                level: 'warning',
                text: 'A stored flight is damaged. See the flight book.',
                actionLabel: 'OK',
            })
    }
}
