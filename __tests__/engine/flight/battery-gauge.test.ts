import { BatteryGauge } from '@vario/engine/flight/battery-gauge'
import fc from 'fast-check'

/** Reads a gauge every 5 s, as a phone that reports 32-bit floats in steps would feed it. Gives the outlook at each minute. */
const drain = (
    minutes: number,
    levelAt: (minute: number) => number,
    step = 0.01,
    isPlugged = (_minute: number) => false,
) => {
    const gauge = new BatteryGauge()
    return Array.from({ length: minutes * 12 + 1 }, (_, n) =>
        gauge.update(
            n * 5,
            Math.fround(Math.round(levelAt(n / 12) / step) * step),
            isPlugged(n / 12),
        ),
    ).filter((_, n) => n % 12 === 0)
}

it('tells the time left of a steady fall, in steps of 1 % or of 5 %', () =>
    fc.assert(
        fc.property(
            fc.integer({ min: 70, max: 100 }),
            fc.integer({ min: 12, max: 50 }),
            fc.constantFrom(0.01, 0.05),
            (percent, perHour, step) => {
                const [last] = drain(
                    60,
                    minute => (percent - (perHour * minute) / 60) / 100,
                    step,
                ).slice(-1)
                const errorMinutes =
                    last.minutesLeft! - ((percent / perHour) * 60 - 60)
                // Half a step of rounding, and the polling.
                expect(Math.abs(errorMinutes)).toBeLessThan(
                    ((50 * step) / perHour) * 60 + 3,
                )
            },
        ),
        { seed: 17, numRuns: 30 },
    ))

it('says nothing of a level that stands still, or drops once as the gauge recalibrates', () => {
    const outlooks = drain(60, minute =>
        minute < 10 ? 0.8 : minute < 11 ? 0.75 : 0.7,
    )
    expect(
        outlooks.filter(each => each.minutesLeft !== null || each.stage > 0),
    ).toEqual([])
})

it('warns two hours ahead, also at a level that looks ample, and follows a fall that the cold speeds up', () => {
    const outlooks = drain(
        130,
        minute => 0.95 - minute / 600 - Math.max(0, minute - 60) / 150,
    )
    const warned = outlooks.find(each => each.stage > 0)!
    expect(warned.level).toBeGreaterThan(0.5)
    expect(outlooks[110].minutesLeft).toBeCloseTo(52, -1)
})

it('only warns of a cold battery that sags and then holds, and sheds nothing', () => {
    const outlooks = drain(70, minute => 0.85 - Math.min(minute, 7) / 28)
    expect(outlooks[7].minutesLeft).toBeLessThan(30)
    expect(outlooks[70].stage).toBe(1)
    expect(outlooks[70].minutesLeft).toBeNull()
})

it('passes each stage once on the way down', () => {
    const stages = drain(175, minute => 0.6 - minute / 300).map(
        each => each.stage,
    )
    expect(stages).toEqual([...stages].sort())
    expect(new Set(stages)).toEqual(new Set([0, 1, 2, 3, 4]))
})

it('is calm on a charger, takes the stages back as it fills, and warns of one that cannot keep up', () => {
    const filling = drain(
        60,
        minute => 0.08 + Math.max(0, minute - 5) / 200,
        0.01,
        minute => minute > 5,
    )
    expect(filling[4]).toMatchObject({ stage: 3, isCharging: false })
    expect(filling[60]).toMatchObject({
        stage: 0,
        isCharging: true,
        minutesLeft: null,
    })
    const losing = drain(
        60,
        minute => 0.25 - minute / 600,
        0.01,
        () => true,
    )
    expect(losing[60]).toMatchObject({ stage: 2, isCharging: false })
})

it('reaches each stage at its level, also the last of a phone that goes from 5 % to nothing', () =>
    expect(
        [0.25, 0.2, 0.1, 0.05].map(
            level => drain(0, () => level, 0.05)[0].stage,
        ),
    ).toEqual([0, 2, 3, 4]))

it.each([0.01, 0.05])(
    'keeps its estimate and its stages while a level wavers between steps of %d',
    step => {
        const outlooks = drain(
            200,
            minute => 0.8 - minute / 300 + 0.004 * Math.sin(minute * 5),
            step,
        )
        for (let minute = 45; minute <= 200; minute++)
            expect(
                Math.abs(outlooks[minute].minutesLeft! / (240 - minute) - 1),
            ).toBeLessThan(0.3)
        const stages = outlooks.map(each => each.stage)
        expect(stages).toEqual([...stages].sort())
    },
)

it.each([
    ['overnight', 12 * 3600, 1],
    ['for a few minutes', 240, 0.25],
])(
    'forgets a flat battery that was charged %s with the vario off',
    (_, laterS, level) => {
        const gauge = new BatteryGauge()
        expect(gauge.update(0, 0.08, false).stage).toBe(3)
        expect(gauge.update(laterS, level, false).stage).toBe(0)
    },
)

it('does not take the slow fall on a power bank for the fall without it', () => {
    const outlooks = drain(
        70,
        minute => 0.5 - minute / 1200 - Math.max(0, minute - 60) / 150,
        0.01,
        minute => minute < 60,
    )
    expect(outlooks[70].minutesLeft).toBeCloseTo(50, -1)
})
