import type { Quantity } from './units'
import { typedNumber } from './typed-number'
import { z } from 'zod'
import { POINT_LIMITS, hundredths } from '@vario/engine/tone/curve'
import type { SoundProfile, Thresholds, TonePoint } from '@vario/types/sound'

export const MAX_NAME_LENGTH = 40

/** The sound form as it is typed, in the pilot's unit of climb. */
export interface SoundFields {
    name: string
    thresholds: Record<keyof Thresholds, string>
    points: TonePoint[]
    /** The index of the point whose numbers are in `point`. */
    selected: number
    point: Record<keyof TonePoint, string>
}

export interface ParsedSound extends Omit<SoundFields, 'thresholds' | 'point'> {
    thresholds: Thresholds
    point: TonePoint
}

/** With just enough digits to tell hundredths of a m/s apart. */
export const climbText = (climb: Quantity, climbMs: number): string =>
    String(
        Number(
            climb
                .fromStored(climbMs)
                .toFixed(climb.fromStored(1) > 100 ? 0 : 2),
        ),
    )

export const pointFields = (
    climb: Quantity,
    point: TonePoint,
): SoundFields['point'] => ({
    climbMs: climbText(climb, point.climbMs),
    freqHz: String(point.freqHz),
    cycleMs: String(point.cycleMs),
    dutyPct: String(point.dutyPct),
})

export const soundFields = (
    climb: Quantity,
    profile: SoundProfile,
): SoundFields => {
    const selected = Math.max(
        profile.points.findIndex(point => point.climbMs > 0),
        0,
    )
    return {
        name: profile.preset ? `My ${profile.name}` : profile.name,
        thresholds: {
            liftMs: climbText(climb, profile.liftMs),
            preLiftMs: climbText(climb, profile.preLiftMs),
            sinkMs: climbText(climb, profile.sinkMs),
        },
        points: profile.points,
        selected,
        point: pointFields(climb, profile.points[selected]),
    }
}

const typedClimb = (
    climb: Quantity,
    label: string,
): z.ZodType<number, string> => {
    const limit = Number(climbText(climb, POINT_LIMITS.climbMs.max))
    return typedNumber(label, -limit, limit).transform(shown => {
        const exactMs = climb.toStored(shown)
        // Tone files hold hundredths, but the nearest to 50 ft/min would come back as 49.
        const rounded = hundredths(exactMs)
        return climbText(climb, rounded) === climbText(climb, exactMs)
            ? rounded
            : Math.round(exactMs * 10_000) / 10_000
    })
}

const typedWithin = (
    key: keyof TonePoint,
    label: string,
): z.ZodType<number, string> =>
    typedNumber(label, POINT_LIMITS[key].min, POINT_LIMITS[key].max)

export const thresholdsSchema = (
    climb: Quantity,
): z.ZodType<Thresholds, SoundFields['thresholds']> =>
    z
        .object({
            liftMs: typedClimb(climb, 'Lift'),
            preLiftMs: typedClimb(climb, 'Pre-lift'),
            sinkMs: typedClimb(climb, 'Sink'),
        })
        .refine(({ preLiftMs, liftMs }) => preLiftMs < liftMs, {
            path: ['preLiftMs'],
            error: 'Pre-lift must be below lift',
        })
        .refine(({ sinkMs, preLiftMs }) => sinkMs < preLiftMs, {
            path: ['sinkMs'],
            error: 'Sink must be below pre-lift',
        })

/** The rule for one point, which must stay between its neighbours. */
const pointRules = (
    climb: Quantity,
    { points, selected }: SoundFields,
): Record<keyof TonePoint, z.ZodType<number, string>> => {
    const belowMs = points[selected - 1]?.climbMs ?? -Infinity
    const aboveMs = points[selected + 1]?.climbMs ?? Infinity
    return {
        climbMs: typedClimb(climb, 'Climb')
            .refine(
                climbMs => hundredths(climbMs) > hundredths(belowMs),
                `Climb must be above the point before, ${climbText(climb, belowMs)}`,
            )
            .refine(
                climbMs => hundredths(climbMs) < hundredths(aboveMs),
                `Climb must be below the next point, ${climbText(climb, aboveMs)}`,
            ),
        freqHz: typedWithin('freqHz', 'Frequency'),
        cycleMs: typedWithin('cycleMs', 'Cycle'),
        dutyPct: typedWithin('dutyPct', 'Duty'),
    }
}

/** The selected point as typed. A field that is wrong keeps its earlier value, and costs the others nothing. */
export const typedPoint = (climb: Quantity, fields: SoundFields): TonePoint => {
    const rules = pointRules(climb, fields)
    const valueOf = (key: keyof TonePoint): number =>
        rules[key].safeParse(fields.point[key]).data ??
        fields.points[fields.selected][key]
    return {
        climbMs: valueOf('climbMs'),
        freqHz: valueOf('freqHz'),
        cycleMs: valueOf('cycleMs'),
        dutyPct: valueOf('dutyPct'),
    }
}

export const soundSchema = (
    climb: Quantity,
    fields: SoundFields,
): z.ZodType<ParsedSound, SoundFields> =>
    z.object({
        name: z.string().trim().min(1, 'Name is missing'),
        thresholds: thresholdsSchema(climb),
        points: z.custom<TonePoint[]>(),
        selected: z.number(),
        point: z.object(pointRules(climb, fields)),
    })
