import type { LatLon } from './geo'

export type RuleSetId = 'xcontest' | 'ffvl'

/** The points per kilometre of a triangle whose gap is within a share of its perimeter. */
export interface ClosingRule {
    share: number
    flat: number
    fai: number
}

/** How a league turns a flight into points. */
export interface RuleSet {
    id: RuleSetId
    name: string
    /** Points per kilometre through three turnpoints. */
    path: number
    /** The widest first. Each is worth more than the one before. */
    closings: readonly [ClosingRule, ...ClosingRule[]]
    /** A gap up to this closes any triangle, and is not taken off its perimeter. */
    freeGapM: number
}

/** A fix that a route runs through. */
export interface RoutePoint extends LatLon {
    /** UTC, in epoch milliseconds. */
    t: number
}

export type PathKind = 'open' | 'straight' | 'threeTp'
/**
 * The longest triangle of any shape, and the longest FAI one. `closedTriangle`
 * exists only where a shorter one, more tightly closed, is worth more than both.
 */
export type TriangleKind = 'freeTriangle' | 'faiTriangle' | 'closedTriangle'
export type RouteKind = PathKind | TriangleKind

export interface Closing {
    /** At or before the first turnpoint. */
    start: RoutePoint
    /** At or after the third turnpoint. */
    finish: RoutePoint
    gapKm: number
}

export interface ScoredRoute {
    kind: RouteKind
    /** In flight order: a path's start, turnpoints and finish, or a triangle's three turnpoints. */
    points: RoutePoint[]
    /** From each point to the next. A triangle's last leg leads back to its first turnpoint. */
    legsKm: number[]
    /** Null for a path. */
    closing: Closing | null
    /** Whether it is a triangle whose shortest leg is at least 28 % of the perimeter. */
    isFai: boolean
    /** The sum of the legs, less the closing gap unless that is free. */
    distanceKm: number
    /** Points per kilometre. */
    multiplier: number
    /** Its points. Null for the open and straight distances, which no league counts. */
    worth: number | null
}

/** The flat figures of a flight. A route that does not exist counts as 0. */
export interface ScoreFigures {
    openKm: number
    straightKm: number
    threeTpKm: number
    freeTriangleKm: number
    faiTriangleKm: number
    /** `freeTriangleKm` or `faiTriangleKm`, whichever kind is worth more points. */
    triangleKm: number
    triangleType: 'none' | 'flat' | 'fai'
    points: number
}

/** Plain data, which survives JSON. */
export interface Score extends ScoreFigures {
    rules: RuleSetId
    /** Null where the flight has no such route. */
    routes: Record<RouteKind, ScoredRoute | null>
    /** The route that gives `points`. */
    best: RouteKind | null
    /** False for a provisional result from a thinned track, which may be a little short. */
    exact: boolean
}

/** What a flight earns under one rule set. */
export interface LeagueResult {
    rules: RuleSetId
    points: number
    /** The route that earns them. */
    scoredAs: 'threeTp' | 'flat' | 'fai'
    scoredKm: number
}

/** The fixes to score, in flight order, as columns of one length. */
export interface FixColumns {
    t: ArrayLike<number>
    lat: ArrayLike<number>
    lon: ArrayLike<number>
}

/** The nearest place at which to turn for an FAI triangle that is worth more than the flat one. */
export interface FaiTurn {
    at: LatLon
    /** The two turnpoints, flown already, that it makes the triangle with. */
    leg: [RoutePoint, RoutePoint]
    /** The flight's points after flying straight to it, and from there to `closeAt`. */
    points: number
}

/** The triangle of the flight so far that would be worth most if the pilot flew back to close it. */
export interface Prospect {
    rules: RuleSetId
    /** In flight order. */
    turnpoints: [RoutePoint, RoutePoint, RoutePoint]
    isFai: boolean
    perimeterKm: number
    /** The shortest gap that has been flown. */
    gapKm: number
    /** The fix, at or before the first turnpoint, that is nearest to the pilot. */
    closeAt: RoutePoint
    /** Null where the triangle is FAI already, or making it so gains nothing. */
    faiTurn: FaiTurn | null
}

/** A circle around the closing point, within which a triangle is worth more. */
export interface ClosingCircle {
    radiusKm: number
    /** Of the perimeter. Null for the circle in which the gap is free. */
    share: number | null
}

export interface ClosingGoal extends ClosingCircle {
    /** From the pilot to the circle; 0 once it has been reached. */
    toGoKm: number
    /** The triangle's points on reaching it. */
    points: number
}

export interface ClosingAdvice {
    isFai: boolean
    perimeterKm: number
    /** The shortest gap that has been flown. */
    gapKm: number
    bearingDeg: number
    /** The widest first. */
    goals: ClosingGoal[]
    /** The first that has not been reached. */
    next: ClosingGoal | null
    /** The triangle's points as it stands, and with no gap at all. */
    points: number
    fullPoints: number
    toFai: { toGoKm: number; bearingDeg: number; points: number } | null
}
