import IGCParser from 'igc-parser'
import { bundleValidator } from '../../../tools/validator/bundle'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { join } from 'node:path'
import { readIgc } from '@vario/formats/igc/read'
import { signatureFault } from '@vario/formats/igc/signing/verify'
import { spawnSync } from 'node:child_process'
import { tmpdir } from 'node:os'
import { wholeLines } from '@vario/formats/igc/write'
import { LogSigner, endsSigned } from '@vario/formats/igc/signing/signer'
import { NOON, igcText } from '../../../fixtures/logs'
import { createHmac, randomBytes } from 'node:crypto'
import { gpsBabel, itWithGpsBabel } from '../../support/gpsbabel'
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs'
import { readKey, readSignatory } from '@vario/formats/igc/signing/key'

const key = new Uint8Array(randomBytes(32))
const fixes = Array.from({ length: 80 }, (_, i) => ({
    t: NOON + 1000 * i,
    lat: 46.5 + i / 10_000,
    lon: 8.1,
    valid: true,
    baroAltM: 2000 - i,
    gnssEllM: 2050 - i,
    satCount: 9,
}))
const [heading, ...fixLines] = igcText(fixes, { signedBy: 'XVT' }).split(
    /^(?=B)/m,
)
const goOn = (signer: LogSigner, from: number) =>
    fixLines
        .slice(from)
        .map(line => signer.seal(line))
        .join('') + signer.signature()
const signed = heading + goOn(LogSigner.begin(heading, key), 0)
const unfinished = signed.slice(0, signed.lastIndexOf('\nG') + 1)

const bytesOf = (text: string) => new Uint8Array(Buffer.from(text, 'latin1'))
const holds = (text: string) => signatureFault(bytesOf(text), key) === null
const resume = (text: string, using: Uint8Array | null = key) =>
    finishJob(LogSigner.resume(wholeLines(bytesOf(text)), using))!
const before = (start: string, line: string) =>
    signed.replace(`\n${start}`, `\n${line}\r\n${start}`)
const withoutLine = (start: string) =>
    signed.replace(new RegExp(`^${start}.*\r\n`, 'm'), '')

const HARMLESS = {
    'as written': signed,
    'LF line ends': signed.replace(/\r/g, ''),
    'CR line ends': signed.replace(/\n/g, ''),
    'no last line end': signed.trimEnd(),
    'empty lines': signed.replace(/\n/g, '\n\r\n'),
    "a league's comment": before('B120010', 'LOLC scored in Z\xfcrich'),
    'a comment after the signature': `${signed}LXCT uploaded\r\n`,
    'a class filled in later': before('I0', 'HOCCLCOMPETITIONCLASS:Sport'),
}
const FORGED = {
    'a moved fix': signed.replace('B1200104630060N', 'B1200104630061N'),
    'a dropped fix': withoutLine('B120010'),
    'a dropped last fix': withoutLine('B120119'),
    'a fix after the signature': signed + fixLines[5],
    'an indented fix': before('B120010', ` ${fixLines[5].trim()}`),
    'another pilot': signed.replace('Test Pilot', 'Best Pilot'),
    'another date': signed.replace('DATE:20', 'DATE:21'),
    'a second pilot header': before('I0', 'HOPLTPILOT:Best Pilot'),
    'a header made unprotected': signed.replace('HFGTY', 'HOGTY'),
    'a task declared afterwards': before('B', 'C4630000N00806000E'),
    "a comment in the maker's name": before('B', 'LXVTapproved'),
    'a second signature': signed + signed.slice(unfinished.length),
    'an empty signature': `${unfinished}G\r\n`,
    'no signature': unfinished,
}

describe('a signed log', () => {
    it('ends in the HMAC-SHA256 of its bytes', () => {
        const mac = createHmac('sha256', key).update(unfinished).digest('hex')
        expect(signed).toBe(`${unfinished}G${mac.toUpperCase()}\r\n`)
        expect([signed, unfinished].map(bytesOf).map(endsSigned)).toEqual([
            true,
            false,
        ])
    })

    it('reads as the same flight, here and in a strict parser', () => {
        expect(finishJob(readIgc(bytesOf(signed)))).toEqual(
            finishJob(readIgc(bytesOf(igcText(fixes)))),
        )
        const parsed = IGCParser.parse(signed, { lenient: false })
        expect(parsed.security).toHaveLength(64)
        expect(parsed.fixes[79].extensions).toMatchObject({
            SIU: '09',
            XSL: expect.stringMatching(/^\d{6}$/),
        })
    })

    itWithGpsBabel('is read by GPSBabel', () => {
        const { stdout } = gpsBabel(signed, '-i igc -f - -o gpx -F -')
        expect(stdout.match(/<trkpt/g)).toHaveLength(2 * fixes.length)
    })

    it.each(Object.entries(HARMLESS))('holds with %s', (_, text) =>
        expect(holds(text)).toBe(true),
    )

    it.each(Object.entries(FORGED))('fails with %s', (_, text) =>
        expect(holds(text)).toBe(false),
    )

    it('fails with another key', () =>
        expect(signatureFault(bytesOf(signed), key.toReversed())).toMatch(
            /another key/,
        ))

    it('can be neither verified nor signed anew after any letter is changed', () =>
        fc.assert(
            fc.property(
                fc.nat(unfinished.length - 1),
                fc.integer({ min: 1, max: 255 }),
                (at, flip) => {
                    fc.pre(!/[\r\n]/.test(signed[at]))
                    const change = (text: string) =>
                        text.slice(0, at) +
                        String.fromCharCode(text.charCodeAt(at) ^ flip) +
                        text.slice(at + 1)
                    expect(holds(change(signed))).toBe(false)
                    expect(resume(change(unfinished))?.signature()).toBeFalsy()
                },
            ),
            { seed: 1, numRuns: 300 },
        ))
})

