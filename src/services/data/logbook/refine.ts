import type { Book } from './book'
import type { FlightSummary } from '@vario/types/book'
import type { IndexEntry } from '@vario/services/local/flight-index'
import { JUDGING } from '@vario/models/flight-record'
import type { RuleSet } from '@vario/types/score'
import { encodeTextInSteps } from '@vario/formats/text'
import { findTwins } from './twins'
import { judgeFile } from './judge'
import { kmlOf } from './exports'
import { kmlPathOf } from '@vario/services/local/flight-files'
import { loadFlight } from './detail'
import { reportError } from '@vario/services/core/faults'
import { resultOf } from '@vario/engine/scoring/score-of'
import { runJob } from '@vario/services/core/jobs'
import { scoreFlight } from '@vario/engine/scoring/solve'
import { scoreSummary } from '@vario/engine/book/summary'
import { studyFlight } from './study'
import { validFixes } from '@vario/engine/scoring/valid-fixes'
import { RULE_SETS, XCONTEST } from '@vario/engine/scoring/rules'

/** False where the pilot has moved a flight's take-off or landing while it was being scored. */
const isSameSpan = (now: FlightSummary, before: FlightSummary): boolean =>
    now.startedAt === before.startedAt && now.endedAt === before.endedAt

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
    if (!isSameSpan(summary, before)) return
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

/** Every flight has its XContest score. Under other rules it also has their result. */
const scoreForLeague = async (
    book: Book,
    { id, record }: IndexEntry,
    rules: RuleSet,
): Promise<void> => {
    const { track } = await loadFlight(book, id)
    const league = resultOf(await runJob(scoreFlight(validFixes(track), rules)))
    const { summary } = (await book.require(id)).record
    if (isSameSpan(summary, record.summary))
        await book.change(id, { summary: { ...summary, league } })
}

const refineAll = async (book: Book): Promise<void> => {
    const failed = new Set<string>()
    let hasJudged = false
    for (;;) {
        const rules = RULE_SETS[book.base.settings.scoringRules.get()]
        // The newest entry first: it is the one that the pilot is looking at.
        const next = (await book.all())
            .reverse()
            .find(
                ({ id, record }) =>
                    record.state !== 'recording' &&
                    (record.stage !== 'exact' ||
                        record.judgedBy < JUDGING ||
                        (rules !== XCONTEST &&
                            !record.isIgcDamaged &&
                            record.summary.league?.rules !== rules.id)) &&
                    !failed.has(id),
            )
        if (!next) return hasJudged ? findTwins(book) : undefined
        try {
            if (next.record.judgedBy < JUDGING) {
                await judgeFile(book, next)
                hasJudged = true
            } else if (next.record.stage !== 'exact') await refine(book, next)
            else await scoreForLeague(book, next, rules)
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
