import type { Book } from './book'
import type { Flight } from '@vario/types/book'
import type { IndexEntry } from '@vario/services/local/flight-index'
import type { OutputFile } from '@vario/types/files'
import { encodeTextInSteps } from '@vario/formats/text'
import { isDated } from '@vario/engine/book/totals'
import { localTime } from '@vario/utils/time-text'
import { runJob } from '@vario/services/core/jobs'
import { scoredFlightKml } from '@vario/formats/kml/scored-flight'
import { type LoadedFlight, loadFlight } from './detail'
import { endName, placeName } from '@vario/utils/flight-text'
import { flightOfDay, originOf, startTOf } from '@vario/models/flight-id'
import { igcBaseName, makerOf, wholeLines } from '@vario/formats/igc/write'

const MIME_TYPES = {
    igc: 'application/vnd.fai.igc',
    kml: 'application/vnd.google-earth.kml+xml',
}

const titleOf = ({
    startedAt,
    utcOffsetMin,
    origin,
    ...flight
}: Flight): string =>
    [
        localTime(startedAt, utcOffsetMin).format(
            isDated({ startedAt }) ? 'YYYY-MM-DD HH:mm' : 'HH:mm',
        ),
        placeName(flight),
        origin === 'replay' && '(replay)',
    ]
        .filter(Boolean)
        .join(' ')

export const kmlOf = ({
    flight,
    profile,
    score,
}: LoadedFlight): Promise<string> =>
    runJob(
        scoredFlightKml(
            {
                name: titleOf(flight),
                description:
                    [flight.pilot, flight.glider].filter(Boolean).join(', ') ||
                    undefined,
                profile,
                endName: endName(flight),
            },
            score,
        ),
    )

const flightKml = async (book: Book, id: string): Promise<string> =>
    kmlOf(await loadFlight(book, id))

/** An imported file comes back byte for byte, so that its signature holds. */
export const igcForExport = async (
    book: Book,
    { id, record }: IndexEntry,
): Promise<Uint8Array> => {
    const bytes = await book.readIgc(id)
    return record.fileName === null && originOf(id) !== 'imported'
        ? wholeLines(bytes)
        : bytes
}

export const flightFile = async (
    book: Book,
    id: string,
    format: 'igc' | 'kml',
): Promise<OutputFile> => {
    const entry = await book.require(id)
    const ids = (await book.all()).map(each => each.id)
    const log = await igcForExport(book, entry)
    const baseName =
        entry.record.fileName?.replace(/\.\w+$/, '') ??
        igcBaseName(startTOf(id), flightOfDay(id, ids), makerOf(log))
    const bytes =
        format === 'igc'
            ? log
            : await runJob(encodeTextInSteps(await flightKml(book, id)))
    // What is left of a damaged file must not pass for the flight.
    const mark = (await book.require(id)).record.isIgcDamaged ? '-damaged' : ''
    return {
        name: `${baseName}${mark}.${format}`,
        mimeType: MIME_TYPES[format],
        bytes,
    }
}
