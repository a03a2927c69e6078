import type { Waypoint } from '@vario/types/aero'
import { decodeText } from '@vario/formats/text'
import { fromBase64 } from '@exodus/bytes/base64.js'
import { inflateWhole } from '@vario/formats/zip/inflate'
import { messageOf } from '@vario/utils/errors'
import polyline from '@mapbox/polyline'
import { position } from '@vario/formats/data-file/values'
import { z } from 'zod'
import {
    BadRecord,
    type Findings,
    type TextReader,
} from '@vario/formats/data-file/findings'
import { type Job, finishJob } from '@vario/engine/job'
import { WaypointCollector, withRadius } from './collect'

/** A task is a few kilobytes, and is parsed in one step. */
const MAX_LENGTH = 1_000_000

const point = z.object({
    name: z.string().nullish(),
    description: z.string().nullish(),
    lat: z.number(),
    lon: z.number(),
    altSmoothed: z.number().nullish(),
    radius: z.number().nullish(),
    type: z.unknown().optional(),
})
/** The short form, of routes and QR codes. `z` is longitude, latitude, elevation and any radius, coded as a polyline's numbers are. */
const shortPoint = z
    .object({
        n: z.string().nullish(),
        d: z.string().nullish(),
        z: z.string().regex(/^([_-~]{0,6}[?-^]){3,4}$/),
    })
    .transform(({ n, d, z: numbers }) => {
        // The decoder wants pairs, and adds each to the one before. "?" is a 0.
        const [[lon, lat], [lonPlusElevation, latPlusRadius]] = polyline.decode(
            `${numbers}?`,
            0,
        )
        return {
            name: n,
            description: d,
            lat: lat / 1e5,
            lon: lon / 1e5,
            altSmoothed: lonPlusElevation - lon,
            radius: latPlusRadius - lat,
            type: undefined,
        }
    })
const turnpoint = z.union([
    point,
    shortPoint,
    point
        .pick({ radius: true, type: true })
        .extend({ waypoint: point })
        .transform(({ waypoint, ...cylinder }) => ({
            ...waypoint,
            ...cylinder,
        })),
])
const task = z.union([
    z
        .object({ turnpoints: z.array(z.unknown()) })
        .transform(({ turnpoints }) => turnpoints),
    z
        .object({ points: z.array(z.unknown()) })
        .transform(({ points }) => points),
    z.object({ t: z.array(z.unknown()) }).transform(({ t }) => t),
])

/** A QR code may hold the task packed with zlib, in base64. */
const unpacked = (text: string): string => {
    const base64 = /^\s*XCTSKZ:([^]*)/.exec(text)?.[1].replace(/\s/g, '')
    if (base64 === undefined) return text.replace(/^\s*XCTSK:/, '')
    try {
        return decodeText(
            finishJob(inflateWhole('zlib', fromBase64(base64), MAX_LENGTH)),
        )
    } catch {
        throw new Error('its packed task is damaged or cut short')
    }
}

const entriesOf = (text: string): unknown[] => {
    let json: unknown
    try {
        json = JSON.parse(text)
    } catch (error) {
        throw new Error(`its JSON is damaged (${messageOf(error)})`)
    }
    const { data } = task.safeParse(json)
    if (data) return data
    throw new Error('it is JSON, but not an XCTrack task')
}

/** An XCTrack task, or burnair's list of points: its waypoints, and the route through them. */
export const taskReader = (findings: Findings): TextReader => {
    findings.kind = 'waypoints'
    let text = ''
    return {
        *write(piece): Job<void> {
            text += piece
            if (text.length > MAX_LENGTH)
                throw new Error(
                    'it is JSON of more than 1 MB, which is no XCTrack task',
                )
            yield
        },
        end: () => {
            const collector = new WaypointCollector(findings)
            const points: Waypoint[] = []
            entriesOf(unpacked(text)).forEach((entry, index) =>
                findings.attempt(1, () => {
                    const { data } = turnpoint.safeParse(entry)
                    if (!data)
                        throw new BadRecord(
                            `turnpoint ${index + 1} has no position`,
                        )
                    const waypoint = collector.addOnce({
                        line: 1,
                        name: data.name ?? '',
                        at: position(data.lat, data.lon),
                        // Planners write 0 where they know no elevation.
                        elevation: String(data.altSmoothed || ''),
                        description: data.description ?? '',
                        kind: data.type === 'TAKEOFF' ? 'launch' : undefined,
                    })
                    points.push(withRadius(waypoint, data.radius))
                }),
            )
            collector.addRoute(undefined, points)
        },
    }
}
