import type { Units } from './units'
import type { Wing } from '@vario/types/terrain'
import { typedNumber } from './typed-number'
import { z } from 'zod'

export type WingFields = Pick<Wing, 'kind'> &
    Record<'glideRatio' | 'trimKmh' | 'marginM', string>

/** From a speed wing to a rigid hang glider, typed in the pilot's units. */
export const wingRules = ({
    speed,
    altitude,
}: Units): z.ZodType<Wing, WingFields> =>
    z.object({
        kind: z.enum(['paraglider', 'hangGlider']),
        glideRatio: typedNumber('Glide ratio', 3, 25),
        trimKmh: typedNumber(
            'Trim speed',
            Math.floor(speed.fromStored(20)),
            Math.ceil(speed.fromStored(100)),
        ).transform(speed.toStored),
        marginM: typedNumber(
            'Safety margin',
            0,
            Math.ceil(altitude.fromStored(1000)),
        ).transform(altitude.toStored),
    })

export const wingFields = (
    wing: Wing,
    { speed, altitude }: Units,
): WingFields => ({
    kind: wing.kind,
    glideRatio: String(wing.glideRatio),
    trimKmh: String(Number(speed.number(wing.trimKmh, 1))),
    marginM: altitude.number(wing.marginM),
})
