import { HYSTERESIS_MS } from '@vario/engine/tone/zone'
import { typedNumber } from '@vario/utils/typed-number'
import { type FoundPoint, type ImportedTones, tidyPoints } from './imported'
import {
    POINT_LIMITS,
    hundredths,
    pointAt,
    widestGap,
    withPointBefore,
} from '@vario/engine/tone/curve'
import type { TonePoint, ToneRule } from '@vario/types/sound'

/** The device drops further tones and makes up missing ones. */
const TONE_COUNT = 12
const MIN_FREQ_HZ = 200
const MAX_CYCLE_MS = 2000

const SETTING = /^\s*(\w+)\s*=([^#]*)/
const TONE_VALUE = typedNumber('each value of a tone', -100_000, 100_000)
const THRESHOLD = typedNumber(
    'the threshold',
    POINT_LIMITS.climbMs.min,
    POINT_LIMITS.climbMs.max,
)

const numberAt = (
    place: string,
    rule: typeof THRESHOLD,
    text: string,
): number => {
    const { data, error } = rule.safeParse(text)
    if (error)
        throw new Error(
            `${place}: ${error.issues[0].message}, not "${text.trim().slice(0, 20)}"`,
        )
    return data
}

const readTone = (place: string, text: string): FoundPoint => {
    // With semicolons between the values, a comma is a decimal comma.
    const values = text.split(/[;\t]/.test(text.trim()) ? /[;\t]/ : ',')
    while (values.at(-1)?.trim() === '') values.pop()
    if (values.length !== 4)
        throw new Error(
            `${place}: a tone has 4 values (climb, frequency, cycle, duty), but this one has ${values.length}`,
        )
    const [climbMs, freqHz, cycleMs, dutyPct] = values.map(value =>
        numberAt(place, TONE_VALUE, value),
    )
    return { place, climbMs, freqHz, cycleMs, dutyPct }
}

/** Reads the tone lines of an XC Tracer configuration, and passes over its other settings. */
export const readXcTracer = (text: string): ImportedTones => {
    const file: ImportedTones = {
        format: 'xctracer',
        points: [],
        liftMs: null,
        sinkMs: null,
        notes: [],
    }
    const found: FoundPoint[] = []
    text.split(/\r\n?|\n/).forEach((line, index) => {
        const place = `Line ${index + 1}`
        const [, name = '', value = ''] = SETTING.exec(line) ?? []
        const key = name.toLowerCase()
        if (key === 'tone') found.push(readTone(place, value))
        else if (key === '' && /^[^#\w]*tone\b/i.test(line))
            throw new Error(
                `${place}: a tone is written as tone=climb,frequency,cycle,duty`,
            )
        else if (value.trim() === '') return
        else if (key === 'climbtoneonthreshold')
            file.liftMs = hundredths(numberAt(place, THRESHOLD, value))
        else if (key === 'sinktoneonthreshold')
            file.sinkMs = hundredths(numberAt(place, THRESHOLD, value))
    })
    if (found.length === 0)
        throw new Error(
            'No tones found: expected XC Tracer "tone=" lines or a SkyDrop audioprofile.json',
        )
    return { ...file, points: tidyPoints(found, file.notes) }
}

/** How far `points` are from `original` at the original's points: pitch counts most, as it does to the ear. */
const distortion = (points: TonePoint[], original: TonePoint[]): number =>
    original.reduce((sum, wanted) => {
        const got = pointAt(points, wanted.climbMs)
        return (
            sum +
            (3 * Math.log(got.freqHz / wanted.freqHz)) ** 2 +
            Math.log(got.cycleMs / wanted.cycleMs) ** 2 +
            ((got.dutyPct - wanted.dutyPct) / 50) ** 2
        )
    }, 0)

/** Exactly 12 points from −10 to +10: the curve's own, with the least missed dropped or more added on its lines. */
const twelvePoints = (curve: readonly TonePoint[]): TonePoint[] => {
    const { min, max } = POINT_LIMITS.climbMs
    const whole = [
        pointAt(curve, min),
        ...curve.filter(({ climbMs }) => climbMs > min && climbMs < max),
        pointAt(curve, max),
    ]
    let points = whole
    while (points.length < TONE_COUNT)
        points = withPointBefore(points, widestGap(points))
    while (points.length > TONE_COUNT) {
        const current = points
        const choices = current
            .slice(1, -1)
            .map(dropped => current.filter(point => point !== dropped))
        const costs = choices.map(choice => distortion(choice, whole))
        points = choices[costs.indexOf(Math.min(...costs))]
    }
    return points
}

/** The lines to put in place of the same ones in the device's configuration file. */
export const writeXcTracer = ({ points, liftMs, sinkMs }: ToneRule): string =>
    [
        'varioTone=Custom',
        `ClimbToneOnThreshold=${liftMs.toFixed(2)}`,
        `ClimbToneOffThreshold=${hundredths(liftMs - HYSTERESIS_MS).toFixed(2)}`,
        `SinkToneOnThreshold=${sinkMs.toFixed(2)}`,
        `SinkToneOffThreshold=${hundredths(sinkMs + HYSTERESIS_MS).toFixed(2)}`,
        ...twelvePoints(points).map(
            ({ climbMs, freqHz, cycleMs, dutyPct }) =>
                `tone=${climbMs.toFixed(2)},${[Math.max(freqHz, MIN_FREQ_HZ), Math.min(cycleMs, MAX_CYCLE_MS), dutyPct].map(Math.round).join(',')}`,
        ),
        '',
    ].join('\r\n')
