import type { Base } from '@vario/services/data/base'
import type { Book } from './book'
import type { Cues } from '@vario/services/data/sound/cues'
import type { Elevation } from '@vario/services/data/terrain/elevation'
import { FlightLogger } from '@vario/engine/logging/flight-logger'
import type { FlightState } from '@vario/types/flight'
import type { Source } from '@vario/services/data/cockpit/source'
import type { Unit } from '@vario/services/data/unit'
import { igcHeading } from '@vario/formats/igc/write'
import { listFlightFiles } from '@vario/services/local/flight-files'
import { messageOf } from '@vario/utils/errors'
import { observable } from '@vario/services/core/observable'
import { refineFlights } from './refine'
import { reportError } from '@vario/services/core/faults'
import { Recorder, type RecorderHost } from './recorder'
import { type Signing, keyFor, signIfDue, signingOf } from './signing'
import { closeFlight, findInterrupted, studyUnfinished } from './recovery'
import { flightOfDay, newFlightId, originOf } from '@vario/models/flight-id'

const FAILURE_BANNER = 'log failed'

/** Logs each flight into the book, and goes on with one that a crash cut short. */
export class Logging implements Unit {
    readonly name = 'The flight log'
    readonly isVital = true
    readonly logger: FlightLogger
    readonly recorder: Recorder
    readonly signing: Signing
    /** Whether this phone has ever logged a real flight. Null until that is known. */
    readonly hasLogged = observable<boolean | null>(null)
    /** The ids on disk at start-up and those made since, for numbering a day's flights without waiting for the book. */
    private readonly knownIds: string[] = []
    /** The seconds that come while the last log is being read wait here, so that they can go into it. */
    private waiting: FlightState[] | null = []
    private resuming: Promise<unknown> = Promise.resolve()

    constructor(
        private readonly base: Base,
        readonly book: Book,
        private readonly source: Source,
        elevation: Elevation,
        cues: Cues,
    ) {
        this.signing = signingOf(base.devices.signingSettings)
        this.logger = new FlightLogger(elevation)
        // Hairpins and roundabouts on the way to the launch pass for turns in wind.
        this.logger.on('rode', () => base.computer.forgetWind())
        this.recorder = new Recorder(this.logger, base.stores.files, {
            begin: firstT => this.begin(firstT),
            conclude: async id => {
                await signIfDue(book, this.signing, id)
                await closeFlight(book, id, 'finished')
                base.status.savedFlightId.set(id)
            },
            failed: error => {
                reportError(error, this.name)
                cues.play('logFailed')
                base.notices.raise({
                    id: FAILURE_BANNER,
                    level: 'danger',
                    text: `The flight log cannot be saved. Keep the app open and free some storage: nothing is lost yet. (${messageOf(error)})`,
                })
            },
            recovered: () => base.notices.clear(FAILURE_BANNER),
        })
    }

    async start(): Promise<void> {
        const { status, devices, guard } = this.base
        status.logging.watch(({ flightId }) =>
            devices.sensors.setLogging(flightId !== null),
        )
        await (this.resuming = guard.attempt(
            { name: 'Going on with the last log', isVital: true },
            () => this.offerResume(),
        ))
        const states = this.waiting
        this.waiting = null
        states?.forEach(state => this.update(state))
        studyUnfinished(this.book).catch(reportError)
        this.base.settings.scoringRules.watch(
            () => void refineFlights(this.book),
        )
    }

    update(state: FlightState): void {
        const { settings, status } = this.base
        const isReplay = status.replay.get() !== null
        if (this.waiting && !isReplay) return void this.waiting.push(state)
        this.logger.autoStart =
            isReplay ||
            (settings.autoStart.get() && status.locationAllowed.get())
        this.logger.canResume = !isReplay
        this.decide(() => this.logger.update(state))
    }

    reset(): void {
        this.waiting &&= []
        this.decide(() => this.logger.reset())
    }

    // The units after this one then find the status up to date.
    flightBegan(): void {
        this.publish()
    }

    flightEnded(): void {
        this.publish()
    }

    /** The log opens with the next fix. */
    readonly startLog = async (): Promise<void> => {
        if (this.base.status.switchedOff.get()) await this.source.switchOn()
        this.decide(() => this.logger.start())
    }

    /** Resolves when the log is in the flight book, with false if none had opened yet. */
    readonly stopLog = async (): Promise<boolean> => {
        const id = this.recorder.openId
        this.decide(() => this.logger.stop())
        if (id !== null) await this.recorder.release(id)
        return id !== null
    }

    /** Ends the logging of a flight, if that is going on or could resume. It shows at once, while the last lines are still being written. */
    async end(id: string, how: 'release' | 'discard'): Promise<void> {
        await this.resuming
        const ending = this.recorder[how](id)
        this.publish()
        await ending
        if (how === 'release') await signIfDue(this.book, this.signing, id)
    }

    /** Shows and saves what the logger decides, also if it fails half-way. */
    private decide(step: () => void): void {
        try {
            step()
        } finally {
            this.publish()
            void this.recorder.flush()
        }
    }

    private publish(): void {
        const { logger, recorder } = this
        const { logging } = this.base.status
        const status = {
            flightId: recorder.openId,
            airborne: logger.flightSinceT !== null,
            since: logger.flightSinceT ?? logger.logSinceT,
            waitingForFix: logger.isWaiting,
            isFailing: recorder.isFailing,
        }
        if (JSON.stringify(status) !== JSON.stringify(logging.get()))
            logging.set(status)
    }

    private begin(firstT: number): ReturnType<RecorderHost['begin']> {
        const { settings, status, devices } = this.base
        const isReplay = status.replay.get() !== null
        const id = newFlightId(isReplay ? 'replay' : 'logged', firstT)
        const { name, glider } = settings.pilot.get()
        const { appVersion, model } = devices.phone.describe()
        const signatory = isReplay ? null : this.signing.signatory
        this.knownIds.push(id)
        if (!isReplay) this.hasLogged.set(true)
        // If this fails, so does the log's own first write, which raises the banner.
        this.book
            .put(id, {
                state: 'recording',
                isSignatureDue: signatory !== null,
            })
            .catch(reportError)
        return {
            id,
            heading: igcHeading({
                firstT,
                flightOfDay: flightOfDay(id, this.knownIds),
                pilot: name,
                glider,
                appVersion,
                device: model,
                isReplay,
                signedBy: signatory?.maker,
            }),
            key: signatory?.key,
        }
    }

    /** It does not wait for the book's index, which may need rebuilding. */
    private async offerResume(): Promise<void> {
        const { stores, loadGeoid } = this.base
        const ids = (await listFlightFiles(stores.files)).map(({ id }) => id)
        this.knownIds.push(...ids)
        this.hasLogged.set(this.knownIds.some(id => originOf(id) === 'logged'))
        const id = await findInterrupted(this.book, ids)
        if (id)
            await this.recorder.offerResume(
                id,
                await loadGeoid(),
                await keyFor(this.book, this.signing, id),
            )
    }
}
