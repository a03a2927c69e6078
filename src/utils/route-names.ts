import { DASH } from './units'
import type {
    ClosingCircle,
    LeagueResult,
    RouteKind,
    RuleSet,
    ScoredRoute,
} from '@vario/types/score'
import { FAI_LEG_SHARE, RULE_SETS } from '@vario/engine/scoring/rules'

/** A triangle is one or the other, under the same name in flight, in a plan and in the book. */
export const shapeName = (isFai: boolean): string => (isFai ? 'FAI' : 'Flat')

export const KIND_NAMES: Record<RouteKind, string> = {
    open: 'Open distance',
    straight: 'Straight distance',
    threeTp: '3 turnpoints',
    freeTriangle: 'Flat triangle',
    faiTriangle: 'FAI triangle',
    closedTriangle: 'Closed triangle',
}

export const routeName = ({ kind, isFai, closing }: ScoredRoute): string =>
    closing
        ? `${shapeName(isFai)} triangle${kind === 'closedTriangle' ? ', closed tighter' : ''}`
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

export const leaguePointsText = ({ points, rules }: LeagueResult): string =>
    `${pointsText(points)} ${RULE_SETS[rules].name}`

/** For a cell of the flight screen. */
export const shortPointsText = (points: number): string =>
    pointsText(points, points < 100 ? 1 : 0)

const percent = (share: number): string => `${Math.round(100 * share)} %`

export const circleName = ({ share }: ClosingCircle): string =>
    share === null ? 'Free gap limit' : `${percent(share)} limit`

export const rulesText = (rules: RuleSet): string => {
    const { name, path, closings, freeGapM } = rules
    return [
        `${name} rules: 3 turnpoints earn × ${path.toFixed(1)} per km.`,
        `A triangle counts its perimeter less the gap, and is FAI with each leg at least ${percent(FAI_LEG_SHARE)}.`,
        ...closings.map(
            ({ share, flat, fai }) =>
                `With a gap within ${percent(share)} of the perimeter it earns × ${flat} flat, or × ${fai} FAI.`,
        ),
        ...(freeGapM > 0
            ? [
                  `A gap within ${freeGapM / 1000} km always closes it, and is free.`,
              ]
            : []),
    ].join(' ')
}
