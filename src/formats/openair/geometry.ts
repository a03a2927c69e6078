import type { LatLon } from '@vario/types/geo'
import type { Vertex } from '@vario/types/aero'
import { BadRecord, quoted } from '@vario/formats/data-file/findings'
import {
    RAD,
    bearingDeg,
    distanceM,
    travel,
    wrap360,
} from '@vario/engine/geo/sphere'
import {
    decimal,
    degrees,
    packedDegrees,
    position,
} from '@vario/formats/data-file/values'

const METRES_PER_NM = 1852
/** The largest published arcs, around oceanic control areas, have a few hundred miles. */
const MAX_LENGTH_NM = 1000
/** How far a chord may cut into its arc: well within GNSS error. */
const CHORD_ERROR_M = 2
const MIN_STEP_DEG = 1
const MAX_STEP_DEG = 15
/** Some files close a circle with an end one second of arc farther out than its start. */
const SAME_BEARING_DEG = 0.005

/** OpenAir has colons; a line copied from an AIP has signs or spaces. */
const PART = `(?:(?: ?[:°º'’′] ?| )(\\d{1,3}(?:[.,]\\d*)?))?`
const ANGLE = `(\\d{1,7}(?:\\.\\d*)?)${PART}${PART}[°º'’′"”″]{0,2}\\s*`
const COORDINATE = new RegExp(
    `^[\\s,;]*${ANGLE}([NS])[\\s,;]*${ANGLE}([EW])`,
    'i',
)

const part = (text: string | undefined): number =>
    text ? +text || Number(text.replace(',', '.')) : 0

const angle = (match: RegExpExecArray, at: number): number =>
    match[at + 1] === undefined
        ? packedDegrees(match[at + 3], match[at])
        : degrees(
              match[at + 3],
              +match[at],
              part(match[at + 1]),
              part(match[at + 2]),
          )

/** The coordinate that `text` begins with. `odd` marks minutes or seconds of three digits, which may be a slip. */
export const readCoordinate = (
    text: string,
): { at: LatLon; rest: string; odd: boolean } => {
    const match = COORDINATE.exec(text)
    if (!match) throw new BadRecord(`${quoted(text)} is not a coordinate`)
    return {
        at: position(angle(match, 1), angle(match, 5)),
        rest: text.slice(match[0].length),
        odd: /:\d\d\d/.test(match[0]),
    }
}

/** A radius or width in nautical miles, as metres. */
export const readMiles = (text: string, what: string): number => {
    const miles = decimal(text.replace(/NM$/i, ''), what)
    if (!(miles > 0 && miles <= MAX_LENGTH_NM))
        throw new BadRecord(
            `the ${what} ${quoted(text)} is not between 0 and ${MAX_LENGTH_NM} NM`,
        )
    return miles * METRES_PER_NM
}

/** To a tenth of a metre, which halves the stored size. */
export const vertexAt = ({ lat, lon }: LatLon): Vertex => [
    Math.round(lat * 1e6) / 1e6,
    Math.round(lon * 1e6) / 1e6,
]

/** An arc with both its ends. Equal bearings make a full circle. The radius goes over from `fromM` to `toM`. */
export const arc = (
    centre: LatLon,
    clockwise: boolean,
    fromDeg: number,
    toDeg: number,
    fromM: number,
    toM = fromM,
): Vertex[] => {
    const turn = wrap360(clockwise ? toDeg - fromDeg : fromDeg - toDeg)
    const sweep = turn < SAME_BEARING_DEG ? 360 : turn
    const fineDeg = Math.sqrt((8 * CHORD_ERROR_M) / Math.max(fromM, toM)) / RAD
    const steps = Math.ceil(
        sweep / Math.min(MAX_STEP_DEG, Math.max(MIN_STEP_DEG, fineDeg)),
    )
    const vertices: Vertex[] = []
    for (let step = 0; step <= steps; step++) {
        const share = step / steps
        vertices.push(
            vertexAt(
                travel(
                    centre,
                    fromDeg + (clockwise ? sweep : -sweep) * share,
                    fromM + (toM - fromM) * share,
                ),
            ),
        )
    }
    return vertices
}

/** Published ends are seldom at quite the same distance from the centre; the arc meets both. */
export const arcBetween = (
    centre: LatLon,
    clockwise: boolean,
    from: LatLon,
    to: LatLon,
): Vertex[] =>
    arc(
        centre,
        clockwise,
        bearingDeg(centre, from),
        bearingDeg(centre, to),
        distanceM(centre, from),
        distanceM(centre, to),
    )

/** One leg of an airway, with round ends, so that legs join without a gap. */
export const corridor = (from: LatLon, to: LatLon, widthM: number): Vertex[] =>
    [
        [from, to],
        [to, from],
    ].flatMap(([end, other]) => {
        const towards = bearingDeg(end, other)
        return arc(end, true, towards + 90, towards + 270, widthM / 2)
    })
