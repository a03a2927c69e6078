import type { Fix } from '@vario/types/samples'
import { NOON } from '../../../fixtures/logs'
import { mendWeekRollover } from '@vario/engine/flight/gps-week'
import { travel } from '@vario/engine/geo/sphere'
import { FixGate, type GatedFix } from '@vario/engine/flight/fix-gate'

const HOUR = 3_600_000
const START = { lat: 46.5, lon: 8.1 }

/** Forty seconds eastward; `spoil` changes what the receiver reports. */
const through = (
    spoil: (second: number, fix: Fix) => Partial<Fix> | false,
    speedMs = 10,
) => {
    const gate = new FixGate()
    return Array.from({ length: 40 }, (_, second) => {
        const fix = {
            ...travel(START, 90, speedMs * second),
            t: NOON + second * 1000,
            ellM: 1500,
            speedMs,
            trackDeg: 90,
            satCount: 9,
        }
        return gate.accept(second, { ...fix, ...spoil(second, fix) })
    })
}
const dropped = (fixes: (GatedFix | null)[]) =>
    fixes.flatMap((fix, second) => (fix?.isDoubtful === false ? [] : [second]))

describe('FixGate', () => {
    it.each([
        { lat: 0, lon: 0 },
        { lat: NaN },
        { lon: 181 },
        { t: NaN },
        { t: 0 },
    ])('pitfall igc-header: drops a fix with %j', bad =>
        expect(dropped(through(second => second === 0 && bad))).toEqual([0]),
    )

    it('doubts a spike, and nothing after it', () => {
        expect(
            dropped(
                through((s, fix) => s >= 20 && s < 23 && travel(fix, 0, 400)),
            ),
        ).toEqual([20, 21, 22])
    })

    it('recovers from a wrong first position, without a burst of speed', () => {
        const fixes = through(s => ({
            speedMs: null,
            ...(s === 0 && { lat: 40 }),
        }))
        expect(dropped(fixes)).toEqual([])
        expect(Math.max(...fixes.map(fix => fix?.speedMs ?? 0))).toBeCloseTo(10)
    })

    it('keeps the position of a fix whose height is a spike', () => {
        const fixes = through(s => s === 20 && { ellM: 2500 })
        expect([dropped(fixes), fixes[20]?.ellM, fixes[21]?.ellM]).toEqual([
            [],
            null,
            1500,
        ])
    })

    it('derives speed and track', () => {
        const fix = through(() => ({ speedMs: null, trackDeg: null }))[5]
        expect(fix).toMatchObject({
            speedMs: expect.closeTo(10),
            trackDeg: expect.closeTo(90, 1),
        })
    })

    it.each([HOUR, -HOUR, -18_000, -7168 * 24 * HOUR])(
        'keeps time even in flight through a jump of %d ms, and back',
        jump => {
            const fixes = through(
                (s, { t }) => s >= 20 && s < 30 && { t: t + jump },
            )
            expect(fixes.map(fix => fix?.t)).toEqual(
                fixes.map((_, s) => NOON + s * 1000),
            )
        },
    )

    it('takes the receiver’s new time on the ground', () => {
        expect(through((s, { t }) => s < 5 && { t: t - HOUR }, 0)[5]?.t).toBe(
            NOON + 5000,
        )
    })

    it('does not take a late batch of fixes for a clock jump', () => {
        const gate = new FixGate()
        const fixes = through(() => false) as Fix[]
        expect(
            fixes.map((fix, s) =>
                gate.accept(s < 15 ? s : Math.max(s, 30), fix),
            ),
        ).toEqual(fixes)
    })
})

describe('mendWeekRollover', () => {
    const now = Date.UTC(2022, 11, 21, 10)

    it('pitfall igc-gps-week: moves a date that is 1024 weeks old to today', () => {
        expect(mendWeekRollover(Date.UTC(2003, 4, 7, 10, 0, 3), now)).toBe(
            now + 3000,
        )
        expect(mendWeekRollover(now - 2 * 7168 * 24 * HOUR, now)).toBe(now)
    })

    it.each([0, Date.UTC(2040, 0), now - 7168 * 24 * HOUR])(
        'believes the receiver against a system clock at %d',
        systemT => expect(mendWeekRollover(now, systemT)).toBe(now),
    )
})
