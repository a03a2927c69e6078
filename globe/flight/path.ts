import { indexAtTime } from '@vario/engine/analysis/series'
import type { Fix, Place } from './read-kml'
import { distanceM, wrap180 } from '@vario/engine/geo/sphere'
import { eastOf, northOf } from '@vario/engine/geo/local-plane'

/** IGC positions come in steps of about this size, so nothing real is lost. */
const TOLERANCE_M = 2
const LONGEST_SKIP = 15

const between = (from: Fix, to: Fix, t: number): Place => {
    const share = Math.min(1, Math.max(0, (t - from.t) / (to.t - from.t)))
    return {
        lat: from.lat + (to.lat - from.lat) * share,
        lon: wrap180(from.lon + wrap180(to.lon - from.lon) * share),
        altM: from.altM + (to.altM - from.altM) * share,
    }
}

/** Drops the fixes of even, straight flight in one colour: the rest give the same place at any time. */
export const thinFixes = (fixes: readonly Fix[]): Fix[] => {
    const canJoin = (from: number, to: number): boolean => {
        for (let i = from + 1; i < to; i++) {
            const fix = fixes[i]
            const drawn = between(fixes[from], fixes[to], fix.t)
            const off =
                eastOf(fix, drawn) ** 2 +
                northOf(fix, drawn) ** 2 +
                (fix.altM - drawn.altM) ** 2
            if (fix.color !== fixes[to].color || off > TOLERANCE_M ** 2)
                return false
        }
        return to - from <= LONGEST_SKIP
    }
    let last = 0
    return fixes.filter((_, i) => {
        const isKept =
            i === 0 || i === fixes.length - 1 || !canJoin(last, i + 1)
        if (isKept) last = i
        return isKept
    })
}

/** Where the pilot is at any moment. */
export class FlightPath {
    readonly startT: number
    readonly endT: number
    private readonly times: Float64Array

    constructor(readonly fixes: readonly Fix[]) {
        this.times = Float64Array.from(fixes, fix => fix.t)
        this.startT = fixes[0].t
        this.endT = fixes[fixes.length - 1].t
    }

    placeAt(t: number): Place {
        const nearest = indexAtTime(this.times, t)
        const next = Math.min(
            this.fixes.length - 1,
            Math.max(1, this.times[nearest] < t ? nearest + 1 : nearest),
        )
        return between(this.fixes[next - 1], this.fixes[next], t)
    }

    /** The mean place within `reachS` of a moment, which stays calm while the pilot circles. */
    meanPlaceAt(t: number, reachS: number): Place {
        const centre = this.placeAt(t)
        const mean = { ...centre }
        const steps = 12
        for (let step = -steps; step <= steps; step++) {
            const place = this.placeAt(t + (step / steps) * reachS * 1000)
            const weight = (steps - Math.abs(step)) / steps ** 2
            mean.lat += weight * (place.lat - centre.lat)
            mean.lon += weight * wrap180(place.lon - centre.lon)
            mean.altM += weight * (place.altM - centre.altM)
        }
        return mean
    }

    /** The direction flown within `reachS` of a moment, in radians from north, and the speed made good. */
    courseAt(t: number, reachS: number): { heading: number; speedMs: number } {
        const from = this.placeAt(t - reachS * 1000)
        const to = this.placeAt(t + reachS * 1000)
        return {
            heading: Math.atan2(eastOf(from, to), northOf(from, to)),
            speedMs: distanceM(from, to) / (2 * reachS),
        }
    }
}
