import { Platform } from 'react-native'
import type { VarioLink } from '@vario/types/external'
import { fromBase64 } from '@exodus/bytes/base64.js'
import { messageOf } from '@vario/utils/errors'
import { BleManager, State, type Subscription } from 'react-native-ble-plx'
import { PERMISSIONS, RESULTS, requestMultiple } from 'react-native-permissions'

/** The serial services that varios use, and the characteristics on which they send. */
const SERIAL_PORTS: Record<string, string[]> = {
    // Nordic UART
    '6e400001-b5a3-f393-e0a9-e50e24dcca9e': [
        '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    ],
    // HM-10; SkyDrop 2 sends on FFE4
    '0000ffe0-0000-1000-8000-00805f9b34fb': [
        '0000ffe1-0000-1000-8000-00805f9b34fb',
        '0000ffe4-0000-1000-8000-00805f9b34fb',
    ],
    // Microchip, in the BlueFly
    '49535343-fe7d-4ae5-8fa9-9fafd205e455': [
        '49535343-1e4d-4bd9-ba61-23c647249616',
    ],
}

/** Room for whole lines, where the module agrees. */
const WANTED_MTU = 256
const ANDROID_12 = 31
const DENIED =
    'Bluetooth permission is denied. Allow it in the phone’s settings, then scan again.'
const UNUSABLE: Partial<Record<State, string>> = {
    [State.PoweredOff]: 'Bluetooth is off. Switch it on, then scan again.',
    [State.Unauthorized]: DENIED,
    [State.Unsupported]: 'This phone has no Bluetooth LE.',
}

let created: BleManager | null = null
/** Creating it makes iOS ask for permission, so that waits for the first scan, or for a device that a scan has found. */
const manager = (): BleManager => (created ??= new BleManager())

const askAndroid = async (): Promise<void> => {
    const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
        PERMISSIONS.ANDROID
    const modern = Number(Platform.Version) >= ANDROID_12
    const answers = await requestMultiple(
        modern ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
    )
    if (Object.values(answers).some(answer => answer !== RESULTS.GRANTED))
        throw new Error(
            modern
                ? DENIED
                : 'This Android needs location permission to scan for Bluetooth devices.',
        )
}

/** The state is unknown for a moment after start, and for as long as iOS shows its question. */
const poweredOn = (): Promise<void> =>
    new Promise((resolve, reject) => {
        const subscription = manager().onStateChange(state => {
            if (state === State.Unknown || state === State.Resetting) return
            subscription.remove()
            if (state === State.PoweredOn) resolve()
            else reject(new Error(UNUSABLE[state]))
        }, true)
    })

export const bleLink: VarioLink = {
    scan: async (found, signal) => {
        if (Platform.OS === 'android') await askAndroid()
        await poweredOn()
        if (signal.aborted) return
        try {
            await new Promise<void>((resolve, reject) => {
                signal.addEventListener('abort', () => resolve())
                // Many varios do not advertise their service, so everything with a name is listed.
                manager()
                    .startDeviceScan(null, null, (error, device) => {
                        const name = device?.localName ?? device?.name
                        if (error) reject(error)
                        else if (device && name)
                            found({ id: device.id, transport: 'ble', name })
                    })
                    .catch(reject)
            })
        } finally {
            await manager().stopDeviceScan()
        }
    },

    connect: (deviceId, listener) => {
        const subscriptions: Subscription[] = []
        let closed = false

        const open = async (): Promise<void> => {
            const device = await manager().connectToDevice(deviceId, {
                requestMTU: WANTED_MTU,
            })
            await device.discoverAllServicesAndCharacteristics()
            const services = (await device.services()).filter(
                ({ uuid }) => uuid.toLowerCase() in SERIAL_PORTS,
            )
            const port = (
                await Promise.all(
                    services.map(service => service.characteristics()),
                )
            )
                .flat()
                .find(
                    ({ serviceUUID, uuid, isNotifiable, isIndicatable }) =>
                        (isNotifiable || isIndicatable) &&
                        SERIAL_PORTS[serviceUUID.toLowerCase()].includes(
                            uuid.toLowerCase(),
                        ),
                )
            if (closed) return
            if (!port)
                throw new Error(
                    'The device has none of the serial services that varios use',
                )
            subscriptions.push(
                device.onDisconnected(() =>
                    listener.failed('The device has disconnected'),
                ),
                port.monitor((error, update) => {
                    if (error) listener.failed(error.message)
                    else if (update?.value)
                        listener.data(fromBase64(update.value))
                }),
            )
        }

        open().catch(error => listener.failed(messageOf(error)))
        return {
            close: () => {
                closed = true
                subscriptions.forEach(subscription => subscription.remove())
                // It rejects when the device is not connected, which is the state that we want.
                created?.cancelDeviceConnection(deviceId).catch(() => undefined)
            },
        }
    },
}
