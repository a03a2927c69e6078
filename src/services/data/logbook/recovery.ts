import { ensureGeoid } from '@vario/services/data/cockpit/geoid'
import { files } from '@vario/services/device/files'
import { listFlightFiles } from '@vario/services/local/flight-files'
import { originOf } from '@vario/models/flight-id'
import { refineFlights } from './refine'
import { studyFlight } from './study'
import { allEntries, changeEntry, findEntry, readRecord } from './entries'
import { knownIds, recorder } from './logging'

const CANDIDATES = 5

let preparing: Promise<void> | undefined

const offerNewestLog = async (): Promise<void> => {
    const ids = (await listFlightFiles(files)).map(({ id }) => id)
    knownIds.push(...ids)
    const logged = ids.filter(id => originOf(id) === 'logged').sort()
    // Ids sort by time, but a log begun on a wrong date may sort after the true last one.
    for (const id of logged.slice(-CANDIDATES).reverse())
        if ((await readRecord(id)).state === 'recording')
            return recorder.offerResume(id, await ensureGeoid())
}

/** Gets the last log ready to go on, if a crash cut it short. It does not wait for the index, which may need rebuilding. */
export const prepareResume = (): Promise<void> =>
    (preparing ??= offerNewestLog())

/** Brings the figures of unfinished logs up to date, and takes up any scoring that was cut short. */
export const catchUp = async (): Promise<void> => {
    for (const { id, record } of await allEntries()) {
        if (record.state !== 'recording') continue
        const change = await studyFlight(id)
        const now = (await findEntry(id))?.record
        if (
            now?.state === 'recording' &&
            change.summary &&
            change.summary.fingerprint !== now.summary.fingerprint
        )
            await changeEntry(id, change)
    }
    await refineFlights()
}
