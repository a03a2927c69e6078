import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { readIgc } from '@vario/formats/igc/read'
import { type IgcFix, igcFixLine } from '@vario/formats/igc/write'
import {
    NOON,
    everySecond,
    glide,
    igcText,
    simulate,
    stand,
} from '../../../fixtures/logs'
import { expectValidIgc, igcFaults } from '../../support/igc-conformance'

const FIX: IgcFix = {
    t: NOON,
    lat: 46.5,
    lon: 8.1,
    valid: true,
    baroAltM: 1500,
    gnssEllM: 1550,
    satCount: 9,
}
const line = (change: Partial<IgcFix>) => igcFixLine({ ...FIX, ...change })

describe('the IGC writer', () => {
    it.each([
        [4.4, '004'],
        [0.2, '001'],
        [5000, '999'],
        [undefined, '999'],
    ])('writes a B record with an accuracy of %d m', (accuracyM, field) =>
        expect(line({ accuracyM })).toBe(
            `B1200004630000N00806000EA0150001550${field}09\r\n`,
        ),
    )

    it('writes a fix without a height as two-dimensional, and reads it back', () => {
        const fixes = everySecond(simulate([stand(30), glide(120), stand(30)]))
        const text = igcText(
            fixes.map((fix, i) => (i < 60 ? fix : { ...fix, gnssEllM: null })),
        )
        expect(expectValidIgc(text).fixes[100].valid).toBe(false)
        const { track } = finishJob(readIgc(Buffer.from(text)))
        expect([track.valid[100], track.gnssAltM[100]]).toEqual([1, NaN])
    })

    it('pitfall igc-minute-rounding: minutes never come to 60', () => {
        expect(line({ lat: 46.9999999, lon: -179.9999999 })).toContain(
            '4700000N18000000W',
        )
    })

    it('pitfall igc-negative-altitude: the sign takes the place of a zero', () => {
        expect(line({ baroAltM: -30, gnssEllM: -0.4 })).toContain('A-003000000')
        expect(line({ baroAltM: -412, gnssEllM: -395 })).toContain(
            'A-0412-0395',
        )
    })

    it('pitfall igc-xcontest: claims no maker’s code, and says that it is unsigned', () => {
        const text = igcText([FIX])
        expect(text).toMatch(/^AXXX/)
        expect(text).toContain('HFFRSSECURITY:NOT SIGNED')
        expect(text).not.toMatch(/^G/m)
    })

    it.each([
        ['Zoë Weiß-Søren', 'Zoe Weiss-Soren'],
        ['Иван', 'Ivan'],
        ['A\r\nB1200004630000N', 'A B1200004630000N'],
    ])('spells the pilot %j in plain letters on one line', (pilot, written) =>
        expect(expectValidIgc(igcText([FIX], { pilot })).pilot).toBe(written),
    )

    it('is valid, and reads back, for any fix and any text', () => {
        const within = (limit: number) =>
            fc.double({ min: -limit, max: limit, noNaN: true })
        const fixes = fc.record({
            t: fc
                .integer({ min: 1e9, max: 2.5e9 })
                .map(seconds => seconds * 1000),
            lat: within(90).filter(lat => Math.abs(lat) > 0.001),
            lon: within(180),
            valid: fc.constant(true),
            baroAltM: fc.option(within(1e6)),
            gnssEllM: fc.integer({ min: 1, max: 9000 }),
            satCount: fc.option(fc.nat(200)),
        })
        const text = fc.string({ unit: 'binary', maxLength: 150, size: 'max' })
        fc.assert(
            fc.property(fixes, text, text, (fix, pilot, glider) => {
                const log = igcText([fix], { pilot, glider })
                expect(expectValidIgc(log).fixes[0].timestamp).toBe(fix.t)
                const { track } = finishJob(readIgc(Buffer.from(log)))
                expect([track.t[0], track.gnssAltM[0]]).toEqual([
                    fix.t,
                    fix.gnssEllM,
                ])
                expect(Math.abs(track.lat[0] - fix.lat)).toBeLessThan(
                    0.501 / 60_000,
                )
                expect(Math.abs(track.lon[0] - fix.lon)).toBeLessThan(
                    0.501 / 60_000,
                )
            }),
            { seed: 4, numRuns: 300 },
        )
    })
})

describe('the conformance check', () => {
    const log = igcText([FIX, { ...FIX, t: NOON + 1000 }])

    it.each([
        ['hour 25', log.replace('B120001', 'B250001')],
        ['minute 60', log.replace('4630000N', '4660000N')],
        ['time going back', log.replace('B120001', 'B115959')],
        ['a missing header', log.replace('HFDTMGPSDATUM:WGS84\r\n', '')],
        ['a torn line', log.slice(0, -9)],
        ['bare line feeds', log.replaceAll('\r', '')],
    ])('refuses %s', (_name, text) => expect(igcFaults(text)).not.toEqual([]))
})
