import type { Phase } from '@vario/engine/simulator/script'
import { describeWithData } from '../../support/shared-data'
import { geometricMean } from '../../../fixtures/vario/trial'
import {
    BAROMETERS,
    type Barometer,
    type Figures,
    TARGETS,
    meanFigures,
    runTrial,
    simulatedTrial,
} from '../../../fixtures/vario/step-trial'
import {
    BAROMETER_RATES_HZ,
    physicalErrors,
} from '../../../fixtures/vario/physical-trial'
import {
    RECORDINGS,
    fileTrial,
    judgeRecording,
    sharedTrial,
    withBarometer,
} from '../../../fixtures/vario/shared-trials'
import { flightOf, flown, varioRun, worstError } from '../../support/vario-run'
import {
    ourFilter,
    textbookFilter,
    withoutGyro,
} from '../../../fixtures/vario/filters'

const expectWithin = (figures: Figures, barometer: Barometer): void => {
    const target = TARGETS[barometer]
    expect(Math.abs(figures.lagMs)).toBeLessThanOrEqual(target.lagMs)
    expect(figures.glideMs).toBeLessThanOrEqual(target.glideMs)
    expect(figures.thermalMs).toBeLessThanOrEqual(target.thermalMs)
    expect(figures.pressMs).toBeLessThanOrEqual(target.pressMs)
}

describeWithData('recordings made in the air', () => {
    // The documented figures: ours may not slip, and the baseline must be the one that they were compared with.
    const OUR_RMS = { paraglider: 0.44, model_plane: 0.28, copter: 0.11 }
    const TEXTBOOK_RMS = { paraglider: 0.5, model_plane: 0.41, copter: 0.13 }

    it.each(RECORDINGS)(
        'is no worse than the textbook filter on the %s',
        name => {
            const trial = fileTrial(`flown/${name}`)
            const ours = judgeRecording(trial, ourFilter)
            const textbook = judgeRecording(trial, textbookFilter)
            expect(textbook.rmsMs).toBeCloseTo(TEXTBOOK_RMS[name], 1.7)
            expect(ours.rmsMs).toBeLessThan(
                Math.min(textbook.rmsMs, 1.03 * OUR_RMS[name]),
            )
            expect(ours.largestMs).toBeLessThan(1.25 * textbook.largestMs)
        },
    )

    it.each([
        ['without its gyroscope', withoutGyro, Infinity, 0, 1],
        ['with a slow and late barometer', ourFilter, 1, 2, 0.3],
    ])('holds on the plane %s', (_how, filter, hz, delayS, share) => {
        const trial = withBarometer(fileTrial('flown/model_plane'), hz, delayS)
        expect(judgeRecording(trial, filter).rmsMs).toBeLessThan(
            share * judgeRecording(trial, textbookFilter).rmsMs,
        )
    })
})

it.each(BAROMETER_RATES_HZ)(
    'has half the textbook’s error in a physical flight with a %d Hz barometer',
    baroHz => {
        const [ours, noGyro, textbook] = physicalErrors(7000 + baroHz, baroHz, [
            ourFilter,
            withoutGyro,
            textbookFilter,
        ])
        const shares = ours.map((error, stage) => error / textbook[stage])
        expect(geometricMean(shares)).toBeLessThan(0.5)
        expect(Math.max(...shares)).toBeLessThan(1)
        // What it gave when it was last tuned, with a gyroscope and without: a change may not lose more than 4 %.
        const reached = {
            25: [0.081, 0.552],
            10: [0.074, 0.148],
            1: [0.107, 0.425],
        }[baroHz]!
        expect(geometricMean(ours)).toBeLessThan(1.04 * reached[0])
        expect(geometricMean(noGyro)).toBeLessThan(1.04 * reached[1])
    },
)

it.each(BAROMETERS)(
    'pitfall baro-touch: is instant, quiet and deaf to presses with a %s barometer',
    barometer => {
        const all = [501, 502].map(seed =>
            runTrial(simulatedTrial(barometer, seed), ourFilter),
        )
        expectWithin(meanFigures(all), barometer)
    },
)

describeWithData('the traces of another simulator', () => {
    it.each(BAROMETERS)('meets every target on %s', barometer =>
        expectWithin(runTrial(sharedTrial(barometer), ourFilter), barometer),
    )
})

describe('learning the phone', () => {
    const phases: Phase[] = [
        { kind: 'straight', durationS: 30 },
        { kind: 'thermal', durationS: 90, gustMs: 0.8 },
    ]
    const onehz = { baroHz: 1, baroSdM: 0.03 }

    it.each([0, 0.7, 2.38, 4])(
        'pitfall baro-rate: finds a delay of %d s',
        baroDelayS => {
            const run = flown(
                flightOf(phases, { phone: { ...onehz, baroDelayS } }),
            )
            expect(run.vario.traits?.baroDelayS).toBeCloseTo(baroDelayS, 1)
            expect(worstError(run.between(60))).toBeLessThan(0.3)
        },
    )

    it('does not overshoot the first climb while it finds a long delay', () => {
        const step: Phase[] = [
            { kind: 'straight', durationS: 120 },
            { kind: 'straight', durationS: 15, climbMs: 1.9 },
        ]
        for (const seed of [0, 1, 2, 3]) {
            const phone = { baroDelayS: 3.9, accelScale: 0.98 }
            const run = flown(flightOf(step, { phone, seed }))
            expect(worstError(run.between(121.2))).toBeLessThan(0.45)
        }
    })

    it('counts a barometer’s smoothing as delay', () => {
        const phone = { ...onehz, baroDelayS: 1, baroSmoothingS: 2 }
        const run = flown(flightOf(phases, { phone }))
        expect(run.vario.traits?.baroDelayS).toBeGreaterThan(2)
        expect(worstError(run.between(60))).toBeLessThan(0.5)
    })

    it('claims nothing after a calm glide', () => {
        const run = flown(flightOf([{ kind: 'straight', durationS: 200 }]))
        expect(run.vario.traits).toBeNull()
    })

    it('enters the first thermal better with what it remembers', () => {
        const phone = { ...onehz, baroDelayS: 3.5, attitudeDrift: 0 }
        const cold = flown(flightOf(phases, { phone }))
        const flight = flightOf(phases, { phone })
        const warm = varioRun(flight)
        if (cold.vario.traits) warm.vario.recall(cold.vario.traits)
        flight.advance(Infinity, warm.sink)
        expect(worstError(warm.between(30, 42))).toBeLessThan(
            worstError(cold.between(30, 42)) / 1.5,
        )
    })

    it('overrules a wrong memory', () => {
        const flight = flightOf(phases, {
            phone: { ...onehz, baroDelayS: 0.5 },
        })
        const run = varioRun(flight)
        run.vario.recall({ baroDelayS: 3 })
        flight.advance(Infinity, run.sink)
        expect(run.vario.traits?.baroDelayS).toBeCloseTo(0.5, 1)
        expect(worstError(run.between(80))).toBeLessThan(0.3)
    })
})
