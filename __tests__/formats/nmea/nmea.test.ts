import { SentenceStream } from '@vario/formats/nmea/stream'
import fc from 'fast-check'
import { readFileSync } from 'node:fs'
import {
    type VarioSentence,
    checksumOf,
    readSentence,
    writeLk8ex1,
} from '@vario/formats/nmea/sentence'
import { describeWithData, sharedData } from '../../support/shared-data'

const signed = (fields: string) =>
    `$LK8EX1,${fields}*${checksumOf(`LK8EX1,${fields}`).toString(16)}`
const prs = (pascals: number) => `PRS ${pascals.toString(16).toUpperCase()}\n`

const streamOf = (...pieces: (string | Uint8Array)[]) => {
    const sentences: VarioSentence[] = []
    const stream = new SentenceStream(sentence => sentences.push(sentence))
    for (const piece of pieces) stream.push(Buffer.from(piece))
    return { stream, sentences }
}

describe('pitfall lk8ex1', () => {
    test.each<[string, string, number | null, number | null]>([
        [
            'pascals and centimetres a second',
            '95000,99999,-125,21,3.9,',
            950,
            -1.25,
        ],
        ['no comma before the star', '95000,99999,50,21,1080', 950, 0.5],
        ['pressure wins over altitude', '95000,3000,0,99,999', 950, 0],
        [
            'altitude is against 1013.25',
            '999999,1000,0,99,999',
            expect.closeTo(898.7, 0),
            0,
        ],
        ['9999 is no vario', '95000,99999,9999,99,999', 950, null],
        [
            'sentinels of the wrong width',
            '9999999,999999,120,999,999',
            null,
            1.2,
        ],
        ['99999 Pa is a real pressure', '99999,99999,999,99,999', 999.99, 9.99],
        ['empty fields', '95000,,,,', 950, null],
    ])('%s', (_name, fields, hPa, climbMs) => {
        expect(readSentence(signed(fields))).toEqual({
            protocol: 'LK8EX1',
            hPa,
            climbMs,
        })
    })

    test('a line of sentinels is no reading', () => {
        expect(readSentence(signed('999999,999999,9999,999,999'))).toBe('other')
    })

    test.each([
        '$LK8EX1,95000,99999,0,21,999',
        '$LK8EX1,95000,99999,0,21,999*00',
        signed('950,99999,0,21,999'),
        signed('95000,99999,fast,21,999'),
        signed('999999,60000,0,21,999'),
        signed('95000,99999,8000,21,999'),
        signed('95000'),
        'PRS 17CB',
        'PRS 17CBAA',
        'PRS 17XBA',
    ])('%s is dropped', line => expect(readSentence(line)).toBe('damaged'))
})

