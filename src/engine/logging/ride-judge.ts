import type { LatLon } from '@vario/types/geo'
import type { Motion } from './motion'
import { bearingDeg, distanceM, wrap180 } from '@vario/engine/geo/sphere'

/** Positions lie on a 2 m grid, so a direction needs a longer stride than that. */
const STRIDE_M = 15
/** Height changes smaller than this are noise. */
const BARO_STEP_M = 3
const GNSS_STEP_M = 8
/** Turning is forgotten at this rate. Two thermal turns then pass the limit; a roundabout and hairpins do not. */
const TURN_MEMORY_S = 60
const CIRCLING_DEG = 500
/** Less than this is a jog, or a GNSS height settling. */
const SHORTEST_FLIGHT_S = 20
const SHORTEST_FLIGHT_M = 60
const SHORTEST_CLIMB_M = 25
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

/** Tells a car, train or cable car from a glider. In doubt it is a glider. */
export class RideJudge {
    private first: Motion | null = null
    private start: LatLon | null = null
    private stride: (LatLon & { t: number }) | null = null
    private level: Motion | null = null
    private lastT = 0
    private trackDeg: number | null = null
    private turnedDeg = 0
    private circled = false
    private pathM = 0
    private fastM = 0
    private upM = 0
    private downM = 0

    /** After a glider has stood still, perhaps in the air, only a long way makes a ride. */
    constructor(private readonly followsHover = false) {}

    push(motion: Motion): void {
        if (this.circled) return
        this.first ??= motion
        this.lastT = motion.t
        if (motion.position) this.moveTo(motion.position, motion.t)
        if (motion.heightM !== null) this.climbTo(motion.heightM, motion)
    }

    get looksLikeRide(): boolean {
        const { first, start, stride, pathM, upM, downM } = this
        if (this.circled) return false
        if (this.followsHover && pathM < LONG_RIDE.pathM) return false
        if (!first || !start || !stride) return true
        if (this.lastT - first.t < SHORTEST_FLIGHT_S * 1000) return true
        // A launch into a strong wind goes straight up, which only a barometer can tell from noise.
        if (pathM < SHORTEST_FLIGHT_M)
            return !this.level?.isBarometric || upM + downM < SHORTEST_CLIMB_M
        // A log without heights says nothing more.
        if (!this.level) return false

        const sinkMs = ((downM - upM) * 1000) / (this.lastT - first.t)
        const slope = (upM + downM) / pathM
        const straightness = distanceM(start, stride) / pathM
        const isFarUp =
            upM > RIDE_UP_M || (upM > LONG_RIDE.upM && pathM > LONG_RIDE.pathM)
        return (
            (isFarUp && downM < upM / 6) ||
            (slope > CABLE_SLOPE && straightness > CABLE_STRAIGHTNESS) ||
            slope < LEVEL_SLOPE ||
            (slope < ROAD_SLOPE &&
                this.fastM > pathM / 3 &&
                sinkMs < GLIDING_SINK_MS)
        )
    }

    private moveTo(position: LatLon, t: number): void {
        this.start ??= position
        const from = (this.stride ??= { ...position, t })
        const metres = distanceM(from, position)
        if (metres < STRIDE_M) return
        const seconds = (t - from.t) / 1000
        const trackDeg = bearingDeg(from, position)
        this.turnedDeg =
            this.turnedDeg * Math.exp(-seconds / TURN_MEMORY_S) +
            wrap180(trackDeg - (this.trackDeg ?? trackDeg))
        this.circled = Math.abs(this.turnedDeg) > CIRCLING_DEG
        this.pathM += metres
        if ((metres / seconds) * 3.6 > ROAD_SPEED_KMH) this.fastM += metres
        this.trackDeg = trackDeg
        this.stride = { ...position, t }
    }

    private climbTo(heightM: number, motion: Motion): void {
        if (this.level?.isBarometric !== motion.isBarometric)
            this.level = motion
        const change = heightM - (this.level.heightM ?? heightM)
        const stepM = motion.isBarometric ? BARO_STEP_M : GNSS_STEP_M
        if (Math.abs(change) < stepM) return
        if (change > 0) this.upM += change
        else this.downM -= change
        this.level = motion
    }
}
