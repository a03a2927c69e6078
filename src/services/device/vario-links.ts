import NativeUsbSerial from '@vario/specs/NativeUsbSerial'
import { bleLink } from './ble-link'
import { usbLink } from './usb-link'
import type { VarioLink, VarioTransport } from '@vario/types/external'

/** iPhones have no general USB serial port. */
export const varioLinks: Partial<Record<VarioTransport, VarioLink>> =
    NativeUsbSerial
        ? { ble: bleLink, usb: usbLink(NativeUsbSerial) }
        : { ble: bleLink }
