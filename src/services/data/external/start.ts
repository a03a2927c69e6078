import { LinkKeeper } from './link-keeper'
import { computer } from '@vario/services/data/cockpit/computer'
import dayjs from 'dayjs'
import { playCue } from '@vario/services/data/sound/cues'
import { replayStatus } from '@vario/services/data/cockpit/status'
import { reportError } from '@vario/services/device/crash-reports'
import { switchedOff } from '@vario/services/data/cockpit/source'
import { varioLinks } from '@vario/services/device/vario-links'
import type { ExternalDevice, LinkStatus } from '@vario/types/external'
import {
    LINK_OFF,
    externalDeviceSetting,
    isSameDevice,
    linkStatus,
} from './device'
import {
    clearBanner,
    raiseBanner,
    setPreflightItem,
} from '@vario/services/data/cockpit/notices'

const NOTICE_ID = 'external-vario'

const announce = (
    device: ExternalDevice | null,
    { state, protocol }: LinkStatus,
): void => {
    if (device && state === 'lost') {
        raiseBanner({
            id: NOTICE_ID,
            level: 'warning',
            text: 'Device lost: using the phone’s sensors',
            actionLabel: 'OK',
        })
        playCue('deviceLost')
    } else clearBanner(NOTICE_ID)

    const missing = state === 'connecting' || state === 'lost'
    setPreflightItem(
        NOTICE_ID,
        device && missing
            ? {
                  label: 'No external vario',
                  detail: `${device.name} sends nothing. Switch it on, or choose the phone’s sensors in Settings, under Sensor source.`,
              }
            : null,
    )
    if (device && (state === 'receiving' || state === 'lost'))
        externalDeviceSetting
            .set({ ...device, protocol, lastSeenAt: dayjs().toISOString() })
            .catch(reportError)
}

export const startExternalVario = async (): Promise<void> => {
    let device: ExternalDevice | null = null
    let keeper: LinkKeeper | null = null

    const publish = (status: LinkStatus): void => {
        const changed = status.state !== linkStatus.get().state
        linkStatus.set(status)
        if (changed) announce(device, status)
    }

    const follow = (): void => {
        const chosen = switchedOff.get() ? null : externalDeviceSetting.get()
        // A real vario on the table would drown out a replay.
        const wanted =
            replayStatus.get() && chosen?.transport !== 'standIn'
                ? null
                : chosen
        if (isSameDevice(wanted, device)) return
        keeper?.close()
        device = wanted
        const link = wanted && varioLinks[wanted.transport]
        keeper = link
            ? new LinkKeeper(link, wanted.id, sample =>
                  computer.external(sample),
              )
            : null
        publish(LINK_OFF)
    }

    computer.on('tick', clockS => {
        if (!keeper) return
        keeper.tick(clockS)
        publish(keeper.status)
    })
    externalDeviceSetting.watch(follow)
    replayStatus.watch(follow)
    switchedOff.watch(follow)
    follow()
}
