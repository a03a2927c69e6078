import dayjs from 'dayjs'
import { defineSetting } from '@vario/services/local/settings'
import { files } from '@vario/services/device/files'
import { messageOf } from '@vario/utils/errors'
import { nanoid } from '@reduxjs/toolkit'
import { readDataFile } from '@vario/formats/data-file/read'
import { reportError } from '@vario/services/device/crash-reports'
import { z } from 'zod'
import type { AeroData, DataKind, ImportedFile } from '@vario/types/aero'
import type { InputFile, ParseProblem } from '@vario/types/files'
import { JobAborted, runJob } from '@vario/services/core/jobs'
import { aeroLibrary, publish, updateLibrary } from './library'
import { readLists, writeLists } from '@vario/services/local/list-files'

const FOLDER = 'imports'
/** In the order that they load at start-up. */
const KINDS = ['airspace', 'waypoints', 'obstacles'] as const

/** Saving this list is what makes an import count, so one that fails or is killed before then changes nothing. */
export const importedFiles = defineSetting<ImportedFile[]>(
    'importedFiles',
    z.array(
        z.object({
            id: z.string(),
            copy: z.string(),
            name: z.string(),
            kind: z.enum(KINDS),
            importedAt: z.string(),
            count: z.number(),
            routeCount: z.number(),
            problemCount: z.number(),
        }),
    ),
    [],
)

const contents = new Map<string, AeroData>()

let lastTurn: Promise<unknown> = Promise.resolve()
/** Changes take turns, so that none works from a list that another is changing. */
const inTurn = <Result>(change: () => Promise<Result>): Promise<Result> => {
    const turn = lastTurn.then(change, change)
    lastTurn = turn
    return turn
}

const dataPath = (copy: string): string => `${FOLDER}/${copy}.data`
const problemsPath = (copy: string): string => `${FOLDER}/${copy}.problems`

const publishKind = (kind: DataKind): Promise<void> =>
    publish(
        kind,
        importedFiles
            .get()
            .flatMap(
                file => (file.kind === kind && contents.get(file.id)) || [],
            ),
    )

/** Removes replaced and half-written copies. Failing to only costs room. */
const sweep = async (): Promise<void> => {
    try {
        const kept = importedFiles.get().map(({ copy }) => copy)
        for (const { name } of await files.list(FOLDER))
            if (!kept.includes(name.split('.')[0]))
                await files.remove(`${FOLDER}/${name}`)
    } catch (error) {
        reportError(error)
    }
}

const settle = async ({ id, kind }: ImportedFile): Promise<void> => {
    const { [id]: mended, ...faults } = aeroLibrary().faults
    if (mended) updateLibrary({ faults })
    await publishKind(kind)
}

/** Reads the stored files. One that cannot be read is named in the library's faults, and the rest load. */
export const loadImports = (): Promise<void> =>
    inTurn(async () => {
        for (const kind of KINDS) {
            const ofKind = importedFiles
                .get()
                .filter(file => file.kind === kind)
            for (const { id, copy } of ofKind) {
                try {
                    contents.set(id, await readLists<AeroData>(dataPath(copy)))
                } catch (error) {
                    reportError(
                        new Error(`A stored ${kind} file is unreadable`),
                    )
                    const fault =
                        error instanceof SyntaxError
                            ? 'its stored copy is damaged'
                            : messageOf(error)
                    updateLibrary({
                        faults: { ...aeroLibrary().faults, [id]: fault },
                    })
                }
            }
            if (ofKind.length > 0) await publishKind(kind)
        }
        updateLibrary({ ready: true })
    })

export interface ImportOptions {
    replacing?: ImportedFile
    onProgress?: (done: number) => void
    signal?: AbortSignal
}

/** Rejects with the cause, or with `JobAborted`; then nothing has changed. */
export const importDataFile = (
    file: InputFile,
    { replacing, onProgress, signal }: ImportOptions = {},
): Promise<ImportedFile> =>
    inTurn(async () => {
        // Reports name no file and quote nothing from one.
        const { kind, count, problems, ...data } = await readDataFile(file, {
            run: job => runJob(job, signal),
            onProgress,
        }).catch((error: unknown) => {
            if (signal?.aborted) throw new JobAborted()
            reportError(
                new Error(`A data file of ${file.size} bytes was refused`),
            )
            throw error
        })
        if (problems.length > 0)
            reportError(
                new Error(
                    `An import of ${kind} had ${problems.length} problems, the first at line ${problems[0].line}`,
                ),
            )
        if (replacing && replacing.kind !== kind)
            throw new Error(
                `${file.name} holds ${kind}, so it cannot replace ${replacing.kind}`,
            )

        const imported: ImportedFile = {
            id: replacing?.id ?? nanoid(),
            // File systems may ignore letter case.
            copy: nanoid().toLowerCase(),
            name: file.name,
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
        try {
            await writeLists<AeroData>(dataPath(imported.copy), data)
            await writeLists(problemsPath(imported.copy), { problems })
            if (signal?.aborted) throw new JobAborted()
            await importedFiles.set([
                imported,
                ...importedFiles.get().filter(({ id }) => id !== imported.id),
            ])
        } finally {
            await sweep()
        }
        contents.set(imported.id, data)
        await settle(imported)
        return imported
    })

export const removeDataFile = (file: ImportedFile): Promise<void> =>
    inTurn(async () => {
        await importedFiles.set(
            importedFiles.get().filter(({ id }) => id !== file.id),
        )
        contents.delete(file.id)
        await settle(file)
        await sweep()
    })

export const problemsOf = async ({
    copy,
}: ImportedFile): Promise<ParseProblem[]> =>
    (await readLists<{ problems: ParseProblem[] }>(problemsPath(copy))).problems
