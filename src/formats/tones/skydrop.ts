import { CONTINUOUS_DUTY_PCT } from '@vario/engine/tone/beep-planner'
import { messageOf } from '@vario/utils/errors'
import { z } from 'zod'
import { type FoundPoint, type ImportedTones, tidyPoints } from './imported'
import { POINT_LIMITS, pointAt } from '@vario/engine/tone/curve'
import type { TonePoint, ToneRule } from '@vario/types/sound'

const SYSTEM = {
    build: 4420,
    version: 0,
    mode: 'array',
    min: -10,
    max: 10,
    step: 0.5,
    count: 41,
}
const MAX_VALUE = 2000

const CLIMBS_MS = Array.from(
    { length: SYSTEM.count },
    (_, index) => SYSTEM.min + index * SYSTEM.step,
)
const keyOf = (climbMs: number): string => `${climbMs} m/s`

const amount = z
    .number({ error: 'is missing or not a number' })
    .min(0, 'is negative')
const column = z.object(
    Object.fromEntries(CLIMBS_MS.map(climbMs => [keyOf(climbMs), amount])),
    { error: 'is missing' },
)
const profile = z.object({ freq: column, length: column, pause: column })

const parseJson = (text: string): unknown => {
    try {
        return JSON.parse(text)
    } catch (error) {
        throw new Error(`The file is not valid JSON: ${messageOf(error)}`)
    }
}

/** Reads the SkyDrop configurator's audioprofile.json, which has no thresholds. */
export const readSkyDrop = (text: string): ImportedTones => {
    const { data, error } = profile.safeParse(parseJson(text))
    if (error) {
        const { path, message } = error.issues[0]
        throw new Error(
            `Not a SkyDrop audio profile: "${path.join('" at "')}" ${message}`,
        )
    }
    const found = CLIMBS_MS.map((climbMs): FoundPoint => {
        const key = keyOf(climbMs)
        const [freqHz, onMs, offMs] = [
            data.freq[key],
            data.length[key],
            data.pause[key],
        ]
        const cycleMs = Math.max(onMs + offMs, POINT_LIMITS.cycleMs.min)
        // No pitch is silence; no length or no pause is a continuous tone.
        const dutyPct =
            freqHz === 0
                ? 0
                : onMs === 0 || offMs === 0
                  ? 100
                  : (100 * onMs) / (onMs + offMs)
        return {
            place: `At ${key}`,
            climbMs,
            freqHz: freqHz || POINT_LIMITS.freqHz.min,
            cycleMs,
            dutyPct,
        }
    })
    const notes: string[] = []
    return {
        format: 'skydrop',
        points: tidyPoints(found, notes),
        liftMs: null,
        sinkMs: null,
        notes,
    }
}

/** At least 1 ms, since 0 would make the device play without a break. */
const duration = (ms: number): number =>
    Math.min(Math.max(Math.round(ms), 1), MAX_VALUE)

export const writeSkyDrop = ({ points }: ToneRule): string => {
    const tones = CLIMBS_MS.map(climbMs => pointAt(points, climbMs))
    const columnOf = (
        valueOf: (tone: TonePoint) => number,
    ): Record<string, number> =>
        Object.fromEntries(
            tones.map(tone => [keyOf(tone.climbMs), valueOf(tone)]),
        )
    return JSON.stringify({
        system: SYSTEM,
        freq: columnOf(({ freqHz }) => Math.round(freqHz)),
        length: columnOf(({ cycleMs, dutyPct }) =>
            duration((cycleMs * dutyPct) / 100),
        ),
        pause: columnOf(({ cycleMs, dutyPct }) =>
            dutyPct >= CONTINUOUS_DUTY_PCT
                ? 0
                : duration(cycleMs * (1 - dutyPct / 100)),
        ),
    })
}
