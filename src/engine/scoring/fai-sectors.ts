import { FAI_LEG_SHARE } from './rules'
import type { LatLon } from '@vario/types/geo'
import type { Prospect } from '@vario/types/score'
import {
    EARTH_RADIUS_M,
    RAD,
    bearingDeg,
    distanceM,
    travel,
    wrap180,
} from '@vario/engine/geo/sphere'

const POINTS_PER_EDGE = 16
/** Halvings that place a point between two of an outline's: to a metre in a sector of 30 km. */
const HALVINGS = 10
/** A pilot who turns a little short of the shown point is still in the sector: by this share of the perimeter, and these metres. */
const MARGIN_SHARE = 0.002
const MARGIN_M = 5

/** The angle between sides `a` and `b` of a spherical triangle, by the half-angle rule, which holds for small ones too. */
const angleDeg = (aM: number, bM: number, oppositeM: number): number => {
    const sine = (metres: number): number => Math.sin(metres / EARTH_RADIUS_M)
    const halfM = (aM + bM + oppositeM) / 2
    const square = (sine(halfM - aM) * sine(halfM - bM)) / (sine(aM) * sine(bM))
    return (2 * Math.asin(Math.sqrt(square))) / RAD
}

/** A third turnpoint, as seen from the start of the leg. */
interface Corner {
    outM: number
    offDeg: number
    perimeterM: number
}

/**
 * The point `around` a sector's outline, whose three edges each take 1. Along
 * an edge, one leg has the least share while the other two trade theirs.
 */
const cornerAt = (legM: number, around: number, least: number): Corner => {
    const edge = Math.floor(around)
    const traded = (1 - 3 * least) * (around - edge)
    const shares = [1 - 2 * least - traded, least + traded, least]
    const perimeterM = legM / shares[(6 - edge) % 3]
    const outM = perimeterM * shares[(7 - edge) % 3]
    const offDeg = angleDeg(legM, outM, perimeterM - legM - outM)
    return { outM, offDeg, perimeterM }
}

const OUTLINE = Array.from(
    { length: 3 * POINTS_PER_EDGE },
    (_, step) => step / POINTS_PER_EDGE,
)

/** The outline, to the left (-1) or right (1) of a leg, in which a third turnpoint makes an FAI triangle with it. */
export const faiSector = (from: LatLon, to: LatLon, side: number): LatLon[] => {
    const legM = distanceM(from, to)
    const course = bearingDeg(from, to)
    return OUTLINE.map(around => {
        const { outM, offDeg } = cornerAt(legM, around, FAI_LEG_SHARE)
        return travel(from, course + side * offDeg, outM)
    })
}

export const faiSectors = (from: LatLon, to: LatLon): LatLon[][] =>
    [-1, 1].map(side => faiSector(from, to, side))

export interface SectorEntry {
    at: LatLon
    awayM: number
    perimeterM: number
}

/** The nearest point just inside a leg's sectors, of those that give a perimeter over `leastM`. */
export const sectorEntry = (
    [from, to]: readonly [LatLon, LatLon],
    pilot: LatLon,
    leastM: number,
): SectorEntry | null => {
    const legM = distanceM(from, to)
    if (legM <= FAI_LEG_SHARE * leastM) return null
    const least = FAI_LEG_SHARE + MARGIN_SHARE + MARGIN_M / legM
    const course = bearingDeg(from, to)
    const pilotM = distanceM(from, pilot)
    const pilotDeg = wrap180(bearingDeg(from, pilot) - course)

    let nearest = { around: 0, square: Infinity }
    const consider = (around: number): void => {
        const { outM, offDeg, perimeterM } = cornerAt(legM, around, least)
        const lean = Math.cos((offDeg - Math.abs(pilotDeg)) * RAD)
        const square = outM * (outM - 2 * pilotM * lean)
        if (perimeterM > leastM && square < nearest.square)
            nearest = { around, square }
    }
    OUTLINE.forEach(consider)
    if (nearest.square === Infinity) return null
    for (let halving = 1; halving <= HALVINGS; halving++) {
        const { around } = nearest
        const step = 1 / (POINTS_PER_EDGE * 2 ** halving)
        consider(around - step)
        consider(around + step)
    }
    const { outM, offDeg, perimeterM } = cornerAt(legM, nearest.around, least)
    const at = travel(from, course + (pilotDeg < 0 ? -offDeg : offDeg), outM)
    return { at, awayM: distanceM(pilot, at), perimeterM }
}

/** A triangle's legs, each in flight order. */
export const legsOf = <Point>([a, b, c]: readonly [Point, Point, Point]): [
    Point,
    Point,
][] => [
    [a, b],
    [b, c],
    [a, c],
]

/** The leg that the next turnpoint builds on: the one guided to, the first of an FAI triangle, or else the longest. */
export const sectorLeg = ({
    turnpoints,
    isFai,
    faiTurn,
}: Prospect): [LatLon, LatLon] =>
    faiTurn?.leg ??
    legsOf(turnpoints).reduce((longest, leg) =>
        !isFai && distanceM(...leg) > distanceM(...longest) ? leg : longest,
    )
