import type { Book } from './book'
import { DAY_MS } from '@vario/engine/logging/track'
import type { Period } from '@vario/types/flight'
import type { RecordChange } from '@vario/models/flight-record'
import { entriesOfFile } from './judge'
import { findTwins } from './twins'
import { localTime } from '@vario/utils/time-text'
import { refineFlights } from './refine'
import { studyFlight } from './study'

const restudy = async (
    book: Book,
    ids: readonly string[],
    change: RecordChange,
): Promise<void> => {
    for (const id of ids)
        await book.change(
            id,
            await studyFlight(book, id, { ...change, twins: null }),
        )
    await findTwins(book)
    void refineFlights(book)
}

/** Sets take-off and landing, or with null leaves them to the app again. The file stays as it is. */
export const trimFlight = async (
    book: Book,
    id: string,
    period: Period | null,
): Promise<void> => {
    const shiftMs = (await book.require(id)).record.shiftDays * DAY_MS
    const trim = period && {
        fromT: period.fromT - shiftMs,
        toT: period.toT - shiftMs,
    }
    await restudy(book, [id], { trim })
}

/** Gives the take-off its local day, as YYYY-MM-DD. The file's other flights move with it. */
export const dateFlight = async (
    book: Book,
    id: string,
    day: string,
): Promise<void> => {
    const entry = await book.require(id)
    const { summary, shiftDays } = entry.record
    const shown = localTime(summary.startedAt, entry.utcOffsetMin).format(
        'YYYY-MM-DD',
    )
    await restudy(
        book,
        (await entriesOfFile(book, entry)).map(each => each.id),
        {
            shiftDays:
                shiftDays + (Date.parse(day) - Date.parse(shown)) / DAY_MS,
        },
    )
}
