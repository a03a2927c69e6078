import { DeskFlight } from '../../../fixtures/desk-flight'
import type { IgcFix } from '@vario/formats/igc/write'
import { cleanTrack } from '@vario/engine/logging/clean-track'
import { distanceM } from '@vario/engine/geo/sphere'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { readIgc } from '@vario/formats/igc/read'
import { readLog } from '@vario/engine/book/log-contents'
import { scoreFlight } from '@vario/engine/scoring/solve'
import { trackFeed } from '@vario/engine/replay/track-feed'
import { validFixes } from '@vario/engine/scoring/valid-fixes'
import type { FlightState, TrackPoint } from '@vario/types/flight'
import {
    NOON,
    SHORT_FLIGHT,
    everySecond,
    flatGeoid,
    glide,
    igcText,
    simulate,
    stand,
} from '../../../fixtures/logs'
import {
    type ReceiverFault,
    faultyFeed,
    faultyLog,
} from '../../../fixtures/faults'

const HOUR = 3_600_000
const YEAR = 365 * 24 * HOUR
const [TAKEOFF_S, END_S] = [100, 1020]
const RUNS = Number(process.env.RUNS ?? 1)
const flight = () =>
    simulate(
        [
            stand(100),
            ...SHORT_FLIGHT,
            glide(100, 300),
            ...SHORT_FLIGHT,
            glide(100, 90),
            stand(120),
        ],
        {
            wind: { dirDeg: 200, speedKmh: 8 },
        },
    )
const FIXES = everySecond(flight())

const pointsOf = (fixes: Parameters<typeof scoreFlight>[0]) =>
    finishJob(scoreFlight(fixes)).points

/** The flights that the book makes of a log. */
const booked = (fixes: readonly IgcFix[]) =>
    finishJob(readLog(Buffer.from(igcText(fixes)))).flights.map(
        ({ track, looksLikeRide }) => ({
            looksLikeRide,
            fromS: (track.t[0] - NOON) / 1000,
            toS: (track.t[track.t.length - 1] - NOON) / 1000,
            points: pointsOf(validFixes(track)),
        }),
    )
const [CLEAN] = booked(FIXES)

const expectTrue = (flights: ReturnType<typeof booked>, leastShare = 0) => {
    expect(flights.map(each => each.looksLikeRide)).toEqual([false])
    const [{ fromS, toS, points }] = flights
    expect(points).toBeLessThanOrEqual(CLEAN.points * 1.01)
    expect(points).toBeGreaterThanOrEqual(CLEAN.points * leastShare)
    expect(Math.abs(fromS - CLEAN.fromS)).toBeLessThanOrEqual(10)
    expect(Math.abs(toS - CLEAN.toS)).toBeLessThanOrEqual(10)
}

/** Flies it in the app: what the screen was given each second, the live points in the end, and the logs. */
const flown = (feed: Parameters<DeskFlight['fly']>[0]) => {
    const desk = new DeskFlight(flatGeoid)
    const states: FlightState[] = []
    let live: TrackPoint[] = []
    desk.computer.on('second', state => states.push(state))
    desk.logger.on('flightBegan', points => (live = [...points]))
    desk.logger.on('flightRevised', points => (live = [...points]))
    desk.logger.on('flightPoint', point => live.push(point))
    desk.fly(feed)
    const column = (key: 't' | 'lat' | 'lon') => live.map(point => point[key])
    return {
        states,
        logs: desk.logs,
        livePoints: pointsOf({
            t: column('t'),
            lat: column('lat'),
            lon: column('lon'),
        }),
    }
}

const away = (
    kind: 'jump' | 'spoof',
    fromS: number,
    toS: number,
    metres = 85_000,
    bearingDeg = 40,
): ReceiverFault => ({
    kind,
    fromS,
    toS,
    metres,
    bearingDeg,
})
const outage = (fromS: number, toS: number): ReceiverFault => ({
    kind: 'outage',
    fromS,
    toS,
})
const freeze = (fromS: number, toS: number): ReceiverFault => ({
    kind: 'freeze',
    fromS,
    toS,
})
const clock = (fromS: number, toS: number, ms: number): ReceiverFault => ({
    kind: 'clock',
    fromS,
    toS,
    ms,
})

