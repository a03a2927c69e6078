import { AirspaceWatch } from '@vario/engine/airspace/watch'
import { DeskFlight } from '@vario/engine/replay/desk-flight'
import { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { GroundSource } from '@vario/types/geo'
import type { LogRecord } from '@vario/engine/logging/flight-logger'
import { ObstacleWatch } from '@vario/engine/obstacles/watch'
import { addCoarseLayer } from '../../terrain/coarse'
import { boundsOf } from '@vario/engine/geo/bounds'
import { doubtText } from '@vario/utils/aero-text'
import { finishJob } from '@vario/engine/job'
import { indexAirspaces } from '@vario/engine/airspace/airspace-index'
import { indexObstacles } from '@vario/engine/obstacles/obstacle-index'
import { join } from 'node:path'
import { loadGeoid } from '@vario/engine/geo/geoid'
import { loadTerrainFolder } from '../../terrain/folder'
import { messageOf } from '@vario/utils/errors'
import { mkdirSync } from 'node:fs'
import { openInputFile } from '../input-file'
import { readDataFile } from '@vario/formats/data-file/read'
import { readWithinLimit } from '@vario/formats/limits'
import { trackFeed } from '@vario/engine/replay/track-feed'
import type { FlightState, Track } from '@vario/types/flight'
import { type IgcFile, readIgc } from '@vario/formats/igc/read'
import { flightIn, writeLog } from '../replay-logs'

interface Options {
    out: string
    airspace?: string
    obstacles?: string
    terrain?: string
}

type Event = { event: string } & Record<string, unknown>
/** Gives the events of one second. */
type Watcher = (state: FlightState) => Event[]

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
): Promise<GroundSource> => {
    const box = boundsOf(
        Array.from(lat, (north, i) => ({ lat: north, lon: lon[i] })).filter(
            (_, i) => valid[i],
        ),
    )
    if (!box) return { groundAt: () => null }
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

const readData = async (path: string): ReturnType<typeof readDataFile> => {
    const data = await readDataFile(await openInputFile(path))
    for (const { line, message } of data.problems)
        console.error(`warning: ${path}, line ${line}: ${message}`)
    return data
}

const airspaceWatcher = async (
    path: string,
    ground: GroundSource,
): Promise<Watcher> => {
    const data = await readData(path)
    if (data.kind !== 'airspace')
        throw new Error(`${path}: not an airspace file`)
    const watch = new AirspaceWatch(
        ground,
        finishJob(indexAirspaces(data.airspaces)),
    )
    return state =>
        watch
            .update(state)
            .filter(alert => alert.rises)
            .map(({ airspace, level, doubt }) => ({
                event: 'airspace',
                name: airspace.name,
                level,
                approximate: doubt !== null,
                ...(doubt && { why: doubtText(doubt) }),
            }))
}

const obstacleWatcher = async (
    path: string,
    ground: GroundSource,
): Promise<Watcher> => {
    const data = await readData(path)
    if (data.kind !== 'obstacles')
        throw new Error(`${path}: not an obstacle file`)
    const watch = new ObstacleWatch(
        ground,
        finishJob(indexObstacles(data.obstacles)),
    )
    return state =>
        watch
            .update(state)
            .filter(alert => alert.began)
            .map(({ obstacle, approximate }) => ({
                event: 'obstacle',
                id: obstacle.id,
                approximate,
            }))
}

/** Reports the wind whenever it changes by as much as the flight screen would show. */
const windWatcher = (): Watcher => {
    let last = ''
    return ({ wind }) => {
        if (!wind) return []
        const shown = `${Math.round(wind.dirDeg)} ${Math.round(wind.speedKmh)} ${wind.quality}`
        if (shown === last) return []
        last = shown
        const dirDeg = (Math.round(wind.dirDeg * 10) % 3600) / 10
        return [
            {
                event: 'wind',
                dirDeg,
                speedKmh: Math.round(wind.speedKmh * 10) / 10,
                quality: wind.quality,
            },
        ]
    }
}

export const replay = async (path: string, options: Options): Promise<void> => {
    const { track, header } = await readFlight(path)
    const geoid = await loadGeoid()
    const ground = await groundUnder(track, options.terrain)
    const watchers = [windWatcher()]
    if (options.airspace)
        watchers.push(await airspaceWatcher(options.airspace, ground))
    if (options.obstacles)
        watchers.push(await obstacleWatcher(options.obstacles, ground))
    mkdirSync(options.out, { recursive: true })

    const events: (Event & { t: number })[] = []
    const desk = new DeskFlight(geoid, ground)
    const landed = new Set<LogRecord[] | undefined>()
    desk.logger.on('landing', () => landed.add(desk.logs.at(-1)))
    desk.computer.on('second', state => {
        const { t } = state
        if (t !== null)
            for (const watcher of watchers)
                events.push(...watcher(state).map(event => ({ t, ...event })))
    })
    desk.fly(trackFeed(track, geoid))

    const logs = desk.logs.map(records => ({
        records,
        flight: flightIn(records),
    }))
    const hasFlight = logs.some(({ flight }) => flight?.looksLikeRide === false)
    for (const { records, flight } of logs) {
        const isApart = hasFlight && flight?.looksLikeRide !== false
        const folder = isApart ? join(options.out, 'rides') : options.out
        writeLog(folder, records, flight, header, geoid)
        if (isApart || !flight) continue
        const { t } = flight.track
        events.push({ t: t[0], event: 'takeoff' })
        const endT = t[t.length - 1]
        // A ride home may last to the end of the file.
        const goesOn = records.some(
            each => each.valid && each.t > endT + 10_000,
        )
        if (landed.has(records) || goesOn)
            events.push({ t: endT, event: 'landing' })
    }
    if (desk.logs.length === 0)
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
