import type { Units } from './units'
import { doubtText } from './alert-words'
import type { Encounter, Verdict } from '@vario/engine/book/airspace-check'

export const VERDICT_NAMES: Record<Verdict, string> = {
    inside: 'Entered',
    possiblyInside: 'Possibly entered',
    near: 'Near',
    possiblyNear: 'Possibly near',
}

export const toneOfVerdict = (verdict: Verdict): 'danger' | 'caution' =>
    verdict === 'inside' ? 'danger' : 'caution'

const DEPTHS = {
    edge: 'inside its edge',
    floor: 'above its floor',
    ceiling: 'below its ceiling',
}

/** How deep or how close it was at worst, and what is not known. */
export const marginText = (
    { depth, alert }: Encounter,
    { altitude }: Units,
): string => {
    const { sidewaysM, verticalM, edge, doubt } = alert
    if (depth)
        return `Up to ${altitude.text(depth.metres)} ${DEPTHS[depth.past]}`
    const gaps = [
        sidewaysM > 0 && `${altitude.text(sidewaysM)} from its edge`,
        verticalM !== 0 &&
            `${altitude.text(Math.abs(verticalM))} ${verticalM > 0 ? 'below its floor' : 'above its ceiling'}`,
    ].filter(Boolean)
    const margin =
        gaps.length > 0
            ? `Closest ${doubt ? 'perhaps ' : ''}${gaps.join(' and ')}`
            : `${edge ? `Up to about ${altitude.text(edge.distanceM)}` : 'Well'} inside its outline`
    return doubt ? `${margin}; ${doubtText(doubt)}` : margin
}
