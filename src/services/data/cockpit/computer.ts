import type { EventEmitter } from 'eventemitter3'
import { FlightComputer } from '@vario/engine/flight/computer'
import type { FlightEvents } from '@vario/types/flight'
import { messageOf } from '@vario/utils/errors'
import { raiseBanner } from './notices'
import { reportError } from '@vario/services/device/crash-reports'

type Listener = (first?: unknown, second?: unknown) => void

/** A fault in one listener, such as the map's, must not end the app or keep a sample from the tone and the log. */
class GuardedComputer extends FlightComputer {
    private readonly faulty = new Set<Listener>()

    override emit<Name extends keyof FlightEvents>(
        name: Name,
        ...[first, second]: EventEmitter.EventArgs<FlightEvents, Name>
    ): boolean {
        for (const listener of this.listeners(name) as Listener[]) {
            try {
                listener(first, second)
            } catch (error) {
                this.noteFault(listener, error)
            }
        }
        return true
    }

    /** Once for each listener, since it may fail fifty times a second. */
    private noteFault(listener: Listener, error: unknown): void {
        if (this.faulty.has(listener)) return
        this.faulty.add(listener)
        reportError(error)
        raiseBanner({
            id: 'fault',
            level: 'warning',
            text: `Part of the app has failed, so check each reading: ${messageOf(error)}`,
        })
    }
}

/** The app's one flight computer. It runs whether or not a screen is mounted. */
export const computer: FlightComputer = new GuardedComputer()
