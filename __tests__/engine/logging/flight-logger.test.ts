import { DeskFlight } from '../../../fixtures/desk-flight'
import type { Phase } from '@vario/engine/simulator/script'
import { altitudeAtPressure } from '@vario/engine/geo/atmosphere'
import { buildProfile } from '@vario/engine/analysis/profile'
import { expectValidIgc } from '../../support/igc-conformance'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { measureFlight } from '@vario/engine/analysis/statistics'
import { readLog } from '@vario/engine/book/log-contents'
import { spoiled } from '../../../fixtures/faults'
import { travel } from '@vario/engine/geo/sphere'
import type { Fix, SampleFeed } from '@vario/types/samples'
import {
    NOON,
    SHORT_FLIGHT,
    flatGeoid,
    glide,
    igcText,
    overGround,
    simulate,
    stand,
} from '../../../fixtures/logs'

const DAY_OUT = [stand(200), ...SHORT_FLIGHT, stand(200)]
const secondsOf = (t: number) => (t - NOON) / 1000

const watched = (desk = new DeskFlight(flatGeoid)) => {
    const seen = {
        takeoffs: [] as number[],
        landings: [] as number[],
        points: [] as number[],
        ends: 0,
    }
    desk.logger.on('takeoff', t => seen.takeoffs.push(secondsOf(t)))
    desk.logger.on('landing', t => seen.landings.push(secondsOf(t)))
    desk.logger.on('flightBegan', points =>
        seen.points.push(...points.map(({ t }) => secondsOf(t))),
    )
    desk.logger.on('flightPoint', ({ t }) => seen.points.push(secondsOf(t)))
    desk.logger.on('flightEnded', () => seen.ends++)
    return Object.assign(desk, { seen })
}

const flown = (feed: SampleFeed) => {
    const desk = watched()
    desk.fly(feed)
    return desk
}

/** Parked in a wind as strong as the airspeed, rising and sinking by `swingM`. */
const hover = (minutes: number, swingM: number): Phase[] =>
    Array.from({ length: minutes * 2 }, (_, half) => ({
        kind: 'straight',
        durationS: 30,
        headingDeg: 180,
        climbMs: (half % 2 ? -swingM : swingM) / 30,
    }))
const climb = (durationS: number, climbMs: number) =>
    ({ kind: 'straight', durationS, climbMs }) as const
const GALE = { airspeedMs: 10, wind: { dirDeg: 180, speedKmh: 36 } }

