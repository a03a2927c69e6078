import type { Base } from '@vario/services/data/base'
import { ReplayPacer } from '@vario/engine/flight/replay-pacer'
import { reportError } from '@vario/services/core/faults'
import { takeTurns } from '@vario/services/core/promises'
import type { SampleFeed, SampleSink } from '@vario/types/samples'

/** A fast replay may take this much of each tick; the rest is left to the screen. */
const REPLAY_BUDGET_MS = 8

/** Decides what feeds the flight computer: the phone's sensors, a replay, or nothing. */
export class Source {
    private pacer: ReplayPacer | null = null
    /** So that a slow start cannot undo the switching off that followed it. */
    private readonly inTurn = takeTurns()
    private readonly phoneSink: SampleSink

    /** While `copy.rows` is set, it gets the phone's own samples too, after the computer. */
    constructor(
        private readonly base: Base,
        copy: { readonly rows: Omit<SampleSink, 'tick'> | null },
    ) {
        const { computer } = base
        // During a replay the phone's samples are dropped, and its ticks pace the replay, so that needs no timer either.
        this.phoneSink = {
            imu: (clockS, ax, ay, az, qx, qy, qz, qw) => {
                if (this.pacer) return
                computer.imu(clockS, ax, ay, az, qx, qy, qz, qw)
                copy.rows?.imu(clockS, ax, ay, az, qx, qy, qz, qw)
            },
            gyro: (clockS, gx, gy, gz) => {
                if (this.pacer) return
                computer.gyro(clockS, gx, gy, gz)
                copy.rows?.gyro?.(clockS, gx, gy, gz)
            },
            pressure: (clockS, hPa) => {
                if (this.pacer) return
                computer.pressure(clockS, hPa)
                copy.rows?.pressure(clockS, hPa)
            },
            fix: (clockS, fix) => {
                if (this.pacer) return
                computer.fix(clockS, fix)
                copy.rows?.fix(clockS, fix)
            },
            tick: clockS =>
                this.pacer
                    ? this.play(this.pacer, clockS)
                    : computer.tick(clockS),
        }
    }

    switchOn(): Promise<void> {
        return this.inTurn(() => this.startSensors())
    }

    /** Takes up changed permissions, unless the vario is switched off. */
    restartSensors(): Promise<void> {
        return this.inTurn(async () => {
            if (!this.base.status.switchedOff.get()) await this.startSensors()
        })
    }

    /** Stops the sensors, GNSS and tone to spare the battery. An open log is finished. */
    switchOff(): Promise<void> {
        const { status, devices } = this.base
        return this.inTurn(async () => {
            status.switchedOff.set(true)
            status.sensors.set(null)
            await devices.sensors.stop()
            this.returnToPhone()
        })
    }

    async beginReplay(
        name: string,
        feed: SampleFeed,
        speed: number,
    ): Promise<void> {
        const { status, computer } = this.base
        if (status.switchedOff.get()) await this.switchOn()
        if (!this.pacer && status.logging.get().flightId !== null)
            throw new Error(
                'A flight is being logged. Stop it before you start a replay.',
            )
        computer.reset()
        this.pacer = new ReplayPacer(feed, speed)
        status.replay.set({ name, speed, progress: 0 })
    }

    readonly setReplaySpeed = (speed: number): void => {
        const { replay } = this.base.status
        const shown = replay.get()
        if (!this.pacer || !shown) return
        this.pacer.speed = speed
        replay.set({ ...shown, speed })
    }

    readonly endReplay = (): void => {
        if (this.pacer) this.returnToPhone()
    }

    private async startSensors(): Promise<void> {
        const { status, devices } = this.base
        status.sensors.set(
            await devices.sensors.start(
                this.phoneSink,
                this.switchOffUntilOpened,
            ),
        )
        status.switchedOff.set(false)
    }

    /** Switched off from outside the app, the vario comes back when the app is opened, as at a fresh start. */
    private readonly switchOffUntilOpened = (): void => {
        this.switchOff().catch(reportError)
        this.base.devices.visibility
            .nextOpening()
            .then(() => this.switchOn())
            .catch(reportError)
    }

    private play(pacer: ReplayPacer, realS: number): void {
        const { computer, status } = this.base
        const deadline = performance.now() + REPLAY_BUDGET_MS
        pacer.play(realS, computer, () => performance.now() < deadline)
        const shown = status.replay.get()
        const progress = Math.floor(pacer.progress * 200) / 200
        if (progress === 1) this.endReplay()
        else if (shown && shown.progress !== progress)
            status.replay.set({ ...shown, progress })
    }

    private returnToPhone(): void {
        this.pacer = null
        this.base.computer.reset()
        this.base.status.replay.set(null)
    }
}