/** The share of the clean score that must be left. */
const CASES: [string, ReceiverFault[], number][] = [
    ['two minutes 85 km away', [away('jump', 420, 480)], 0.97],
    ['a jump of 600 m', [away('jump', 380, 520, 600, 270)], 0.8],
    ['a jump for most of the flight', [away('jump', 160, 850)], 0.3],
    ['a spoofer for most of the flight', [away('spoof', 160, 850)], 0.3],
    [
        'a spoofer from early on to the end',
        [away('spoof', 300, END_S + 1)],
        0.1,
    ],
    ['a spoofer until late in the flight', [away('spoof', 0, 700)], 0.1],
    [
        'jamming, then a spoofer within reach',
        [outage(500, 700), away('spoof', 700, END_S + 1, 2000)],
        0.3,
    ],
    [
        'stale fixes from the last site',
        [away('jump', 0, 60, 3000), freeze(0, 60)],
        0.99,
    ],
    [
        'stale fixes until after the take-off',
        [away('jump', 0, 130, 3000), freeze(0, 130)],
        0.9,
    ],
    [
        'a stale fix until the pilot could have got from there',
        [away('jump', 0, 500, 3000), freeze(0, 500)],
        0.3,
    ],
    [
        'a false end that is within reach of an earlier gap',
        [outage(540, 555), away('jump', 700, END_S + 1, 1500, 250)],
        0.6,
    ],
    [
        'a jump one way, and a false end the other',
        [
            away('jump', 300, 340, 4000, 90),
            away('jump', 750, END_S + 1, 3000, 270),
        ],
        0.6,
    ],
    [
        'a brief spoofer amid a jump',
        [away('jump', 478, 613, 3723, 95), away('spoof', 531, 545, 4697, 308)],
        0.9,
    ],
    ['a false end', [away('jump', 880, END_S + 1)], 0.9],
    [
        'the same false place twice',
        [away('jump', 200, 210), away('jump', 800, 810)],
        0.99,
    ],
    ['an honest gap', [outage(420, 480)], 0.99],
    ['a frozen receiver', [freeze(200, 380)], 0.95],
    ['a receiver that stays frozen', [freeze(400, END_S + 1)], 0.3],
    ['no GNSS until the landing', [outage(200, END_S + 1)], 0.1],
    ['a few late fixes', [clock(400, 406, -585_000)], 0.99],
    ['a few early fixes', [clock(400, 406, 20_000)], 0.99],
    [
        'jamming, then a clock an hour ahead',
        [outage(300, 360), clock(360, 660, HOUR)],
        0.95,
    ],
    [
        'jamming, then a clock a year ahead',
        [outage(300, 360), clock(360, 660, YEAR + 5 * HOUR)],
        0.95,
    ],
    [
        'jamming, then a clock an hour behind',
        [outage(300, 360), clock(360, 660, -HOUR)],
        0.95,
    ],
    [
        'a clock that is wrong for most of the flight',
        [clock(200, 850, HOUR)],
        0.99,
    ],
]

