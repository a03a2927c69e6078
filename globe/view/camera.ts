import type { CameraMode } from '@vario/formats/globe/messages'
import type { FlightPath } from '../flight/path'
import type { Place } from '../flight/read-kml'
import type { Relief } from '../land/relief'
import { pointOf } from '../cesium/mesh'
import { spreadIndices } from '@vario/engine/analysis/series'
import { viewSpread } from './scene'
import { HeadingPitchRange, Math as Maths, Matrix4, type Scene } from 'cesium'
import { type Orbit, frameAll } from './framing'
import { shift, shifted } from '@vario/engine/geo/local-plane'

const FOLLOW = { tilt: 0.3, rangeM: 900 }
const MIN_RANGE_M = 150
const MAX_RANGE_M = 25_000_000
const MIN_TILT = 0.03
const MAX_TILT = 1.55
/** From here on the camera looks straight down, or the Earth would slide out of view. */
const OVERHEAD_RANGE_M = 6_000_000
/** The camera, and its line of sight, stay this far above the ground. */
const CLEARANCE_M = 60
/** The course is taken over several circles, so that the camera does not spin in a thermal. */
const COURSE_S = 90
/** Slower than this over the ground, the pilot is climbing or soaring, and the camera holds its heading. */
const GLIDE_MS = 4
const TURN_PER_S = 0.6
const PLACES_FRAMED = 2000
/** Zoomed in to this share of the overview's range, the pilot is looking at a detail. */
const CLOSE_UP = 0.6
const RADIANS_PER_PX = 0.006

/** The overview and the follow camera: an orbit about the flight, or about the pilot. */
export class OrbitCamera {
    private mode: CameraMode = 'overview'
    private orbit!: Orbit
    /** While following, how far the pilot has turned the view from straight behind. */
    private offset = 0
    /** How far the ground has lifted the view. */
    private lift = 0
    private readonly places: Place[]
    /** The overview's own range, and the shape of the view that it was found for. */
    private fitted?: { rangeM: number; aspect: number }

    constructor(
        private readonly scene: Scene,
        tracks: readonly (readonly Place[])[],
        private readonly relief: Relief,
    ) {
        this.places = tracks.flatMap(fixes =>
            spreadIndices(fixes.length, PLACES_FRAMED).map(i => fixes[i]),
        )
    }

    reset(mode: CameraMode, path: FlightPath, t: number): void {
        this.mode = mode
        // A little from the side, where the height of the track shows.
        this.offset = 0.4
        this.fitted = undefined
        this.orbit =
            mode === 'follow'
                ? {
                      ...FOLLOW,
                      target: path.placeAt(t),
                      heading: path.courseAt(t, COURSE_S).heading + this.offset,
                  }
                : this.fit()
    }

    private fit(): Orbit {
        const spread = viewSpread(this.scene)
        const orbit = frameAll(this.places, spread)
        this.fitted = { rangeM: orbit.rangeM, aspect: spread.x / spread.y }
        return orbit
    }

    /** After the phone was turned, frames the flights anew, unless the pilot has moved in on a part of them. */
    private refit(): void {
        const { orbit, fitted } = this
        const { x, y } = viewSpread(this.scene)
        if (
            fitted &&
            fitted.aspect !== x / y &&
            orbit.rangeM > CLOSE_UP * fitted.rangeM
        )
            this.orbit = this.fit()
    }

    turn(rightPx: number, downPx: number): void {
        const { orbit } = this
        orbit.heading += rightPx * RADIANS_PER_PX
        this.offset += rightPx * RADIANS_PER_PX
        orbit.tilt = Maths.clamp(
            orbit.tilt + downPx * RADIANS_PER_PX,
            MIN_TILT,
            MAX_TILT,
        )
    }

    zoom(factor: number): void {
        const rangeM = this.orbit.rangeM / factor
        this.orbit.rangeM = Maths.clamp(rangeM, MIN_RANGE_M, MAX_RANGE_M)
    }

    /** Drags the ground. The follow camera stays with the pilot. */
    pan(rightPx: number, downPx: number): void {
        if (this.mode === 'follow') return
        const { target, heading, tilt, rangeM } = this.orbit
        const metresPerPx =
            (2 * rangeM * viewSpread(this.scene).x) /
            this.scene.canvas.clientWidth
        const right = -rightPx * metresPerPx
        const ahead = (downPx * metresPerPx) / Math.max(0.4, Math.sin(tilt))
        const [sin, cos] = [Math.sin(heading), Math.cos(heading)]
        shift(target, right * cos + ahead * sin, ahead * cos - right * sin)
        target.lat = Maths.clamp(target.lat, -85, 85)
        target.altM = Math.max(target.altM, this.relief.roughHeightAt(target))
    }

    /** `elapsedS` is the real time since the last frame of a running playback, and 0 while paused. */
    update(path: FlightPath, t: number, speed: number, elapsedS: number): void {
        this.refit()
        const { orbit } = this
        if (this.mode === 'follow') {
            // Zoomed in close, the camera must stay with the wing round each circle.
            orbit.target = path.meanPlaceAt(t, Math.min(25, orbit.rangeM / 40))
            const course = path.courseAt(t, COURSE_S + speed)
            const pull = Math.min(1, course.speedMs / GLIDE_MS) ** 3
            orbit.heading +=
                Maths.negativePiToPi(
                    course.heading + this.offset - orbit.heading,
                ) * Math.min(1, pull * TURN_PER_S * elapsedS)
        }
        const lift = Math.max(0, this.tiltOverGround() - orbit.tilt)
        // Heights come in steps, which would shake a moving camera.
        this.lift +=
            (lift - this.lift) * (elapsedS ? Math.min(1, 4 * elapsedS) : 1)

        const tilt = Maths.lerp(
            Math.min(MAX_TILT, orbit.tilt + this.lift),
            MAX_TILT,
            Math.min(1, orbit.rangeM / OVERHEAD_RANGE_M),
        )
        this.scene.camera.lookAt(
            pointOf(orbit.target),
            new HeadingPitchRange(orbit.heading, -tilt, orbit.rangeM),
        )
        this.scene.camera.lookAtTransform(Matrix4.IDENTITY)
    }

    /** The least tilt at which no ridge stands between the camera and its target. */
    private tiltOverGround(): number {
        const { target, heading, rangeM } = this.orbit
        let tilt = 0
        for (let step = 3; step <= 12; step++) {
            const backM = (Math.min(rangeM, 50_000) * step) / 12
            const groundM = this.relief.roughHeightAt(
                shifted(
                    target,
                    -backM * Math.sin(heading),
                    -backM * Math.cos(heading),
                ),
            )
            const riseM = groundM + CLEARANCE_M - target.altM
            tilt = Math.max(tilt, Math.atan2(riseM, backM))
        }
        return tilt
    }
}
