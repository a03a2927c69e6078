import type { Base } from '@vario/services/data/base'
import type { Cues } from '@vario/services/data/sound/cues'
import { LinkKeeper } from './link-keeper'
import type { Unit } from '@vario/services/data/unit'
import dayjs from 'dayjs'
import { isSameDevice } from './device'
import { observable } from '@vario/services/core/observable'
import { reportError } from '@vario/services/core/faults'
import type { ExternalDevice, LinkStatus } from '@vario/types/external'

const NOTICE_ID = 'external-vario'

const LINK_OFF: LinkStatus = {
    state: 'off',
    protocol: null,
    lastLine: null,
    droppedLines: 0,
    problem: null,
}

/** Feeds the chosen device's readings to the flight computer, and says when they stop. */
export class ExternalVario implements Unit {
    readonly name = 'The external vario'
    readonly readings = { link: observable(LINK_OFF) }
    private device: ExternalDevice | null = null
    private keeper: LinkKeeper | null = null

    constructor(
        private readonly base: Base,
        private readonly cues: Cues,
    ) {}

    start(): void {
        const { settings, status } = this.base
        for (const each of [
            settings.externalDevice,
            status.replay,
            status.switchedOff,
        ])
            each.watch(this.follow)
        this.follow()
    }

    tick(clockS: number): void {
        if (!this.keeper) return
        this.keeper.tick(clockS)
        this.publish(this.keeper.status)
    }

    private readonly follow = (): void => {
        const { settings, status, devices, computer } = this.base
        const chosen = status.switchedOff.get()
            ? null
            : settings.externalDevice.get()
        // A real vario on the table would drown out a replay.
        const wanted =
            status.replay.get() && chosen?.transport !== 'standIn'
                ? null
                : chosen
        if (isSameDevice(wanted, this.device)) return
        this.keeper?.close()
        this.device = wanted
        const link = wanted && devices.varioLinks[wanted.transport]
        this.keeper = link
            ? new LinkKeeper(link, wanted.id, sample =>
                  computer.external(sample),
              )
            : null
        this.publish(LINK_OFF)
    }

    private publish(status: LinkStatus): void {
        const changed = status.state !== this.readings.link.get().state
        this.readings.link.set(status)
        if (changed) this.announce(status)
    }

    private announce({ state, protocol }: LinkStatus): void {
        const { device } = this
        const { notices, settings } = this.base
        if (device && state === 'lost') {
            notices.raise({
                id: NOTICE_ID,
                level: 'warning',
                text: 'Device lost: using the phone’s sensors',
                actionLabel: 'OK',
            })
            this.cues.play('deviceLost')
        } else notices.clear(NOTICE_ID)

        const missing = state === 'connecting' || state === 'lost'
        notices.setPreflight(
            NOTICE_ID,
            device && missing
                ? {
                      label: 'No external vario',
                      detail: `${device.name} sends nothing. Switch it on, or choose the phone’s sensors in Settings, under Sensor source.`,
                  }
                : null,
        )
        if (device && (state === 'receiving' || state === 'lost'))
            settings.externalDevice
                .set({ ...device, protocol, lastSeenAt: dayjs().toISOString() })
                .catch(reportError)
    }
}