describe('a log from a lying receiver', () => {
    it.each(CASES)('is true through %s', (_name, faults, share) => {
        const log = faultyLog(FIXES, faults)
        expectTrue(booked(log), share)
    })

    it.each(CASES.filter(([name]) => /jamming, then a clock|gap/.test(name)))(
        'is true through %s, where it holds nothing of the outage',
        (_name, faults, share) =>
            expectTrue(
                booked(faultyLog(FIXES, faults).filter(fix => fix.valid)),
                share,
            ),
    )

    it('is true where old records are written again, or late', () => {
        const again = [...FIXES.slice(0, 500), ...FIXES.slice(300)]
        const late = [
            ...FIXES.slice(0, 300),
            ...FIXES.slice(306, 600),
            ...FIXES.slice(300, 306),
            ...FIXES.slice(600),
        ]
        expectTrue(booked(again), 0.99)
        expectTrue(booked(late), 0.99)
    })

    it('keeps both sides of a receiver’s correction', () =>
        expect(
            booked(faultyLog(FIXES, [away('jump', 500, END_S + 1, 150)]))[0]
                .points / CLEAN.points,
        ).toBeCloseTo(1, 1))

    it('believes none of many fixes that are scattered nearby', () => {
        const scatter = Array.from({ length: 200 }, (_, s) =>
            away('jump', 400 + s, 401 + s, 300 + ((s * 389) % 600), s * 37),
        )
        const log = Buffer.from(igcText(faultyLog(FIXES, scatter)))
        expect(finishJob(readLog(log)).track.faults).toEqual([
            { kind: 'position', fromT: NOON + 400_000, toT: NOON + 599_000 },
        ])
    })

    it('is one flight where a frozen receiver goes on at the same place, but higher', () => {
        const log = everySecond(
            simulate([
                stand(100),
                glide(60),
                { kind: 'circle', durationS: 400, climbMs: 1 },
                glide(60),
                stand(100),
            ]),
        )
        const held = log[200]
        const back = log.findIndex(
            (fix, s) => s > 450 && distanceM(fix, held) < 15,
        )
        const frozen = log.map((fix, s) => ({
            ...(s > 200 && s < back ? held : fix),
            t: fix.t,
            baroAltM: null,
        }))
        expect(
            finishJob(readLog(Buffer.from(igcText(frozen)))).track.faults,
        ).toEqual([
            { kind: 'frozen', fromT: held.t + 1000, toT: log[back - 1].t },
        ])
    })

    it('keeps the flight before a gap, where the receiver’s height follows slowly', () => {
        const log = faultyLog(FIXES, [outage(260, 330)]).map((fix, s) =>
            s >= 260
                ? fix
                : {
                      ...fix,
                      gnssEllM: FIXES[s < 150 ? 0 : s < 240 ? 150 : s].gnssEllM,
                  },
        )
        expect(
            finishJob(readLog(Buffer.from(igcText(log)))).track.faults.filter(
                ({ kind }) => kind === 'position',
            ),
        ).toEqual([])
    })

    it('names what it left out', () => {
        const log = faultyLog(FIXES, [
            away('jump', 200, 260),
            freeze(300, 400),
            outage(450, 500),
            clock(600, 610, HOUR),
        ])
        log.slice(700, 760).forEach(fix => (fix.baroAltM = 9000))
        const { faults } = finishJob(
            cleanTrack(finishJob(readIgc(Buffer.from(igcText(log)))).track),
        )
        expect(
            faults
                .map(({ kind, fromT, toT }) => [
                    kind,
                    (fromT - NOON) / 1000,
                    (toT - NOON) / 1000,
                ])
                .sort(),
        ).toEqual([
            ['clock', 600, 609],
            ['frozen', 301, 399],
            ['height', 700, 759],
            ['outage', 449, 500],
            ['position', 200, 259],
        ])
    })

    it.each<[string, number, number, number]>([
        ['for most of the flight', 200, 850, 5000],
        ['at the start', 0, 200, 5000],
        ['at the end', 800, END_S + 1, -900],
    ])('believes no impossible height %s', (_name, fromS, toS, metres) => {
        for (const key of ['baroAltM', 'gnssEllM'] as const) {
            const log = FIXES.map((fix, s) =>
                s >= fromS && s < toS
                    ? { ...fix, [key]: fix[key]! + metres }
                    : fix,
            )
            const { track } = finishJob(readLog(Buffer.from(igcText(log)))).main
            const heights = [...track.baroAltM, ...track.gnssAltM].filter(
                Number.isFinite,
            )
            expect(heights.length).toBeGreaterThan(800)
            expect(heights.filter(m => m > 2100 || m < 1500)).toEqual([])
        }
    })
})