describe('starting and ending by itself', () => {
    it('logs from 60 s before take-off, and gives each airborne second once', () => {
        const { logs, seen } = flown(simulate(DAY_OUT))
        expect(logs.length).toBe(1)
        expect(secondsOf(logs[0][0].t)).toBe(seen.takeoffs[0] - 60)
        expect(seen.points).toEqual(
            seen.points.map((_, i) => seen.takeoffs[0] + i),
        )
        expect(secondsOf(logs[0].at(-1)!.t)).toBeLessThan(640)
        expect(seen.ends).toBe(1)
    })

    it('is within 30 s of the true take-off and landing, in any wind, with or without a barometer', () => {
        const flights = fc.record({
            seed: fc.nat(1e6),
            dirDeg: fc.integer({ min: 150, max: 210 }),
            speedKmh: fc.nat(30),
            baroHz: fc.constantFrom(0, 1, 5),
            walkMs: fc.constantFrom(0, 1.2),
            lastHeadingDeg: fc.nat(359),
        })
        fc.assert(
            fc.property(
                flights,
                ({ seed, baroHz, walkMs, lastHeadingDeg, ...wind }) => {
                    const flight = simulate(
                        [
                            overGround(200, walkMs, walkMs / 5),
                            stand(60),
                            ...SHORT_FLIGHT,
                            glide(60, lastHeadingDeg),
                            stand(20),
                            overGround(400, walkMs),
                        ],
                        { seed, wind, phone: { baroHz } },
                    )
                    const { seen, logs } = flown(flight)
                    const { t } = finishJob(
                        readLog(Buffer.from(igcText(logs[0]))),
                    ).main.track
                    expect([
                        seen.takeoffs.length,
                        seen.landings.length,
                    ]).toEqual([1, 1])
                    for (const found of [seen.takeoffs[0], secondsOf(t[0])])
                        expect(
                            Math.abs(found - flight.takeoffsS[0]),
                        ).toBeLessThanOrEqual(30)
                    for (const found of [
                        seen.landings[0],
                        secondsOf(t[t.length - 1]),
                    ])
                        expect(
                            Math.abs(found - flight.landingsS[0]),
                        ).toBeLessThanOrEqual(30)
                },
            ),
            { seed: 4, numRuns: 60 },
        )
    })

    it.each<[string, Phase[], number]>([
        ['14 km/h for long', [overGround(300, 3.7)], 0],
        ['20 km/h for 8 s', [overGround(8, 5.5)], 0],
        ['20 km/h for 18 s', [overGround(18, 5.5)], 1],
        ['25 m a minute', [overGround(300, 0, 25 / 60)], 0],
        ['36 m in a minute', [overGround(60, 0, 0.6)], 1],
    ])('on %s', (_name, phases, logs) =>
        expect(
            flown(simulate([stand(30), ...phases, stand(30)])).logs,
        ).toHaveLength(logs),
    )

    it.each([
        ['swinging by 10 m', hover(45, 10)],
        ['swinging by 4 m', hover(25, 4)],
        ['dead still for 28 minutes', hover(28, 0)],
        [
            'creeping along below the take-off',
            [
                glide(150),
                ...hover(15, 8).map(phase => ({ ...phase, headingDeg: 185 })),
            ],
        ],
        [
            'dead still high up, after a descent',
            [climb(120, 1.5), glide(40), ...hover(14, 0)],
        ],
        [
            'dead still after a straight climb',
            [{ ...climb(200, 1), headingDeg: 230 }, ...hover(10, 0)],
        ],
        [
            'with a level beat between two stops',
            [
                ...hover(4, 0),
                { ...climb(100, 0), headingDeg: 230 },
                ...hover(4, 0),
            ],
        ],
        ['straight after a descent', [glide(60), ...hover(30, 5)]],
    ])(
        'pitfall landing-detection: soaring at zero ground speed, %s, is no landing',
        (_name, soaring) => {
            const flight = simulate(
                [
                    stand(60),
                    { kind: 'straight', durationS: 60, climbMs: 1.5 },
                    ...soaring,
                    glide(120, 90),
                    stand(200),
                ],
                GALE,
            )
            const { logs, seen } = flown(flight)
            expect(logs.length).toBe(1)
            expect(Math.abs(seen.takeoffs[0] - 60)).toBeLessThan(15)
            expect(
                Math.abs(seen.landings[0] - flight.landingsS[0]),
            ).toBeLessThan(15)
            const { flights } = finishJob(
                readLog(Buffer.from(igcText(logs[0]))),
            )
            expect(
                flights.map(
                    ({ track }) => track.t.length > flight.landingsS[0] - 90,
                ),
            ).toEqual([true])
        },
    )

    it('never lands where the terrain shows it to be high up', () => {
        const desk = watched(
            new DeskFlight(flatGeoid, {
                groundAt: () => ({
                    elevM: 1000,
                    resolutionM: 90,
                    certain: true,
                }),
            }),
        )
        simulate([stand(20), glide(60, 90), ...hover(40, 0)], GALE).advance(
            2400,
            desk.computer,
        )
        expect(desk.seen).toMatchObject({
            takeoffs: [expect.any(Number)],
            landings: [],
        })
    })

    it.each<[string, Phase[]]>([
        ['jogs off', [overGround(30, 3), stand(15), overGround(400, 2.9)]],
        [
            'jolts the barometer',
            [1, 2, 3].flatMap(() => [
                stand(50),
                overGround(2, 0, 4),
                overGround(2, 0, -4),
            ]),
        ],
    ])('dates the landing rightly when the pilot then %s', (_name, after) => {
        const { seen } = flown(
            simulate([...SHORT_FLIGHT, stand(20), ...after, stand(700)]),
        )
        expect(seen.landings).toEqual([expect.closeTo(300, -1.3)])
    })

    it.each([70, 300])(
        'gives the flight’s points back after a drive that began %d s after the landing',
        pauseS => {
            const desk = watched()
            let last: readonly { t: number }[] = []
            desk.logger.on('flightRevised', points => (last = points))
            desk.fly(
                simulate([
                    ...SHORT_FLIGHT,
                    stand(pauseS),
                    overGround(300, 20),
                    stand(120),
                ]),
            )
            expect([last[0].t, last.at(-1)!.t].map(secondsOf)).toEqual([
                expect.closeTo(0, -1.3),
                expect.closeTo(300, -1.3),
            ])
        },
    )

    it('gives a ride and each flight a log of its own', () => {
        const { logs } = flown(
            simulate([
                stand(30),
                overGround(300, 6, 2.5),
                stand(150),
                ...DAY_OUT,
                ...DAY_OUT,
            ]),
        )
        expect(
            logs.map(
                log =>
                    finishJob(readLog(Buffer.from(igcText(log)))).main
                        .looksLikeRide,
            ),
        ).toEqual([true, false, false])
    })
})

