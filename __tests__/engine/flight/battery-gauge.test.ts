import { BatteryGauge } from '@vario/engine/flight/battery-gauge'
import fc from 'fast-check'

/** Reads a gauge every 5 s, as a phone that reports in steps would feed it. Gives the outlook at each minute. */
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
            Math.round(Math.round(levelAt(n / 12) / step) * step * 100) / 100,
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
