import type { LimitRef } from '@vario/types/aero'
import { METRES_PER_FOOT } from '@vario/engine/geo/atmosphere'
import { UNLIMITED_M } from '@vario/engine/airspace/limits'

export interface Limit {
    metres: number
    ref: LimitRef
}

export const SURFACE: Limit = { metres: 0, ref: 'AGL' }
export const UNLIMITED: Limit = { metres: UNLIMITED_M, ref: 'MSL' }

const UNIT = 'FEET|FT|F|METRES?|METERS?|MTR|M'
const GROUND = 'GND|GROUND|SFC|SURFACE'
const ABOVE_GROUND = `AGL|AGND|ASFC|AAL|QFE|HGT|(?:ABOVE |ABV |ÜBER |Ü ?)?(?:${GROUND}|GRUND|SOL)`
const STANDARD = 'STD|QNE'
const ABOVE_SEA = 'AMSL|MSL|ASL|ALT|QNH'
/** A unit or datum alone in brackets is no remark. */
const BRACKETED = new RegExp(
    `[([] ?(${UNIT}|${ABOVE_GROUND}|${STANDARD}|${ABOVE_SEA}) ?[)\\]]`,
    'g',
)
/** Number, unit, datum and again unit ("2500 AMSL FT"), then any remark. */
const HEIGHT = new RegExp(
    `^(-?\\d{1,6}(?:\\.\\d+)?) ?(${UNIT})?(?:[ /,_-]{0,3}(?:(${ABOVE_GROUND})|(${STANDARD})|(${ABOVE_SEA})))?(?: ?(${UNIT}))?(?![A-Z\\d])(.*)$`,
)
const GROUND_PLUS = new RegExp(`^(?:${GROUND}) ?\\+ ?`)
const AT_GROUND = new RegExp(`^(?:${GROUND})\\b`)

const metresOf = (value: number, unit = 'FT'): number =>
    unit[0] === 'M' ? value : Math.round(value * METRES_PER_FOOT * 100) / 100

/** The limit that an AL or AH line begins with; a remark after it changes nothing. Null if there is none. */
export const readLimit = (written: string): Limit | null => {
    const text = written
        .toUpperCase()
        .replace(/([A-ZÜ])\./g, '$1')
        .replace(BRACKETED, ' $1')
        .replace(/\s+/g, ' ')
        .replace(/^(\d\d?)[ ,'’](\d{3})(?!\d)/, '$1$2')
        .replace(/^(\d+),(\d\d?)(?!\d)/, '$1.$2')
        .replace(/^(\d+)['’](?!\d)/, '$1FT')
    if (GROUND_PLUS.test(text)) {
        const height = readLimit(
            text.replace(GROUND_PLUS, '').replace(/\+.*/, ''),
        )
        return height && { metres: height.metres, ref: 'AGL' }
    }
    if (AT_GROUND.test(text)) return SURFACE
    if (/^UNL(IM(ITED)?|TD)?\b/.test(text)) return UNLIMITED
    if (/^A?MSL$/.test(text)) return { metres: 0, ref: 'MSL' }

    const level = /^FL ?(\d{1,3}(?:\.\d+)?)(?!\d)|^(\d{1,3}) ?FL\b/.exec(text)
    if (level)
        return {
            metres: metresOf(Number(level[1] ?? level[2]) * 100),
            ref: 'FL',
        }

    const height = HEIGHT.exec(text)
    // "1.500 ft" is one and a half feet to some, and fifteen hundred to others.
    if (!height || /^\d\d?\.\d{3}$/.test(height[1])) return null
    const [, value, unit, ground, standard, sea, lateUnit, remark] = height
    // Words after a bare number may be a unit that is not known here.
    if (!(unit || ground || standard || sea) && !/^ ?(\(|$)/.test(remark))
        return null
    return {
        metres: metresOf(Number(value), unit ?? lateUnit),
        ref: ground ? 'AGL' : standard ? 'FL' : 'MSL',
    }
}
