import type { LinkListener } from '@vario/types/external'
import { banners } from '@vario/services/data/cockpit/notices'
import { computer } from '@vario/services/data/cockpit/computer'
import { playCue } from '@vario/services/data/sound/cues'
import { pressureAtAltitude } from '@vario/engine/geo/atmosphere'
import { replayStatus } from '@vario/services/data/cockpit/status'
import { startExternalVario } from '@vario/services/data/external/start'
import { writeLk8ex1 } from '@vario/formats/nmea/sentence'
import {
    chooseDevice,
    externalDeviceSetting,
    linkStatus,
} from '@vario/services/data/external/device'

let mockLinks: {
    listener: LinkListener
    silentAttempts: number
    open: boolean
}[] = []

jest.mock('@vario/services/data/cockpit/source', () => ({
    switchedOff: require('@vario/services/data/cockpit/readings').defineReading(
        'switchedOff',
        false,
    ),
}))
jest.mock('@vario/services/device/crash-reports', () => ({
    reportError: jest.fn(),
}))
jest.mock('@vario/services/data/sound/cues', () => ({ playCue: jest.fn() }))
jest.mock('@vario/services/device/vario-links', () => ({
    varioLinks: {
        ble: {
            connect: (
                _id: string,
                listener: LinkListener,
                silentAttempts: number,
            ) => {
                const link = { listener, silentAttempts, open: true }
                mockLinks.push(link)
                return { close: () => (link.open = false) }
            },
        },
    },
}))

let clockS = 0
const openLinks = () => mockLinks.filter(link => link.open)
const bannerTexts = () => banners.get().map(banner => banner.text)

/** The phone rests at 1000 m. The vario, whose sensor reads 40 m more, sends while `sending`. */
const run = (seconds: number, sending: boolean, each = () => {}) => {
    for (let step = 0; step < Math.round(seconds * 10); step++) {
        clockS += 0.1
        computer.pressure(clockS, pressureAtAltitude(1000) + (step % 2) * 0.001)
        computer.tick(clockS)
        if (sending)
            openLinks()[0]?.listener.data(
                Buffer.from(
                    writeLk8ex1(
                        pressureAtAltitude(1040) + (step % 2) * 0.01,
                        0,
                    ),
                ),
            )
        each()
    }
}

beforeAll(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
    await startExternalVario()
})
beforeEach(async () => {
    await chooseDevice(null)
    computer.reset()
    jest.mocked(playCue).mockClear()
    mockLinks = []
    await chooseDevice({ id: 'AA', transport: 'ble', name: 'Bip' })
})

test('"Device lost" comes after 5 s of silence, sounds once, and goes when data returns', () => {
    run(3, true)
    expect(linkStatus.get()).toMatchObject({
        state: 'receiving',
        protocol: 'LK8EX1',
    })
    expect(externalDeviceSetting.get()).toMatchObject({
        protocol: 'LK8EX1',
        lastSeenAt: expect.any(String),
    })
    run(4.8, false)
    expect(bannerTexts()).toEqual([])
    run(0.4, false)
    expect(bannerTexts()).toEqual([expect.stringContaining('Device lost')])
    run(60, false)
    expect(jest.mocked(playCue).mock.calls).toEqual([['deviceLost']])
    run(3, true)
    expect(bannerTexts()).toEqual([])
})

test('pitfall ble: the phone takes over and hands back with no false beep and no step in altitude', () => {
    run(10, false)
    run(20, true)
    expect(computer.state.varioSource).toBe('external')
    let lastM = computer.state.baroAltM!
    const check = () => {
        const { baroAltM, varioMs } = computer.state
        expect(Math.abs(varioMs ?? 0)).toBeLessThan(0.1)
        expect(Math.abs((baroAltM ?? lastM) - lastM)).toBeLessThan(0.5)
        lastM = baroAltM ?? lastM
    }
    run(30, false, check)
    expect(computer.state.varioSource).toBe('baro')
    run(30, true, check)
    expect(computer.state.varioSource).toBe('external')
})

test('pitfall ble: a link that is connected but silent is made anew, for ever, with no JS timer', () => {
    run(3, true)
    run(1400, false, () => expect(openLinks().length).toBeLessThanOrEqual(1))
    expect(mockLinks.length).toBeGreaterThan(90)
    expect(mockLinks.at(-1)?.silentAttempts).toBe(0)
    expect(jest.getTimerCount()).toBe(0)
    run(3, true)
    expect(linkStatus.get().state).toBe('receiving')
})

test('pitfall ble: a dropped link is back within 3 s, and the old one is no longer heard', () => {
    run(3, true)
    const [old] = mockLinks
    old.listener.failed('The device has disconnected')
    run(3, true)
    old.listener.failed('late')
    expect(openLinks()).toEqual([mockLinks[1]])
    expect(playCue).not.toHaveBeenCalled()
})

test('lines with a bad checksum do not count as data, and a device that never spoke is not "lost"', () => {
    run(30, false, () =>
        openLinks()[0]?.listener.data(
            Buffer.from('$LK8EX1,95000,99999,0,21,999*00\n'),
        ),
    )
    expect(linkStatus.get()).toMatchObject({
        state: 'connecting',
        problem: 'No LK8EX1 or PRS readings are arriving',
    })
    expect(linkStatus.get().droppedLines).toBeGreaterThan(200)
    expect(mockLinks.map(link => link.silentAttempts)).toEqual([0, 1, 2])
    expect(bannerTexts()).toEqual([])
})

test('a real device is let go during a replay, with no alarm', () => {
    run(3, true)
    replayStatus.set({ name: 'Demo', speed: 1, progress: 0 })
    run(10, true)
    expect(openLinks()).toEqual([])
    replayStatus.set(null)
    run(1, true)
    expect(linkStatus.get().state).toBe('receiving')
    expect(playCue).not.toHaveBeenCalled()
})
