import type { Airspace } from '@vario/types/aero'
import type { AirspaceIndex } from '@vario/engine/airspace/airspace-index'
import type { FlightProfile } from '@vario/types/analysis'
import type { GroundSource } from '@vario/types/geo'
import type { Job } from '@vario/engine/job'
import type { Track } from '@vario/types/flight'
import { isAlive } from '@vario/engine/analysis/heights'
import {
    ALERT_SIDEWAYS_M,
    ALERT_VERTICAL_M,
    type AirspaceAlert,
    AirspaceWatch,
    gapOf,
} from '@vario/engine/airspace/watch'
import { GAP_MS, eachIndex, positionOf } from '@vario/engine/analysis/series'
import {
    type Heights,
    UNLIMITED_M,
    heightsByRef,
    startsAtSurface,
} from '@vario/engine/airspace/limits'
import { type Outline, nearnessTo, outlineOf } from '@vario/engine/geo/outline'

/** From the mildest to the gravest. */
const VERDICTS = ['possiblyNear', 'near', 'possiblyInside', 'inside'] as const
export type Verdict = (typeof VERDICTS)[number]

/** Wider than any airspace that has neither a floor nor a ceiling. */
const EDGE_REACH_M = 500_000
/** A fix may be measured against an outline of thousands of points. */
const FIXES_PER_STEP = 10

/** The shortest way out of an airspace. */
export interface Depth {
    past: 'edge' | 'floor' | 'ceiling'
    metres: number
}

/** One approach to one airspace. `from`, `to` and `worst` are indices into the profile. */
export interface Encounter {
    from: number
    to: number
    /** The deepest fix, or else the closest. `verdict`, `alert` and `depth` are those of this fix. */
    worst: number
    verdict: Verdict
    alert: AirspaceAlert
    depth: Depth | null
    /** The first and last fix with this verdict, and the time spent so. */
    span: { from: number; to: number; seconds: number }
}

const verdictOf = (alert: AirspaceAlert): Verdict => {
    if (alert.level !== 'possible') return alert.level
    return alert.sidewaysM === 0 && alert.verticalM === 0
        ? 'possiblyInside'
        : 'possiblyNear'
}

/** Grows with depth, and with closeness. Where only the outline is sure to have been crossed, it goes by that. */
const gravityOf = ({
    verdict,
    alert,
    depth,
}: Pick<Encounter, 'verdict' | 'alert' | 'depth'>): number =>
    verdict === 'possiblyInside'
        ? (alert.edge?.distanceM ?? Infinity)
        : (depth?.metres ?? -gapOf(alert.sidewaysM, alert.verticalM))

/** What a log knows of each fix's height. Without GNSS heights, its profile is not above sea level. */
export function* heightsOfLog(
    { baroAltM, gnssAltM }: Track,
    { altM }: FlightProfile,
): Job<(fix: number) => Heights> {
    const hasBaro = yield* isAlive(baroAltM)
    const hasGnss = yield* isAlive(gnssAltM)
    return i => ({
        altitudeM: hasGnss ? altM[i] : null,
        baroAltM: hasBaro && !Number.isNaN(baroAltM[i]) ? baroAltM[i] : null,
    })
}

/** Flies a recorded flight past the watch that alerts in the air, so that both have the same doubts. */
export class AirspaceCheck {
    /** In the order in which they began. */
    readonly encounters: Encounter[] = []

    private readonly watch: AirspaceWatch
    private readonly outlines = new Map<Airspace, Outline>()
    private readonly open = new Map<Airspace, Encounter>()

    constructor(
        private readonly profile: FlightProfile,
        private readonly heightsAt: (fix: number) => Heights,
        private readonly ground: GroundSource,
        index: AirspaceIndex,
        hiddenClasses: readonly string[],
    ) {
        this.watch = new AirspaceWatch(ground, index)
        this.watch.hiddenClasses = hiddenClasses
    }

    /** Checks the next fixes, whose ground must be loaded. */
    follow(from: number, count: number): Job<void> {
        return eachIndex(count, i => this.visit(from + i), FIXES_PER_STEP)
    }

    private visit(fix: number): void {
        const t = this.profile.t[fix]
        const alerts = this.watch.update({
            t,
            clockS: t / 1000,
            position: positionOf(this.profile, fix),
            ...this.heightsAt(fix),
        })
        for (const alert of alerts) {
            if (alert.began) this.open.delete(alert.airspace)
            // An alert lingers a while beyond its margins.
            if (
                alert.sidewaysM <= ALERT_SIDEWAYS_M &&
                Math.abs(alert.verticalM) <= ALERT_VERTICAL_M
            )
                this.note(fix, alert)
        }
    }

    private note(fix: number, alert: AirspaceAlert): void {
        const verdict = verdictOf(alert)
        const known = this.open.get(alert.airspace)
        const rise = known
            ? VERDICTS.indexOf(verdict) - VERDICTS.indexOf(known.verdict)
            : 1
        const moment = {
            worst: fix,
            verdict,
            alert,
            depth:
                verdict === 'inside' ? this.depthIn(alert.airspace, fix) : null,
        }
        const span = { from: fix, to: fix, seconds: 0 }
        const encounter = known ?? { ...moment, span, from: fix, to: fix }
        if (!known) {
            this.open.set(alert.airspace, encounter)
            this.encounters.push(encounter)
        }
        encounter.to = fix
        if (rise < 0) return
        if (rise > 0) Object.assign(encounter, moment, { span })
        else if (gravityOf(moment) > gravityOf(encounter))
            Object.assign(encounter, moment)
        const stepMs = this.profile.t[fix + 1] - this.profile.t[fix]
        encounter.span.to = fix
        if (stepMs <= GAP_MS) encounter.span.seconds += stepMs / 1000
    }

    /** At least this deep, wherever in their ranges the ground and the height are. */
    private depthIn(airspace: Airspace, fix: number): Depth {
        const at = positionOf(this.profile, fix)
        const heights = heightsByRef(
            this.heightsAt(fix),
            this.ground.groundAt(at.lat, at.lon),
        )
        const { floorM, floorRef, ceilingM, ceilingRef } = airspace
        const overM = startsAtSurface(airspace)
            ? Infinity
            : heights[floorRef].lowM - floorM
        const underM =
            ceilingM < UNLIMITED_M
                ? ceilingM - heights[ceilingRef].highM
                : Infinity
        const reachM = Math.max(0, Math.min(overM, underM, EDGE_REACH_M))
        const outline =
            this.outlines.get(airspace) ?? outlineOf(airspace.polygon)
        this.outlines.set(airspace, outline)
        const edgeM = nearnessTo(outline, true, at, reachM + 1).distanceM
        return edgeM < reachM
            ? { past: 'edge', metres: edgeM }
            : { past: overM < underM ? 'floor' : 'ceiling', metres: reachM }
    }
}
