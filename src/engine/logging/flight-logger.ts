import { EventEmitter } from 'eventemitter3'
import { FlightDetector } from './flight-detector'
import { FlownPoints } from './flown-points'
import type { InterruptedLog } from './interrupted-log'
import { LOOK_BACK_S } from './limits'
import { kmhOf } from '@vario/engine/geo/speed'
import type { FlightEvents, FlightState, TrackPoint } from '@vario/types/flight'
import type { GroundSource, LatLon } from '@vario/types/geo'

const PRE_ROLL_MS = 60_000
const RESUME_WITHIN_MS = 10 * 60_000
/** An IGC file holds times of day only. A reader cannot tell a longer silence from a step back. */
const LONGEST_SILENCE_MS = 11 * 3_600_000
/** A smaller step back is a late fix for a second that is already written. */
const STEP_BACK_MS = 60_000
/** A second without a fix is reported half a second late. */
const OVERDUE_MS = 500
/** Beyond the errors of height and terrain beside a cliff. */
const ALOFT_M = 150

/** One second of the log. */
export interface LogRecord extends TrackPoint {
    /** The receiver gave this position for this second. */
    valid: boolean
    accuracyM?: number
}

interface LoggerEvents extends Pick<
    FlightEvents,
    'flightBegan' | 'flightPoint' | 'flightRevised' | 'flightEnded'
> {
    /** A new log begins. Its first records follow at once. */
    opened: (firstT: number) => void
    /** The log given to `offerResume` goes on. */
    resumed: () => void
    records: (records: readonly LogRecord[]) => void
    closed: () => void
    takeoff: (t: number) => void
    landing: (t: number) => void
    /** What has just ended was no flight. */
    rode: () => void
}

/** Decides what is logged and when. It is given the flight computer's state each second. */
export class FlightLogger extends EventEmitter<LoggerEvents> {
    autoStart = true
    /** False during a replay, whose fixes must never go into a real flight's log. */
    canResume = true
    /** Start was pressed, and the log opens with the next fix. */
    isWaiting = false
    /** The time of the open log's first record. */
    logSinceT: number | null = null
    /** The take-off, between `flightBegan` and `flightEnded`. */
    flightSinceT: number | null = null

    private detector = new FlightDetector()
    private recent: LogRecord[] = []
    private flown = new FlownPoints()
    private lastFlight: TrackPoint[] | null = null
    private lastT = -Infinity
    private offered: InterruptedLog | null = null

    constructor(private readonly ground?: GroundSource) {
        super()
    }

    update(state: FlightState): void {
        if (state.t === null) return
        // A fix may be a little late. Only once it is given up does the log go on without one.
        if (state.position && !state.hasNewFix) return
        // A doubtful fix is logged as it came: hindsight may yet prove it right.
        const reported = state.position ?? state.doubtfulFix
        const stampT = state.doubtfulFix?.t ?? state.t
        const t =
            Math.floor((stampT - (reported ? 0 : OVERDUE_MS)) / 1000) * 1000
        if (state.position && this.canResume) this.considerResuming(t)
        if (
            this.recent.length > 0 &&
            (t < this.lastT - STEP_BACK_MS ||
                t > this.lastT + LONGEST_SILENCE_MS)
        ) {
            const wasWanted = this.logSinceT !== null || this.isWaiting
            this.reset()
            this.isWaiting = wasWanted
        }
        const place = reported ?? this.recent.at(-1)
        if (t <= this.lastT || !place) return

        const record = this.remember(t, place, state)
        if (this.logSinceT !== null) this.emit('records', [record])
        if (record.valid) this.follow(record)

        const event = this.detector.push({
            t,
            position: state.position,
            speedKmh: state.speedKmh,
            heightM: state.baroAltM ?? state.gnssEllM,
            isBarometric: state.baroAltM !== null,
            isAloft: this.isAloft(state),
        })
        const wasRide =
            !!event &&
            event.kind !== 'takeoff' &&
            this.detector.outings.at(-1)?.looksLikeRide === true
        if (wasRide) this.emit('rode')
        if (event?.kind === 'takeoff') {
            if (this.autoStart || this.isWaiting) this.open(event.t)
            this.emit('takeoff', event.t)
            this.beginFlight(event.t)
        } else if (event?.kind === 'relaunch') {
            this.keepLastFlight()
            if (this.flightSinceT !== null) {
                this.flightSinceT = event.t
                this.emit('flightRevised', this.flown.from(event.t))
            }
        } else if (event) {
            this.land(event.t)
            // Start was pressed for the flight, not for the cable car or the ground handling before it.
            this.isWaiting ||=
                !this.autoStart && this.logSinceT !== null && wasRide
            this.finish()
        } else if (this.isWaiting && record.valid) {
            this.open(t)
            if (this.detector.takeoffT !== null)
                this.beginFlight(t - PRE_ROLL_MS)
        }
    }

