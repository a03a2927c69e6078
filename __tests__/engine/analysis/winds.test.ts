import { WindEstimator } from '@vario/engine/wind/wind-estimator'
import type { WindSample } from '@vario/types/analysis'
import { finishJob } from '@vario/engine/job'
import { readFileSync } from 'node:fs'
import { readIgc } from '@vario/formats/igc/read'
import {
    TWO_THERMALS,
    profileOf,
    trackOfLegs,
} from '../../../fixtures/profiles'
import { describeWithData, sharedData } from '../../support/shared-data'
import { findWinds, windLayers } from '@vario/engine/analysis/winds'

describe('wind from a log', () => {
    it('is found in the circles, at their heights', () => {
        const samples = finishJob(
            findWinds(profileOf(trackOfLegs(TWO_THERMALS, undefined, 4))),
        )
        const full = samples.filter(each => each.quality === 'fullCircle')
        expect(full.length).toBeGreaterThanOrEqual(6)
        for (const { dirDeg, speedKmh, altM } of full) {
            expect(Math.abs(dirDeg - 180)).toBeLessThan(5)
            expect(speedKmh).toBeCloseTo(14.4, 0)
            expect(altM).toBeGreaterThanOrEqual(880)
            expect(altM).toBeLessThanOrEqual(1505)
        }
    })

    it('takes about one fit for each minute of circling', () => {
        const estimate = jest.spyOn(WindEstimator.prototype, 'estimate')
        const circles = trackOfLegs(
            [{ seconds: 1800, climbMs: 1, circling: true }],
            undefined,
            4,
        )
        expect(
            finishJob(findWinds(profileOf(circles))).length,
        ).toBeGreaterThanOrEqual(29)
        expect(estimate.mock.calls.length).toBeLessThan(35)
        estimate.mockRestore()
    })

    it('is not guessed from a straight glide', () => {
        const glide = trackOfLegs([{ seconds: 600, climbMs: -1 }], undefined, 4)
        expect(finishJob(findWinds(profileOf(glide)))).toEqual([])
    })

    it('is averaged by layer as a vector, full circles first', () => {
        const sample = (
            altM: number,
            dirDeg: number,
            quality: WindSample['quality'],
        ): WindSample => ({
            t: 0,
            speedKmh: 10,
            altM,
            dirDeg,
            quality,
        })
        expect(
            windLayers(
                [
                    sample(1100, 350, 'fullCircle'),
                    sample(1400, 30, 'fullCircle'),
                    sample(1200, 180, 'partial'),
                    sample(2100, 270, 'partial'),
                ],
                500,
            ),
        ).toMatchObject([
            { fromM: 2000, dirDeg: 270, quality: 'partial' },
            { fromM: 1000, toM: 1500, dirDeg: expect.closeTo(10), samples: 2 },
        ])
    })
})

describeWithData('wind from a real log', () => {
    it('is found in nearly every minute in which fitting at each step finds one', () => {
        const profile = profileOf(
            finishJob(
                readIgc(
                    readFileSync(
                        sharedData('igc', 'no_a_record_middle_landing.igc'),
                    ),
                ),
            ).track,
        )
        const found = finishJob(findWinds(profile)).length
        const { add } = WindEstimator.prototype
        const eager = jest
            .spyOn(WindEstimator.prototype, 'add')
            .mockImplementation(function (this: WindEstimator, ...fix) {
                if (add.apply(this, fix)) this.estimate()
                return false
            })
        const most = finishJob(findWinds(profile)).length
        eager.mockRestore()
        expect(most).toBeGreaterThan(50)
        expect(found / most).toBeGreaterThan(0.96)
    })
})
