import type { AddToZip } from '@vario/formats/zip/write'
import type { Book } from './book'
import type { InputFile } from '@vario/types/files'
import { igcForExport } from './exports'
import { isFlightId } from '@vario/models/flight-id'
import { readWithinLimit } from '@vario/formats/limits'
import { reportError } from '@vario/services/core/faults'
import { runJob } from '@vario/services/core/jobs'
import {
    type RecordChange,
    decodeRecord,
    encodeChange,
    endsTorn,
    pilotsPart,
} from '@vario/models/flight-record'
import { igcPathOf, recordPathOf } from '@vario/services/local/flight-files'
import { isZip, openZip } from '@vario/formats/zip/read'

export interface ArchivedLog {
    file: InputFile
    /** For a flight out of an archive of the book. */
    saved?: { id: string; readMarks(): Promise<RecordChange> }
}

/** A flight's IGC file, and its notes and marks. */
export const archiveFlight = async (
    book: Book,
    id: string,
    add: AddToZip,
): Promise<void> => {
    const entry = await book.find(id)
    if (!entry) return
    await add(igcPathOf(id), await igcForExport(book, entry))
    // Reading the file may have shown that it is damaged.
    const { record } = (await book.find(id)) ?? entry
    await add(recordPathOf(id), encodeChange(pilotsPart(record)))
}

const baseName = (path: string): string => path.replace(/^.*[/\\]/, '')

/** The IGC files in a zip, none of them unpacked yet. Any other file is taken for one IGC file. */
export const logsIn = async (file: InputFile): Promise<ArchivedLog[]> => {
    const isArchive =
        /\.zip$/i.test(file.name) ||
        (!/\.igc$/i.test(file.name) &&
            isZip(await file.read(0, Math.min(file.size, 4))))
    if (!isArchive) return [{ file }]
    const packed = await openZip(file, runJob)
    const byName = new Map(packed.map(each => [each.name, each]))
    const logs = packed.filter(({ name }) => /\.igc$/i.test(name))
    if (logs.length === 0) throw new Error('the zip file holds no IGC file')
    return logs.map(log => {
        const id = log.name.slice(0, -'.igc'.length)
        const record = byName.get(baseName(recordPathOf(id)))
        if (!record || !isFlightId(id)) return { file: log }
        const readMarks = async (): Promise<RecordChange> => {
            const bytes = await readWithinLimit(record, 'an IGC file').catch(
                reportError,
            )
            // A damaged record costs the flight its notes, and no more.
            return bytes && !endsTorn(bytes)
                ? pilotsPart(decodeRecord(id, bytes))
                : { state: 'finished', mayLackMarks: true }
        }
        return { file: log, saved: { id, readMarks } }
    })
}
