import type { Book } from './book'
import type { ImportProgress } from '@vario/types/book'
import dayjs from 'dayjs'
import { igcForExport } from './exports'
import { isFlightId } from '@vario/models/flight-id'
import { openZip } from '@vario/formats/zip/read'
import { readWithinLimit } from '@vario/formats/limits'
import { runJob } from '@vario/services/core/jobs'
import { writeZip } from '@vario/formats/zip/write'
import type { InputFile, StreamedFile } from '@vario/types/files'
import {
    type RecordChange,
    decodeRecord,
    encodeChange,
    pilotsPart,
} from '@vario/models/flight-record'
import { igcPathOf, recordPathOf } from '@vario/services/local/flight-files'

export interface ArchivedLog {
    file: InputFile
    /** For a flight out of an archive of the book. */
    saved?: { id: string; readMarks(): Promise<RecordChange> }
}

/** The whole book as one zip: each flight's IGC file, and its notes and marks. */
export const bookArchive = (
    book: Book,
    onProgress: (progress: ImportProgress) => void = () => {},
): StreamedFile => ({
    name: `flight-book-${dayjs().format('YYYY-MM-DD')}.zip`,
    mimeType: 'application/zip',
    writeTo: write =>
        writeZip(write, runJob, async add => {
            const entries = await book.all()
            for (const [done, entry] of entries.entries()) {
                const { id, record } = entry
                onProgress({
                    done,
                    total: entries.length,
                    name: record.fileName ?? id,
                })
                await add(igcPathOf(id), await igcForExport(book, entry))
                await add(recordPathOf(id), encodeChange(pilotsPart(record)))
            }
        }),
})

const baseName = (path: string): string => path.replace(/^.*[/\\]/, '')

/** The IGC files in a zip, none of them unpacked yet. Any other file is taken for one IGC file. */
export const logsIn = async (file: InputFile): Promise<ArchivedLog[]> => {
    if (!/\.zip$/i.test(file.name)) return [{ file }]
    const packed = await openZip(file, runJob)
    const byName = new Map(packed.map(each => [each.name, each]))
    const logs = packed.filter(({ name }) => /\.igc$/i.test(name))
    if (logs.length === 0) throw new Error('the zip file holds no IGC file')
    return logs.map(log => {
        const id = log.name.slice(0, -'.igc'.length)
        const record = byName.get(baseName(recordPathOf(id)))
        if (!record || !isFlightId(id)) return { file: log }
        const readMarks = async (): Promise<RecordChange> =>
            pilotsPart(
                decodeRecord(id, await readWithinLimit(record, 'an IGC file')),
            )
        return { file: log, saved: { id, readMarks } }
    })
}
