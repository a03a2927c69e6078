import type { Base } from '@vario/services/data/base'
import { DataCopies } from '@vario/services/local/data-copies'
import type { Library } from './library'
import type { Unit } from '@vario/services/data/unit'
import dayjs from 'dayjs'
import { messageOf } from '@vario/utils/errors'
import { nanoid } from '@reduxjs/toolkit'
import { readDataFile } from '@vario/formats/data-file/read'
import { reportError } from '@vario/services/core/faults'
import { takeTurns } from '@vario/services/core/promises'
import type {
    AeroData,
    DataFile,
    DataKind,
    ImportedFile,
} from '@vario/types/aero'
import type { InputFile, ParseProblem } from '@vario/types/files'
import { JobAborted, runJob } from '@vario/services/core/jobs'

/** In the order that they load at start-up. */
const KINDS = ['airspace', 'waypoints', 'obstacles'] as const

/** File systems may ignore letter case. */
const newCopyName = (): string => nanoid().toLowerCase()

export interface ImportOptions {
    replacing?: ImportedFile
    onProgress?: (done: number) => void
    signal?: AbortSignal
}

/** The airspace, waypoint and obstacle files that the pilot has imported. It keeps the library in step with them. */
export class DataFiles implements Unit {
    readonly name = 'Loading airspace and obstacles'
    readonly isVital = true
    readonly copies: DataCopies
    private readonly contents = new Map<string, AeroData>()
    /** So that no change works from a list that another is changing. */
    private readonly inTurn = takeTurns()

    constructor(
        private readonly base: Base,
        private readonly library: Library,
    ) {
        this.copies = new DataCopies(base.stores.files)
    }

    /** The files load in the background, between sensor samples. One that cannot be read is named, and the rest load. */
    start(): Promise<void> {
        const { health } = this.base.settings.importedFiles
        const load = (): Promise<void> => this.inTurn(() => this.loadAll())
        if (health.get() === 'unread') {
            const stop = health.watch(() => {
                stop()
                void this.base.guard.attempt(this, load)
            })
        }
        return load()
    }

    /** Rejects with the cause, or with `JobAborted`; then nothing has changed. */
    async add(
        file: InputFile,
        options: ImportOptions = {},
    ): Promise<ImportedFile> {
        return this.keep(file.name, await this.read(file, options), options)
    }

    /** The first half of `add`, which changes nothing. */
    async read(
        file: InputFile,
        { onProgress, signal }: ImportOptions,
    ): Promise<DataFile> {
        const data = await readDataFile(file, {
            run: job => runJob(job, signal),
            onProgress,
        }).catch((error: unknown) => {
            if (signal?.aborted) throw new JobAborted()
            reportError(error, `A data file of ${file.size} bytes`)
            throw error
        })
        if (data.problems.length > 0)
            reportError(
                new SyntaxError(),
                `An import of ${data.kind}, first at line ${data.problems[0].line}`,
            )
        return data
    }

    keep(
        name: string,
        { kind, count, problems, ...data }: DataFile,
        { replacing, signal }: ImportOptions,
    ): Promise<ImportedFile> {
        return this.inTurn(async () => {
            if (replacing && replacing.kind !== kind)
                throw new Error(
                    `${name} holds ${kind}, so it cannot replace ${replacing.kind}`,
                )

            const imported: ImportedFile = {
                id: replacing?.id ?? nanoid(),
                copy: newCopyName(),
                name,
                kind,
                importedAt: dayjs().toISOString(),
                count,
                routeCount: data.routes.length,
                problemCount: problems.length,
            }
            // An active route stays active through a replacement that still has it.
            data.routes = data.routes.map(route => ({
                ...route,
                id: `${imported.id}/${route.id}/${route.name}`,
            }))
            await this.store(imported, data, problems, signal)
            return imported
        })
    }

    /** Takes a file from a backup. It keeps its id, so that a route of it can stay the active one. */
    restore(
        file: ImportedFile,
        { data, problems }: { data: AeroData; problems: ParseProblem[] },
    ): Promise<void> {
        return this.inTurn(() =>
            this.store({ ...file, copy: newCopyName() }, data, problems),
        )
    }

    readonly remove = (file: ImportedFile): Promise<void> =>
        this.inTurn(async () => {
            await this.base.settings.importedFiles.set(this.others(file))
            this.contents.delete(file.id)
            await this.applyChange(file)
            await this.sweep()
        })

    private get listed(): ImportedFile[] {
        return this.base.settings.importedFiles.get()
    }

    private others({ id }: ImportedFile): ImportedFile[] {
        return this.listed.filter(each => each.id !== id)
    }

    private async store(
        file: ImportedFile,
        data: AeroData,
        problems: ParseProblem[],
        signal?: AbortSignal,
    ): Promise<void> {
        try {
            await this.copies.write(file.copy, data, problems)
            if (signal?.aborted) throw new JobAborted()
            await this.base.settings.importedFiles.set([
                file,
                ...this.others(file),
            ])
        } finally {
            await this.sweep()
        }
        this.contents.set(file.id, data)
        await this.applyChange(file)
    }

    /** Removes replaced and half-written copies, but only by a list that is known to be whole. Failing to only costs room. */
    private async sweep(): Promise<void> {
        const health = this.base.settings.importedFiles.health.get()
        if (health === 'sound' || health === 'unset')
            await this.copies.keepOnly(this.listed).catch(reportError)
    }

    private async loadAll(): Promise<void> {
        const { importedFiles } = this.base.settings
        const health = importedFiles.health.get()
        if (health === 'damaged' || health === 'lost') {
            const found = await this.copies.describeUnlisted(this.listed)
            await importedFiles
                .set([...this.listed, ...found])
                .catch(reportError)
        }
        const faults: Record<string, string> = {}
        for (const kind of KINDS) {
            const ofKind = this.listed.filter(file => file.kind === kind)
            for (const { id, copy } of ofKind) {
                try {
                    this.contents.set(id, await this.copies.read(copy))
                } catch (error) {
                    reportError(error, `A stored ${kind} file`)
                    faults[id] = messageOf(error)
                }
            }
            if (ofKind.length > 0) await this.publish(kind)
        }
        this.library.change({ ready: true })
        this.showFaults(faults)
    }

    private async applyChange({ id, kind }: ImportedFile): Promise<void> {
        const { [id]: mended, ...faults } = this.library.contents.get().faults
        if (mended) this.showFaults(faults)
        await this.publish(kind)
    }

    private publish(kind: DataKind): Promise<void> {
        return this.library.publish(
            kind,
            this.listed.flatMap(
                file =>
                    (file.kind === kind && this.contents.get(file.id)) || [],
            ),
        )
    }

    private showFaults(faults: Record<string, string>): void {
        const { notices } = this.base
        this.library.change({ faults })
        const lost = this.listed.filter(({ id }) => id in faults)
        if (lost.length === 0) return notices.clear('import-lost')
        notices.raise({
            id: 'import-lost',
            level: 'warning',
            text: `Not loaded, so no alerts from: ${lost.map(({ name }) => name).join(', ')}. Replace it in Data import.`,
            actionLabel: 'OK',
        })
    }
}
