import type { IndexEntry } from '@vario/services/local/flight-index'
import { encodeTextInSteps } from '@vario/formats/text'
import { files } from '@vario/services/device/files'
import { kmlOf } from './exports'
import { kmlPathOf } from '@vario/services/local/flight-files'
import { loadFlight } from './detail'
import { reportError } from '@vario/services/device/crash-reports'
import { runJob } from '@vario/services/core/jobs'
import { scoreFlight } from '@vario/engine/scoring/solve'
import { scoreSummary } from '@vario/engine/book/summary'
import { studyFlight } from './study'
import { allEntries, changeEntry, findEntry, requireEntry } from './entries'

let refining: Promise<void> = Promise.resolve()

const refine = async ({ id, record }: IndexEntry): Promise<void> => {
    if (record.stage === 'unread') await changeEntry(id, await studyFlight(id))
    const loaded = await loadFlight(id)
    if (loaded.track.t.length === 0) return changeEntry(id, { stage: 'exact' })

    const score = await runJob(scoreFlight(loaded.track))
    const { summary } = (await requireEntry(id)).record
    await changeEntry(id, {
        stage: 'exact',
        score,
        summary: { ...summary, ...scoreSummary(score) },
    })
    if (loaded.flight.origin === 'imported') return
    const kml = await runJob(
        encodeTextInSteps(await kmlOf({ ...loaded, score })),
    )
    await changeEntry(id, { hasKml: true }, () =>
        files.write(kmlPathOf(id), kml),
    )
}

const refineAll = async (): Promise<void> => {
    const failed = new Set<string>()
    for (;;) {
        // The newest entry first: it is the one that the pilot is looking at.
        const next = (await allEntries())
            .reverse()
            .find(
                ({ id, record }) =>
                    record.state !== 'recording' &&
                    record.stage !== 'exact' &&
                    !failed.has(id),
            )
        if (!next) return
        try {
            await refine(next)
        } catch (error) {
            // The provisional figures stay, and the next round tries again.
            failed.add(next.id)
            if (await findEntry(next.id)) reportError(error)
        }
    }
}

/** Gives every closed flight its exact score, and the app's own logs their KML, one at a time. It never rejects. */
export const refineFlights = (): Promise<void> =>
    (refining = refining.then(refineAll).catch(reportError))
