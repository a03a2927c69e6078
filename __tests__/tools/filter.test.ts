import { flightOf } from '../support/vario-run'
import { gzipSync } from 'node:zlib'
import { join } from 'node:path'
import { tmpdir } from 'node:os'
import { filter, filterCsv } from '../../tools/cli/commands/filter'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'

const HEADER = 't_s,ax,ay,az,qx,qy,qz,qw,pressure_hpa'

/** Each sensor in rows of its own. */
const rows: string[] = []
flightOf([{ kind: 'straight', durationS: 15 }]).advance(Infinity, {
    imu: (...values) => rows.push(`${values.map(v => v.toFixed(5)).join()},`),
    pressure: (t, hPa) => rows.push(`${t.toFixed(5)},,,,,,,,${hPa.toFixed(4)}`),
    fix: () => {},
    tick: () => {},
})
const csv = [HEADER, ...rows].join('\n')
const output = filterCsv(csv)

it('prints 50 rows a second', () => {
    const lines = output.trim().split('\n')
    expect(lines[0]).toBe('t_s,vario_ms,altitude_m')
    expect(lines).toHaveLength(1 + 15 * 50)
    expect(lines[lines.length - 1].split(',').map(Number)).toEqual([
        15,
        expect.closeTo(-1.1, 0.7),
        expect.closeTo(1983.5, 0),
    ])
})

it('takes the gyroscope’s word over a rotation vector that leans away', () => {
    const lastClimb = (header: string): number => {
        const lines = Array.from({ length: 2150 }, (_, at) => {
            const half = Math.max(0, at / 50 - 40) * 0.1
            return [
                at / 50,
                0,
                0,
                9.807,
                Math.sin(half),
                0,
                0,
                Math.cos(half),
                at % 50 ? '' : 900,
                0,
                0,
                0,
            ].join()
        })
        return Number(
            filterCsv([header, ...lines].join('\n'))
                .split(',')
                .at(-2),
        )
    }
    expect(lastClimb(`${HEADER},gx,gy,gz`)).toBeCloseTo(0, 1)
    expect(lastClimb(`${HEADER},a,b,c`)).toBeLessThan(-0.5)
})

it('unpacks a recording, and says when that is damaged', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'vario-filter-'))
    const path = join(folder, 'sensors.csv.gz')
    const packed = Buffer.concat([
        gzipSync(csv.slice(0, 999)),
        gzipSync(csv.slice(999)),
    ])
    const write = jest.spyOn(process.stdout, 'write').mockReturnValue(true)
    try {
        writeFileSync(path, packed)
        await filter(path)
        expect(write.mock.calls).toEqual([[output]])
        writeFileSync(path, packed.subarray(0, -50))
        await expect(filter(path)).rejects.toThrow(/cannot be unpacked/)
    } finally {
        write.mockRestore()
        rmSync(folder, { recursive: true })
    }
})

it('uses earlier samples only', () => {
    const start = filterCsv([HEADER, ...rows.slice(0, 1003)].join('\n'))
    expect(start.length).toBeGreaterThan(5000)
    expect(output.startsWith(start)).toBe(true)
})

it.each<[string, string]>([
    [
        'semicolons and decimal commas',
        csv.replace(/,/g, ';').replace(/\./g, ','),
    ],
    ['tabs and CRLF', csv.replace(/,/g, '\t').replace(/\n/g, '\r\n')],
    ['a title and empty rows', `My flight\n\n${csv.replace(/\n/g, '\n\n')}`],
    ['capitals and spaces', csv.toUpperCase().replace(/,/g, ', ')],
    ['mixed line ends', csv.replace(/0,\n/g, '0,\r\n')],
    ['words in the header', csv.replace(/_/g, ' ')],
    ['another column', csv.replace(/^/gm, 'note,')],
    ['NaN for no sample', csv.replace(/,$/gm, ',NaN')],
])('reads %s alike', (_name, text) => expect(filterCsv(text)).toBe(output))

it.each([
    ['B1101355206343N00006198WA0058700558', /no header/],
    ['t_s,ax,pressure_hpa\n0,1,900', /lacks ay, az, qx/],
    ['t_s,pressure_hpa\n0,900\n1,high', /line 3: pressure_hpa is "high"/],
    ['t_s,pressure_hpa\n0,900,25', /line 2 has more cells/],
    ['t_s,pressure_hpa\n0,90000\n1,90001', /must be in hPa/],
    ['t_s,pressure_hpa\n0,900\n40,900\n80,900', /must be in seconds/],
    ['t_s,pressure_hpa\n2,900\n1,900\n0,900', /runs backwards/],
    [`${HEADER},gx,gz`, /lacks gy/],
    [HEADER, /no row has a pressure/],
])('names what is wrong with %j', (text, cause) =>
    expect(() => filterCsv(text)).toThrow(cause),
)
