import { FAI_LEG_SHARE } from './rules'
import type { LatLon } from '@vario/types/geo'
import type { Prospect } from '@vario/types/score'
import {
    EARTH_RADIUS_M,
    RAD,
    bearingDeg,
    distanceM,
    travel,
} from '@vario/engine/geo/sphere'

const POINTS_PER_EDGE = 16
const LONGEST_SHARE = 1 - 2 * FAI_LEG_SHARE

/** The angle between sides `a` and `b` of a spherical triangle, by the half-angle rule, which holds for small ones too. */
const angleDeg = (aM: number, bM: number, oppositeM: number): number => {
    const sine = (metres: number): number => Math.sin(metres / EARTH_RADIUS_M)
    const halfM = (aM + bM + oppositeM) / 2
    const square = (sine(halfM - aM) * sine(halfM - bM)) / (sine(aM) * sine(bM))
    return (2 * Math.asin(Math.sqrt(square))) / RAD
}

/** The outlines, either side of a leg, in which a third turnpoint makes an FAI triangle with it. */
export const faiSectors = (from: LatLon, to: LatLon): LatLon[][] => {
    const legM = distanceM(from, to)
    const course = bearingDeg(from, to)
    // Along each of a sector's three edges, one leg has the least share while the other two trade theirs.
    const outline = [0, 1, 2].flatMap(edge =>
        Array.from({ length: POINTS_PER_EDGE }, (_, step) => {
            const traded =
                ((LONGEST_SHARE - FAI_LEG_SHARE) * step) / POINTS_PER_EDGE
            const shares = [
                LONGEST_SHARE - traded,
                FAI_LEG_SHARE + traded,
                FAI_LEG_SHARE,
            ]
            const [base, out, back] = shares.map(
                (_share, leg) => shares[(leg + 3 - edge) % 3],
            )
            const outM = (legM * out) / base
            return { outM, offDeg: angleDeg(legM, outM, (legM * back) / base) }
        }),
    )
    return [-1, 1].map(side =>
        outline.map(({ outM, offDeg }) =>
            travel(from, course + side * offDeg, outM),
        ),
    )
}

/** The leg that the next turnpoint builds on: the first of an FAI triangle, else the longest. */
export const sectorLeg = ({
    turnpoints: [a, b, c],
    isFai,
}: Prospect): [LatLon, LatLon] => {
    const legs: [LatLon, LatLon][] = isFai
        ? [[a, b]]
        : [
              [a, b],
              [b, c],
              [a, c],
          ]
    return legs.reduce((longest, leg) =>
        distanceM(...leg) > distanceM(...longest) ? leg : longest,
    )
}
