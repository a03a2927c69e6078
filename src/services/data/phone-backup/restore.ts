import type { ImportedFile } from '@vario/types/aero'
import type { InputFile } from '@vario/types/files'
import type { Keepers } from './write'
import type { RestoreReport } from '@vario/types/backup'
import { countText } from '@vario/utils/flight-text'
import { decodeSetting } from '@vario/models/setting-text'
import { decodeText } from '@vario/formats/text'
import { everySetting } from '@vario/services/local/settings'
import { fileOfBytes } from '@vario/formats/pieces'
import { importFlights } from '@vario/services/data/logbook/import'
import { isEditionOf } from '@vario/services/data/imports/editions'
import { messageOf } from '@vario/utils/errors'
import { openBundle } from '@vario/formats/hgt/bundle'
import { readCopy } from '@vario/services/local/data-copies'
import { readWholeBlock } from '@vario/services/local/terrain-tiles'
import { readWithinLimit } from '@vario/formats/limits'
import { reportError } from '@vario/services/core/faults'
import { restoreSetting } from './restore-settings'
import { runJob } from '@vario/services/core/jobs'
import {
    BACKUP_VERSION,
    MANIFEST_PATH,
    TERRAIN_FOLDER,
    manifestSchema,
    settingPathOf,
} from '@vario/formats/backup'
import { type ZipEntry, openZip } from '@vario/formats/zip/read'

type Outcome = Exclude<keyof RestoreReport, 'left' | 'failed'>

export interface RestoreOptions {
    /** From 0 to 1. */
    onProgress?: (share: number) => void
    signal?: AbortSignal
}

const readPart = (entry: ZipEntry): Promise<Uint8Array> =>
    readWithinLimit(entry, 'a file in a backup')

/** Rejects for a backup from a newer app. A damaged list costs only the imports. */
const readImportList = async (
    { settings }: Keepers,
    entry: ZipEntry | undefined,
    report: RestoreReport,
): Promise<ImportedFile[]> => {
    if (!entry) return []
    const manifest = await readPart(entry)
        .then(bytes => manifestSchema.parse(JSON.parse(decodeText(bytes))))
        .catch(reportError)
    if (manifest && manifest.version > BACKUP_VERSION)
        throw new Error(
            `it is a backup from version ${manifest.app}; update this app to restore it`,
        )
    const { spec } = settings.importedFiles
    const { value, loss } = decodeSetting(spec, manifest?.imports ?? '')
    if (loss !== 'none') report.failed.push(`${spec.title}: it is damaged`)
    return value
}

const restoreImport = async (
    { settings, library, dataFiles }: Keepers,
    file: ImportedFile,
    inBackup: readonly ImportedFile[],
    read: (path: string) => Promise<Uint8Array | null>,
): Promise<Outcome> => {
    const listed = settings.importedFiles.get()
    const here =
        listed.find(({ id, copy }) => id === file.id || copy === file.copy) ??
        // Two editions that the pilot has kept side by side stay two.
        listed.find(
            each =>
                isEditionOf(each, file) &&
                !inBackup.some(({ id }) => id === each.id),
        )
    const hasLostName = here?.copy === file.copy && here.name !== file.name
    if (here && !hasLostName && !(here.id in library.contents.get().faults))
        return here.importedAt === file.importedAt ? 'skipped' : 'kept'
    await dataFiles.restore(
        { ...file, id: here?.id ?? file.id },
        await readCopy({ read }, file.copy),
    )
    return here ? 'repaired' : 'added'
}

const restoreTile = async (
    { elevation }: Keepers,
    name: string,
    entry: ZipEntry,
): Promise<Outcome> => {
    const here = elevation.imported.list.get().find(tile => tile.name === name)
    if (here && (await elevation.imported.isSound(name))) return 'skipped'
    const [tile] = (await openBundle(fileOfBytes(name, await readPart(entry))))
        .tiles
    if (here && tile.blocks.length < here.blocks.length)
        throw new Error('the backup’s copy is not whole either')
    await elevation.imported.save(
        tile,
        index => readWholeBlock(tile, index),
        () => {},
    )
    elevation.forgetTile(tile.name)
    return here ? 'repaired' : 'added'
}

/** Merges a backup into what this phone has. Each part is taken whole or not at all, and one that fails stops no other. */
export const restoreBackup = async (
    keepers: Keepers,
    file: InputFile,
    { onProgress, signal }: RestoreOptions = {},
): Promise<RestoreReport> => {
    const entries = await openZip(file, runJob)
    // A backup that was unpacked and zipped again has a folder around it.
    const find = (wanted: string): ZipEntry | undefined =>
        entries.find(
            ({ path }) => path === wanted || path.endsWith(`/${wanted}`),
        )
    const tiles = entries.filter(
        ({ path, name }) =>
            path.endsWith(TERRAIN_FOLDER + name) && name.endsWith('.bin'),
    )
    const logCount = entries.filter(({ name }) => name.endsWith('.igc')).length

    const report: RestoreReport = {
        added: [],
        merged: [],
        repaired: [],
        skipped: [],
        kept: [],
        left: [],
        failed: [],
    }
    const imports = await readImportList(keepers, find(MANIFEST_PATH), report)
    const showDone = (done: number): void =>
        onProgress?.(done / (logCount + imports.length + tiles.length))
    const attempt = async (
        title: string,
        work: () => Promise<Outcome | void>,
    ): Promise<void> => {
        try {
            const outcome = signal?.aborted ? 'left' : await work()
            if (outcome) report[outcome].push(title)
        } catch (error) {
            reportError(error, 'A restore')
            report.failed.push(`${title}: ${messageOf(error)}`)
        }
    }

    for (const [name, setting] of everySetting(keepers.settings)) {
        const entry =
            setting.spec.owner === 'pilot' && find(settingPathOf(name))
        if (entry)
            await attempt(setting.spec.title, async () =>
                restoreSetting(
                    setting,
                    decodeText(await readPart(entry)),
                    report,
                ),
            )
    }
    if (logCount > 0)
        await attempt(countText(logCount, 'log'), async () => {
            const { added, merged, repaired, kept, duplicates, left, failed } =
                await importFlights(
                    keepers.book,
                    [file],
                    ({ done }) => showDone(done),
                    signal,
                )
            for (const [outcome, { length }] of Object.entries({
                added,
                merged,
                repaired,
                kept,
                skipped: duplicates,
                left,
            }))
                if (length > 0)
                    report[outcome as keyof RestoreReport].unshift(
                        countText(length, 'log'),
                    )
            report.failed.push(
                ...failed.map(({ name, message }) => `${name}: ${message}`),
            )
        })
    const read = async (path: string): Promise<Uint8Array | null> => {
        const entry = find(path)
        return entry ? readPart(entry) : null
    }
    for (const [done, each] of imports.entries()) {
        showDone(logCount + done)
        await attempt(each.name, () =>
            restoreImport(keepers, each, imports, read),
        )
    }
    for (const [done, entry] of tiles.entries()) {
        const name = entry.name.slice(0, -'.bin'.length)
        showDone(logCount + imports.length + done)
        await attempt(`terrain ${name}`, () =>
            restoreTile(keepers, name, entry),
        )
    }
    return report
}
