import type { Flight } from '@vario/types/book'
import Papa from 'papaparse'
import { bookCsv } from '@vario/formats/book-csv'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { flightFactory } from '../../fixtures/flights'

const rowsOf = (...flights: Partial<Flight>[]) =>
    Papa.parse<Record<string, string>>(
        finishJob(bookCsv(flights.map(each => flightFactory.build(each)))),
        { header: true, skipEmptyLines: true, delimiter: ',', newline: '\r\n' },
    ).data

it('writes local times, plain numbers, and empty cells for what is unknown', () =>
    expect(
        rowsOf(
            {
                startedAt: '2023-10-02T02:24:00.000Z',
                utcOffsetMin: -300,
                minSinkMs: -3.24,
                siteName: 'Zürich, "West"',
            },
            { isOthers: true },
        ),
    ).toMatchObject([
        {
            date: '2023-10-01',
            takeoff: '21:24:00',
            utc_offset_h: '-5',
            site: 'Zürich, "West"',
            max_sink_ms: '-3.2',
            max_altitude_m: '',
            status: 'counted',
        },
        { status: 'other pilot' },
    ]))

it.each([
    '=1+1',
    '=A1\nand more',
    ' +2 m/s',
    '-x',
    '@SUM(A1)',
    '\tx',
    '007',
    '1/2',
    '1e5',
    'TRUE',
    '3 June',
    'Mar-1',
])('keeps %j as text', typed =>
    expect(
        rowsOf({ notes: typed, glider: typed, pilot: typed, siteName: typed }),
    ).toMatchObject([
        Object.fromEntries(
            ['notes', 'glider', 'pilot', 'site'].map(column => [
                column,
                `'${typed}`,
            ]),
        ),
    ]),
)

it("starts no formula from a friend's header where cells end at a semicolon", () =>
    expect(rowsOf({ pilot: 'x;=1+1;', glider: 'Mars 2; -5 %' })).toMatchObject([
        { pilot: "x;'=1+1;", glider: 'Mars 2; -5 %' },
    ]))

it('gives any notes back, in one cell that starts no formula', () =>
    fc.assert(
        fc.property(
            fc.string({ unit: fc.constantFrom(...'a1=+-@,;" \t\r\né') }),
            notes => {
                const [row, ...more] = rowsOf({ notes })
                expect(more).toEqual([])
                expect(row.notes.replace(/(^|[;\t])'/g, '$1')).toBe(notes)
                expect(row.notes).not.toMatch(/(^\s*|[;\t]"*)[=+\-@]/)
            },
        ),
        { seed: 1 },
    ))
