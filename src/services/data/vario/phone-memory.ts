import type { Base } from '@vario/services/data/base'
import type { Unit } from '@vario/services/data/unit'
import { reportError } from '@vario/services/core/faults'

/** Often enough that a crash loses little, and seldom enough to cost nothing. */
const SAVE_EVERY_S = 120

/** Keeps what the filter learns from the phone's own sensors, and starts it from there. Replays do neither. */
export class PhoneMemory implements Unit {
    readonly name = 'The memory of the barometer’s timing'
    private saveAtS: number | null = null

    constructor(private readonly base: Base) {}

    // Whether the new source is a replay is known only after the reset.
    tick(clockS: number): void {
        const { status, settings, computer } = this.base
        if (
            status.replay.get() ||
            (this.saveAtS !== null && clockS < this.saveAtS)
        )
            return
        const remembered = settings.phoneTraits.get()
        if (this.saveAtS === null && remembered)
            computer.variometer.recall(remembered)
        this.saveAtS = clockS + SAVE_EVERY_S
        const learned = computer.variometer.traits
        if (learned) settings.phoneTraits.set(learned).catch(reportError)
    }

    reset(): void {
        this.saveAtS = null
    }
}
