import type { Glide } from '@vario/engine/terrain/verdict'
import type { Hazard } from '@vario/engine/terrain/hazards'
import { isAtPlace } from '@vario/engine/navigation/course'
import { obstacleName } from './aero-text'
import { DASH, type Units } from './units'
import { type GlidePlan, mayArrive } from '@vario/engine/terrain/glide-planner'

export interface VerdictWords {
    headline: string
    /** For a cell's note: a word or two. */
    brief: string
    icon: string
    tone: 'lift' | 'caution' | 'danger'
}

const good = (headline: string, brief: string): VerdictWords => ({
    headline,
    brief,
    icon: 'check-circle',
    tone: 'lift',
})
const doubtful = (
    headline: string,
    brief: string,
    icon = 'alert',
): VerdictWords => ({ headline, brief, icon, tone: 'caution' })
const bad = (headline: string, brief: string): VerdictWords => ({
    headline,
    brief,
    icon: 'close-octagon',
    tone: 'danger',
})

const hazardText = ({ kind, name, atM }: Hazard, units: Units): string =>
    `${kind === 'obstacle' ? obstacleName(name) : name} at ${units.distance.text(atM / 1000)}`

export const verdictWords = (
    glide: Glide & { hazard?: Hazard | null },
    units: Units,
): VerdictWords => {
    const {
        verdict,
        hazard,
        legs,
        distanceM,
        arrivalM,
        blockedAtM,
        ratio,
        basis,
    } = glide
    if (arrivalM !== null && isAtPlace(distanceM, arrivalM + distanceM / ratio))
        return good('You are there', 'here')
    const turns = legs.length > 1
    switch (verdict) {
        case 'clear':
            if (hazard)
                return doubtful(
                    `Clear, but for ${hazard.kind === 'obstacle' ? 'an obstacle' : 'airspace'}`,
                    hazard.kind,
                )
            return turns
                ? good('Clear around the ridge', 'around')
                : good('Clear', 'clear')
        case 'calmOnly':
            return doubtful(
                'Only if the air is calm',
                'wind unknown',
                'weather-windy',
            )
        case 'tight':
            return doubtful('Inside your margin', 'in margin')
        case 'unchecked':
            return doubtful('Unchecked for ridges', 'unchecked', 'help-circle')
        case 'ridge':
            return bad(
                `Ridge in the way at ${units.distance.text((blockedAtM ?? 0) / 1000)}`,
                'behind a ridge',
            )
        case 'short':
            if (ratio === 0) return bad('Wind too strong', 'too windy')
            return basis === 'flown'
                ? bad('This glide falls short', 'falling short')
                : bad('Too low', 'too low')
    }
}

/** "4.2 km with a detour", and what is in the way. */
export const wayText = (glide: GlidePlan, units: Units): string =>
    [
        `${units.distance.text(glide.distanceM / 1000)}${glide.legs.length > 1 ? ' with a detour' : ''}`,
        glide.hazard && hazardText(glide.hazard, units),
    ]
        .filter(Boolean)
        .join(' · ')

/** A height above or below something, with its sign. */
export const signed = (text: string): string =>
    text === DASH || /^[−0]/.test(text) ? text : `+${text}`

/** An arrival height for an instrument. */
export const arrivalReadout = (
    glide: GlidePlan | null,
    units: Units,
): {
    value: string
    unit: string
    tone?: VerdictWords['tone']
    note?: string
} => {
    const words = glide && verdictWords(glide, units)
    return {
        value: signed(units.altitude.number(glide?.arrivalM)),
        unit: units.altitude.unit,
        tone: words?.tone,
        // A note takes room from the figure, so plain good news has none.
        note: words?.brief === 'clear' ? undefined : words?.brief,
    }
}

/** An arrival height for a label, rounded down to tens. Null where there is none to speak of. */
export const arrivalText = (
    glide: Glide,
    { altitude }: Units,
): string | null =>
    glide.arrivalM === null || !mayArrive(glide)
        ? null
        : roughUnless(
              glide.verdict !== 'unchecked' && glide.verdict !== 'calmOnly',
              `+${10 * Math.floor(altitude.fromStored(glide.arrivalM) / 10)}`,
          )

/** Marks a figure that rests on coarse terrain or a void. */
export const roughUnless = (certain: boolean, text: string): string =>
    certain || text === DASH ? text : `≈${text}`
