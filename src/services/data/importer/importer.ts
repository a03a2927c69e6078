import type { ImportedFile } from '@vario/types/aero'
import type { InputFile } from '@vario/types/files'
import type { Keepers } from '@vario/services/data/phone-backup/write'
import { UnknownKind } from '@vario/formats/data-file/lines'
import { importFlights } from '@vario/services/data/logbook/import'
import { importTiles } from '@vario/services/data/terrain/tiles'
import { importToneFile } from '@vario/services/data/sound/tone-files'
import { isEditionOf } from '@vario/services/data/imports/editions'
import { messageOf } from '@vario/utils/errors'
import { observable } from '@vario/services/core/observable'
import { restoreBackup } from '@vario/services/data/phone-backup/restore'
import { runJob } from '@vario/services/core/jobs'
import { takeTurns } from '@vario/services/core/promises'
import { type FileKind, identify, mainKindOf } from '@vario/formats/identify'
import type {
    ImportOutcome,
    ImportStep,
    ReplaceAnswer,
    ReplaceQuestion,
} from '@vario/types/imports'

/** From one edition to the next, a country's file changes by a few percent. */
const FAR_FEWER = 0.9

/** Takes any kind of file to where it belongs. Its progress and results outlive the screen that began it. */
export class Importer {
    /** Null while nothing is being imported. */
    readonly step = observable<ImportStep | null>(null)
    readonly question = observable<ReplaceQuestion | null>(null)
    /** Of the files picked last. */
    readonly outcomes = observable<readonly ImportOutcome[]>([])
    private readonly inTurn = takeTurns()
    private running = new AbortController()
    private takeAnswer: (answer: ReplaceAnswer) => void = () => {}

    constructor(private readonly base: Keepers) {}

    /** Never rejects: a file that is refused becomes an outcome, and the others go on. */
    take(files: readonly InputFile[], replacing?: ImportedFile): Promise<void> {
        return this.inTurn(async () => {
            const { signal } = (this.running = new AbortController())
            const flights: InputFile[] = []
            this.outcomes.set([])
            for (const file of files) {
                this.show(`Reading ${file.name}`, 0)
                await this.attempt(async () => {
                    if (replacing) return this.takeData(file, replacing)
                    const found = await identify(file, job =>
                        runJob(job, signal),
                    ).catch((error: unknown) => {
                        throw new Error(`${file.name}: ${messageOf(error)}`)
                    })
                    const kind = mainKindOf(found)
                    if (kind === 'flight') flights.push(file)
                    else if (kind === 'data')
                        await this.takeDataFiles(found.map(each => each.file))
                    else if (kind === 'terrain')
                        await this.takeOther(kind, file)
                    // A sound or a backup may have been zipped once more, to be sent.
                    else
                        for (const each of found)
                            if (each.kind === kind)
                                await this.takeOther(kind, each.file)
                })
            }
            if (flights.length > 0)
                await this.attempt(() => this.takeFlights(flights))
            this.step.set(null)
        })
    }

    /** What has been imported so far stays. */
    readonly cancel = (): void => {
        this.running.abort()
        this.answer('keepOld')
    }

    readonly answer = (answer: ReplaceAnswer): void => this.takeAnswer(answer)

    private async attempt(work: () => Promise<void>): Promise<void> {
        const { signal } = this.running
        try {
            if (!signal.aborted) await work()
        } catch (error) {
            if (!signal.aborted)
                this.tell({ kind: 'refusal', message: messageOf(error) })
        }
    }

    private tell(outcome: ImportOutcome): void {
        const all = this.outcomes.get()
        const last = all.at(-1)
        this.outcomes.set(
            outcome.kind === 'terrain' && last?.kind === 'terrain'
                ? [
                      ...all.slice(0, -1),
                      { ...last, tiles: [...last.tiles, ...outcome.tiles] },
                  ]
                : [...all, outcome],
        )
    }

    /** In whole percents, since each change draws the screen. */
    private show(label: string, exactShare: number): void {
        const share = Math.floor(exactShare * 100) / 100
        const shown = this.step.get()
        if (shown?.label !== label || shown.share !== share)
            this.step.set({ label, share })
    }

    /** Each file of a zip is an import of its own, and a note among them is passed over. */
    private async takeDataFiles(files: InputFile[]): Promise<void> {
        const notes: Error[] = []
        for (const file of files)
            await this.attempt(() =>
                this.takeData(file).catch((error: unknown) => {
                    if (!(
                        error instanceof Error &&
                        error.cause instanceof UnknownKind
                    ))
                        throw error
                    notes.push(error)
                }),
            )
        if (notes.length === files.length) throw notes[0]
    }

    private async takeData(
        file: InputFile,
        chosen?: ImportedFile,
    ): Promise<void> {
        const { name } = file
        const { signal } = this.running
        const data = await this.base.dataFiles.read(file, {
            signal,
            onProgress: share => this.show(`Reading ${name}`, share),
        })
        const { kind, count } = data
        const old =
            chosen ??
            this.base.settings.importedFiles
                .get()
                .find(each => isEditionOf(each, { name, kind }))
        const hasFarFewer = old?.kind === kind && count < FAR_FEWER * old.count
        const answer =
            old && (!chosen || hasFarFewer)
                ? await this.ask({ name, kind, count, old, hasFarFewer })
                : 'replace'
        if (answer === 'keepOld') return
        const replacing = answer === 'replace' ? old : undefined
        this.show(`Storing ${name}`, 1)
        this.tell({
            kind: 'data',
            file: await this.base.dataFiles.keep(name, data, {
                replacing,
                signal,
            }),
            replaced: replacing ?? null,
        })
    }

    private async ask(question: ReplaceQuestion): Promise<ReplaceAnswer> {
        const { notices } = this.base
        notices.setPreflight('import', {
            label: 'Import not finished',
            detail: `${question.name} is not in use until you say whether it replaces the old file.`,
            screen: 'DataImport',
        })
        const answer = await new Promise<ReplaceAnswer>(resolve => {
            this.takeAnswer = resolve
            this.question.set(question)
        })
        this.question.set(null)
        notices.setPreflight('import', null)
        return answer
    }

    private async takeFlights(files: InputFile[]): Promise<void> {
        const report = await importFlights(
            this.base.book,
            files,
            ({ done, total }) => this.show('Importing flights', done / total),
            this.running.signal,
        )
        this.tell({ kind: 'flights', report })
    }

    private async takeOther(kind: FileKind, file: InputFile): Promise<void> {
        if (kind === 'terrain') {
            const { imported, refusals } = await importTiles(
                this.base.elevation,
                [file],
                ({ name, number, count, share }) =>
                    this.show(
                        `Importing ${name}${count > 1 ? ` (${number} of ${count})` : ''}`,
                        share,
                    ),
                this.running.signal,
            )
            if (imported.length > 0) this.tell({ kind, tiles: imported })
            for (const message of refusals)
                this.tell({ kind: 'refusal', message })
        } else if (kind === 'backup') {
            const report = await restoreBackup(this.base, file, {
                onProgress: share => this.show('Restoring the backup', share),
                signal: this.running.signal,
            }).catch((error: unknown) => {
                throw new Error(`${file.name}: ${messageOf(error)}`)
            })
            this.tell({ kind, report })
        } else if (kind === 'tones') {
            const { profile, notes } = await importToneFile(
                this.base.settings,
                file,
            )
            this.tell({ kind, name: profile.name, notes })
        } else
            throw new Error(
                `${file.name}: it is an external vario's output; connect the vario under Settings, Sensor source`,
            )
    }
}
