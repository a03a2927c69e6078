import { chooseDevice } from '@vario/services/data/external/device'
import { pressureAtAltitude } from '@vario/engine/geo/atmosphere'
import { writeLk8ex1 } from '@vario/formats/nmea/sentence'
import { type App, Phone } from '../../../support/phone'
import type { LinkListener, VarioLink } from '@vario/types/external'

let links: {
    listener: LinkListener
    silentAttempts: number
    open: boolean
}[] = []

const ble: VarioLink = {
    scan: async () => {},
    connect: (_id, listener, silentAttempts) => {
        const link = { listener, silentAttempts, open: true }
        links.push(link)
        return { close: () => (link.open = false) }
    },
}

let app: App
let clockS = 0
const openLinks = () => links.filter(link => link.open)

/** The phone rests at 1000 m. The vario, whose sensor reads 40 m more, sends while `sending`. */
const run = (seconds: number, sending: boolean, each = () => {}) => {
    for (let step = 0; step < Math.round(seconds * 10); step++) {
        clockS += 0.1
        app.computer.pressure(
            clockS,
            pressureAtAltitude(1000) + (step % 2) * 0.001,
        )
        app.computer.tick(clockS)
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

beforeEach(async () => {
    app = await new Phone().launch({ varioLinks: { ble } })
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
    links = []
    await chooseDevice(app.settings, {
        id: 'AA',
        transport: 'ble',
        name: 'Bip',
    })
})
afterEach(() => jest.useRealTimers())

test('"Device lost" comes after 5 s of silence, sounds once, and goes when data returns', () => {
    run(3, true)
    expect(app.externalVario.readings.link.get()).toMatchObject({
        state: 'receiving',
        protocol: 'LK8EX1',
    })
    expect(app.settings.externalDevice.get()).toMatchObject({
        protocol: 'LK8EX1',
        lastSeenAt: expect.any(String),
    })
    run(4.8, false)
    expect(app.bannerTexts()).toEqual([])
    run(0.4, false)
    expect(app.bannerTexts()).toEqual([expect.stringContaining('Device lost')])
    run(60, false)
    expect(app.heard()).toEqual(['deviceLost'])
    run(3, true)
    expect(app.bannerTexts()).toEqual([])
})

test('pitfall ble: the phone takes over and hands back with no false beep and no step in altitude', () => {
    run(10, false)
    run(20, true)
    expect(app.computer.state.varioSource).toBe('external')
    let lastM = app.computer.state.baroAltM!
    const check = () => {
        const { baroAltM, varioMs } = app.computer.state
        expect(Math.abs(varioMs ?? 0)).toBeLessThan(0.1)
        expect(Math.abs((baroAltM ?? lastM) - lastM)).toBeLessThan(0.5)
        lastM = baroAltM ?? lastM
    }
    run(30, false, check)
    expect(app.computer.state.varioSource).toBe('baro')
    run(30, true, check)
    expect(app.computer.state.varioSource).toBe('external')
})

test('pitfall ble: a link that is connected but silent is made anew, for ever, with no JS timer', () => {
    run(3, true)
    run(1400, false, () => expect(openLinks().length).toBeLessThanOrEqual(1))
    expect(links.length).toBeGreaterThan(90)
    expect(links.at(-1)?.silentAttempts).toBe(0)
    expect(jest.getTimerCount()).toBe(0)
    run(3, true)
    expect(app.externalVario.readings.link.get().state).toBe('receiving')
})

test('pitfall ble: a dropped link is back within 3 s, and the old one is no longer heard', () => {
    run(3, true)
    const [old] = links
    old.listener.failed('The device has disconnected')
    run(3, true)
    old.listener.failed('late')
    expect(openLinks()).toEqual([links[1]])
    expect(app.heard()).toEqual([])
})

test('lines with a bad checksum do not count as data, and a device that never spoke is not "lost"', () => {
    run(30, false, () =>
        openLinks()[0]?.listener.data(
            Buffer.from('$LK8EX1,95000,99999,0,21,999*00\n'),
        ),
    )
    expect(app.externalVario.readings.link.get()).toMatchObject({
        state: 'connecting',
        problem: 'No vario readings are arriving',
    })
    expect(app.externalVario.readings.link.get().droppedLines).toBeGreaterThan(
        200,
    )
    expect(links.map(link => link.silentAttempts)).toEqual([0, 1, 2])
    expect(app.bannerTexts()).toEqual([])
})

test('a real device is let go during a replay, with no alarm', () => {
    run(3, true)
    app.status.replay.set({ name: 'Demo', speed: 1, progress: 0 })
    run(10, true)
    expect(openLinks()).toEqual([])
    app.status.replay.set(null)
    run(1, true)
    expect(app.externalVario.readings.link.get().state).toBe('receiving')
    expect(app.heard()).toEqual([])
})
