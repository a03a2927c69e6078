import type { FlightProfile } from '@vario/types/analysis'
import type { Job } from '@vario/engine/job'
import type { RoutePoint } from '@vario/types/score'
import XMLBuilder from 'fast-xml-builder'
import { CLIMB_BANDS, climbBand } from '@vario/utils/climb-colors'
import { eachIndex, indexAtTime } from '@vario/engine/analysis/series'

export interface KmlRoute {
    name: string
    /** In flight order. */
    points: readonly RoutePoint[]
    /** True for a triangle, whose points are all turnpoints. A path has a start and a finish. */
    closed: boolean
}

export interface KmlFlight {
    name: string
    description?: string
    profile: FlightProfile
    route: KmlRoute | null
    /** Of the last fix, if that is not the landing. */
    endName?: string
}

const ROUTE_COLOR = '#ffd600'
/** Formatting a fix is the slow part on a phone's engine. */
const FIXES_PER_STEP = 50

/**
 * The builder copies its text at each level, which for the megabytes of a long
 * flight would hold up the vario. So it gets this mark in place of the fixes,
 * which are numbers and times alone. Escaped text cannot hold the mark.
 */
const FIXES = '<fixes/>'
const builder = new XMLBuilder({
    ignoreAttributes: false,
    format: true,
    stopNodes: ['..MultiGeometry', '..gx:Track'],
})

/** XML has no way to write control characters or half a surrogate pair. */
const xmlText = (text: string): string =>
    text.replace(
        /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu,
        ' ',
    )

/** KML wants `aabbggrr`. */
const kmlColor = (hex: string): string =>
    `ff${hex.slice(5, 7)}${hex.slice(3, 5)}${hex.slice(1, 3)}`

const lineStyle = (id: string, color: string, width: number): object => ({
    '@_id': id,
    LineStyle: { color: kmlColor(color), width },
})

const bandName = (band: number): string => {
    const upTo = CLIMB_BANDS[band + 1]?.fromMs
    if (band === 0) return `Below ${upTo} m/s`
    const { fromMs } = CLIMB_BANDS[band]
    return upTo === undefined
        ? `Above ${fromMs} m/s`
        : `${fromMs} to ${upTo} m/s`
}

const tuple = (lat: number, lon: number, altM: number): string =>
    `${lon.toFixed(6)},${lat.toFixed(6)},${(altM || 0).toFixed(1)}`

/** The fixes as markup: the timed track, and the runs of each climb band. */
function* fixMarkup(
    { t, lat, lon, altM, varioMs }: FlightProfile,
    mode: string,
): Job<{ track: string[]; bands: string[][] }> {
    const bands = CLIMB_BANDS.map((): string[] => [])
    const times = [`<altitudeMode>${mode}</altitudeMode>\n`]
    const coords: string[] = []
    let band = -1
    let last = ''
    const endRun = (): void => {
        if (band >= 0) bands[band].push('</coordinates></LineString>\n')
    }
    const visit = (i: number): void => {
        const here = tuple(lat[i], lon[i], altM[i])
        const time = new Date(t[i]).toISOString().replace('.000', '')
        times.push(`<when>${time}</when>\n`)
        coords.push(`<gx:coord>${here.replace(/,/g, ' ')}</gx:coord>\n`)
        if (i > 0) {
            if (climbBand(varioMs[i]) !== band) {
                endRun()
                band = climbBand(varioMs[i])
                bands[band].push(
                    `<LineString><altitudeMode>${mode}</altitudeMode><coordinates>${last}`,
                )
            }
            bands[band].push(` ${here}`)
        }
        last = here
    }
    yield* eachIndex(t.length, visit, FIXES_PER_STEP)
    endRun()
    return {
        track: times.concat(coords),
        bands,
    }
}

const routeFolder = (
    profile: FlightProfile,
    { name, points, closed }: KmlRoute,
    altitudeMode: string,
): object => {
    const corners = points.map(({ lat, lon, t }) =>
        tuple(lat, lon, profile.altM[indexAtTime(profile.t, t)]),
    )
    const cornerName = (i: number): string => {
        if (closed) return `TP${i + 1}`
        return i === 0 ? 'Start' : i === points.length - 1 ? 'Finish' : `TP${i}`
    }
    const line = closed ? [...corners, corners[0]] : corners
    return {
        '@_id': 'scoring',
        name: 'Scoring',
        Placemark: [
            {
                '@_id': 'route',
                name: xmlText(name),
                styleUrl: '#route-line',
                LineString: { altitudeMode, coordinates: line.join(' ') },
            },
            ...corners.map((coordinates, i) => ({
                '@_id': `turnpoint-${i}`,
                name: cornerName(i),
                Point: { altitudeMode, coordinates },
            })),
        ],
    }
}

/** A flight for Google Earth and the globe, at heights above sea level. docs/methods/flight-book.md gives its layout. */
export function* writeKml(flight: KmlFlight): Job<string> {
    const { profile, route } = flight
    const { lat, lon, altM } = profile
    const hasFixes = lat.length > 0
    const altitudeMode = Number.isNaN(altM[0]) ? 'clampToGround' : 'absolute'
    const { track, bands } = yield* fixMarkup(profile, altitudeMode)
    const end = (id: string, name: string, i: number): object => ({
        '@_id': id,
        name,
        Point: { altitudeMode, coordinates: tuple(lat[i], lon[i], altM[i]) },
    })
    const placemarks = (): object[] => [
        {
            '@_id': 'flight',
            name: 'Flight',
            styleUrl: '#flight-line',
            'gx:Track': FIXES,
        },
        end('takeoff', 'Take-off', 0),
        end('landing', flight.endName ?? 'Landing', lat.length - 1),
    ]
    const folders: object[] = [
        {
            '@_id': 'climb',
            name: 'Track by climb',
            Placemark: bands.flatMap((runs, band) =>
                runs.length > 0
                    ? {
                          name: bandName(band),
                          styleUrl: `#climb-${band}`,
                          MultiGeometry: FIXES,
                      }
                    : [],
            ),
        },
    ]
    if (hasFixes && route && route.points.length > 1)
        folders.push(routeFolder(profile, route, altitudeMode))

    const frame: string = builder.build({
        '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
        kml: {
            '@_xmlns': 'http://www.opengis.net/kml/2.2',
            '@_xmlns:gx': 'http://www.google.com/kml/ext/2.2',
            Document: {
                name: xmlText(flight.name),
                // Google Earth reads a description as HTML, and a snippet as text.
                Snippet: flight.description && xmlText(flight.description),
                Style: [
                    ...CLIMB_BANDS.map(({ color }, band) =>
                        lineStyle(`climb-${band}`, color, 3),
                    ),
                    // The coloured track shows the line; this one is for the time slider.
                    lineStyle('flight-line', '#ffffff', 0),
                    lineStyle('route-line', ROUTE_COLOR, 2),
                ],
                Placemark: hasFixes ? placemarks() : [],
                Folder: folders,
            },
        },
    })
    const fillings = [
        ...(hasFixes ? [track] : []),
        ...bands.filter(runs => runs.length > 0),
    ]
    let kml = ''
    for (const [slot, part] of frame.split(FIXES).entries()) {
        kml += part
        const pieces = fillings[slot] ?? []
        yield* eachIndex(pieces.length, i => {
            kml += pieces[i]
        })
    }
    return kml
}
