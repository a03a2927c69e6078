import { APP_VERSION } from '@vario/utils/version'
import type { FoundFlight } from '@vario/engine/logging/find-flights'
import type { Geoid } from '@vario/engine/geo/geoid'
import type { IgcHeader } from '@vario/formats/igc/header'
import type { LogRecord } from '@vario/engine/logging/flight-logger'
import { buildProfile } from '@vario/engine/analysis/profile'
import { finishJob } from '@vario/engine/job'
import { join } from 'node:path'
import { readLog } from '@vario/engine/book/log-contents'
import { scoreFlight } from '@vario/engine/scoring/solve'
import { scoredFlightKml } from '@vario/formats/kml/scored-flight'
import { existsSync, mkdirSync, writeFileSync } from 'node:fs'
import { igcBaseName, igcFixLine, igcHeading } from '@vario/formats/igc/write'

const igcOf = (
    records: LogRecord[],
    flightOfDay = 1,
    { pilot, glider } = { pilot: '', glider: '' },
): Buffer =>
    Buffer.from(
        igcHeading({
            firstT: records[0].t,
            flightOfDay,
            pilot,
            glider,
            appVersion: APP_VERSION,
            device: 'command line',
            isReplay: true,
        }) + records.map(igcFixLine).join(''),
    )

/** What the flight book would make of a log. Null if it has no valid fix. */
export const flightIn = (records: LogRecord[]): FoundFlight | null =>
    records.some(record => record.valid)
        ? finishJob(readLog(igcOf(records))).main
        : null

/** A log takes the day's first free number, so that nothing in the folder is overwritten. */
export const writeLog = (
    folder: string,
    records: LogRecord[],
    flight: FoundFlight | null,
    source: IgcHeader,
    geoid: Geoid,
): void => {
    mkdirSync(folder, { recursive: true })
    let flightOfDay = 1
    const name = (): string => igcBaseName(records[0].t, flightOfDay)
    const path = (extension: string): string => join(folder, name() + extension)
    while (existsSync(path('.igc')) || existsSync(path('.kml'))) flightOfDay++

    writeFileSync(path('.igc'), igcOf(records, flightOfDay, source))
    if (!flight) return
    const profile = finishJob(buildProfile(flight.track, geoid))
    const score = finishJob(scoreFlight(flight.track))
    writeFileSync(
        path('.kml'),
        finishJob(
            scoredFlightKml({ name: `${name()} (replay)`, profile }, score),
        ),
    )
}
