import fc from 'fast-check'
import { gunzipSync } from 'node:zlib'
import { keysFactory } from '../../../fixtures/live'
import { liveSettingsForm } from '@vario/formats/live/settings'
import { CODE_ALPHABET, makeKeys } from '@vario/formats/live/keys'
import { invitation, typedCodesSchema } from '@vario/formats/live/invitation'
import { packBatch, readBatch } from '@vario/formats/live/batch'

it('gives back any batch to within half a step, with no drift', () => {
    const within = (min: number, max: number) =>
        fc.double({ min, max, noNaN: true })
    const fix = fc.record({
        t: fc.integer({ min: 0, max: 4e9 }).map(seconds => seconds * 1000),
        lat: within(-90, 90),
        lon: within(-180, 180),
        altM: fc.option(within(-1000, 20_000)),
        distKm: fc.option(within(0, 40_000)),
    })
    const near = (value: number | null, digits: number) =>
        value === null ? null : expect.closeTo(value, digits - 0.001)
    const keys = keysFactory.build()
    fc.assert(
        fc.property(fc.array(fix, { maxLength: 200, size: 'max' }), fixes => {
            const text = gunzipSync(packBatch({ ...keys, fixes })).toString()
            expect(readBatch(JSON.parse(text))).toEqual({
                ...keys,
                dropped: [],
                fixes: fixes.map(each => ({
                    t: each.t,
                    lat: near(each.lat, 4),
                    lon: near(each.lon, 4),
                    altM: near(each.altM, 0),
                    distKm: near(each.distKm, 1),
                })),
            })
        }),
        { seed: 8, numRuns: 40 },
    )
})

it('draws every character of a code equally often, and none that looks like another', () => {
    let byte = 0
    const everyByte = (count: number) =>
        Uint8Array.from({ length: count }, () => byte++ % 256)
    const text = Array.from({ length: 31 }, () =>
        Object.values(makeKeys(everyByte)).join(''),
    ).join('')
    const counts = [...CODE_ALPHABET].map(each => text.split(each).length - 1)
    expect(counts).toEqual(Array(31).fill(40))
    expect(text).not.toMatch(/[01OIL]/)
})

describe('typed codes', () => {
    it.each([
        [' abcd2345 ', ['ABCD2345']],
        ['abcd-2345, WXYZ 6789;ABCD2345', ['ABCD2345', 'WXYZ6789']],
        ['ABCD2345\nwxyz6789.', ['ABCD2345', 'WXYZ6789']],
        [invitation('ABCD2345', null), ['ABCD2345']],
        [`wxyz6789 ${invitation('ABCD2345', null)}`, ['WXYZ6789', 'ABCD2345']],
    ])('reads %j', (text, codes) =>
        expect(typedCodesSchema.parse(text)).toEqual(
            codes.map(shareCode => ({ shareCode })),
        ),
    )

    it.each([
        ['as sent', '\n', '\n'],
        ['with spaces for line breaks', ' ', ' '],
        ['with no line breaks', '', ''],
        ['within a chat', '\n', '\n[12:03] Thursday: see you there! '],
    ])(
        'reads every invitation with its server, %s',
        (_, lineBreak, between) => {
            const invited = [
                { shareCode: 'ABCD2345', serverUrl: 'https://one.test/Track' },
                { shareCode: 'WXYZ6789', serverUrl: 'http://192.168.1.4:8080' },
            ]
            const text = invited
                .map(each =>
                    invitation(each.shareCode, each.serverUrl).replace(
                        '\n',
                        lineBreak,
                    ),
                )
                .join(between)
            expect(typedCodesSchema.parse(text)).toEqual(invited)
        },
    )

    it.each([
        ['', 'Enter a share code'],
        ['ABCD2345 ABC', 'ABC has 3'],
        [invitation('ABCD2345', 'http://open.test'), 'Use https://'],
        [invitation('ABCD23456', null), 'has 9'],
        ['ABCD234o', 'never contains "O"'],
    ])('names the fault in %j', (text, fault) =>
        expect(
            typedCodesSchema.safeParse(text).error?.issues[0].message,
        ).toContain(fault),
    )
})

describe('the settings form', () => {
    const parse = (serverUrl: string, intervalS = '30') =>
        liveSettingsForm.safeParse({ serverUrl, intervalS })

    it.each([
        ['', null],
        [' Track.Example.org/ ', 'https://track.example.org'],
        ['HTTPS://example.org:8443/vario/', 'https://example.org:8443/vario'],
        ['http://192.168.1.20:8080', 'http://192.168.1.20:8080'],
    ])('takes the address %j', (typed, url) =>
        expect(parse(typed).data?.serverUrl).toBe(url),
    )

    it.each([
        'http://example.org',
        'http://10.0.0.1.example.org',
        'ftp://example.org',
        'https://',
        'two words',
        'me@example.org',
    ])('refuses the address %j', typed =>
        expect(parse(typed).success).toBe(false),
    )

    it('keeps the interval from 10 to 120 s', () => {
        expect(
            ['9', '10', '120', '121'].map(s => parse('', s).success),
        ).toEqual([false, true, true, false])
    })
})
