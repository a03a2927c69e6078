import { EventEmitter } from 'eventemitter3'
import type { Geoid } from '@vario/engine/geo/geoid'
import { TrueAltitude } from '@vario/engine/altimeter/true-altitude'
import { Variometer } from '@vario/engine/vario/variometer'
import { WindEstimator } from '@vario/engine/wind/wind-estimator'
import { kmhOf } from '@vario/engine/geo/speed'
import type { ExternalSample, Fix, SampleSink } from '@vario/types/samples'
import { FixGate, type GatedFix } from './fix-gate'
import type { FlightEvents, FlightState } from '@vario/types/flight'

/** Receivers drop a fix now and then; three in a row is a loss, and the position would be 30 m off. */
const FIX_LIFETIME_S = 3.5
/** A fix is a little late as often as early, so a second without one is declared only after this. */
const FIX_OVERDUE_S = 1.5

/**
 * Turns raw samples into the state of the flight. The runtime hands its
 * events to the tone, the log and the rest. Sample time is its only clock.
 */
export class FlightComputer
    extends EventEmitter<
        Pick<FlightEvents, 'vario' | 'second' | 'tick' | 'reset'>
    >
    implements SampleSink
{
    readonly variometer: Variometer = new Variometer(clockS =>
        this.emit('vario', clockS, this.variometer.climbMs),
    )
    readonly trueAltitude = new TrueAltitude()
    /** Until it is set, heights above sea level are unknown. */
    geoid: Geoid | null = null

    private readonly gate = new FixGate()
    private readonly windEstimator = new WindEstimator()
    private clockS = -Infinity
    /** The receiver's last fix, believed or not. */
    private heard: { fix: GatedFix; clockS: number } | null = null
    private lastFix: Fix | null = null
    private lastFixS = -Infinity
    private gnssMslM: number | null = null
    private secondDueS = -Infinity

    imu(
        clockS: number,
        ax: number,
        ay: number,
        az: number,
        qx: number,
        qy: number,
        qz: number,
        qw: number,
    ): void {
        this.variometer.imu(clockS, ax, ay, az, qx, qy, qz, qw)
    }

    gyro(clockS: number, gx: number, gy: number, gz: number): void {
        this.variometer.gyro(clockS, gx, gy, gz)
    }

    pressure(clockS: number, hPa: number): void {
        this.variometer.pressure(clockS, hPa)
    }

    /** A sentence from an external vario, which has no clock: it counts as just measured. */
    external(sample: ExternalSample): void {
        if (this.clockS > -Infinity)
            this.variometer.external(this.clockS, sample)
    }

    fix(clockS: number, reported: Fix): void {
        const fix = this.gate.accept(clockS, reported, this.variometer.baroAltM)
        if (!fix) return
        this.clockS = Math.max(this.clockS, clockS)
        this.heard = { fix, clockS }
        if (!fix.isDoubtful) this.believe(clockS, fix)
        // Counted from its arrival: phones deliver a fix up to a second after its stamp.
        this.secondDueS = this.clockS + FIX_OVERDUE_S
        this.emit('second', this.stateAt(clockS))
    }

    private believe(clockS: number, fix: Fix): void {
        this.lastFix = fix
        this.lastFixS = clockS
        this.gnssMslM =
            fix.ellM === null || !this.geoid
                ? null
                : fix.ellM - this.geoid(fix.lat, fix.lon)
        if (fix.ellM !== null) this.variometer.gnssAltitude(clockS, fix.ellM)
        if (fix.speedMs !== null) {
            this.windEstimator.update(
                fix.t,
                kmhOf(fix.speedMs),
                fix.trackDeg ?? NaN,
            )
        }
        this.trueAltitude.update(
            clockS,
            this.variometer.baroAltM,
            this.gnssMslM,
        )
    }

    tick(clockS: number): void {
        if (!Number.isFinite(clockS)) return
        this.clockS = Math.max(this.clockS, clockS)
        this.variometer.tick(clockS)
        if (clockS >= this.secondDueS) {
            this.secondDueS =
                clockS - this.secondDueS < 1 ? this.secondDueS + 1 : clockS + 1
            this.emit('second', this.stateAt(clockS))
        }
        this.emit('tick', clockS)
    }

    forgetWind(): void {
        this.windEstimator.reset()
    }

    /** The state now. */
    get state(): FlightState {
        return this.stateAt(this.clockS)
    }

    /** Forgets everything, for a new source of samples. */
    reset(): void {
        this.clockS = this.lastFixS = this.secondDueS = -Infinity
        this.heard = this.lastFix = this.gnssMslM = null
        this.gate.reset()
        this.variometer.reset()
        this.trueAltitude.reset()
        this.windEstimator.reset()
        this.emit('reset')
    }

    private stateAt(clockS: number): FlightState {
        const ageS = clockS - this.lastFixS
        const fix = ageS <= FIX_LIFETIME_S ? this.lastFix : null
        const { heard } = this
        const heardS = clockS - (heard?.clockS ?? -Infinity)
        const gnssMslM = fix ? this.gnssMslM : null
        const { baroAltM, climbMs, source } = this.variometer
        return {
            clockS,
            t: heard && heard.fix.t + Math.round(heardS * 1000),
            position: fix && { lat: fix.lat, lon: fix.lon },
            hasNewFix: ageS === 0,
            doubtfulFix:
                !fix && heard?.fix.isDoubtful && heardS <= FIX_LIFETIME_S
                    ? heard.fix
                    : null,
            gnssEllM: fix?.ellM ?? null,
            gnssMslM,
            baroAltM,
            altitudeM: this.trueAltitude.altitudeM(baroAltM, gnssMslM),
            varioMs: climbMs,
            varioSource: source,
            speedKmh: fix && fix.speedMs !== null ? kmhOf(fix.speedMs) : null,
            trackDeg: fix?.trackDeg ?? null,
            satCount: fix?.satCount ?? null,
            accuracyM: fix?.accuracyM,
            wind: this.windEstimator.wind,
        }
    }
}
