import { FlightComputer } from '@vario/engine/flight/computer'
import type { Wind } from '@vario/types/flight'
import { WindEstimator } from '@vario/engine/wind/wind-estimator'
import { describeWithData } from '../../support/shared-data'
import fc from 'fast-check'
import { flightOf } from '../../support/vario-run'
import { windDifferences } from '../../support/recorded-winds'
import { wrap180 } from '@vario/engine/geo/sphere'
import type { FlightScript, Phase } from '@vario/engine/simulator/script'
import {
    STILL,
    airspeedKmh,
    driftOf,
    headingDeg,
    velocityOf,
} from '@vario/engine/wind/velocity'

const straight = (durationS: number): Phase => ({ kind: 'straight', durationS })
const circle = (durationS: number, turnS = 20): Phase => ({
    kind: 'circle',
    durationS,
    turnS,
})

/** Every estimate of a flight, in order. */
const windsOf = (phases: Phase[], script: Partial<FlightScript>): Wind[] => {
    const computer = new FlightComputer()
    const winds = new Set<Wind>()
    computer.on('second', ({ wind }) => wind && winds.add(wind))
    const phone = { imuHz: 0, baroHz: 0 }
    flightOf(phases, { phone, ...script }).advance(Infinity, computer)
    return [...winds]
}
const wind = { dirDeg: 250, speedKmh: 18 }

it('pitfall wind: one circle gives any wind within 5°, also one stronger than the wing', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 0, max: 359 }),
            fc.integer({ min: 6, max: 60 }),
            fc.constantFrom(14, -17, 20, -26, 40),
            (dirDeg, speedKmh, turnS) => {
                const phases = [
                    straight(15),
                    circle(Math.abs(turnS) + 1, turnS),
                    straight(8),
                ]
                const winds = windsOf(phases, { wind: { dirDeg, speedKmh } })
                const last = winds[winds.length - 1]
                expect(winds[0].quality).toBe('partial')
                expect(last.quality).toBe('fullCircle')
                expect(Math.abs(wrap180(last.dirDeg - dirDeg))).toBeLessThan(5)
                expect(Math.abs(last.speedKmh - speedKmh)).toBeLessThan(1)
                for (const each of winds)
                    expect(
                        Math.abs(wrap180(each.dirDeg - dirDeg)),
                    ).toBeLessThan(20)
            },
        ),
        { seed: 7, numRuns: 80 },
    )
})

it('counts a file of exactly one circle as full', () => {
    const estimator = new WindEstimator()
    for (let second = 0; second < 20; second++) {
        const east = 36 * Math.sin((second * Math.PI) / 10) + 10
        const north = 36 * Math.cos((second * Math.PI) / 10)
        const trackDeg = (Math.atan2(east, north) * 180) / Math.PI
        estimator.update(second * 1000, Math.hypot(east, north), trackDeg)
    }
    expect(estimator.wind?.quality).toBe('fullCircle')
    expect(estimator.wind?.dirDeg).toBeCloseTo(270)
})

it('stays partial through figures of eight along a ridge', () => {
    const beats = [1, -1, 1, -1].flatMap(side => [
        circle(11, side * 20),
        straight(10),
    ])
    const winds = windsOf([straight(5), ...beats], { wind })
    expect(new Set(winds.map(each => each.quality))).toEqual(
        new Set(['partial']),
    )
})

it('holds a full circle, with its time, through the glide that follows', () => {
    const winds = windsOf(
        [circle(40), straight(200), circle(11), straight(30)],
        { wind },
    )
    const last = winds[winds.length - 1]
    expect(last.quality).toBe('fullCircle')
    expect(last.t - Date.UTC(2026, 5, 1, 12)).toBeLessThan(46_000)
})

it('gives none in straight flight or on foot, and is not misled by the launch', () => {
    const stroll = [0, 120, 240, 0].map((headingDeg): Phase => ({
        kind: 'ground',
        durationS: 12,
        speedMs: 1.5,
        headingDeg,
    }))
    expect(windsOf([...stroll, straight(90)], { wind })).toEqual([])
    const winds = windsOf([...stroll, straight(6), circle(25)], { wind })
    expect(winds[winds.length - 1].dirDeg).toBeCloseTo(250, -1)
})

/** The estimates from one airspeed and heading a second, in the wind above. */
const windsThrough = (
    flown: [number, number][],
    drift = driftOf({ ...wind, quality: 'partial', t: 0 }),
) => {
    const estimator = new WindEstimator()
    const winds = new Set<Wind>()
    flown.forEach(([airKmh, deg], second) => {
        const air = velocityOf(airKmh, deg)
        const ground = {
            east: air.east + drift.east,
            north: air.north + drift.north,
        }
        estimator.update(
            second * 1000,
            airspeedKmh(ground, STILL),
            headingDeg(ground, STILL),
        )
        if (estimator.wind) winds.add(estimator.wind)
    })
    return [...winds]
}
const over = (seconds: number, at: (share: number) => [number, number]) =>
    Array.from({ length: seconds }, (_, second) => at(second / seconds))

it.each([
    [33, 6],
    [36, 10],
    [39, 8],
])(
    'gives a partial wind from beats at %d km/h with turns of %d s',
    (airKmh, turnS) => {
        const crabDeg = (Math.acos(wind.speedKmh / airKmh) * 180) / Math.PI
        const winds = windsThrough(
            [1, -1, 1, -1].flatMap(side => [
                ...over(40, () => [airKmh, wind.dirDeg + side * crabDeg]),
                ...over(turnS, share => [
                    airKmh,
                    wind.dirDeg + side * crabDeg * (1 - 2 * share),
                ]),
            ]),
        )
        expect(winds.length).toBeGreaterThan(0)
        for (const each of winds)
            expect(each).toMatchObject({
                quality: 'partial',
                dirDeg: expect.closeTo(wind.dirDeg, -1),
                speedKmh: expect.closeTo(wind.speedKmh, -1),
            })
    },
)

it.each([60, 90, 120])(
    'takes no wind from a tow’s run up to %d km/h and its first turn',
    topKmh => {
        for (const turnDeg of [60, 90, 130])
            expect(
                windsThrough(
                    [
                        ...over(10, () => [0, 0]),
                        ...over(18, share => [topKmh * share, 0]),
                        ...over(20, share => [
                            topKmh * (1 - share / 5),
                            turnDeg * share,
                        ]),
                        ...over(30, () => [0.8 * topKmh, turnDeg]),
                    ],
                    STILL,
                ),
            ).toEqual([])
    },
)

describeWithData('winds that other instruments logged', () => {
    it.each([
        'glider_lx8080_wind.igc',
        'pair_naviter_omni_wind.igc',
        'seeyou_navigator_wind.igc',
    ])('agrees with %s', name => {
        const differences = windDifferences(name)
        expect(differences.length).toBeGreaterThan(20)
        // Instruments differ from any plain circle fit by 5 to 20°.
        expect(differences[differences.length >> 1]).toBeLessThan(20)
    })
})