describe('Start and Stop', () => {
    const inTheAir = () => {
        const desk = watched()
        const flight = simulate([...DAY_OUT, ...DAY_OUT])
        return Object.assign(desk, {
            until: (seconds: number) => flight.advance(seconds, desk.computer),
        })
    }

    it('logs nothing with auto-start off, but still follows the flight', () => {
        const desk = inTheAir()
        desk.logger.autoStart = false
        desk.until(700)
        expect([desk.logs.length, desk.seen.ends]).toEqual([0, 1])
    })

    it('pitfall igc-header: Start waits for a dated fix, and then lasts through to the landing', () => {
        const desk = watched()
        desk.logger.autoStart = false
        desk.logger.start()
        const feed = spoiled(simulate([stand(2000), ...DAY_OUT]), (s, fix) =>
            s < 20 ? null : s < 30 ? { ...fix, lat: 0, lon: 0 } : fix,
        )
        feed.advance(29, desk.computer)
        expect([desk.logs.length, desk.logger.isWaiting]).toEqual([0, true])
        feed.advance(feed.durationS, desk.computer)
        expect([
            desk.logs.length,
            secondsOf(desk.logs[0][0].t),
            desk.logger.logSinceT,
        ]).toEqual([1, 30, null])
        expectValidIgc(igcText(desk.logs[0]))
    })

    it('with auto-start off, lasts through a ride before the flight', () => {
        const desk = watched()
        desk.logger.autoStart = false
        desk.logger.start()
        desk.fly(simulate([overGround(300, 6, 2.5), ...DAY_OUT, ...DAY_OUT]))
        expect(desk.logs.map(log => secondsOf(log.at(-1)!.t))).toEqual([
            expect.closeTo(395, -1.5),
            expect.closeTo(895, -1.5),
        ])
    })

    it('after Stop in the air, starts again only with the next flight', () => {
        const desk = inTheAir()
        desk.until(260)
        desk.logger.stop()
        desk.until(890)
        expect([desk.logs.length, desk.seen.ends]).toEqual([1, 1])
        desk.until(930)
        expect(desk.logs).toHaveLength(2)
    })

    it('after Stop on the ground, is ready for a take-off at once', () => {
        const desk = watched()
        const flight = simulate([...SHORT_FLIGHT, stand(30), ...SHORT_FLIGHT])
        flight.advance(315, desk.computer)
        desk.logger.stop()
        flight.advance(360, desk.computer)
        expect(desk.logs).toHaveLength(2)
    })

    it('begins a new flight at Start in the air', () => {
        const desk = inTheAir()
        desk.until(260)
        desk.logger.stop()
        desk.until(400)
        desk.logger.start()
        desk.until(402)
        expect([desk.logs.length, desk.logger.flightSinceT]).toEqual([
            2,
            desk.logs[1][0].t,
        ])
    })
})