describe('after a crash', () => {
    it('goes on to the same file, wherever it was cut', () =>
        fc.assert(
            fc.property(
                fc.integer({
                    min: signed.indexOf('B120001'),
                    max: signed.length - 1,
                }),
                cut => {
                    const left = signed.slice(
                        0,
                        signed.lastIndexOf('\n', cut - 1) + 1,
                    )
                    const done = left.match(/^B/gm)!.length
                    expect(
                        left + goOn(resume(signed.slice(0, cut)), done),
                    ).toBe(signed)
                },
            ),
            { seed: 1 },
        ))

    it.each([
        ['an added fix', unfinished + signed.match(/^B.*\r\n/m)![0], key],
        ['an added comment', `${unfinished}LOLC\r\n`, key],
        ['a dropped fix', unfinished.replace(/^B120010.*\r\n/m, ''), key],
        ['a build without the key', unfinished, null],
    ])('logs on unsigned after %s', (_, text, using) => {
        const signer = resume(text, using)
        expect(signer.seal(fixLines[0])).toBe(
            fixLines[0].replace('\r', '000000\r'),
        )
        expect(signer.signature()).toBe('')
    })

    it('never signs a log that was begun unsigned', () =>
        expect(resume(igcText(fixes))).toBeNull())
})

it("names what is wrong with the publisher's settings", () => {
    expect(() => readKey('', 'KEY')).toThrow('KEY is not set')
    expect(() => readKey('abc', 'KEY')).toThrow('KEY must be 64 hex digits')
    expect(readKey(` ${'Ab'.repeat(32)}\n`, 'KEY')).toHaveLength(32)
    const hex = 'ab'.repeat(32)
    for (const maker of ['XXX', 'ABC', 'XABC', undefined])
        expect(() => readSignatory({ key: hex, maker })).toThrow(
            'MAKER must be X and',
        )
    expect(readSignatory({ key: hex, maker: 'xvt' }).maker).toBe('XVT')
})

describe('the stand-alone validator', () => {
    let folder: string
    let script: string
    /** Away from the project, with nothing in its environment. */
    const run = (...args: string[]) => {
        const { stdout, stderr, status } = spawnSync(
            process.execPath,
            [script, ...args],
            { cwd: folder, env: {}, encoding: 'utf8' },
        )
        expect(stderr).toBe('')
        expect(stdout).not.toContain(Buffer.from(key).toString('hex'))
        return [stdout.trimEnd().split('\n').pop(), status]
    }
    const verdict = (text: string) => {
        writeFileSync(join(folder, 'my log.igc'), bytesOf(text))
        return run('my log.igc')
    }
    beforeAll(() => {
        folder = mkdtempSync(join(tmpdir(), 'vali-'))
        script = bundleValidator({ maker: 'XVT', key }, folder)
    })
    afterAll(() => rmSync(folder, { recursive: true }))

    it("has CIVL's name, and agrees on every file", () => {
        expect(script).toBe(join(folder, 'vali-xvt.cjs'))
        for (const [name, text] of Object.entries(HARMLESS))
            expect([name, ...verdict(text)]).toEqual([
                name,
                'IGCVALI:PASSED,1',
                0,
            ])
        for (const [name, text] of Object.entries(FORGED))
            expect([name, ...verdict(text)]).toEqual([
                name,
                'IGCVALI:FAILED,2',
                1,
            ])
    })

    it("tells errors from failures, with CIVL's codes", () => {
        expect(run()).toEqual(['IGCVALI:ERROR,100', 1])
        expect(run('none.igc')).toEqual(['IGCVALI:ERROR,100', 1])
        expect(run('.')).toEqual(['IGCVALI:ERROR,100', 1])
        expect(verdict('')).toEqual(['IGCVALI:ERROR,101', 1])
        expect(verdict(igcText(fixes))).toEqual(['IGCVALI:ERROR,101', 1])
        truncateSync(join(folder, 'my log.igc'), 50_000_001)
        expect(run('my log.igc')).toEqual(['IGCVALI:ERROR,100', 1])
    })
})
