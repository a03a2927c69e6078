import type { Findings } from '@vario/formats/data-file/findings'
import type { Waypoint } from '@vario/types/aero'
import { decimalPosition } from '@vario/formats/data-file/values'
import { kindOfSymbol } from './kinds'
import { WaypointCollector, type WaypointRecord } from './collect'
import {
    type XmlElement,
    type XmlRecords,
    attribute,
    childText,
    descendants,
} from '@vario/formats/data-file/xml-element'

const recordOf = (point: XmlElement): WaypointRecord => ({
    line: point.line,
    name: childText(point, 'name'),
    at: decimalPosition(attribute(point, 'lat'), attribute(point, 'lon')),
    elevation: childText(point, 'ele'),
    description: childText(point, 'desc') || childText(point, 'cmt'),
    kind: kindOfSymbol(
        `${childText(point, 'type')} ${childText(point, 'sym')}`,
    ),
})

export const gpxRecords = (findings: Findings): XmlRecords => {
    findings.kind = 'waypoints'
    const collector = new WaypointCollector(findings)
    return {
        names: ['wpt', 'rte'],
        read: element => {
            if (element.name === 'wpt')
                return void collector.add(recordOf(element))
            const points: Waypoint[] = []
            for (const point of descendants(element, 'rtept'))
                findings.attempt(point.line, () =>
                    points.push(collector.addOnce(recordOf(point))),
                )
            collector.addRoute(childText(element, 'name'), points)
        },
    }
}
