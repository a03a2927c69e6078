import type { LatLon } from '@vario/types/geo'

export interface Place extends LatLon {
    /** Above sea level. */
    altM: number
}

export interface Fix extends Place {
    /** In epoch milliseconds. */
    t: number
    /** Of the stretch that ends here, as KML's `aabbggrr`. */
    color: number
}

export interface Mark extends Place {
    name: string
    /** Of its label, as `#rrggbb`; otherwise the theme's. */
    color?: string
    /** Its label gives way to any other. */
    isOptional?: boolean
    /** A town or a peak: its name is plain, and hides behind a ridge. */
    isBackground?: boolean
}

export interface GlobeFlight {
    fixes: Fix[]
    /** False for a log with no heights, whose places all lie at 0 m. */
    hasHeights: boolean
    route: Place[]
    routeColor: number
    marks: Mark[]
    /** Among several flights: the label that goes with the wing. */
    pilot?: Mark
}

const WHITE = 0xffffffff
const TURNPOINT = '#ffd600'

const all = (parent: Element | Document | null, tag: string): Element[] => [
    ...(parent?.getElementsByTagName(tag) ?? []),
]

const textOf = (parent: Element | null, tag: string): string =>
    parent?.getElementsByTagName(tag)[0]?.textContent ?? ''

const tuplesOf = (parent: Element | null): string[] =>
    textOf(parent, 'coordinates').match(/\S+/g) ?? []

const placeOf = (tuple: string): Place => {
    const [lon, lat, altM] = tuple.split(',').map(Number)
    return { lat, lon, altM }
}

/** Reads the KML that the app writes; docs/methods/flight-book.md gives its layout. */
export const readKml = (text: string): GlobeFlight => {
    const kml = new DOMParser().parseFromString(text, 'application/xml')
    if (all(kml, 'parsererror').length > 0)
        throw new Error('The flight’s KML is damaged.')
    const colorOf = (placemark: Element | null): number => {
        const style = kml.getElementById(textOf(placemark, 'styleUrl').slice(1))
        return parseInt(textOf(style, 'color'), 16) || WHITE
    }

    // The coloured runs carry no times, so they are matched to the timed track by place.
    const colors = new Map<string, number>()
    for (const band of all(kml.getElementById('climb'), 'Placemark')) {
        const color = colorOf(band)
        for (const run of all(band, 'LineString'))
            for (const tuple of tuplesOf(run).slice(1)) colors.set(tuple, color)
    }
    const track = kml.getElementById('flight')
    const times = all(track, 'when')
    const fixes = all(track, 'gx:coord').map(({ textContent }, i) => {
        const tuple = textContent.replace(/ /g, ',')
        const { lat, lon, altM } = placeOf(tuple)
        const t = Date.parse(times[i].textContent)
        return { lat, lon, altM, t, color: colors.get(tuple) ?? WHITE }
    })
    if (fixes.length < 2) throw new Error('The flight has no track.')

    const route = kml.getElementById('route')
    return {
        fixes,
        hasHeights: textOf(track, 'altitudeMode') === 'absolute',
        route: tuplesOf(route).map(placeOf),
        routeColor: colorOf(route),
        marks: all(kml, 'Placemark')
            .filter(placemark => placemark.querySelector(':scope > Point'))
            .map(placemark => ({
                ...placeOf(tuplesOf(placemark)[0]),
                name: textOf(placemark, 'name'),
                color: placemark.id.startsWith('turnpoint')
                    ? TURNPOINT
                    : undefined,
            })),
    }
}
