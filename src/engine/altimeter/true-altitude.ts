import { qnhAltitude } from './altimeter'

/** GNSS height wanders by some metres within a minute; warm air bends the barometer's scale by about as much in a minute's climb. */
const CORRECTION_S = 60
/** Further off than this, a GNSS height is a glitch and teaches nothing. */
const OUTLIER_M = 50
/** Unless it stays that way: then the first fixes after a cold start were the wrong ones. */
const OUTLIER_PATIENCE_S = 30
/** Weather moves the barometer by up to 1 hPa (8 m) an hour, so a correction this old still beats a typed QNH. */
const CORRECTION_LIFETIME_S = 1800

/** Height above sea level: as smooth as the barometer, and over minutes as true as GNSS. */
export class TrueAltitude {
    /** The pilot's QNH. It counts only without usable GNSS height. */
    qnhHpa: number | null = null

    private offsetM = 0
    private samples = 0
    private learnedS = -Infinity
    private outlierSinceS: number | null = null
    private clockS = -Infinity

    /** Learns from a fix. */
    update(
        clockS: number,
        baroAltM: number | null,
        gnssMslM: number | null,
    ): void {
        this.clockS = clockS
        if (baroAltM === null || gnssMslM === null) return
        const errorM = gnssMslM - baroAltM - this.offsetM
        if (!Number.isFinite(errorM)) return

        if (this.isStale) this.samples = 0
        if (this.samples > 0 && Math.abs(errorM) > OUTLIER_M) {
            this.outlierSinceS ??= clockS
            // A young estimate is no likelier to be right than what contradicts it.
            const patienceS = Math.min(this.samples, OUTLIER_PATIENCE_S)
            if (clockS - this.outlierSinceS < patienceS) return
            this.samples = 0
        }
        this.outlierSinceS = null
        this.samples++
        const stepS = Math.min(Math.max(clockS - this.learnedS, 0), 5)
        this.offsetM +=
            errorM * Math.max(1 / this.samples, stepS / CORRECTION_S)
        this.learnedS = clockS
    }

    /** Null with neither a GNSS height so far nor a QNH: bare pressure altitude can be 300 m off. */
    altitudeM(baroAltM: number | null, gnssMslM: number | null): number | null {
        if (baroAltM === null) return gnssMslM
        if (this.isStale) {
            if (gnssMslM !== null) return gnssMslM
            if (this.qnhHpa !== null) return qnhAltitude(baroAltM, this.qnhHpa)
            if (this.samples === 0) return null
        }
        return baroAltM + this.offsetM
    }

    reset(): void {
        this.offsetM = this.samples = 0
        this.learnedS = this.clockS = -Infinity
        this.outlierSinceS = null
    }

    private get isStale(): boolean {
        return (
            this.samples === 0 ||
            this.clockS - this.learnedS > CORRECTION_LIFETIME_S
        )
    }
}
