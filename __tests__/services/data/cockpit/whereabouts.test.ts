import { distanceM } from '@vario/engine/geo/sphere'
import { positionMessage } from '@vario/utils/position-text'
import { unitsFor } from '@vario/utils/units'
import { NOON, SHORT_FLIGHT, simulate, stand } from '../../../../fixtures/logs'
import { Phone, REPLAY } from '../../../support/phone'

const { altitude } = unitsFor({
    altitude: 'm',
    distance: 'km',
    speed: 'km/h',
    climb: 'm/s',
})

it('knows both ends of a flight, also once switched off, until the next log', async () => {
    const app = await new Phone().launch()
    const { landing, position } = app.whereabouts.readings
    const flight = simulate([stand(30), ...SHORT_FLIGHT, stand(200)])
    await app.fly(flight, 200)
    expect(landing.get()).toBeNull()
    await app.fly(flight)
    await app.source.switchOff()

    const { takeoff, at } = landing.get()!
    expect(distanceM(takeoff!, { lat: 46.5, lon: 8.1 })).toBeLessThan(30)
    expect(takeoff!.altM).toBeCloseTo(2000, -1.3)
    expect(distanceM(at, flight.truth)).toBeLessThan(10)
    expect(distanceM(position.get()!, flight.truth)).toBeLessThan(10)

    await app.source.switchOn()
    await app.fly(simulate(SHORT_FLIGHT, { startT: NOON + 3_600_000 }), 60)
    expect(landing.get()).toBeNull()
})

it("keeps the last sure position through doubt and through a replay, and never sends a replay's as real", async () => {
    const app = await new Phone().launch()
    const message = () =>
        positionMessage(app.whereabouts.readings.position.get()!, altitude)
    const fixAt = (lat: number, lon: number) =>
        app.second({
            t: NOON,
            position: { lat, lon },
            hasNewFix: true,
            altitudeM: 1250,
        })
    fixAt(-33.9, -70.612345)
    const real = message()
    expect(real).toMatch(
        /^My position: 33\.90000° S, 70\.6123\d° W\n1250 m above sea level\nAt .* 2026 \(UTC.*\)\ngeo:-33\.90000,-70\.6123\d$/,
    )

    app.second({ t: NOON + 1000, doubtfulFix: { lat: 1, lon: 1 } as never })
    expect(message()).toBe(real)
    app.status.replay.set(REPLAY)
    fixAt(46, 8)
    expect(message()).toMatch(/^Replay, not a real position: 46/)
    app.computer.reset()
    expect(message()).toBe(real)
})

it('never says that it is ready or logging when it is not', async () => {
    const phone = new Phone()
    const app = await phone.launch()
    const log = () => app.life.readings.signs.get()[0]
    const flight = simulate([stand(30), ...SHORT_FLIGHT])
    await app.settings.autoStart.set(false)
    await app.fly(flight, 20)
    expect([log(), app.heard()]).toEqual([
        { text: 'Not logging', isGood: false },
        [],
    ])

    await app.logging.startLog()
    await app.fly(flight, 60)
    expect(log()).toEqual({ text: 'Logging 0:00', isGood: true })
    phone.files.fault = () => 0
    for (const untilS of [65, 70]) await app.fly(flight, untilS).catch(() => {})
    expect(log()).toEqual({ text: 'Log not saved', isGood: false })
    await expect(app.logging.stopLog()).rejects.toThrow('No space')
    expect(app.heard()).toEqual(['loggingStarted', 'logFailed'])
})
