import type { Base } from '@vario/services/data/base'
import type { FlightState } from '@vario/types/flight'
import { LaunchSense } from '@vario/engine/tone/launch-sense'
import type { Unit } from '@vario/services/data/unit'
import { observable } from '@vario/services/core/observable'

export type QuietReason = 'alertsOnly' | 'untilTakeoff'

/** Holds the vario tone back as the settings ask. A landing never holds it back again: it may be a soaring pilot's. */
export class Quiet implements Unit {
    readonly name = 'Holding the tone back'
    /** Null while the tone may sound. */
    readonly reason = observable<QuietReason | null>(null)
    private readonly launch = new LaunchSense()
    private isBackupMode = false

    constructor(private readonly base: Base) {}

    start(): void {
        const { alertsOnly, silentUntilTakeoff } = this.base.settings
        alertsOnly.watch(this.reset)
        silentUntilTakeoff.watch(this.reset)
        this.reset()
    }

    update(state: FlightState): void {
        if (this.reason.get() !== 'untilTakeoff') return
        if (
            this.launch.update(state) ||
            this.base.status.logging.get().airborne
        )
            this.release()
    }

    readonly reset = (): void => {
        this.reason.set(
            this.base.settings.alertsOnly.get() ? 'alertsOnly' : null,
        )
        this.awaitTakeoff()
    }

    /** A pilot who locks the screen on the ground is about to launch, so the wait begins anew, as after the ride up. */
    setBackupMode(isOn: boolean): void {
        this.isBackupMode = isOn
        if (isOn) this.awaitTakeoff()
        else if (!this.isWanted && this.reason.get() === 'untilTakeoff')
            this.release()
    }

    /** Lets the tone sound until the vario is next switched on, as when the main vario has died. */
    readonly release = (): void => this.reason.set(null)

    private get isWanted(): boolean {
        const when = this.base.settings.silentUntilTakeoff.get()
        return (
            when === 'always' || (when === 'inBackupMode' && this.isBackupMode)
        )
    }

    private awaitTakeoff(): void {
        if (!this.isWanted || this.base.status.logging.get().airborne) return
        this.launch.reset()
        this.reason.set(this.reason.get() ?? 'untilTakeoff')
    }
}
