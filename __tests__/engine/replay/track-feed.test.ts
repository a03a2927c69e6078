import { DeskFlight } from '../../../fixtures/desk-flight'
import type { Fix } from '@vario/types/samples'
import type { IgcFix } from '@vario/formats/igc/write'
import { altitudeAtPressure } from '@vario/engine/geo/atmosphere'
import { finishJob } from '@vario/engine/job'
import { readIgc } from '@vario/formats/igc/read'
import { trackFeed } from '@vario/engine/replay/track-feed'
import { travel } from '@vario/engine/geo/sphere'
import { NOON, igcText } from '../../../fixtures/logs'

/** Eastward over the date line at 10 m/s, climbing at 1.5 m/s. */
const climb = (seconds: number[]): IgcFix[] =>
    seconds.map(s => ({
        ...travel({ lat: -17, lon: 179.998 }, 90, 10 * s),
        t: NOON + s * 1000,
        valid: true,
        baroAltM: 1000 + 1.5 * s,
        gnssEllM: 1100 + 1.5 * s,
        satCount: null,
    }))
const every = (stepS: number) =>
    Array.from({ length: 60 / stepS + 1 }, (_, i) => i * stepS)

const feedOf = (text: string) =>
    trackFeed(finishJob(readIgc(Buffer.from(text))).track, () => 50)

const play = (text: string) => {
    const feed = feedOf(text)
    const heard = {
        fixes: [] as Fix[],
        heights: [] as number[],
        durationS: feed.durationS,
    }
    for (let untilS = 0; untilS < feed.durationS + 1; untilS += 0.37)
        feed.advance(untilS, {
            imu: () => {},
            tick: () => {},
            pressure: (_clockS, hPa) =>
                heard.heights.push(altitudeAtPressure(hPa)),
            fix: (_clockS, fix) => heard.fixes.push(fix),
        })
    return heard
}

describe('trackFeed', () => {
    it.each([1, 4, 20])(
        'gives a fix each second and a smooth climb from %d s steps',
        stepS => {
            const { fixes, heights } = play(igcText(climb(every(stepS))))
            expect(fixes.map(fix => fix.t)).toEqual(
                every(1).map(s => NOON + s * 1000),
            )
            for (const fix of fixes)
                expect(fix).toMatchObject({
                    speedMs: expect.closeTo(10, -0.6),
                    trackDeg: expect.closeTo(90, -1),
                })
            for (let i = 20; i < heights.length - 20; i++)
                expect(
                    Math.abs((heights[i] - heights[i - 1]) * 10 - 1.5),
                ).toBeLessThan(0.3)
        },
    )

    it.each([
        ['HFALGALTGPS:ELL', 1100],
        ['HFALG:GEO', 1150],
        ['', 1150],
    ])('gives ellipsoid height for the header %j', (line, ellM) =>
        expect(
            play(igcText(climb(every(1))).replace('HFALGALTGPS:ELL', line))
                .fixes[0].ellM,
        ).toBe(ellM),
    )

    it('leaves the vario to GNSS height where the file has no pressure altitude', () => {
        const text = igcText(
            climb(every(4)).map(fix => ({ ...fix, baroAltM: null })),
        )
        const { computer } = new DeskFlight(() => 50)
        feedOf(text).advance(50, computer)
        expect(computer.state).toMatchObject({
            varioSource: 'gnss',
            varioMs: expect.closeTo(1.5, 1),
            altitudeM: expect.closeTo(1125, 0),
        })
    })

    it('flies a log with a fix a minute', () =>
        expect(play(igcText(climb([0, 60, 120, 180]))).fixes).toHaveLength(181))

    it('makes up nothing in a gap, and shortens it', () => {
        const { fixes, durationS } = play(igcText(climb([0, 1, 2, 2000, 2001])))
        expect([fixes.map(fix => (fix.t - NOON) / 1000), durationS]).toEqual([
            [0, 1, 2, 2000, 2001],
            63,
        ])
    })
})
