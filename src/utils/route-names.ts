import { DASH } from './units'
import type { RouteKind, ScoredRoute } from '@vario/types/score'

export const KIND_NAMES: Record<RouteKind, string> = {
    open: 'Open distance',
    straight: 'Straight distance',
    threeTp: '3 turnpoints',
    freeTriangle: 'Free triangle',
    faiTriangle: 'FAI triangle',
    closedTriangle: 'Closed triangle',
}

export const routeName = ({ kind, isFai }: ScoredRoute): string =>
    kind === 'closedTriangle'
        ? `Closed ${isFai ? 'FAI' : 'free'} triangle`
        : KIND_NAMES[kind]

/** What the map and the list of legs call a point of a route. */
export const pointName = (
    { points, closing }: ScoredRoute,
    at: number,
): string => {
    if (closing) return `TP${at + 1}`
    if (at === 0) return 'Start'
    return at === points.length - 1 ? 'Finish' : `TP${at}`
}

export const pointsText = (
    points: number | null | undefined,
    digits = 2,
): string =>
    typeof points === 'number' ? `${points.toFixed(digits)} pts` : DASH

export const shareText = (share: number): string =>
    `${(100 * share).toFixed(1)} %`

export const RULES_TEXT =
    'XContest rules: a triangle counts its perimeter less the gap, once the gap is within 20 % of the perimeter. ' +
    'It earns × 1.2, or × 1.4 as FAI, with each leg at least 28 %. A gap within 5 % makes that × 1.4 and × 1.6.'
