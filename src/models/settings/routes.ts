import type { Target } from '@vario/types/geo'
import { z } from 'zod'
import { type Route, WAYPOINT_KINDS } from '@vario/types/aero'
import { joinById, setting } from './spec'

export const waypointNavigation = setting({
    title: 'choice of route',
    owner: 'pilot',
    schema: z.object({
        enabled: z.boolean(),
        activeRouteId: z.string().nullable(),
    }),
    initial: { enabled: false, activeRouteId: null },
})

/** The pilot's own routes. Those of imported files are in the library. */
export const routes = setting<Route[]>({
    title: 'routes',
    owner: 'pilot',
    schema: z.array(
        z.object({
            id: z.string(),
            name: z.string(),
            waypoints: z.array(
                z.object({
                    id: z.string(),
                    name: z.string(),
                    lat: z.number(),
                    lon: z.number(),
                    elevM: z.number().nullable(),
                    description: z.string(),
                    kind: z.enum(WAYPOINT_KINDS).optional(),
                    radiusM: z.number().optional(),
                }),
            ),
        }),
    ),
    initial: [],
    merge: joinById,
})

export interface Aim {
    target: Target | null
    /** The active route, and the target's place in it. */
    routeId: string | null
    stop: number | null
    /** When it was last chosen or flown to, by the phone's clock. */
    touchedT: number
    /** The time of the last fix that was flown to it; null until there is one. */
    flownT: number | null
}

/** Kept so that a restart in flight does not lose it. */
export const aim = setting<Aim | null>({
    title: 'target',
    owner: 'phone',
    schema: z
        .object({
            target: z
                .object({
                    name: z.string(),
                    lat: z.number(),
                    lon: z.number(),
                    elevM: z.number().nullable(),
                    kind: z.enum(['site', 'point', 'waypoint']),
                })
                .nullable(),
            routeId: z.string().nullable(),
            stop: z.number().int().nonnegative().nullable(),
            touchedT: z.number(),
            flownT: z.number().nullable(),
        })
        .nullable(),
    initial: null,
})
