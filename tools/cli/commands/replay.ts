import { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { Flight } from '@vario/types/book'
import type { Runtime } from '@vario/services/data/runtime'
import type { Track } from '@vario/types/flight'
import { addCoarseLayer } from '../../terrain/coarse'
import { boundsOf } from '@vario/engine/geo/bounds'
import { doubtText } from '@vario/utils/alert-words'
import { finishJob } from '@vario/engine/job'
import { join } from 'node:path'
import { listFlights } from '@vario/services/data/logbook/flights'
import { loadTerrainFolder } from '../../terrain/folder'
import { messageOf } from '@vario/utils/errors'
import { mkdirSync } from 'node:fs'
import { openInputFile } from '../input-file'
import { readDataFile } from '@vario/formats/data-file/read'
import { readWithinLimit } from '@vario/formats/limits'
import { trackFeed } from '@vario/engine/replay/track-feed'
import { writeFlight } from '../replay-logs'
import { Desk, UNSEEN } from '../../desk/desk'
import { type IgcFile, readIgc } from '@vario/formats/igc/read'

interface Options {
    out: string
    airspace?: string
    obstacles?: string
    terrain?: string
}

type Event = { event: string } & Record<string, unknown>
type Note = (events: Event[]) => void

/** Beyond the reach of any alert. */
const TERRAIN_MARGIN_DEG = 0.05

const readFlight = async (path: string): Promise<IgcFile> => {
    const bytes = await readWithinLimit(
        await openInputFile(path),
        'an IGC file',
    )
    try {
        return finishJob(readIgc(bytes))
    } catch (error) {
        throw new Error(`${path}: ${messageOf(error)}`)
    }
}

const groundUnder = async (
    { lat, lon, valid }: Track,
    folder?: string,
): Promise<ElevationStore> => {
    const box = boundsOf(
        Array.from(lat, (north, i) => ({ lat: north, lon: lon[i] })).filter(
            (_, i) => valid[i],
        ),
    )
    if (!box) return new ElevationStore()
    const bounds = {
        south: box.south - TERRAIN_MARGIN_DEG,
        north: box.north + TERRAIN_MARGIN_DEG,
        west: box.west - TERRAIN_MARGIN_DEG,
        east: box.east + TERRAIN_MARGIN_DEG,
    }
    const store = folder
        ? await loadTerrainFolder(folder, bounds)
        : new ElevationStore()
    await addCoarseLayer(store, bounds)
    return store
}

const loadData = async (
    { library }: Runtime,
    kind: 'airspace' | 'obstacles',
    path?: string,
): Promise<void> => {
    if (!path) return
    const data = await readDataFile(await openInputFile(path))
    for (const { line, message } of data.problems)
        console.error(`warning: ${path}, line ${line}: ${message}`)
    if (data.kind !== kind)
        throw new Error(
            `${path}: not an ${kind === 'airspace' ? kind : 'obstacle'} file`,
        )
    await library.publish(kind, [data])
}

const noteAlerts = (runtime: Runtime, note: Note): void => {
    runtime.airspaceAlerts.alerts.watch(alerts =>
        note(
            alerts
                .filter(alert => alert.rises)
                .map(({ airspace, level, doubt }) => ({
                    event: 'airspace',
                    name: airspace.name,
                    level,
                    approximate: doubt !== null,
                    ...(doubt && { why: doubtText(doubt) }),
                })),
        ),
    )
    runtime.obstacleAlerts.alerts.watch(alerts =>
        note(
            alerts
                .filter(alert => alert.began)
                .map(({ obstacle, approximate }) => ({
                    event: 'obstacle',
                    id: obstacle.id,
                    approximate,
                })),
        ),
    )
}

/** Reports the wind whenever it changes by as much as the flight screen would show. */
const noteWind = ({ status }: Runtime, note: Note): void => {
    let last = ''
    status.state.watch(({ wind }) => {
        if (!wind) return
        const shown = `${Math.round(wind.dirDeg)} ${Math.round(wind.speedKmh)} ${wind.quality}`
        if (shown === last) return
        last = shown
        note([
            {
                event: 'wind',
                dirDeg: (Math.round(wind.dirDeg * 10) % 3600) / 10,
                speedKmh: Math.round(wind.speedKmh * 10) / 10,
                quality: wind.quality,
            },
        ])
    })
}

export const replay = async (path: string, options: Options): Promise<void> => {
    const { track, header } = await readFlight(path)
    const desk = new Desk(
        { ground: await groundUnder(track, options.terrain) },
        { visibility: UNSEEN },
    )
    const runtime = await desk.start()
    const { book, logging, status } = runtime
    await loadData(runtime, 'airspace', options.airspace)
    await loadData(runtime, 'obstacles', options.obstacles)
    await runtime.settings.pilot.set({
        name: header.pilot,
        glider: header.glider,
    })
    mkdirSync(options.out, { recursive: true })

    const events: (Event & { t: number })[] = []
    let lastFixT = -Infinity
    const note: Note = found => {
        const { t } = status.state.get()
        if (t !== null) events.push(...found.map(event => ({ t, ...event })))
    }
    status.state.watch(({ t, position }) => {
        if (position && t !== null) lastFixT = t
    })
    noteWind(runtime, note)
    noteAlerts(runtime, note)
    const landed = new Set<string | null>()
    logging.logger.on('landing', () => landed.add(logging.recorder.openId))
    await desk.replay(trackFeed(track, await runtime.loadGeoid()))

    const flights = (await listFlights(book)).reverse()
    const isFlight = ({ takeoff, isRide }: Flight): boolean =>
        takeoff !== null && !isRide
    for (const flight of flights) {
        const isApart = !isFlight(flight) && flights.some(isFlight)
        await writeFlight(
            book,
            flight,
            isApart ? join(options.out, 'rides') : options.out,
        )
        if (isApart || !flight.endedAt) continue
        events.push({ t: Date.parse(flight.startedAt), event: 'takeoff' })
        const endT = Date.parse(flight.endedAt)
        // A ride home may last to the end of the file.
        if (landed.has(flight.id) || lastFixT > endT + 10_000)
            events.push({ t: endT, event: 'landing' })
    }
    if (flights.length === 0)
        console.error(`warning: ${path} never takes off, so no log was written`)
    events.sort((a, b) => a.t - b.t)
    process.stdout.write(
        events
            .map(
                event =>
                    `${JSON.stringify({ ...event, t: new Date(event.t).toISOString() })}\n`,
            )
            .join(''),
    )
}