describe('the log', () => {
    it('pitfall igc-datum, gnss-datum: holds ellipsoid height, and pressure altitude against 1013.25', () => {
        const geoid = () => -33.4
        const desk = new DeskFlight(geoid)
        desk.logger.start()
        const script = {
            geoid,
            qnhHpa: 1030,
            start: { lat: 43, lon: -76, altitudeM: 47.4 },
            phone: { gnssSdM: 0, baroSdM: 0 },
        }
        desk.fly(simulate([stand(30)], script))
        const text = igcText(desk.logs[0])
        const last = expectValidIgc(text).fixes.at(-1)
        expect(last?.gpsAltitude).toBe(14)
        expect(
            Math.abs(
                last!.pressureAltitude! - (47.4 + altitudeAtPressure(1030)),
            ),
        ).toBeLessThan(1.5)
        const { track } = finishJob(readLog(Buffer.from(text))).main
        expect(finishJob(buildProfile(track, geoid)).altM[20]).toBeCloseTo(
            47.4,
            0,
        )
    })

    it('goes on with pressure altitude and the last position while GNSS is lost', () => {
        const { logs } = flown(
            spoiled(simulate(DAY_OUT), (s, fix) =>
                s > 300 && s < 360 ? null : fix,
            ),
        )
        const lost = logs[0].filter(record => !record.valid)
        expect(lost.length).toBeGreaterThan(54)
        expect(new Set(lost.map(record => record.lat)).size).toBe(1)
        expect(lost.at(-1)!.baroAltM! - lost[0].baroAltM!).toBeGreaterThan(90)
        expect(logs[0].find(record => record.t === NOON + 360_000)?.valid).toBe(
            true,
        )
    })

    const late = (ms: number) => (s: number, fix: Fix) =>
        s > 300 ? { ...fix, t: fix.t + ms } : fix
    it.each<[string, SampleFeed]>([
        [
            'a loss of GNSS',
            spoiled(simulate(DAY_OUT), (s, fix) =>
                s > 300 && s < 360 ? null : fix,
            ),
        ],
        [
            'position spikes',
            spoiled(simulate(DAY_OUT), (s, fix) =>
                s % 37 < 2 && s > 9
                    ? { ...fix, ...travel(fix, s, 5000), ellM: 9000 }
                    : fix,
            ),
        ],
        ['a clock that jumps on', spoiled(simulate(DAY_OUT), late(7_200_000))],
        [
            'a clock that jumps back',
            spoiled(simulate(DAY_OUT), late(-86_400_000)),
        ],
        [
            'fixes between whole seconds',
            simulate(DAY_OUT, { startT: NOON + 700, phone: { fixHz: 5 } }),
        ],
        [
            'midnight',
            simulate(DAY_OUT, { startT: Date.UTC(2026, 11, 31, 23, 55) }),
        ],
        [
            'the date line',
            simulate(DAY_OUT, {
                start: { lat: -16.8, lon: -179.995, altitudeM: 2000 },
            }),
        ],
        [
            'negative altitudes',
            simulate(DAY_OUT, {
                start: { lat: 31.5, lon: 35.4, altitudeM: -100 },
            }),
        ],
    ])('is valid, with sane statistics, through %s', (_name, feed) => {
        const { logs } = flown(feed)
        expect(logs.length).toBe(1)
        const text = igcText(logs[0])
        expectValidIgc(text)
        const { track, looksLikeRide } = finishJob(
            readLog(Buffer.from(text)),
        ).main
        const statistics = finishJob(
            measureFlight(finishJob(buildProfile(track, flatGeoid))),
        )
        expect(looksLikeRide).toBe(false)
        expect(Math.abs(statistics.durationS - 300)).toBeLessThan(15)
        expect(Math.abs(statistics.trackKm - 2.8)).toBeLessThan(0.6)
        expect(
            Math.abs(statistics.maxAltM! - statistics.takeoffAltM! - 60),
        ).toBeLessThan(25)
        expect(statistics.maxSpeedKmh).toBeLessThan(55)
        expect(statistics.maxClimbMs).toBeLessThan(3)
    })

    it('begins anew, on the right date, when the clock is corrected on the ground', () => {
        const desk = watched()
        desk.logger.start()
        desk.fly(
            spoiled(simulate(DAY_OUT), (s, fix) =>
                s < 20 ? { ...fix, t: fix.t - 3 * 86_400_000 } : fix,
            ),
        )
        expect(desk.logs.map(log => expectValidIgc(igcText(log)).date)).toEqual(
            ['2026-06-17', '2026-06-20'],
        )
    })
})
