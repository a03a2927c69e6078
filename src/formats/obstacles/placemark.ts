import { addObstacle } from './collect'
import { kmlPoints } from '@vario/formats/data-file/kml-geometry'
import {
    BadRecord,
    type Findings,
    quoted,
} from '@vario/formats/data-file/findings'
import {
    type XmlElement,
    attribute,
    childText,
    descendants,
} from '@vario/formats/data-file/xml-element'

/** A placemark's data fields, by their names in lower case. */
export const placemarkFields = (placemark: XmlElement): Map<string, string> => {
    const fields = new Map<string, string>()
    for (const field of descendants(placemark, 'simpledata'))
        fields.set(
            attribute(field, 'name')?.toLowerCase() ?? '',
            field.text.trim(),
        )
    return fields
}

export const isObstacle = (fields: Map<string, string>): boolean =>
    fields.has('obstacletype') ||
    fields.has('maxheightagl') ||
    fields.has('topelevationamsl')

/** A placemark of the Swiss register: a point, or a cable's span with a point on it. Each line is an obstacle. */
export const readObstaclePlacemark = (
    placemark: XmlElement,
    fields: Map<string, string>,
    findings: Findings,
): void => {
    const id =
        fields.get('uuid') ||
        childText(placemark, 'name') ||
        attribute(placemark, 'id')
    const points = descendants(placemark, 'point').flatMap(kmlPoints)
    const lines = [
        ...descendants(placemark, 'linestring'),
        ...descendants(placemark, 'linearring'),
    ].map(kmlPoints)
    const parts = lines.length > 0 ? lines : points.map(point => [point])
    if (parts.length === 0)
        throw new BadRecord(`${quoted(id ?? '')} has no position`)

    for (const part of parts) {
        const obstacle = addObstacle(
            {
                line: placemark.line,
                id,
                at: (parts.length === 1 && points.length > 0
                    ? points[0]
                    : part[0]
                ).at,
                type: fields.get('obstacletype'),
                height: fields.get('maxheightagl'),
                top: fields.get('topelevationamsl'),
                span:
                    part.length > 1
                        ? part.map(({ at }) => [at.lat, at.lon])
                        : undefined,
            },
            findings,
        )
        // A span's altitudes are those of the cable itself, so its top is no lower.
        const highestM = part.reduce(
            (most, { altitude }) => Math.max(most, Number(altitude) || 0),
            0,
        )
        if (
            obstacle.span &&
            highestM > (obstacle.topMslM ?? 0) &&
            Number.isFinite(highestM)
        )
            obstacle.topMslM = highestM
    }
}
