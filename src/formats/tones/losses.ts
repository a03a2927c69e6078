import { pointAt } from '@vario/engine/tone/curve'
import type { ToneFormat, TonePoint, ToneRule } from '@vario/types/sound'
import { readSkyDrop, writeSkyDrop } from './skydrop'
import { readXcTracer, writeXcTracer } from './xctracer'

export const TONE_FORMATS = {
    xctracer: { read: readXcTracer, write: writeXcTracer, lacks: 'pre-lift' },
    skydrop: {
        read: readSkyDrop,
        write: writeSkyDrop,
        lacks: 'the thresholds',
    },
}

/** Less than these is not heard. */
const isHeardAlike = (one: TonePoint, other: TonePoint): boolean =>
    Math.abs(one.freqHz / other.freqHz - 1) < 0.02 &&
    Math.abs(one.cycleMs / other.cycleMs - 1) < 0.05 &&
    Math.abs(one.dutyPct - other.dutyPct) < 3

/** What an export would lose, found by reading it back: "pre-lift, the volumes and some of the curve's shape". */
export const lossesOf = (format: ToneFormat, rule: ToneRule): string => {
    const { read, write, lacks } = TONE_FORMATS[format]
    const kept = read(write(rule)).points
    const keepsCurve = [...rule.points, ...kept].every(({ climbMs }) =>
        isHeardAlike(pointAt(kept, climbMs), pointAt(rule.points, climbMs)),
    )
    return keepsCurve
        ? `${lacks} and the volumes`
        : `${lacks}, the volumes and some of the curve's shape`
}
