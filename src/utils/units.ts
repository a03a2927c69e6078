import { METRES_PER_FOOT } from '@vario/engine/geo/atmosphere'
import type { UnitChoice } from '@vario/types/units'
import { msOf } from '@vario/engine/geo/speed'

/** Stands for a value that is not known. */
export const DASH = '–'

/** One kind of quantity in the pilot's unit. "Stored" values are in m, km, km/h or m/s. */
export interface Quantity {
    unit: string
    fromStored(stored: number): number
    toStored(shown: number): number
    /** The bare number, or a dash. */
    number(stored: number | null | undefined, digits?: number): string
    /** The number with its unit, or a dash. */
    text(stored: number | null | undefined, digits?: number): string
}

export type Units = Record<keyof UnitChoice, Quantity>

/** How many stored units one shown unit is, and the decimals that it is shown with. */
const SCALES: Record<
    keyof UnitChoice,
    Record<string, [size: number, digits: number]>
> = {
    altitude: { m: [1, 0], ft: [METRES_PER_FOOT, 0] },
    distance: { km: [1, 1], mi: [1.609344, 1], nm: [1.852, 1] },
    speed: { 'km/h': [1, 0], mph: [1.609344, 0], kt: [1.852, 0] },
    climb: {
        'm/s': [1, 1],
        'ft/min': [METRES_PER_FOOT / 60, 0],
        kt: [msOf(1.852), 1],
    },
}

const quantity = (kind: keyof UnitChoice, unit: string): Quantity => {
    const [size, usualDigits] = SCALES[kind][unit]
    const number: Quantity['number'] = (stored, digits = usualDigits) => {
        if (typeof stored !== 'number' || !Number.isFinite(stored)) return DASH
        const magnitude = Math.abs(stored / size).toFixed(digits)
        if (Number(magnitude) === 0) return magnitude
        return (stored < 0 ? '−' : kind === 'climb' ? '+' : '') + magnitude
    }
    return {
        unit,
        fromStored: stored => stored / size,
        toStored: shown => shown * size,
        number,
        text: (stored, digits) => {
            const shown = number(stored, digits)
            return shown === DASH ? DASH : `${shown} ${unit}`
        },
    }
}

export const unitsFor = (choice: UnitChoice): Units => ({
    altitude: quantity('altitude', choice.altitude),
    distance: quantity('distance', choice.distance),
    speed: quantity('speed', choice.speed),
    climb: quantity('climb', choice.climb),
})

/** A bearing as pilots write it: "045°". */
export const bearingText = (deg: number | null | undefined): string =>
    typeof deg === 'number'
        ? `${String(Math.round(deg) % 360).padStart(3, '0')}°`
        : DASH

export const unitNames = (kind: keyof UnitChoice): string[] =>
    Object.keys(SCALES[kind])