describe('a lying receiver in flight', () => {
    it.each(CASES)(
        'leaves a true live score and log through %s',
        (_name, faults, share) => {
            const { livePoints, logs } = flown(faultyFeed(flight(), faults))
            expect(livePoints).toBeLessThanOrEqual(CLEAN.points * 1.01)
            expect(livePoints).toBeGreaterThanOrEqual(CLEAN.points * share)
            expectTrue(
                logs.flatMap(booked).filter(each => !each.looksLikeRide),
                share,
            )
        },
    )

    it.each([
        away('jump', 420, 540),
        away('spoof', 420, 540),
        freeze(420, 540),
    ])(
        'shows a $kind as doubtful, with no position and no new wind, in a replay too',
        fault => {
            const { track } = finishJob(
                readIgc(Buffer.from(igcText(faultyLog(FIXES, [fault])))),
            )
            for (const feed of [
                faultyFeed(flight(), [fault]),
                trackFeed(track, flatGeoid),
            ]) {
                const { states } = flown(feed)
                const doubted = states.filter(state => state.doubtfulFix)
                expect(doubted[0].clockS).toBeLessThanOrEqual(427)
                expect(doubted.at(-1)?.clockS).toBe(539)
                expect(doubted.length).toBeGreaterThan(110)
                expect(
                    doubted.filter(
                        state => state.position || state.speedKmh !== null,
                    ),
                ).toEqual([])
                expect(new Set(doubted.map(state => state.wind)).size).toBe(1)
            }
        },
    )
})

describe('any mix of faults', () => {
    const kinds = (min: number, max: number) =>
        fc.oneof(
            fc.record({
                kind: fc.constantFrom('outage' as const, 'freeze' as const),
            }),
            fc.record({
                kind: fc.constantFrom('jump' as const, 'spoof' as const),
                metres: fc.integer({ min, max }),
                bearingDeg: fc.nat(359),
            }),
            fc.record({
                kind: fc.constant('clock' as const),
                ms: fc.constantFrom(
                    5000,
                    -7000,
                    45_000,
                    -585_000,
                    HOUR,
                    -HOUR,
                    -11 * HOUR,
                    YEAR + HOUR,
                ),
            }),
        )
    const lengthS = fc.integer({ min: 1, max: 150 })

    /** Touching and overlapping at will, with false places out of reach. */
    const tangled = (firstS: number) =>
        fc.array(
            fc
                .tuple(
                    kinds(8000, 300_000),
                    fc.integer({ min: firstS, max: 850 }),
                    lengthS,
                )
                .map(([kind, fromS, s]): ReceiverFault => ({
                    ...kind,
                    fromS,
                    toS: fromS + s,
                })),
            { minLength: 1, maxLength: 5 },
        )

    /** With a few true fixes between, since a glider could have flown to a false place this near during an outage. */
    const near = (firstS: number) =>
        fc
            .array(
                fc.tuple(
                    kinds(600, 8000),
                    fc.integer({ min: 5, max: 250 }),
                    lengthS,
                ),
                { minLength: 1, maxLength: 4 },
            )
            .map(parts => {
                let toS = firstS
                return parts.map(([kind, afterS, s]): ReceiverFault => ({
                    ...kind,
                    fromS: (toS += afterS),
                    toS: (toS += s),
                }))
            })

    describe.each([
        ['tangled', tangled],
        ['near', near],
    ])('%s', (_name, mixes) => {
        it('never raises a log’s score by over 1 %, nor moves its times by over 10 s', () =>
            fc.assert(
                fc.property(mixes(5), faults =>
                    expectTrue(booked(faultyLog(FIXES, faults))),
                ),
                { seed: 14, numRuns: 50 * RUNS, unbiased: true },
            ))

        it('does neither in flight', () =>
            fc.assert(
                fc.property(mixes(TAKEOFF_S + 20), faults => {
                    const { livePoints, logs } = flown(
                        faultyFeed(flight(), faults),
                    )
                    expect(livePoints).toBeLessThanOrEqual(CLEAN.points * 1.01)
                    expectTrue(
                        logs
                            .flatMap(booked)
                            .filter(each => !each.looksLikeRide),
                    )
                }),
                { seed: 14, numRuns: 8 * RUNS, unbiased: true },
            ))
    })
})
