import { AirspaceAlerts } from './airspace/alerts'
import { AlertPause } from './airspace/pause'
import { Altimeter } from './altimeter/altimeter'
import type { Base } from './base'
import { Battery } from './cockpit/battery'
import { Book } from './logbook/book'
import { Cues } from './sound/cues'
import { DataFiles } from './imports/data-files'
import { Elevation } from './terrain/elevation'
import { ExternalVario } from './external/external-vario'
import { FaultLog } from '@vario/services/local/fault-log'
import { FlightComputer } from '@vario/engine/flight/computer'
import { FlightStatus } from './status'
import { Glides } from './glide/glides'
import { GroundBelow } from './terrain/ground-below'
import { Guard } from '@vario/services/core/guard'
import { Importer } from './importer/importer'
import { Library } from './imports/library'
import { LiveScoring } from './scoring/live-scoring'
import { LiveTracking } from './live/tracking'
import { Logging } from './logbook/logging'
import { Navigator } from './waypoints/navigator'
import { Notices } from '@vario/services/core/notices'
import { ObstacleAlerts } from './obstacles/alerts'
import { PhoneMemory } from './vario/phone-memory'
import { Quiet } from './sound/quiet'
import { Readiness } from './cockpit/readiness'
import { SensorAlarm } from './cockpit/watchdog'
import { SensorRecorder } from './vario/sensor-recorder'
import { SignsOfLife } from './cockpit/signs-of-life'
import { Source } from './cockpit/source'
import { Speaker } from './sound/speaker'
import { Thermals } from './vario/thermals'
import { Towns } from './places/towns'
import { Trail } from './map/trail'
import { VarioTone } from './sound/vario-tone'
import { Whereabouts } from './cockpit/whereabouts'
import { loadOnce } from '@vario/services/core/promises'
import { loadSettings } from './settings/load'
import { openSettings } from '@vario/services/local/settings'
import { setFaultSink } from '@vario/services/core/faults'
import type { Devices, Stores } from '@vario/types/runtime'
import { type Unit, callEach } from './unit'

/** Everything that runs outside React, wired in this one place. */
export class Runtime implements Base {
    readonly computer = new FlightComputer()
    readonly status = new FlightStatus(this.computer.state)
    readonly notices = new Notices()
    readonly guard = new Guard(this.notices)
    readonly loadGeoid = loadOnce(
        async () => (this.computer.geoid = await this.stores.loadGeoid()),
    )
    readonly settings
    readonly faultLog
    readonly towns
    readonly source
    readonly sensorRecorder
    readonly cues
    readonly tone
    readonly thermals
    readonly altimeter
    readonly elevation
    readonly groundBelow
    readonly glides
    readonly library
    readonly dataFiles
    readonly importer
    readonly airspaceAlerts
    readonly obstacleAlerts
    readonly book
    readonly logging
    readonly scoring
    readonly navigator
    readonly trail
    readonly live
    readonly externalVario
    readonly readiness
    readonly battery
    readonly quiet
    readonly life
    readonly whereabouts
    readonly units: readonly Unit[]

    constructor(
        readonly devices: Devices,
        readonly stores: Stores,
    ) {
        this.settings = openSettings(stores.settings)
        this.faultLog = new FaultLog(stores.files)
        this.towns = new Towns(stores)
        const library = (this.library = new Library())
        this.book = new Book(this, library)
        this.sensorRecorder = new SensorRecorder(this, this.book)
        this.source = new Source(this, this.sensorRecorder)
        const speaker = new Speaker(this)
        const cues = (this.cues = new Cues(this, speaker))
        const elevation = (this.elevation = new Elevation(this))
        this.battery = new Battery(this, cues)
        this.quiet = new Quiet(this)

        // Each is called in this order: the tone is the first to hear a sample, and the log the first to get a fix.
        this.units = [
            (this.tone = new VarioTone(this, speaker, this.quiet)),
            (this.logging = new Logging(
                this,
                this.book,
                this.source,
                elevation,
                cues,
            )),
            (this.airspaceAlerts = new AirspaceAlerts(
                this,
                library,
                elevation,
                cues,
            )),
            (this.obstacleAlerts = new ObstacleAlerts(
                this,
                library,
                elevation,
                cues,
            )),
            this.quiet,
            (this.whereabouts = new Whereabouts(this)),
            new AlertPause(this, library),
            new SensorAlarm(this, cues),
            (this.thermals = new Thermals(this)),
            new PhoneMemory(this),
            (this.altimeter = new Altimeter(this)),
            (this.groundBelow = new GroundBelow(this, elevation)),
            (this.glides = new Glides(
                this,
                library,
                elevation,
                this.airspaceAlerts,
            )),
            (this.scoring = new LiveScoring(this, cues)),
            (this.navigator = new Navigator(this, library, cues)),
            (this.trail = new Trail(this)),
            (this.live = new LiveTracking(this, this.scoring)),
            (this.externalVario = new ExternalVario(this, cues)),
            (this.dataFiles = new DataFiles(this, library)),
            (this.readiness = new Readiness(this, this.source, this.battery)),
            (this.life = new SignsOfLife(this, cues)),
            this.sensorRecorder,
        ]
        this.importer = new Importer(this)
        this.connect()
    }

    /** Resolves as soon as the first screen can be drawn. The rest goes on in the background, and `started` waits for it. */
    async start(): Promise<{ started: Promise<unknown> }> {
        const { guard, faultLog, devices } = this
        setFaultSink(faultLog.add)
        void faultLog.open(devices.openCrashReports)
        await loadSettings(this)
        // When Android restarts the app in flight, no screen will ask for it.
        if (devices.visibility.isUnseen()) void this.warmUp()
        return {
            started: Promise.all(
                this.units.map(unit =>
                    guard.attempt(unit, () => unit.start?.()),
                ),
            ),
        }
    }

    /** What is too heavy to load before the first screen, and must be there before take-off. */
    warmUp(): Promise<void> {
        return this.guard.attempt(
            { name: 'Height above sea level' },
            this.loadGeoid,
        )
    }

    private connect(): void {
        const { computer, status, units, guard } = this
        const climb = callEach(units, 'climb', guard)
        const update = callEach(units, 'update', guard)
        const reset = callEach(units, 'reset', guard)
        computer
            .on('tick', callEach(units, 'tick', guard))
            .on('vario', (clockS, climbMs) => {
                climb(climbMs, clockS)
                status.climbMs.set(climbMs)
            })
            .on('second', state => {
                status.state.set(state)
                update(state)
            })
            .on('reset', () => {
                guard.rearm()
                status.state.set(computer.state)
                status.climbMs.set(null)
                reset()
            })
        this.logging.logger
            .on('flightBegan', callEach(units, 'flightBegan', guard))
            .on('flightPoint', callEach(units, 'flightPoint', guard))
            .on('flightRevised', callEach(units, 'flightRevised', guard))
            .on('flightEnded', callEach(units, 'flightEnded', guard))
    }
}
