import { WaypointCollector } from './collect'
import { kindOfSymbol } from './kinds'
import { kmlPoints } from '@vario/formats/data-file/kml-geometry'
import {
    BadRecord,
    type Findings,
    quoted,
} from '@vario/formats/data-file/findings'
import {
    type XmlRecords,
    childText,
    descendants,
} from '@vario/formats/data-file/xml-element'
import {
    isObstacle,
    placemarkFields,
    readObstaclePlacemark,
} from '@vario/formats/obstacles/placemark'

/** A KML file is an obstacle file if any placemark has an obstacle's fields; otherwise its points are waypoints. */
export const kmlRecords = (findings: Findings): XmlRecords => {
    const collector = new WaypointCollector(findings)
    return {
        names: ['placemark'],
        read: placemark => {
            const fields = placemarkFields(placemark)
            if (findings.kind !== 'obstacles' && isObstacle(fields)) {
                findings.kind = 'obstacles'
                for (const { name } of findings.waypoints.splice(0))
                    findings.note(
                        placemark.line,
                        `Left out: ${quoted(name)}, above this line, is not an obstacle`,
                    )
            }
            if (findings.kind === 'obstacles')
                return readObstaclePlacemark(placemark, fields, findings)

            findings.kind = 'waypoints'
            const name = childText(placemark, 'name')
            const points = descendants(placemark, 'point').flatMap(kmlPoints)
            if (points.length === 0)
                throw new BadRecord(`${quoted(name)} is not a point`)
            const description = childText(placemark, 'description')
            for (const { at, altitude } of points) {
                // A description in HTML is a page, not a label.
                collector.add({
                    line: placemark.line,
                    name,
                    at,
                    elevation: altitude,
                    description: /<\w/.test(description) ? '' : description,
                    kind: kindOfSymbol(childText(placemark, 'styleurl')),
                })
            }
        },
    }
}
