import { FlightComputer } from '@vario/engine/flight/computer'
import type { Geoid } from '@vario/engine/geo/geoid'
import type { GroundSource } from '@vario/types/geo'
import type { SampleFeed } from '@vario/types/samples'
import {
    FlightLogger,
    type LogRecord,
} from '@vario/engine/logging/flight-logger'

/** A flight computer with its logger and no app around them, for the command line and for tests. */
export class DeskFlight {
    readonly computer = new FlightComputer()
    readonly logger: FlightLogger
    /** The records of each log so far. */
    readonly logs: LogRecord[][] = []

    constructor(geoid: Geoid, ground?: GroundSource) {
        const { computer, logs } = this
        const logger = (this.logger = new FlightLogger(ground))
        computer.geoid = geoid
        computer.on('second', state => logger.update(state))
        computer.on('reset', () => logger.reset())
        logger.on('opened', () => logs.push([]))
        logger.on('records', records => logs.at(-1)?.push(...records))
    }

    /** Flies all of `feed`, and ends a log that is then still open. */
    fly(feed: SampleFeed): void {
        feed.advance(feed.durationS, this.computer)
        this.computer.reset()
    }
}
