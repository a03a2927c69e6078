import type { InputFile } from '@vario/types/files'
import { readDataFile } from '@vario/formats/data-file/read'
import { runJob } from '@vario/services/core/jobs'
import { type FileKind, identify, mainKindOf } from '@vario/formats/identify'

/** Enough to get past the notes that head an airspace file. */
const SAMPLE_BYTES = 65_536

/** Null when the file is of no kind that the app knows. */
const kindOf = async (picked: InputFile): Promise<FileKind | null> => {
    if (/\.igc$/i.test(picked.name)) return 'flight'
    try {
        const found = await identify(picked, runJob)
        const kind = mainKindOf(found)
        if (kind === 'data' && found[0].file === picked)
            await readDataFile(
                { ...picked, size: Math.min(picked.size, SAMPLE_BYTES) },
                { run: runJob },
            )
        return kind
    } catch {
        return null
    }
}

/** Parts what was picked for one kind from what is plainly another. An unknown file stays, and its reader names the cause. */
export const sortFiles = async (
    kind: FileKind,
    files: readonly InputFile[],
): Promise<{ own: InputFile[]; others: InputFile[] }> => {
    const own: InputFile[] = []
    const others: InputFile[] = []
    for (const file of files) {
        const pile = ((await kindOf(file)) ?? kind) === kind ? own : others
        pile.push(file)
    }
    return { own, others }
}
