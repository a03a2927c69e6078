import type { Aim } from '@vario/models/settings/routes'
import type { Base } from '@vario/services/data/base'
import type { Cues } from '@vario/services/data/sound/cues'
import type { FlightState } from '@vario/types/flight'
import type { Library } from '@vario/services/data/imports/library'
import type { Target } from '@vario/types/geo'
import type { Unit } from '@vario/services/data/unit'
import { activeRouteOf } from './routes'
import { distanceM } from '@vario/engine/geo/sphere'
import { observable } from '@vario/services/core/observable'
import { reportError } from '@vario/services/core/faults'
import type { Route, Waypoint } from '@vario/types/aero'
import {
    findStop,
    isSamePlace,
    radiusOf,
    successorOf,
} from '@vario/engine/navigation/route'

/** Longer than any wait on a launch, and shorter than a night. */
const LAPSE_MS = 10 * 3_600_000
/** In the air, the stored target is marked as in use this often. */
const TOUCH_MS = 300_000
const GONE = 'target-gone'

const targetAt = (
    { name, lat, lon, elevM }: Omit<Target, 'kind'>,
    kind: Target['kind'] = 'waypoint',
): Target => ({ name, lat, lon, elevM, kind })

/** Keeps the target true: along the active route, through new editions of its file, over a restart, and for one day. */
export class Navigator implements Unit {
    readonly name = 'Following the route'
    /** The target's place in the active route; null while it is elsewhere. */
    readonly stop = observable<number | null>(null)

    private route: Route | null = null
    private aim: Aim = {
        target: null,
        routeId: null,
        stop: null,
        touchedT: Date.now(),
        flownT: null,
    }
    /** No fix of this source has been seen yet. */
    private isNewSource = true
    private airborne = false

    constructor(
        private readonly base: Base,
        private readonly library: Library,
        private readonly cues: Cues,
    ) {}

    start(): void {
        const { settings, status } = this.base
        const kept = settings.aim.get()
        if (kept && Date.now() - kept.touchedT < LAPSE_MS) this.show(kept)
        // The map and the terrain view set a target without knowing of routes.
        status.target.watch(target => {
            if (target !== this.aim.target) this.choose(target)
        })
        const revise = (): void => this.revise()
        settings.waypointNavigation.watch(({ enabled }) => {
            if (!enabled && this.aim.target?.kind === 'waypoint')
                this.keep(null, null)
            revise()
        })
        settings.routes.watch(revise)
        settings.sites.watch(revise)
        this.library.contents.watch(revise)
        revise()
    }

    update({ t, position }: FlightState): void {
        if (t === null || !position || !this.library.contents.get().ready)
            return
        const { airborne } = this
        if (!airborne && this.hasLapsed(t)) this.beginRoute()
        this.isNewSource = false

        const { target, stop, flownT } = this.aim
        const points = this.route?.waypoints ?? []
        if (
            stop !== null &&
            stop + 1 < points.length &&
            distanceM(position, points[stop]) <= radiusOf(points[stop])
        ) {
            this.keep(targetAt(points[stop + 1]), stop + 1, t)
            if (airborne) this.cues.play('turnpoint')
        } else if (airborne && (flownT === null || t - flownT > TOUCH_MS))
            this.keep(target, stop, t)
    }

    reset(): void {
        this.isNewSource = true
        this.airborne = false
    }

    flightBegan(): void {
        this.airborne = true
    }

    flightEnded(): void {
        this.airborne = false
    }

    /** Aims at a point of the active route, which may hold one place twice. */
    aimAtStop(stop: number): void {
        const point = this.route?.waypoints[stop]
        if (point) this.keep(targetAt(point), stop)
    }

    aimAt(waypoint: Waypoint | null): void {
        this.choose(waypoint && targetAt(waypoint))
    }

    private choose(target: Target | null): void {
        const stop =
            this.route && target?.kind === 'waypoint'
                ? findStop(this.route, this.aim.stop ?? 0, point =>
                      isSamePlace(point, target),
                  )
                : -1
        this.keep(target, stop < 0 ? null : stop)
    }

    private beginRoute(): void {
        const first = this.route?.waypoints[0]
        this.keep(first ? targetAt(first) : null, first ? 0 : null)
    }

    /** A replay has a day of its own, and may fly the same one again. */
    private hasLapsed(t: number): boolean {
        const { touchedT, flownT } = this.aim
        if (Date.now() - touchedT > LAPSE_MS) return true
        if (flownT === null) return false
        return t - flownT > LAPSE_MS || (this.isNewSource && t < flownT)
    }

    /** After a change to the routes, the waypoints or the sites. */
    private revise(): void {
        const { settings } = this.base
        const { ready, waypoints } = this.library.contents.get()
        if (!ready) return
        const route = (this.route = activeRouteOf(settings, this.library))
        const { target, stop, routeId } = this.aim

        if (route && (stop !== null || route.id !== routeId))
            this.follow(route, route.id === routeId)
        else if (target?.kind === 'site')
            this.renew(target, settings.sites.get())
        else if (target?.kind === 'waypoint') this.renew(target, waypoints)
        else this.keepIfChanged(target, null)
    }

    /** The pilot stays at the same point of a route that is edited, replaced or copied. Another route begins at its start. */
    private follow(route: Route, isSameRoute: boolean): void {
        const { target, stop } = this.aim
        const points = route.waypoints
        const isNamed = (point?: Waypoint): boolean =>
            point?.name === target?.name
        if (stop === null || !(isSameRoute || isNamed(points[stop])))
            return this.beginRoute()
        const named = findStop(route, stop, isNamed)
        const now = named < 0 ? Math.min(stop, points.length - 1) : named
        this.keepIfChanged(targetAt(points[now]), now)
    }

    private renew(
        target: Target,
        places: readonly Omit<Target, 'kind'>[],
    ): void {
        const place = successorOf(target, places)
        if (place) return this.keepIfChanged(targetAt(place, target.kind), null)
        const wasOnRoute = this.aim.stop !== null
        this.keep(null, null)
        if (wasOnRoute && !this.airborne) return
        this.base.notices.raise({
            id: GONE,
            level: 'info',
            text: `No target: ${target.name} is no longer among your ${target.kind}s.`,
            actionLabel: 'OK',
        })
    }

    private keepIfChanged(target: Target | null, stop: number | null): void {
        const { aim } = this
        const same = (key: keyof Target): boolean =>
            target?.[key] === aim.target?.[key]
        const isKept =
            (['name', 'lat', 'lon', 'elevM'] as const).every(same) &&
            stop === aim.stop &&
            (this.route?.id ?? null) === aim.routeId
        if (!isKept) this.keep(target, stop, aim.flownT)
    }

    private keep(
        target: Target | null,
        stop: number | null,
        flownT: number | null = null,
    ): void {
        // Until the files have loaded, the stored route is still the one.
        const { ready } = this.library.contents.get()
        const routeId = ready ? (this.route?.id ?? null) : this.aim.routeId
        this.show({ target, stop, routeId, flownT, touchedT: Date.now() })
        this.base.settings.aim
            .set(this.aim)
            .catch((error: unknown) => reportError(error, this.name))
    }

    private show(aim: Aim): void {
        this.aim = aim
        this.stop.set(aim.stop)
        this.base.status.target.set(aim.target)
        if (aim.target) this.base.notices.clear(GONE)
    }
}
