import type { Job } from '@vario/engine/job'
import { kmhOf } from '@vario/engine/geo/speed'
import { towEnd } from './tow'
import type {
    FlightProfile,
    Glide,
    Stretch,
    Thermal,
} from '@vario/types/analysis'
import { GAP_MS, MAX_SPEED_MS, eachIndex, metresAcross } from './series'

/** Falling out of a core costs less than this; losing more is leaving the thermal. */
const LEAVING_LOSS_M = 25
/** Three or four circles without a new top: the thermal has ended. */
const STALLED_MS = 75_000
/** Less is a bump, or speed turned into height. */
const MIN_GAIN_M = 30
const MIN_THERMAL_S = 20
/** Stronger than any thermal: a height that leapt. */
const MAX_MEAN_CLIMB_MS = 12
const MIN_GLIDE_S = 45
const MIN_GLIDE_M = 300
/** A glide is measured in legs about as long as a circle, so that turning on the spot adds next to nothing. */
const GLIDE_LEG_MS = 20_000
/** With less height lost, the ratio says more about the air than about the glide. */
const MIN_LOSS_M = 10

const stretch = ({ t }: FlightProfile, from: number, to: number): Stretch => ({
    from,
    to,
    durationS: (t[to] - t[from]) / 1000,
})

/** Every sustained climb, from its low point to its top, whether flown in circles or along a ridge. A tow is none. */
export function* findThermals(profile: FlightProfile): Job<Thermal[]> {
    const { t, altM } = profile
    const thermals: Thermal[] = []
    const released = towEnd(profile)
    let low = released
    let top = released
    const close = (): void => {
        const climb = stretch(profile, low, top)
        const gainM = altM[top] - altM[low]
        const meanClimbMs = gainM / climb.durationS
        if (
            gainM >= MIN_GAIN_M &&
            climb.durationS >= MIN_THERMAL_S &&
            meanClimbMs <= MAX_MEAN_CLIMB_MS
        )
            thermals.push({ ...climb, gainM, meanClimbMs, topM: altM[top] })
    }
    yield* eachIndex(t.length, i => {
        if (i < released) return
        const afterGap = i > 0 && t[i] - t[i - 1] > GAP_MS
        if (!afterGap && altM[i] > altM[top]) top = i
        else if (
            afterGap ||
            altM[i] <= altM[low] ||
            altM[top] - altM[i] > LEAVING_LOSS_M ||
            t[i] - t[top] > STALLED_MS
        ) {
            close()
            low = top = i
        }
    })
    if (t.length > 0) close()
    return thermals
}

/** The flight between the thermals, as far as it led anywhere. */
export function* findGlides(
    profile: FlightProfile,
    thermals: readonly Thermal[],
): Job<Glide[]> {
    const { t, altM } = profile
    const glides: Glide[] = []
    let from = towEnd(profile)
    let legStart = from
    let metres = 0
    let next = 0
    const close = (to: number, nextFrom: number): void => {
        const glide = stretch(profile, from, to)
        const distanceM = metres + metresAcross(profile, legStart, to)
        const lossM = altM[from] - altM[to]
        if (
            glide.durationS >= MIN_GLIDE_S &&
            distanceM >= MIN_GLIDE_M &&
            !Number.isNaN(lossM)
        )
            glides.push({
                ...glide,
                distanceKm: distanceM / 1000,
                lossM,
                ratio: lossM >= MIN_LOSS_M ? distanceM / lossM : null,
                speedKmh: kmhOf(distanceM / glide.durationS),
            })
        from = legStart = nextFrom
        metres = 0
    }
    yield* eachIndex(t.length, i => {
        if (i < from) return
        const stepMs = t[i + 1] - t[i]
        if (i === thermals[next]?.from) close(i, thermals[next++].to)
        else if (
            i === t.length - 1 ||
            stepMs > GAP_MS ||
            metresAcross(profile, i, i + 1) > (MAX_SPEED_MS * stepMs) / 1000
        )
            close(i, i + 1)
        else if (t[i] - t[legStart] >= GLIDE_LEG_MS) {
            metres += metresAcross(profile, legStart, i)
            legStart = i
        }
    })
    return glides
}

/** The flight's thermals and glides taken together. */
export const summarisePhases = (
    thermals: readonly Thermal[],
    glides: readonly Glide[],
): {
    climbingS: number
    meanClimbMs: number | null
    glideKm: number
    meanRatio: number | null
} => {
    const climbingS = thermals.reduce((sum, each) => sum + each.durationS, 0)
    const gainM = thermals.reduce((sum, each) => sum + each.gainM, 0)
    const glideKm = glides.reduce((sum, each) => sum + each.distanceKm, 0)
    const lossM = glides.reduce((sum, each) => sum + each.lossM, 0)
    return {
        climbingS,
        meanClimbMs: climbingS > 0 ? gainM / climbingS : null,
        glideKm,
        meanRatio: lossM >= MIN_LOSS_M ? (glideKm * 1000) / lossM : null,
    }
}
