import { qnhOf } from '@vario/formats/metar/qnh'
import { readFileSync } from 'node:fs'
import { readStationFile } from '@vario/formats/metar/read'
import { describeWithData, sharedData } from '../../support/shared-data'

const START = 'LSZB 061150Z 24008KT 9999 FEW040 18/09'

it.each([
    [`METAR ${START} Q1013`, 1013],
    [`SPECI COR ${START} Q0987=`, 987],
    [`${START} A2992`, 1013.2],
    [`${START} Q1011 A2988`, 1011],
    [`${START} Q1011 NOSIG RMK QFE986 A29.88`, 1011],
    [`${START} Q//// RMK A2988 Q1011`, null],
    [`${START} Q0000`, null],
    [START, null],
    ['', null],
])('reads the QNH of "%s"', (report, hPa) => expect(qnhOf(report)).toBe(hPa))

describe('a CSV file', () => {
    const header = 'raw_text,station_id,observation_time,latitude,longitude'
    const row = `${START} Q1013,LSZB,2026-03-06T11:50:00Z,46.914,7.499`
    const clean = `${header}\n${row}\n`

    it.each([
        ['a preamble and empty rows', `No errors\n\n${header}\n\n${row}\n,,,,`],
        [
            'semicolons and decimal commas',
            clean.replace(/,/g, ';').replace(/\./g, ','),
        ],
        [
            'a local time and its offset',
            clean.replace('T11:50:00Z', ' 12:50:00+0100'),
        ],
        ['mixed line ends', `${header}\n${row}\r\n\r\n\r\n`],
        ['capitals and CRLF', `${header.toUpperCase()}\r\n${row}\r\n`],
    ])('reads the same with %s', (_, text) => {
        expect(readStationFile(text).rows).toEqual([
            {
                icao: 'LSZB',
                name: null,
                position: { lat: 46.914, lon: 7.499 },
                report: {
                    t: Date.UTC(2026, 2, 6, 11, 50),
                    rawText: `${START} Q1013`,
                },
            },
        ])
    })

    it.each(['-99.99', ''])('has no position at latitude "%s"', lat => {
        const { rows, warning } = readStationFile(clean.replace('46.914', lat))
        expect([rows[0].position, warning]).toEqual([null, null])
    })

    it('names a missing column', () => {
        expect(() => readStationFile(clean.replace('latitude', 'y'))).toThrow(
            'no column latitude',
        )
    })

    it.each([
        ['46.914', '46°54′N', 'position'],
        [',LSZB,', ',Bern-Belp,', 'station'],
        ['7.499', '(7.499)', 'position'],
        ['2026-03-06T11:50:00Z', '06/03/2026 11:50', 'time'],
    ])('says so when %s is written as %s', (good, odd, what) =>
        expect(readStationFile(clean + row.replace(good, odd)).warning).toMatch(
            `cannot be read in full: 1, first the ${what} of`,
        ),
    )
})

describeWithData('a day’s reports of the world', () => {
    it('finds the QNH of each report that has one', () => {
        const reports = readStationFile(
            readFileSync(
                sharedData('metar/metars.cache.2025-01-27.csv'),
                'utf8',
            ),
        ).rows.map(row => row.report?.rawText ?? '')
        expect(reports).toHaveLength(4909)
        const wrong = reports.filter(report => {
            const body = report.split('RMK')[0]
            const hPa =
                Number(/ Q(\d{4})\b/.exec(body)?.[1]) ||
                Number(/ A(\d{4})\b/.exec(body)?.[1]) * 0.338639
            const expected = hPa >= 900 && hPa <= 1100 ? hPa : 0
            return Math.abs((qnhOf(report) ?? 0) - expected) > 0.06
        })
        expect(wrong).toEqual([])
    })
})
