import type { Spec } from '@vario/specs/NativeUsbSerial'
import type { VarioLink } from '@vario/types/external'
import { fromBase64 } from '@exodus/bytes/base64.js'
import { messageOf } from '@vario/utils/errors'

/** Most varios, the BlueFly TTL, and then the speeds of plain NMEA ports. */
const BAUD_RATES = [115_200, 57_600, 38_400, 19_200, 9600]

export const usbLink = (port: Spec): VarioLink => ({
    scan: async found => {
        for (const { id, name } of await port.listDevices())
            found({ id, transport: 'usb', name: name || `USB device ${id}` })
    },

    connect: (deviceId, listener, silentAttempts) => {
        const subscriptions = [
            port.onData(base64 => listener.data(fromBase64(base64))),
            port.onClosed(reason => listener.failed(reason)),
        ]
        port.open(
            deviceId,
            BAUD_RATES[silentAttempts % BAUD_RATES.length],
        ).catch(error => listener.failed(messageOf(error)))
        return {
            close: () => {
                subscriptions.forEach(subscription => subscription.remove())
                port.close()
            },
        }
    },
})
