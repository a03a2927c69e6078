import type { Spec } from '@vario/specs/NativeUsbSerial'
import { bleLink } from '@vario/services/device/ble-link'
import { requestMultiple } from 'react-native-permissions'
import { usbLink } from '@vario/services/device/usb-link'

const subscription = { remove: jest.fn() }
let mockState = 'PoweredOn'
const mockManager = {
    onStateChange: (listener: (state: string) => void) => {
        queueMicrotask(() => ['Unknown', mockState].forEach(listener))
        return subscription
    },
    startDeviceScan: jest.fn(async (_ids, _options, listener) => {
        listener(null, { id: 'AA', name: 'XC-Tracer', localName: null })
        listener(null, { id: 'BB', name: null, localName: null })
    }),
    stopDeviceScan: jest.fn(async () => {}),
    connectToDevice: jest.fn(),
    cancelDeviceConnection: jest.fn(() =>
        Promise.reject(new Error('not connected')),
    ),
}

jest.mock('react-native', () => ({ Platform: { OS: 'android', Version: 34 } }))
jest.mock('react-native-ble-plx', () => ({
    BleManager: jest.fn(() => mockManager),
    State: new Proxy({}, { get: (_target, name) => name }),
}))
jest.mock('react-native-permissions', () => ({
    PERMISSIONS: {
        ANDROID: { BLUETOOTH_SCAN: 'scan', BLUETOOTH_CONNECT: 'connect' },
    },
    RESULTS: { GRANTED: 'granted' },
    requestMultiple: jest.fn(async () => ({
        scan: 'granted',
        connect: 'granted',
    })),
}))

const settle = () => new Promise(setImmediate)
const newListener = () => ({ data: jest.fn(), failed: jest.fn() })
const textOf = (listener: ReturnType<typeof newListener>) =>
    listener.data.mock.calls
        .map(([bytes]) => Buffer.from(bytes).toString())
        .join('')

const offer = (serviceUUID: string, uuid: string) => {
    const monitor = jest.fn(
        (listener: (error: null, update: { value: string }) => void) => {
            listener(null, { value: btoa('PRS 17CBA\n') })
            return subscription
        },
    )
    const characteristics = [
        { serviceUUID, uuid: 'a-port-for-writing', isNotifiable: false },
        { serviceUUID, uuid, isNotifiable: true, monitor },
    ]
    mockManager.connectToDevice.mockResolvedValue({
        discoverAllServicesAndCharacteristics: async () => {},
        services: async () => [
            { uuid: serviceUUID, characteristics: async () => characteristics },
        ],
        onDisconnected: () => subscription,
    })
    return monitor
}

beforeEach(() => {
    jest.clearAllMocks()
    mockState = 'PoweredOn'
})

describe('Bluetooth', () => {
    test('a scan asks for permission and lists named devices until it is stopped', async () => {
        const found = jest.fn()
        const stop = new AbortController()
        const scan = bleLink.scan(found, stop.signal)
        await settle()
        stop.abort()
        await scan
        expect(requestMultiple).toHaveBeenCalledWith(['scan', 'connect'])
        expect(found.mock.calls).toEqual([
            [{ id: 'AA', transport: 'ble', name: 'XC-Tracer' }],
        ])
        expect(mockManager.stopDeviceScan).toHaveBeenCalled()
    })

    test('a scan says why it cannot run', async () => {
        const { signal } = new AbortController()
        jest.mocked(requestMultiple).mockResolvedValueOnce({
            scan: 'granted',
            connect: 'blocked',
        } as never)
        await expect(bleLink.scan(jest.fn(), signal)).rejects.toThrow(
            'permission is denied',
        )
        mockState = 'PoweredOff'
        await expect(bleLink.scan(jest.fn(), signal)).rejects.toThrow(
            'Bluetooth is off',
        )
    })

    test.each([
        [
            'Nordic UART',
            '6E400001-B5A3-F393-E0A9-E50E24DCCA9E',
            '6E400003-B5A3-F393-E0A9-E50E24DCCA9E',
        ],
        [
            'HM-10',
            '0000ffe0-0000-1000-8000-00805f9b34fb',
            '0000ffe1-0000-1000-8000-00805f9b34fb',
        ],
        [
            'SkyDrop 2',
            '0000ffe0-0000-1000-8000-00805f9b34fb',
            '0000ffe4-0000-1000-8000-00805f9b34fb',
        ],
        [
            'Microchip',
            '49535343-fe7d-4ae5-8fa9-9fafd205e455',
            '49535343-1e4d-4bd9-ba61-23c647249616',
        ],
    ])(
        'it reads %s without asking for permission',
        async (_name, service, port) => {
            offer(service, port)
            const listener = newListener()
            bleLink.connect('AA', listener, 0)
            await settle()
            expect(textOf(listener)).toBe('PRS 17CBA\n')
            expect(requestMultiple).not.toHaveBeenCalled()
        },
    )

    test('a device that is no vario is named as such', async () => {
        offer(
            '0000180d-0000-1000-8000-00805f9b34fb',
            '00002a37-0000-1000-8000-00805f9b34fb',
        )
        const listener = newListener()
        bleLink.connect('AA', listener, 0)
        await settle()
        expect(listener.failed).toHaveBeenCalledWith(
            expect.stringContaining('none of the serial services'),
        )
    })

    test('closing while it connects leaves nothing listening', async () => {
        const monitor = offer(
            '0000ffe0-0000-1000-8000-00805f9b34fb',
            '0000ffe1-0000-1000-8000-00805f9b34fb',
        )
        bleLink.connect('AA', newListener(), 0).close()
        await settle()
        expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith('AA')
        expect(monitor).not.toHaveBeenCalled()
    })
})

test('USB passes bytes on, tries the next speed after silence, and reports a refusal', async () => {
    const port = {
        open: jest.fn(() =>
            Promise.reject(new Error('USB permission was refused')),
        ),
        close: jest.fn(),
        onData: jest.fn((_listener: (base64: string) => void) => subscription),
        onClosed: () => subscription,
    }
    const listener = newListener()
    const connection = usbLink(port as unknown as Spec).connect(
        '0403:6015',
        listener,
        1,
    )
    port.onData.mock.calls[0][0](btoa('PRS'))
    await settle()
    connection.close()
    expect(port.open).toHaveBeenCalledWith('0403:6015', 57_600)
    expect(textOf(listener)).toBe('PRS')
    expect(listener.failed).toHaveBeenCalledWith('USB permission was refused')
    expect(subscription.remove).toHaveBeenCalledTimes(2)
})
