import type { IgcFix } from '@vario/formats/igc/write'
import type { Phase } from '@vario/engine/simulator/script'
import { airborneTracks } from '@vario/engine/logging/find-flights'
import { finishJob } from '@vario/engine/job'
import { readIgc } from '@vario/formats/igc/read'
import { readLog } from '@vario/engine/book/log-contents'
import {
    NOON,
    SHORT_FLIGHT,
    everySecond,
    glide,
    igcText,
    overGround,
    simulate,
    simulatedIgc,
    stand,
} from '../../../fixtures/logs'

const spans = (text: string) =>
    finishJob(airborneTracks(finishJob(readIgc(Buffer.from(text))).track)).map(
        ({ t }) => [t[0], t[t.length - 1]].map(time => (time - NOON) / 1000),
    )
const near = (...seconds: number[]) =>
    seconds.map(value => expect.closeTo(value, -1.6))

const hairpins = (climbMs: number): Phase[] =>
    Array.from({ length: 12 }, (_, bend) =>
        overGround(40, 10, climbMs, bend % 2 ? 80 : 280),
    )

describe('the airborne part of a log', () => {
    it.each([45, 600])(
        'leaves out the walk up and the drive home, with %d s between them',
        pauseS => {
            const day = [
                overGround(1800, 1, 0.2),
                stand(pauseS),
                ...SHORT_FLIGHT,
                stand(pauseS + 10),
                overGround(900, 20),
                stand(60),
            ]
            expect(spans(simulatedIgc(day))).toEqual([
                near(1800 + pauseS, 2100 + pauseS),
            ])
        },
    )

    it('leaves out the drive up', () => {
        expect(
            spans(
                simulatedIgc([
                    ...hairpins(0.8),
                    stand(60),
                    ...SHORT_FLIGHT,
                    stand(30),
                ]),
            ),
        ).toEqual([near(540, 840)])
    })

    it('is nothing for a walk', () =>
        expect(spans(simulatedIgc([overGround(900, 1.2, 0.2)]))).toEqual([]))

    const fixes = everySecond(simulate([stand(60), ...SHORT_FLIGHT, stand(60)]))
    const shifted = (from: number, to: number, ms: number): IgcFix[] =>
        fixes.map((fix, i) =>
            i >= from && i < to ? { ...fix, t: fix.t + ms } : fix,
        )

    it.each<[string, IgcFix[]]>([
        ['4 s steps', fixes.filter((_, i) => i % 4 === 0)],
        ['10 s steps', fixes.filter((_, i) => i % 10 === 0)],
        [
            'no pressure altitude',
            fixes.map(fix => ({ ...fix, baroAltM: null })),
        ],
        [
            'no heights at all',
            fixes.map(fix => ({ ...fix, baroAltM: null, gnssEllM: null })),
        ],
        [
            'a barometer that is stuck',
            fixes.map(fix => ({ ...fix, baroAltM: 512 })),
        ],
        ['a gap', fixes.filter((_, i) => i < 100 || i > 250)],
        ['a clock that jumps on', shifted(200, Infinity, 3_600_000)],
        ['a clock that jumps back', shifted(200, Infinity, -3_600_000)],
        ['a clock that steps back by 25 s', shifted(200, Infinity, -25_000)],
        ['a clock that is wrong for a while', shifted(200, 230, 3_600_000)],
        ['one wrong time on the ground', shifted(20, 21, 3_600_000)],
    ])('is found in a file with %s', (_name, logged) =>
        expect(spans(igcText(logged))).toEqual([near(60, 360)]),
    )

    it('is two flights where the instrument was switched off between them', () => {
        const later = shifted(0, Infinity, 7_200_000).slice(50)
        expect(spans(igcText([...fixes.slice(0, 375), ...later]))).toEqual([
            near(60, 360),
            near(7260, 7560),
        ])
    })

    it('takes its heights from GNSS where the barometer is stuck', () => {
        const sled = everySecond(simulate([stand(30), glide(200), stand(30)]))
        const text = igcText(sled.map(fix => ({ ...fix, baroAltM: 512 })))
        const { main } = finishJob(readLog(Buffer.from(text)))
        expect([main.looksLikeRide, main.track.baroAltM[9]]).toEqual([
            false,
            NaN,
        ])
    })
})

describe('rides', () => {
    it.each<[string, Phase[], boolean]>([
        [
            'a motorway',
            [overGround(600, 30, 0.3), overGround(600, 28, -0.4, 120)],
            true,
        ],
        [
            'a drive through town',
            [
                overGround(90, 11),
                stand(30),
                overGround(120, 9, 0, 0),
                overGround(60, 12, 0, 270),
            ],
            true,
        ],
        ['a mountain road', hairpins(0.8), true],
        ['a cable car up', [overGround(400, 6, 2.5)], true],
        ['a cable car down', [overGround(400, 6, -2.5)], true],
        ['a straight glide', [glide(240)], false],
        [
            'a hang glider’s fast, flat glide',
            [overGround(300, 25, -1.2)],
            false,
        ],
        ['a flight with a thermal', SHORT_FLIGHT, false],
        [
            'a flight that ends above its take-off',
            [glide(30), { kind: 'circle', durationS: 300, climbMs: 2 }],
            false,
        ],
        [
            'beats along a ridge',
            Array.from({ length: 10 }, (_, beat) => ({
                kind: 'straight',
                durationS: 50,
                headingDeg: beat % 2 ? 100 : 260,
                climbMs: beat % 3 ? 0.4 : -0.7,
            })),
            false,
        ],
    ])('%s', (_name, phases, looksLikeRide) => {
        const log = finishJob(
            readLog(
                Buffer.from(simulatedIgc([stand(30), ...phases, stand(30)])),
            ),
        )
        expect(log.main.looksLikeRide).toBe(looksLikeRide)
    })
})
