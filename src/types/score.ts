import type { LatLon } from './geo'

/** A fix that a route runs through. */
export interface RoutePoint extends LatLon {
    /** UTC, in epoch milliseconds. */
    t: number
}

export type PathKind = 'open' | 'straight' | 'threeTp'
/**
 * The longest free and FAI triangles. `closedTriangle` exists only where a
 * shorter one, closed within 5 %, is worth more points than both.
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
    /** The sum of the legs, less the closing gap. */
    distanceKm: number
    /** XContest's points per kilometre. */
    multiplier: number
    /** Null for the open and straight distances, which XContest does not count. */
    xcontestPoints: number | null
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
    xcontestPoints: number
}

/** Plain data, which survives JSON. */
export interface Score extends ScoreFigures {
    /** Null where the flight has no such route. */
    routes: Record<RouteKind, ScoredRoute | null>
    /** The route that gives `xcontestPoints`. */
    best: RouteKind | null
    /** False for a provisional result from a thinned track, which may be a little short. */
    exact: boolean
}

/** The fixes to score, in flight order, as columns of one length. */
export interface FixColumns {
    t: ArrayLike<number>
    lat: ArrayLike<number>
    lon: ArrayLike<number>
}

/** How far a triangle is closed: not yet, within 20 %, or within 5 %. */
export type ClosingStage = 'open' | 'closed' | 'tight'

/** The triangle of the flight so far that would be worth most if the pilot flew back to close it. */
export interface Prospect {
    /** In flight order. */
    turnpoints: [RoutePoint, RoutePoint, RoutePoint]
    isFai: boolean
    perimeterKm: number
    /** The shortest gap that has been flown. */
    gapKm: number
    /** The fix, at or before the first turnpoint, that is nearest to the pilot. */
    closeAt: RoutePoint
}

/** What it takes to reach one of the two closing limits. */
export interface ClosingGoal {
    /** The longest gap that it allows. */
    limitKm: number
    /** From the pilot to its circle; 0 once it has been reached. */
    toGoKm: number
    /** On reaching it. */
    xcontestPoints: number
}

export interface ClosingAdvice {
    stage: ClosingStage
    isFai: boolean
    perimeterKm: number
    /** The shortest gap that has been flown. */
    gapKm: number
    bearingDeg: number
    closed: ClosingGoal
    tight: ClosingGoal
    /** With no gap at all. */
    fullPoints: number
}
