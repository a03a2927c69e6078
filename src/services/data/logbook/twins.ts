import type { Book } from './book'
import type { IndexEntry } from '@vario/services/local/flight-index'
import { distanceM } from '@vario/engine/geo/sphere'
import { loadFlight } from './detail'
import { originOf } from '@vario/models/flight-id'
import { reportError } from '@vario/services/core/faults'
import { runJob } from '@vario/services/core/jobs'
import {
    RECEIVER_LAG_S,
    type Trail,
    WRONG_CLOCK_S,
    isSameFlight,
    overlapsAmong,
    trailOf,
} from '@vario/engine/book/same-flight'

/** Faster than a glider gets away from its take-off, and farther than two receivers disagree. */
const AWAY_MS = 60
const APART_M = 1000

/** Whether one could have begun on the other's track. It spares reading most files of a busy day. */
const mayMeet = (
    { record: a }: IndexEntry,
    { record: b }: IndexEntry,
): boolean => {
    const [from, to] = [a.summary.takeoff, b.summary.takeoff]
    const laterS =
        Math.abs(
            Date.parse(a.summary.startedAt) - Date.parse(b.summary.startedAt),
        ) / 1000
    return !!from && !!to && distanceM(from, to) <= APART_M + AWAY_MS * laterS
}

/** A log on the very track of the phone's own is its pilot's other instrument. Between two imports, a lag is left to the pilot. */
const maxLagS = (...logs: IndexEntry[]): number =>
    logs.some(({ id }) => originOf(id) === 'logged')
        ? WRONG_CLOCK_S
        : RECEIVER_LAG_S

const matchAll = async (book: Book): Promise<void> => {
    const logs = (await book.all()).filter(
        ({ id, record }) =>
            record.state !== 'recording' && originOf(id) !== 'replay',
    )
    const trails = new Map<IndexEntry, Trail>()
    const trail = async (log: IndexEntry): Promise<Trail> => {
        const known =
            trails.get(log) ??
            (await runJob(trailOf((await loadFlight(book, log.id)).profile)))
        trails.set(log, known)
        return known
    }
    for (const [log, others] of overlapsAmong(
        logs,
        ({ record }) => record.summary,
    )) {
        if (log.record.twins) continue
        for (const kept of trails.keys())
            if (kept !== log && !others.includes(kept)) trails.delete(kept)
        try {
            const twins: string[] = []
            for (const other of others.filter(each => mayMeet(log, each)))
                if (
                    await runJob(
                        isSameFlight(
                            await trail(log),
                            await trail(other),
                            maxLagS(log, other),
                        ),
                    )
                )
                    twins.push(other.id)
            await book.change(log.id, { twins })
        } catch (error) {
            // It stays a flight of its own, and the next round tries again.
            reportError(error)
        }
    }
}

/** Holds each new log against those that share its time, and notes which are the same flight. It never rejects. */
export const findTwins = (book: Book): Promise<void> =>
    book.matchInTurn(() => matchAll(book)).catch(reportError)
