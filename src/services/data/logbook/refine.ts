import type { Book } from './book'
import type { IndexEntry } from '@vario/services/local/flight-index'
import { JUDGING } from '@vario/models/flight-record'
import { encodeTextInSteps } from '@vario/formats/text'
import { findTwins } from './twins'
import { judgeFile } from './judge'
import { kmlOf } from './exports'
import { kmlPathOf } from '@vario/services/local/flight-files'
import { loadFlight } from './detail'
import { reportError } from '@vario/services/core/faults'
import { runJob } from '@vario/services/core/jobs'
import { scoreFlight } from '@vario/engine/scoring/solve'
import { scoreSummary } from '@vario/engine/book/summary'
import { studyFlight } from './study'
import { validFixes } from '@vario/engine/scoring/valid-fixes'

const refine = async (
    book: Book,
    { id, record }: IndexEntry,
): Promise<void> => {
    if (record.stage === 'unread')
        await book.change(id, await studyFlight(book, id))
    const { summary: before } = (await book.require(id)).record
    const loaded = await loadFlight(book, id)
    if (loaded.track.t.length === 0 || loaded.flight.damage === 'log')
        return book.change(id, { stage: 'exact' })

    const score = await runJob(scoreFlight(validFixes(loaded.track)))
    const { summary } = (await book.require(id)).record
    // The pilot has moved its take-off or landing meanwhile.
    if (
        summary.startedAt !== before.startedAt ||
        summary.endedAt !== before.endedAt
    )
        return
    await book.change(id, {
        stage: 'exact',
        score,
        summary: { ...summary, ...scoreSummary(score) },
    })
    if (loaded.flight.origin === 'imported') return
    const kml = await runJob(
        encodeTextInSteps(await kmlOf({ ...loaded, score })),
    )
    await book.change(id, { hasKml: true }, () =>
        book.base.stores.files.write(kmlPathOf(id), kml),
    )
}

const refineAll = async (book: Book): Promise<void> => {
    const failed = new Set<string>()
    let hasJudged = false
    for (;;) {
        // The newest entry first: it is the one that the pilot is looking at.
        const next = (await book.all())
            .reverse()
            .find(
                ({ id, record }) =>
                    record.state !== 'recording' &&
                    (record.stage !== 'exact' || record.judgedBy < JUDGING) &&
                    !failed.has(id),
            )
        if (!next) return hasJudged ? findTwins(book) : undefined
        try {
            if (next.record.judgedBy < JUDGING) {
                await judgeFile(book, next)
                hasJudged = true
            } else await refine(book, next)
        } catch (error) {
            // The provisional figures stay, and the next round tries again.
            failed.add(next.id)
            if (await book.find(next.id)) reportError(error)
        }
    }
}

/** Judges every closed flight by today's rules, and gives it its exact score, and the app's own logs their KML, one at a time. It never rejects. */
export const refineFlights = (book: Book): Promise<void> =>
    book.refineInTurn(() => refineAll(book)).catch(reportError)
