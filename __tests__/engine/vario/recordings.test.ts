import type { SampleSink } from '@vario/types/samples'
import { describeWithData } from '../../support/shared-data'
import {
    type Step,
    largest,
    sourcesOf,
    varioRun,
} from '../../support/vario-run'
import { iosImu, iosPressure } from '@vario/engine/vario/ios-samples'
import {
    playAndroid,
    playIphone,
    playMs5611,
    playPhyphox,
} from '../../support/recordings'

const played = (play: (sink: SampleSink) => void) => {
    const run = varioRun()
    play(run.sink)
    return run
}
const climbs = (steps: Step[]): number[] =>
    steps.map(step => step.climbMs ?? NaN)
const mean = (values: number[]): number =>
    values.reduce((sum, value) => sum + value, 0) / values.length
const rms = (steps: Step[]): number =>
    Math.sqrt(mean(climbs(steps).map(value => value ** 2)))

it('reads an iPhone that is lifted as climbing', () => {
    const { vario } = varioRun()
    // Tilted by 26° about x, as in a published Core Motion sample.
    const [qx, qw] = [Math.sin(0.227), Math.cos(0.227)]
    for (let sample = 0; sample <= 1020; sample++) {
        const g = sample > 1000 ? 1.5 : 1
        iosPressure(vario, sample / 100, 101.325)
        iosImu(vario, sample / 100, 0, -0.4386 * g, -0.8987 * g, qx, 0, 0, qw)
    }
    expect(vario.climbMs).toBeGreaterThan(0.8)
    expect(vario.climbMs).toBeLessThan(1.1)
    expect(vario.baroAltM).toBeCloseTo(0, 0)
})

describeWithData('recorded sensors', () => {
    it('follows a shaken iPhone without drifting into a climb', () => {
        const run = played(playIphone)
        const averages = Array.from({ length: 15 }, (_, index) =>
            Math.abs(
                mean(climbs(run.between(5 + 10 * index, 15 + 10 * index))),
            ),
        )
        expect(sourcesOf(run.between(1))).toEqual(['fused'])
        expect(largest(averages)).toBeLessThan(0.15)
        // The shake itself, integrated without a barometer, is 0.44 m/s.
        expect(rms(run.between(5))).toBeGreaterThan(0.35)
        expect(rms(run.between(5))).toBeLessThan(0.5)
        expect(run.vario.baroAltM).toBeCloseTo(205.6, -0.3)
    })

    it('sees a vario lifted by hand, and rest before and after', () => {
        const run = played(playMs5611)
        expect(rms(run.between(2, 5.5))).toBeLessThan(0.1)
        expect(largest(climbs(run.between(5.5, 7.5)))).toBeGreaterThan(1.8)
        expect(rms(run.between(14))).toBeLessThan(0.07)
    })

    it.each([
        ['25 Hz', playPhyphox],
        ['10 Hz and repeating', playAndroid],
    ])('stays calm and alive on a barometer alone: %s', (_name, play) => {
        const run = played(play)
        expect(sourcesOf(run.between(1))).toEqual(['baro'])
        expect(rms(run.between(1))).toBeLessThan(0.16)
    })
})
