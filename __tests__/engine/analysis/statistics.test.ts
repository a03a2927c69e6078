import type { Track } from '@vario/types/flight'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { measureFlight } from '@vario/engine/analysis/statistics'
import { readIgc } from '@vario/formats/igc/read'
import { sliceTrack } from '@vario/engine/logging/track'
import {
    TWO_THERMALS,
    profileOf,
    trackOfLegs,
} from '../../../fixtures/profiles'
import { describeWithData, sharedData } from '../../support/shared-data'
import { readFileSync, readdirSync } from 'node:fs'

const measure = (track: Track) => finishJob(measureFlight(profileOf(track)))

const expectTheTruth = (track: Track, offsetM = 0) => {
    const figures = measure(track)
    expect(Math.abs(figures.maxAltM! - offsetM - 1505)).toBeLessThan(12)
    expect(Math.abs(figures.minAltM! - offsetM - 880)).toBeLessThan(12)
    expect(figures.maxClimbMs).toBeCloseTo(3, 0)
    expect(figures.minSinkMs).toBeCloseTo(-2, 0)
    expect(figures.maxSpeedKmh).toBeCloseTo(36, 0)
    expect(figures.trackKm).toBeCloseTo(10.2, 0)
}

describe('flight statistics', () => {
    it('measures a flight of known truth, with GNSS giving the level', () => {
        expect(measure(trackOfLegs(TWO_THERMALS))).toEqual({
            durationS: 1020,
            maxAltM: 1505,
            minAltM: 880,
            takeoffAltM: 1000,
            landingAltM: 1105,
            maxClimbMs: 3,
            minSinkMs: -2,
            maxGainM: 625,
            totalClimbM: 990,
            trackKm: expect.closeTo(10.2, 3),
            meanSpeedKmh: expect.closeTo(36, 3),
            maxSpeedKmh: expect.closeTo(36, 3),
        })
    })

    it('pitfall igc-datum: takes the geoid off ellipsoid heights, and off no others', () => {
        const track = trackOfLegs(TWO_THERMALS)
        expect(measure({ ...track, gnssDatum: 'ellipsoid' }).maxAltM).toBe(1457)
        expect(measure({ ...track, gnssDatum: 'unknown' }).maxAltM).toBe(1505)
    })

    it.each([NaN, 0])('uses GNSS where the barometer is always %d', absent => {
        const track = trackOfLegs(TWO_THERMALS)
        track.baroAltM.fill(absent)
        expectTheTruth(track)
    })

    it('uses the barometer alone where GNSS has no heights', () => {
        const track = trackOfLegs(TWO_THERMALS)
        track.gnssAltM.fill(NaN)
        expectTheTruth(track, -80)
    })

    it('gives no heights for a log that has none', () => {
        const track = trackOfLegs(TWO_THERMALS)
        track.gnssAltM.fill(NaN)
        track.baroAltM.fill(NaN)
        expect(measure(track)).toMatchObject({
            maxAltM: null,
            maxClimbMs: null,
            maxGainM: null,
            totalClimbM: null,
            durationS: 1020,
        })
    })

    it.each([0, 1])('invents nothing for %d fixes', count => {
        expect(
            measure(sliceTrack(trackOfLegs(TWO_THERMALS), 0, count)),
        ).toMatchObject({
            durationS: 0,
            trackKm: 0,
            maxClimbMs: null,
            maxSpeedKmh: null,
        })
    })

    it('is the same across the date line and below sea level', () => {
        const track = trackOfLegs(TWO_THERMALS, { lat: -17, lon: 179.97 })
        track.gnssAltM = track.gnssAltM.map(metres => metres - 1200)
        expectTheTruth(track, -1200)
    })

    it('is not moved by a spike in any column', () => {
        fc.assert(
            fc.property(
                fc.constantFrom('lat', 'lon', 'baroAltM', 'gnssAltM'),
                fc.integer({ min: 5, max: 1000 }),
                fc.integer({ min: 1, max: 4 }),
                fc.constantFrom(-3000, -300, 300, 3000),
                (column, at, fixes, metres) => {
                    const track = trackOfLegs(TWO_THERMALS)
                    for (let i = at; i < at + fixes; i++)
                        track[column][i] += column.endsWith('M')
                            ? metres
                            : metres / 70_000
                    expectTheTruth(track)
                },
            ),
            { seed: 1, numRuns: 100 },
        )
    })

    it('does not read a receiver correcting its height as a climb', () => {
        const track = trackOfLegs([{ seconds: 300, climbMs: -1 }])
        track.baroAltM.fill(NaN)
        const fading = [27, 52, 72, 88, 100, 108, 113, 116]
        for (let i = 100; i < track.t.length; i++)
            track.gnssAltM[i] += fading[i - 100] ?? 116
        expect(measure(track).maxClimbMs).toBeCloseTo(-1, 1)
    })

    it('counts the straight line across a gap, but no climb', () => {
        const figures = measure(
            trackOfLegs([
                { seconds: 100, climbMs: -1 },
                { seconds: 300, climbMs: 4, unlogged: true },
                { seconds: 100, climbMs: -1 },
            ]),
        )
        expect(figures.trackKm).toBeCloseTo(5, 2)
        expect(figures.maxClimbMs).toBe(-1)
    })
})

describeWithData('statistics of real logs', () => {
    const names = readdirSync(sharedData('igc')).filter(name =>
        name.endsWith('.igc'),
    )
    it.each(names)('are possible for %s', name => {
        const { track } = finishJob(
            readIgc(readFileSync(sharedData('igc', name))),
        )
        const figures = measure(track)
        const isSailplane = name.startsWith('glider')
        expect(figures.maxClimbMs).toBeLessThan(isSailplane ? 12 : 9)
        expect(figures.minSinkMs).toBeGreaterThan(-12)
        expect(figures.maxSpeedKmh).toBeLessThan(isSailplane ? 250 : 120)
        expect(figures.maxAltM).toBeLessThan(5500)
        expect(figures.minAltM).toBeGreaterThan(-20)
    })
})
