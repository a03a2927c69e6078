import type { LatLon } from '@vario/types/geo'
import {
    BadRecord,
    type Findings,
    quoted,
} from '@vario/formats/data-file/findings'
import type { Obstacle, Vertex } from '@vario/types/aero'
import { heightM, orUnknown } from '@vario/formats/data-file/values'

/** What an obstacle of unknown height counts as: above nearly every mast, and most cables. */
const ASSUMED_HEIGHT_M = 150

export interface ObstacleRecord {
    line: number
    id: string | undefined
    at: LatLon
    type: string | undefined
    /** As written. */
    height: string | undefined
    top: string | undefined
    commaDecimals?: boolean
    span?: Vertex[]
}

/** A slice of a string can keep the whole piece of the file alive, and with it hundreds of megabytes. */
const detached = (text: string): string => JSON.parse(JSON.stringify(text))

export const addObstacle = (
    record: ObstacleRecord,
    findings: Findings,
): Obstacle => {
    const id = detached(record.id || `o${findings.obstacles.length + 1}`)
    const read = (
        text: string | undefined,
        aboveGround: boolean,
    ): number | null =>
        orUnknown(
            () => {
                const metres = heightM(text, record.commaDecimals)
                if (aboveGround && metres !== null && metres < 0)
                    throw new BadRecord(`the height ${metres} is negative`)
                return metres
            },
            cause =>
                findings.note(
                    record.line,
                    `${quoted(id)} is loaded without its ${aboveGround ? 'height' : 'top'}: ${cause}`,
                ),
        )
    // Registers write 0 where nobody measured, which must not leave an obstacle with no top at all.
    const topMslM = read(record.top, false) || null
    const written = read(record.height, true)
    const heightAglM = written === 0 && topMslM === null ? null : written
    const obstacle: Obstacle = {
        id,
        lat: record.at.lat,
        lon: record.at.lon,
        heightAglM: heightAglM ?? ASSUMED_HEIGHT_M,
        type: detached(record.type || 'obstacle'),
        topMslM,
    }
    if (heightAglM === null) obstacle.heightAssumed = true
    if (record.span) obstacle.span = record.span
    findings.obstacles.push(obstacle)
    return obstacle
}