describe('SentenceStream', () => {
    test('any fragmenting gives the same readings', () => {
        const text = Buffer.from(
            [1, 2, 3]
                .map(
                    climbMs => `${writeLk8ex1(900, climbMs)}$LXWP1,S100*6D\r\n`,
                )
                .join(''),
        )
        fc.assert(
            fc.property(fc.array(fc.nat(text.length)), cuts => {
                const edges = [0, ...cuts.sort((a, b) => a - b), text.length]
                const { sentences, stream } = streamOf(
                    ...edges
                        .slice(1)
                        .map((end, index) => text.subarray(edges[index], end)),
                )
                expect(sentences.map(sentence => sentence.climbMs)).toEqual([
                    1, 2, 3,
                ])
                expect(stream.droppedLines).toBe(0)
            }),
            { seed: 1 },
        )
    })

    test('noise gives no reading, and never costs the line after it', () => {
        fc.assert(
            fc.property(
                fc.uint8Array({ maxLength: 900, size: 'max' }),
                noise => {
                    const { sentences, stream } = streamOf(
                        noise,
                        '\n',
                        writeLk8ex1(900, 1),
                    )
                    expect(sentences).toEqual([
                        { protocol: 'LK8EX1', hPa: 900, climbMs: 1 },
                    ])
                    expect(stream.lastLine).toBe(writeLk8ex1(900, 1).trim())
                },
            ),
            { seed: 2 },
        )
    })

    test('one changed byte never changes an LK8EX1 reading', () => {
        const line = writeLk8ex1(912.34, -1.56)
        for (let index = 0; index < line.length; index++)
            for (let byte = 0; byte < 256; byte++) {
                const bytes = Buffer.from(line)
                bytes[index] = byte
                for (const sentence of streamOf(bytes).sentences)
                    expect(sentence).toMatchObject({
                        hPa: 912.34,
                        climbMs: -1.56,
                    })
            }
    })

    test('a lost fragment costs only its own line', () => {
        expect(
            streamOf('$LK8EX1,90000,99', writeLk8ex1(900, 2)).sentences,
        ).toHaveLength(1)
    })

    test('PRS is pascals in hex, and a value that jumps is dropped', () => {
        const { sentences, stream } = streamOf(
            ...[97466, 97465, 97466, 97464, 97720, 97463, 97462].map(prs),
            'BAT 1234\n',
        )
        expect(sentences.map(sentence => sentence.hPa)).toEqual([
            974.66, 974.64, 974.63, 974.62,
        ])
        expect(stream.droppedLines).toBe(1)
    })

    test('PRS follows a strong climb at one line a second, and a real step', () => {
        const climb = Array.from({ length: 10 }, (_, second) =>
            prs(90000 - 80 * second),
        )
        expect(streamOf(...climb).sentences).toHaveLength(8)
        expect(
            streamOf(...climb, ...[80000, 80001, 80000].map(prs)).sentences.at(
                -1,
            )?.hPa,
        ).toBe(800)
    })
})

describeWithData('recorded lines', () => {
    test('each is read or passed over, and only a bad checksum is taken for damage', () => {
        const lines = readFileSync(sharedData('nmea/lines.tsv'), 'utf8')
            .trim()
            .split('\n')
            .slice(1)
        const results = lines.map(row => readSentence(row.split('\t')[0]))
        expect(results.map(result => result === 'damaged')).toEqual(
            lines.map(row => row.includes('\tBAD')),
        )
        expect(results.filter(result => result instanceof Object)).toHaveLength(
            10,
        )
        expect(results[0]).toEqual({
            protocol: 'LK8EX1',
            hPa: 1004.25,
            climbMs: 0,
        })
    })
})

describe('other makers', () => {
    const sealed = (body: string) => `$${body}*${checksumOf(body).toString(16)}`

    test.each<[string, number | null, number | null]>([
        ['LXWP0,N,,1457.0,1.50,,,,,,,,', expect.closeTo(850, 0), 1.5],
        ['LXWP0,Y,90,,1,2,3,4,5,6,84,270,25', null, 3.5],
        ['LXWP0,N,,0,,,,,,,,248,23.1', 1013.25, null],
        [
            'XCTRC,2026,6,20,12,0,0,0,46.5,7.5,2000.5,9.1,270.4,-1.25,,,,801.37,88',
            801.37,
            -1.25,
        ],
        ['POV,P,+950.12,Q,23.3,E,-0.75', 950.12, -0.75],
        ['POV,E,2.5', null, 2.5],
    ])('%s', (body, hPa, climbMs) => {
        const line = sealed(body)
        const protocol = body.split(',')[0]
        expect(readSentence(line)).toEqual({ protocol, hPa, climbMs })
        expect(readSentence(line.replace(',', ',1'))).toBe('damaged')
    })

    test.each(['POV,T,23.5', 'POV,C,MC,1.5', 'POV,R,950', 'LXWP1,S100,1'])(
        '%s is no reading',
        body => expect(readSentence(sealed(body))).toBe('other'),
    )

    test('a device that sends two kinds is followed by the better, while that lasts', () => {
        const worse = `${sealed('LXWP0,N,,75.2,0.00')}\n`
        const { sentences } = streamOf(
            (writeLk8ex1(900, 1) + worse).repeat(20),
            worse.repeat(12),
        )
        expect(sentences.map(({ protocol }) => protocol)).toEqual([
            ...Array(20).fill('LK8EX1'),
            'LXWP0',
            'LXWP0',
        ])
    })
})
