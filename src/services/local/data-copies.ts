import { messageOf } from '@vario/utils/errors'
import { reportError } from '@vario/services/core/faults'
import type { AeroData, DataKind, ImportedFile } from '@vario/types/aero'
import type { FileStore, ParseProblem } from '@vario/types/files'
import { readLists, writeLists } from './list-files'

const FOLDER = 'imports'

const dataPath = (copy: string): string => `${FOLDER}/${copy}.data`
const problemsPath = (copy: string): string => `${FOLDER}/${copy}.problems`

const readProblems = async (
    files: Pick<FileStore, 'read'>,
    copy: string,
): Promise<ParseProblem[]> =>
    (await readLists<{ problems: ParseProblem[] }>(files, problemsPath(copy)))
        .problems

export const pathsOfCopy = (copy: string): string[] => [
    dataPath(copy),
    problemsPath(copy),
]

/** From the app's files, or a backup's. A list of problems that is damaged costs only itself. */
export const readCopy = async (
    files: Pick<FileStore, 'read'>,
    copy: string,
): Promise<{ data: AeroData; problems: ParseProblem[] }> => ({
    data: await readLists<AeroData>(files, dataPath(copy)),
    problems: await readProblems(files, copy).catch((error: unknown) => [
        {
            line: 0,
            message: `The list of problems is lost: ${messageOf(error)}`,
        },
    ]),
})

/** What was read from each imported airspace, waypoint or obstacle file. A copy is written once, under a new name. */
export class DataCopies {
    constructor(private readonly files: FileStore) {}

    async write(
        copy: string,
        data: AeroData,
        problems: ParseProblem[],
    ): Promise<void> {
        await writeLists<AeroData>(this.files, dataPath(copy), data)
        await writeLists(this.files, problemsPath(copy), { problems })
    }

    read(copy: string): Promise<AeroData> {
        return readLists<AeroData>(this.files, dataPath(copy))
    }

    readProblems(copy: string): Promise<ParseProblem[]> {
        return readProblems(this.files, copy)
    }

    async keepOnly(listed: readonly ImportedFile[]): Promise<void> {
        for (const name of await this.unlisted(listed))
            await this.files.remove(`${FOLDER}/${name}`)
    }

    /** For a list that was damaged. Each whole copy tells all about itself but its file's name and date. */
    async describeUnlisted(
        listed: readonly ImportedFile[],
    ): Promise<ImportedFile[]> {
        const found: ImportedFile[] = []
        for (const name of await this.unlisted(listed)) {
            const [copy, extension] = name.split('.')
            const data =
                extension === 'data' &&
                (await this.read(copy).catch(reportError))
            if (!data) continue
            const { airspaces, obstacles, waypoints, routes } = data
            const kind: DataKind = airspaces.length
                ? 'airspace'
                : obstacles.length
                  ? 'obstacles'
                  : 'waypoints'
            found.push({
                id: copy,
                copy,
                name: `Recovered ${kind}`,
                kind,
                importedAt: new Date().toISOString(),
                count: airspaces.length + obstacles.length + waypoints.length,
                routeCount: routes.length,
                problemCount: 0,
            })
        }
        return found
    }

    private async unlisted(listed: readonly ImportedFile[]): Promise<string[]> {
        return (await this.files.list(FOLDER))
            .map(({ name }) => name)
            .filter(
                name => !listed.some(({ copy }) => name.startsWith(`${copy}.`)),
            )
    }
}