    start(): void {
        this.isWaiting = this.logSinceT === null
    }

    /** In the air, nothing starts again by itself until after a landing. On the ground, the next take-off does. */
    stop(): void {
        const landing = this.detector.isSlow ? this.detector.end() : null
        if (landing) this.land(landing.t)
        this.isWaiting = false
        this.finish()
    }

    /** Ends the log, and forgets the past. */
    reset(): void {
        this.stop()
        this.detector = new FlightDetector()
        this.lastFlight = null
        this.recent = []
        this.lastT = -Infinity
    }

    /** The next fix continues this log, if it comes soon enough after the log's last. Null takes the offer back. */
    offerResume(log: InterruptedLog | null): void {
        this.offered = log
    }

    private considerResuming(t: number): void {
        const log = this.offered
        // A phone's first fix is often an old one from its cache.
        if (!log || t <= log.lastT) return
        this.offered = null
        if (this.logSinceT !== null || t - log.lastFixT >= RESUME_WITHIN_MS)
            return
        this.finish()
        this.detector = log.detector
        this.recent = []
        this.lastT = log.lastT
        this.logSinceT = log.firstT
        this.flightSinceT = log.detector.takeoffT
        this.isWaiting = false
        this.emit('resumed')
        this.flown = log.flown
        if (this.flightSinceT !== null)
            this.emit('flightBegan', this.flown.from(this.flightSinceT))
    }

    private land(t: number): void {
        this.emit('landing', t)
        if (this.keepLastFlight() || this.flightSinceT === null) return
        // The drive down must not stay on the screen as the day's score.
        if (this.lastFlight) this.emit('flightRevised', this.lastFlight)
    }

    /** Keeps the points of the outing that has just ended, if it was a flight. */
    private keepLastFlight(): boolean {
        const outing = this.detector.outings.at(-1)
        if (!outing || outing.looksLikeRide) return false
        this.lastFlight = this.flown.from(outing.fromT, outing.toT)
        return true
    }

    private follow(point: TrackPoint): void {
        if (this.flightSinceT === null) return
        this.flown.add(point)
        const news = this.flown.news()
        if (!news)
            this.emit('flightRevised', this.flown.from(this.flightSinceT))
        else for (const each of news) this.emit('flightPoint', each)
    }

    private remember(
        t: number,
        { lat, lon }: LatLon,
        state: FlightState,
    ): LogRecord {
        const { gnssMslM, baroAltM, varioMs, doubtfulFix } = state
        const { satCount, accuracyM } = doubtfulFix ?? state
        const doubtfulMs = doubtfulFix?.speedMs ?? null
        const record = {
            t,
            lat,
            lon,
            gnssMslM,
            gnssEllM: doubtfulFix?.ellM ?? state.gnssEllM,
            baroAltM,
            varioMs,
            speedKmh: doubtfulMs === null ? state.speedKmh : kmhOf(doubtfulMs),
            satCount,
            accuracyM,
            valid: state.position !== null || doubtfulFix !== null,
        }
        this.lastT = t
        this.recent.push(record)
        while (t - this.recent[0].t > LOOK_BACK_S * 1000 + PRE_ROLL_MS)
            this.recent.shift()
        return record
    }

    private isAloft({ position, altitudeM }: FlightState): boolean {
        if (!position || altitudeM === null) return false
        const ground = this.ground?.groundAt(position.lat, position.lon)
        return !!ground?.certain && altitudeM - ground.elevM > ALOFT_M
    }

    private open(startT: number): void {
        this.isWaiting = false
        if (this.logSinceT !== null) return
        const records = this.recent.filter(({ t }) => t >= startT - PRE_ROLL_MS)
        this.logSinceT = records[0].t
        this.emit('opened', records[0].t)
        this.emit('records', records)
    }

    private beginFlight(sinceT: number): void {
        if (this.flightSinceT !== null) return
        const fromT = Math.max(sinceT, this.detector.takeoffT ?? sinceT)
        this.flightSinceT = fromT
        this.flown = new FlownPoints()
        for (const record of this.recent)
            if (record.valid && record.t >= fromT - PRE_ROLL_MS)
                this.flown.add(record)
        this.emit('flightBegan', this.flown.from(fromT))
    }

    private finish(): void {
        const { logSinceT, flightSinceT } = this
        this.logSinceT = this.flightSinceT = null
        if (logSinceT !== null) this.emit('closed')
        if (flightSinceT !== null) this.emit('flightEnded')
    }
}
