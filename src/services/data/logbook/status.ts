import { defineReading } from '@vario/services/data/cockpit/readings'

export interface LoggingStatus {
    /** The flight being recorded, if any. */
    flightId: string | null
    airborne: boolean
    /** UTC in epoch ms: the take-off, or before it the start of the log. */
    since: number | null
    /** Start was pressed, and the log opens with the next fix. */
    waitingForFix?: boolean
}

export const loggingStatus = defineReading<LoggingStatus>('loggingStatus', {
    flightId: null,
    airborne: false,
    since: null,
})
