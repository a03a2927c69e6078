import { flightFactory } from '../../fixtures/flights'
import { partyNames } from '@vario/utils/party-names'
import { searchFlights } from '@vario/utils/flight-search'
import { unitsFor } from '@vario/utils/units'
import { whenText } from '@vario/utils/flight-text'
import { phoneOffsetMin, zoneText } from '@vario/utils/time-text'

const UNITS = unitsFor({
    altitude: 'm',
    distance: 'km',
    speed: 'km/h',
    climb: 'm/s',
})

const third = flightFactory.build({
    startedAt: '2019-06-03T10:00:00.000Z',
    siteName: 'Saint-André',
    notes: 'Windy (gusts), like 24 May',
    scoredAs: 'fai',
    scoredKm: 123.44,
})
const later = flightFactory.build({
    startedAt: '2019-06-23T11:03:00.000Z',
    takeoff: { lat: 47.148, lon: 8.536 },
    durationS: 3 * 3600,
    maxAltM: 3003,
    state: 'corrupt',
})
const colombian = flightFactory.build({
    startedAt: '2023-10-02T02:24:00.000Z',
    utcOffsetMin: -300,
    pilot: 'Marta',
    isOthers: true,
})

it.each([
    ['ANDRE', [third]],
    [' june (gusts ', [third]],
    ['fai 123.4 km', [third]],
    ['47.15', [later]],
    ['corrupt', [later]],
    ['max 3003 m', [later]],
    ['Sun 23 Jun, 13:03', [later]],
    ['june 13:03', [later]],
    ['June 2019', [third, later]],
    ...[
        '3 June 2019',
        '3. Jun',
        'June 3rd, 2019',
        '3.6.2019',
        '03/06/2019',
        '2019-06-03',
        'may 24',
    ].map(query => [query, [third]] as const),
    ['1 October', [colombian]],
    ['2 October', []],
    ['marta', [colombian]],
    ['february 2019', []],
] as const)('searches for %j', (query, found) =>
    expect(searchFlights([third, later, colombian], query, UNITS)).toEqual(
        found,
    ),
)

it("gives the take-off's local time, and its zone unless the phone has the same", () => {
    expect(whenText(colombian, 'D MMM, HH:mm')).toMatch(/^1 Oct, 21:24/)
    expect(
        [-210, 345, phoneOffsetMin(0), null].map(zone => zoneText(0, zone)),
    ).toEqual(['UTC−3:30', 'UTC+5:45', '', ''])
})

it('names flights by the least that tells them apart', () => {
    const by = (pilot: string, day = 1) =>
        flightFactory.build({
            pilot,
            startedAt: `2024-06-0${day}T10:00:00.000Z`,
        })
    expect(
        partyNames([
            by('Anna Muster'),
            by('Ben A'),
            by('Ben B'),
            by('', 2),
            by('', 3),
        ]),
    ).toEqual(['Anna', 'Ben A', 'Ben B', '2 Jun', '3 Jun'])
    expect(partyNames([by('Anna'), by('Anna')])).toEqual(['1 Anna', '2 Anna'])
})
