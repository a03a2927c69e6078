import { APP_VERSION } from '@vario/utils/version'
import type { Base } from '@vario/services/data/base'
import type { Book } from '@vario/services/data/logbook/book'
import type { DataFiles } from '@vario/services/data/imports/data-files'
import type { Elevation } from '@vario/services/data/terrain/elevation'
import type { ImportProgress } from '@vario/types/book'
import type { Library } from '@vario/services/data/imports/library'
import type { StreamedFile } from '@vario/types/files'
import { archiveFlight } from '@vario/services/data/logbook/archive'
import dayjs from 'dayjs'
import { everySetting } from '@vario/services/local/settings'
import { pathsOfCopy } from '@vario/services/local/data-copies'
import { runJob } from '@vario/services/core/jobs'
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { type AddToZip, writeZip } from '@vario/formats/zip/write'
import {
    BACKUP_VERSION,
    MANIFEST_PATH,
    settingPathOf,
    tilePathOf,
} from '@vario/formats/backup'
import { backedUp, encodeSetting } from '@vario/models/setting-text'

/** What a backup is made from, and restored to. */
export interface Keepers extends Base {
    readonly book: Book
    readonly dataFiles: DataFiles
    readonly library: Library
    readonly elevation: Elevation
}

export interface BackupOptions {
    /** Imported airspace, waypoints, obstacles and terrain, which are large and can be downloaded again. */
    withImports: boolean
    onProgress?: (progress: ImportProgress) => void
}

const addSettings = async (
    { settings }: Keepers,
    add: AddToZip,
): Promise<void> => {
    for (const [name, setting] of everySetting(settings)) {
        const { spec } = setting
        await setting.load()
        const health = setting.health.get()
        if (spec.owner !== 'pilot' || health === 'unset') continue
        if (health === 'unread')
            throw new Error(
                `The stored ${spec.title} could not be read, so no backup was made.`,
            )
        await add(
            settingPathOf(name),
            utf8fromStringLoose(
                encodeSetting(spec, backedUp(spec, setting.get())),
            ),
        )
    }
}

/** Everything of the pilot's as one zip, a file at a time. The live secret is no setting, so it is never in it. */
export const backupFile = (
    keepers: Keepers,
    { withImports, onProgress }: BackupOptions,
): StreamedFile => ({
    name: `vario-backup-${dayjs().format('YYYY-MM-DD')}.zip`,
    mimeType: 'application/zip',
    writeTo: write =>
        writeZip(write, runJob, async add => {
            const { book, settings, stores, library, elevation } = keepers
            const { faults } = library.contents.get()
            const imports = withImports
                ? settings.importedFiles
                      .get()
                      .filter(({ id }) => !(id in faults))
                : []
            const manifest = {
                version: BACKUP_VERSION,
                app: APP_VERSION,
                imports: encodeSetting(settings.importedFiles.spec, imports),
            }
            await add(
                MANIFEST_PATH,
                utf8fromStringLoose(JSON.stringify(manifest)),
            )
            await addSettings(keepers, add)

            const steps = [
                ...(await book.all()).map(
                    ({ id }) =>
                        () =>
                            archiveFlight(book, id, add),
                ),
                ...imports.flatMap(({ copy }) =>
                    pathsOfCopy(copy).map(
                        path => async () =>
                            add(
                                path,
                                (await stores.files.read(path)) ??
                                    new Uint8Array(),
                            ),
                    ),
                ),
                ...(withImports ? elevation.imported.open() : []).map(
                    tile => async () =>
                        add(
                            tilePathOf(tile.name),
                            await elevation.imported.pack(tile),
                        ),
                ),
            ]
            for (const [done, step] of steps.entries()) {
                onProgress?.({ done, total: steps.length, name: '' })
                await step()
            }
        }),
})
