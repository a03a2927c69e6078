import type { SampleSink } from '@vario/types/samples'
import { distanceM } from '@vario/engine/geo/sphere'
import { flightOf } from '../../support/vario-run'
import {
    DEMO_LANDING,
    DEMO_ROUTE,
    demoFeed,
} from '@vario/engine/simulator/demo-flight'

const DEAF: SampleSink = { imu() {}, pressure() {}, fix() {}, tick() {} }

const samplesOf = (seed: number, ...stopsS: number[]): number[][] => {
    const samples: number[][] = []
    const flight = flightOf([{ kind: 'thermal', durationS: 10 }], { seed })
    for (const untilS of stopsS)
        flight.advance(untilS, {
            imu: (...values) => samples.push(values),
            pressure: (...values) => samples.push(values),
            fix: (clockS, { lat, lon }) => samples.push([clockS, lat, lon]),
            tick: clockS => samples.push([clockS]),
        })
    return samples
}

it('gives the same samples in order for a seed, however it is advanced', () => {
    const whole = samplesOf(1, Infinity)
    const stamps = whole.map(([clockS]) => clockS)
    expect(whole).toHaveLength(1001 + 251 + 11 + 101)
    expect(stamps).toEqual([...stamps].sort((a, b) => a - b))
    expect(samplesOf(1, 0.013, 3, 3, 7.77, 99)).toEqual(whole)
    expect(samplesOf(2, Infinity)).not.toEqual(whole)
})

it('flies the demo round its triangle, high, and down to its landing', () => {
    const flight = demoFeed(0, () => 0)
    const nearestM = DEMO_ROUTE.map(() => Infinity)
    const [, , , leavesS, , , , , , , , , closesS] = flight.phaseStartsS
    for (let second = 0; second <= flight.durationS; second++) {
        flight.advance(second, DEAF)
        if (second < leavesS || second > closesS) continue
        expect(flight.truth.altitudeM).toBeGreaterThan(1200)
        DEMO_ROUTE.forEach((corner, index) => {
            const awayM = distanceM(corner, flight.truth)
            nearestM[index] = Math.min(nearestM[index], awayM)
        })
    }
    expect(Math.max(...nearestM)).toBeLessThan(50)
    expect(distanceM(flight.truth, DEMO_LANDING)).toBeLessThan(10)
    expect(flight.truth.altitudeM).toBeCloseTo(DEMO_LANDING.elevM, 0)
    expect(flight.takeoffsS).toEqual([60])
    expect(flight.landingsS).toEqual([expect.closeTo(flight.durationS - 180)])
})
