import type { LatLon } from '@vario/types/geo'
import { decimalPosition } from './values'
import { BadRecord, quoted } from './findings'
import { type XmlElement, childText } from './xml-element'

export interface KmlPoint {
    at: LatLon
    /** As written; empty where the file gives none, or one that is not above sea level. */
    altitude: string
}

/** The points of a Point, LineString or LinearRing. */
export const kmlPoints = (geometry: XmlElement): KmlPoint[] => {
    const relative = /^relative/i.test(childText(geometry, 'altitudemode'))
    const tuples = childText(geometry, 'coordinates')
        .replace(/\s+/g, ' ')
        .replace(/ ?, ?/g, ',')
        .split(' ')
    return tuples.map(tuple => {
        const [lon, lat, altitude = '', ...more] = tuple.split(',')
        if (more.length > 0)
            throw new BadRecord(
                `${quoted(tuple)} is not longitude,latitude,altitude`,
            )
        // Google Earth writes 0 for a point on the ground.
        return {
            at: decimalPosition(lat, lon),
            altitude: relative || Number(altitude) === 0 ? '' : altitude,
        }
    })
}
