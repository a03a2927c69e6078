import type { Base } from '@vario/services/data/base'
import type { Battery } from './battery'
import type { FlightState } from '@vario/types/flight'
import type { Source } from './source'
import type { Unit } from '@vario/services/data/unit'
import { reportError } from '@vario/services/core/faults'
import { phoneFindings, sensorFindings } from './preflight'

const POLL_EVERY_S = 5

/** Starts the sensors with what the pilot allows, and keeps the pre-flight line and the battery warning up to date. */
export class Readiness implements Unit {
    readonly name = 'The check of the phone'
    private lastPermissions: string | null = null
    private polledS = -Infinity

    constructor(
        private readonly base: Base,
        private readonly source: Source,
        private readonly battery: Battery,
    ) {}

    async start(): Promise<void> {
        const { status, devices, guard } = this.base
        status.state.watch(state =>
            this.publish(sensorFindings(state, status.sensors.get())),
        )
        devices.visibility.watch(this.poll)
        // The vario runs at once; it starts again with what the pilot then allows.
        await guard.attempt(
            { name: 'Starting the sensors', isVital: true },
            () => this.source.switchOn(),
        )
        await this.checkPhone()
        await this.askPermissionsOnce()
    }

    update({ clockS }: FlightState): void {
        const speed = this.base.status.replay.get()?.speed ?? 1
        if (Math.abs(clockS - this.polledS) < POLL_EVERY_S * speed) return
        this.polledS = clockS
        this.poll()
    }

    private readonly poll = (): void =>
        void this.checkPhone().catch(reportError)

    /** Reads the phone's state, and restarts the sensors if the pilot has changed what they may use. */
    private async checkPhone(): Promise<void> {
        const { status, devices } = this.base
        const phone = await devices.phone.status()
        this.publish(phoneFindings(phone))
        this.battery.read(phone)
        status.locationAllowed.set(
            phone.location !== 'denied' && phone.location !== 'approximate',
        )

        // Neither system lets location start in the background.
        const permissions = `${phone.location} ${phone.motionDenied}`
        if (devices.visibility.isUnseen())
            this.lastPermissions ??= 'started unseen'
        else {
            const changed =
                (this.lastPermissions ?? permissions) !== permissions
            this.lastPermissions = permissions
            if (changed) await this.source.restartSensors()
        }
    }

    /**
     * Asks at the first start, and later only when a permission that flying needs is missing
     * (such as after "only this time"). The system itself stops asking once it is refused for good.
     */
    private async askPermissionsOnce(): Promise<void> {
        const { settings, status, devices } = this.base
        if (devices.visibility.isUnseen())
            await devices.visibility.nextOpening()
        if (settings.permissionsAsked.get() && status.locationAllowed.get())
            return
        await devices.phone.askPermissions()
        await settings.permissionsAsked.set(true).catch(reportError)
        await this.source.restartSensors()
        await this.checkPhone()
    }

    private publish(findings: ReturnType<typeof phoneFindings>): void {
        for (const [id, finding] of Object.entries(findings))
            this.base.notices.setPreflight(id, finding)
    }
}
