import type { LatLon } from '@vario/types/geo'
import { UTurns } from './u-turns'
import { kmhOf } from '@vario/engine/geo/speed'
import { type Motion, noiseM, riseM } from './motion'
import { bearingDeg, distanceM, wrap180 } from '@vario/engine/geo/sphere'

/** Positions lie on a 2 m grid, so a direction needs a longer stride than that. */
const STRIDE_M = 15
/** A height that changes faster than this is being corrected. */
const LEAP_MS = 20
/** Turning is forgotten at this rate. Two thermal turns then pass the limit; a roundabout and hairpins do not. */
const TURN_MEMORY_S = 60
const CIRCLING_DEG = 500
/** Less than this is a jog, or a GNSS height settling. */
const SHORTEST_FLIGHT_S = 20
const SHORTEST_FLIGHT_M = 60
/** A vehicle only goes up. So does a glider just launched into ridge lift, but neither this high nor for this far. */
const RIDE_UP_M = 400
const LONG_RIDE = { upM: 150, pathM: 2500 }
/** Only a cable is this steep and this straight. A speed wing is as steep, but it turns. */
const CABLE_SLOPE = 0.25
const CABLE_STRAIGHTNESS = 0.97
/** Even smooth coastal soaring goes up and down by more than this for each metre flown. */
const LEVEL_SLOPE = 0.015
/** At road speeds a glider sinks by one in ten; few roads keep up one in twelve. */
const ROAD_SPEED_KMH = 50
const ROAD_SLOPE = 0.08
/** With a tail wind a glide is as flat as a road, but it still loses height this fast. */
const GLIDING_SINK_MS = 0.6
/** A pass road winds down by no more than this; a glider that keeps turning sinks faster. */
const PASS_SLOPE = 0.105
/** Going only one way, up or down, is going this many times as far as the other. */
const ONE_WAY = 6
/** Nobody drives up and down one stretch for this share of the way. */
const BEATS_SHARE = 1 / 3

/** Tells a car, train or cable car from a glider. In doubt it is a glider. */
export class RideJudge {
    /** Once it has, it is a glider for good. */
    circled = false

    private first: Motion | null = null
    private last: Motion | null = null
    private start: LatLon | null = null
    private stride: (LatLon & { t: number }) | null = null
    private level: Motion | null = null
    private trackDeg: number | null = null
    private turnedDeg = 0
    private pathM = 0
    private fastM = 0
    private upM = 0
    private downM = 0
    private readonly uTurns = new UTurns()

    /** From a hover, only a long way makes a ride. From the valley where a flight has landed, any road does. */
    constructor(private readonly from: 'hover' | 'valley' | 'anywhere') {}

    push(motion: Motion): void {
        if (this.circled) return
        this.first ??= motion
        const stepS = (motion.t - (this.last ?? motion).t) / 1000
        if (Math.abs(riseM(this.last ?? motion, motion)) > LEAP_MS * stepS)
            this.level = motion
        this.last = motion
        if (motion.position) this.moveTo(motion.position, motion.t)
        if (motion.heightM !== null) this.climbTo(motion.heightM, motion)
    }

    get looksLikeRide(): boolean {
        const { first, last, start, stride, pathM, upM, downM } = this
        if (this.circled) return false
        if (this.from === 'hover' && pathM < LONG_RIDE.pathM) return false
        if (!first || !last) return true
        if (last.t - first.t < SHORTEST_FLIGHT_S * 1000) return true
        // A launch into a strong wind goes straight up, which only a barometer can tell from noise.
        if (!start || !stride || pathM < SHORTEST_FLIGHT_M)
            return !this.level?.isBarometric || upM + downM === 0
        // A log without heights says nothing more.
        if (!this.level) return false
        if (this.uTurns.beatenM > BEATS_SHARE * pathM) return false

        const sinkMs = ((downM - upM) * 1000) / (last.t - first.t)
        const slope = (upM + downM) / pathM
        const straightness = distanceM(start, stride) / pathM
        const isFarUp =
            upM > RIDE_UP_M || (upM > LONG_RIDE.upM && pathM > LONG_RIDE.pathM)
        const onlyGoesDown = upM < downM / ONE_WAY && pathM > LONG_RIDE.pathM
        const isRoadLike = slope < ROAD_SLOPE && sinkMs < GLIDING_SINK_MS
        return (
            (isFarUp && downM < upM / ONE_WAY) ||
            (onlyGoesDown &&
                slope < PASS_SLOPE &&
                this.uTurns.windedM > pathM / 2) ||
            (slope > CABLE_SLOPE && straightness > CABLE_STRAIGHTNESS) ||
            (this.from === 'valley' &&
                slope < PASS_SLOPE &&
                pathM > LONG_RIDE.pathM) ||
            slope < LEVEL_SLOPE ||
            (isRoadLike && this.fastM > pathM / 2)
        )
    }

    private moveTo(position: LatLon, t: number): void {
        this.start ??= position
        const from = (this.stride ??= { ...position, t })
        const metres = distanceM(from, position)
        if (metres < STRIDE_M) return
        const seconds = (t - from.t) / 1000
        const trackDeg = bearingDeg(from, position)
        const turnDeg = wrap180(trackDeg - (this.trackDeg ?? trackDeg))
        this.turnedDeg =
            this.turnedDeg * Math.exp(-seconds / TURN_MEMORY_S) + turnDeg
        this.uTurns.stride(
            { ...position, t },
            metres,
            seconds,
            turnDeg,
            this.upM - this.downM,
        )
        this.circled = Math.abs(this.turnedDeg) > CIRCLING_DEG
        this.pathM += metres
        if (kmhOf(metres / seconds) > ROAD_SPEED_KMH) this.fastM += metres
        this.trackDeg = trackDeg
        this.stride = { ...position, t }
    }

    private climbTo(heightM: number, motion: Motion): void {
        if (this.level?.isBarometric !== motion.isBarometric)
            this.level = motion
        const change = heightM - (this.level.heightM ?? heightM)
        if (Math.abs(change) < noiseM(motion)) return
        if (change > 0) this.upM += change
        else this.downM -= change
        this.level = motion
    }
}
