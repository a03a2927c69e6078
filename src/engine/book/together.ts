import type { Flight } from '@vario/types/book'
import type { FlightProfile } from '@vario/types/analysis'
import { distanceM } from '@vario/engine/geo/sphere'
import { GAP_MS, indexAtTime } from '@vario/engine/analysis/series'

export type Alignment = 'clock' | 'takeoff'

/** Flights on one clock, which is the first flight's. */
export interface Timeline {
    /** What is added to that clock to give each flight's own time. */
    shiftsMs: number[]
    startT: number
    endT: number
}

const DAY_MS = 86_400_000

/** By the clock, flights of different days or zones meet at the same local time of day. */
export const timelineOf = (
    flights: readonly { t: Float64Array; utcOffsetMin: number }[],
    alignment: Alignment,
): Timeline => {
    const [first] = flights
    const shiftsMs = flights.map(({ t, utcOffsetMin }) => {
        const laterMs = t[0] - first.t[0]
        if (alignment === 'takeoff') return laterMs
        // Flights that were in the air at once stay so, whichever side of a border they began.
        if (
            t[0] <= first.t[first.t.length - 1] &&
            t[t.length - 1] >= first.t[0]
        )
            return 0
        const dayOf = (time: number, offsetMin: number): number =>
            Math.floor((time + offsetMin * 60_000) / DAY_MS)
        const days =
            dayOf(t[0], utcOffsetMin) - dayOf(first.t[0], first.utcOffsetMin)
        return days * DAY_MS - (utcOffsetMin - first.utcOffsetMin) * 60_000
    })
    return {
        shiftsMs,
        startT: Math.min(...flights.map(({ t }, i) => t[0] - shiftsMs[i])),
        endT: Math.max(
            ...flights.map(({ t }, i) => t[t.length - 1] - shiftsMs[i]),
        ),
    }
}

export interface Whereabouts {
    /** The nearest fix, which tells of this moment only while `flying`. */
    fix: number
    phase: 'waiting' | 'flying' | 'unlogged' | 'landed'
}

export const whereaboutsAt = (
    { t }: FlightProfile,
    time: number,
): Whereabouts => {
    const fix = indexAtTime(t, time)
    if (time < t[0]) return { fix, phase: 'waiting' }
    if (time > t[t.length - 1]) return { fix, phase: 'landed' }
    return {
        fix,
        phase: Math.abs(t[fix] - time) > GAP_MS / 2 ? 'unlogged' : 'flying',
    }
}

/** Pilots who launch further apart than this never see each other. */
const NEARBY_M = 100_000

/** The flights that can be played. One of them comes first, if given, and then those flown that day nearby. */
export const companyFor = (
    flights: readonly Flight[],
    firstId?: string,
): Flight[] => {
    const playable = flights.filter(
        ({ durationS, isRide, id }) =>
            id === firstId || (durationS > 0 && !isRide),
    )
    const first = playable.find(({ id }) => id === firstId)
    if (!first) return playable
    const isCompany = ({ takeoff, startedAt }: Flight): boolean =>
        !!takeoff &&
        !!first.takeoff &&
        Math.abs(Date.parse(startedAt) - Date.parse(first.startedAt)) <
            DAY_MS / 2 &&
        distanceM(takeoff, first.takeoff) < NEARBY_M
    return [...new Set([first, ...playable.filter(isCompany), ...playable])]
}
