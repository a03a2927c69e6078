import { distanceM } from '@vario/engine/geo/sphere'
import polyline from '@mapbox/polyline'
import { readDataFile } from '@vario/formats/data-file/read'
import { CUP_SAMPLE, GPX_SAMPLE, fileOf } from '../../../fixtures/aero'
import { strToU8, zipSync } from 'fflate'

const read = (content: string | Uint8Array) => readDataFile(fileOf(content))
const KML =
    '<kml><Placemark><name>South top</name><Point><coordinates> -70.25, -33.5, 1524 </coordinates></Point></Placemark></kml>'

/** Longitude, latitude, elevation and a radius of 400 m. */
const SHORT_POINT =
    polyline.encode([[-7025000, -3350000]], 0) +
    polyline.encode([[1524, 400]], 0)

it.each([
    [
        'a short XCTSK',
        `XCTSK:${JSON.stringify({ t: [{ n: 'South top', z: SHORT_POINT }] })}`,
    ],
    [
        'an XCTSK route, which has no radius',
        JSON.stringify({
            T: 'W',
            t: [{ n: 'South top', z: SHORT_POINT.slice(0, -2) }],
        }),
    ],
    [
        'a table of summits',
        'name,lat,lon,Height (ft)\nSouth top,-33.5,-70.25,5000',
    ],
    [
        'a typed CUP',
        'code, name, desc, lat, lon, elev\n"S", "South top", "a, b", 3330.000S, 07015.000W, 1524m',
    ],
    ['CUP', 'name,lat,lon,elev\nSouth top,3330.000S,07015.000W,5000ft'],
    ['CUP without a header', '"South top",,CL,3330.000S,07015.000W,1524m,1'],
    [
        'a spreadsheet in degrees',
        'My points\n\nName;Latitude;Longitude;Altitude (ft)\n;;;\nSouth top;-33,5;-70,25;5000',
    ],
    [
        'GPX',
        '<gpx><wpt lat="-33.5" lon="-70.25"><ele>1524</ele><name>South top</name></wpt></gpx>',
    ],
    ['KML', KML],
    ['KMZ', zipSync({ 'doc.kml': strToU8(KML) })],
    [
        'OziExplorer',
        'OziExplorer Waypoint File Version 1.1\nWGS 84\n\n\n1,South top,-33.5,-70.25,,0,1,3,0,65535,,0,0,0,5000',
    ],
    [
        'CompeGPS',
        Buffer.from(
            'G  WGS 84\nU  1\nW  South top A 33.5ºS 70.25ºW 27-MAR-62 00:00:00 1524.0\nw box,0',
            'latin1',
        ),
    ],
    [
        'CompeGPS in UTM',
        'G  WGS 84\nU  0\nW  South top 19H 383890 6292582 27-MAR-62 00:00:00 1524.0',
    ],
    [
        'PCX5',
        'M  G WGS 84  121\nW  South top S3330.000 W07015.000 27-MAR-09 06:29:59 1524',
    ],
    [
        'FormatGEO',
        '$FormatGEO\nSouth top  S 33 30 00.00    W 070 15 00.00  1524',
    ],
    ['FormatUTM', '$FormatUTM\nSouth top 19H   0383890   6292582   1524'],
    ['WinPilot', '* note\n1,33:30.000S,070:15:00W,5000F,T,South top,'],
    [
        'XCTSK',
        '{"turnpoints":[{"waypoint":{"name":"South top","lat":-33.5,"lon":-70.25,"altSmoothed":1524}}]}',
    ],
])('recognises %s by its content', async (_format, content) => {
    const { kind, waypoints, problems } = await read(content)
    expect({ kind, waypoints, problems }).toMatchObject({
        kind: 'waypoints',
        waypoints: [{ name: 'South top', elevM: 1524 }],
        problems: [],
    })
    expect(distanceM(waypoints[0], { lat: -33.5, lon: -70.25 })).toBeLessThan(2)
})

it('pitfall waypoints: columns go by their names, and a quoted comma stays in its name', async () => {
    const { waypoints } = await read(
        'desc,rwwidth,lon,name,pics,elev,lat\n"a, b",15m,00700.000E,"Col, ""upper""",,12m,4600.000N',
    )
    expect(waypoints).toEqual([
        {
            id: 'w1',
            name: 'Col, "upper"',
            lat: 46,
            lon: 7,
            elevM: 12,
            description: 'a, b',
        },
    ])
})

it('reads the tasks of CUP and GPX files as routes', async () => {
    const outline = async (text: string) =>
        (await read(text)).routes.map(({ name, waypoints }) => [
            name,
            ...waypoints.map(point => point.name),
        ])
    expect(await outline(CUP_SAMPLE)).toEqual([
        ['Valley run', 'Col, upper', 'Église', 'Summit', 'Far meadow'],
    ])
    expect(await outline(GPX_SAMPLE)).toEqual([
        ['Short hop', 'Église & bar', '<Sur>'],
    ])
})

it('names a bad row, and the task that needed it', async () => {
    const { count, routes, problems } = await read(
        CUP_SAMPLE.replace('4612.000N', '4672.000N'),
    )
    expect([count, routes.length, problems.map(({ line }) => line)]).toEqual([
        3,
        0,
        [4, 7],
    ])
})

it('lets a cell run over lines, but not a stray quote over other rows', async () => {
    expect(
        await read(CUP_SAMPLE.replace('Take-off', 'Take\noff')),
    ).toMatchObject({ count: 4, problems: [] })
    expect(
        await read(CUP_SAMPLE.replace('Take-off"', 'Take-off')),
    ).toMatchObject({ count: 4, problems: [] })
})

it.each([
    KML.replace('1524', '0'),
    'name,lat,lon,elev\nA,3330.000S,07015.000W,',
    'name;lat;lon;elev\nA;3330.000S;07015.000W;1.524',
    'OziExplorer Waypoint File\nWGS 84\n1,A,-33.5,-70.25,,0,1,3,0,65535,,0,0,0,-777',
    'W  A A 33.5S 70.25W 27-MAR-62 00:00:00 -9999.000',
    'W  A A 33.5S 70.25W 27-MAR-62 00:00:00 -236.83728',
    ...['-777ft', '-237m', '-32768', '9999.0m', '1.0e25'].map(
        none => `name,lat,lon,elev\nA,3330.000S,07015.000W,${none}`,
    ),
])('gives no elevation, not a wrong one, for %j', async text =>
    expect((await read(text)).waypoints[0].elevM).toBeNull(),
)

const styled = (name: string, style: number | string) =>
    `name,lat,lon,elev,style\n${name},3330.000S,07015.000W,5m,${style}`

it.each([
    [styled('A', 3), 'landing'],
    [styled('A', 21), 'landing'],
    [styled('A', 20), 'launch'],
    [styled('A', 7), 'peak'],
    [styled('A', 'Landing'), 'landing'],
    [styled('Knights Landing', 1), undefined],
    [styled('Meduno takeoff', 1), 'launch'],
    [styled('Doussard atterrissage', ''), 'landing'],
    [styled('No landing', ''), undefined],
    ['name,lat,lon\nKnights Landing,1,1', undefined],
    ['name,lat,lon\nBordano Landing,1,1\nCuarnan Launch,1,2', 'landing'],
    [
        'name,lat,lon,desc\nMast,1,1,From here you can see the landing',
        undefined,
    ],
    ['1,33:30.000S,070:15:00W,5000F,TL,A,', 'landing'],
    ['$FormatGEO\nA  S 33 30 00.00    W 070 15 00.00  5 B [A]', 'landing'],
    ['W  A A 33.5S 70.25W 27-MAR-62 00:00:00 5\nw Airport,,', 'landing'],
    ['<gpx><wpt lat="1" lon="1"><sym>Summit</sym></wpt></gpx>', 'peak'],
    [KML.replace('<Point>', '<styleUrl>#landing</styleUrl><Point>'), 'landing'],
])('tells the kind of %j', async (text, kind) =>
    expect((await read(text)).waypoints[0].kind).toBe(kind),
)

it.each([
    [`XCTSK:${JSON.stringify({ t: [{ z: SHORT_POINT }] })}`, [400]],
    [JSON.stringify({ t: [{ z: SHORT_POINT.slice(0, -2) }] }), [undefined]],
    [
        JSON.stringify({
            turnpoints: [
                { radius: 1, waypoint: { lat: 1, lon: 1 } },
                { radius: 4000, waypoint: { lat: 1, lon: 1 } },
                { radius: 400, waypoint: { lat: 2, lon: 1 } },
            ],
        }),
        [4000, 400],
    ],
    [
        'name,lat,lon\nA,1,1\nB,2,1\n-----Related Tasks-----\nT,???,A,B,A,???\nObsZone=0,Style=2,R1=2500m\nObsZone=2,R1=0.5km',
        [2500, undefined, 500],
    ],
])('keeps the radii of %j on its route alone', async (text, radii) => {
    const { routes, waypoints } = await read(text)
    expect(routes[0].waypoints.map(point => point.radiusM)).toEqual(radii)
    expect(waypoints.some(point => 'radiusM' in point)).toBe(false)
})

it('refuses another datum', () =>
    expect(read('G  European 1950\nW  A A 33.5S 70.25W')).rejects.toThrow(
        'datum is "European 1950"',
    ))

it('keeps a bare ampersand as text, and reports XML that is cut short', async () => {
    expect(
        (await read(GPX_SAMPLE.replace(/&amp;/g, '&'))).waypoints[0].name,
    ).toBe('Église & bar')
    const { count, problems } = await read(
        GPX_SAMPLE.slice(0, GPX_SAMPLE.indexOf('<rte>')),
    )
    expect([count, problems[0].message]).toEqual([
        1,
        expect.stringContaining('cut short'),
    ])
})

it('reads a name with a line break in it', async () =>
    expect(
        (await read(CUP_SAMPLE.replace('Far meadow', 'Far\nmeadow')))
            .waypoints[2].name,
    ).toBe('Far meadow'))

it('takes no unquoted decimal comma for a separator', () =>
    expect(read('name,lat,lon,elev\nA,46,5,7,5,1200')).rejects.toThrow(
        'a decimal comma needs quotes',
    ))

it.each([
    ['<wpt lat="1" lon="1">\n<wpt lat="2" lon="2"/><wpt lat="3" lon="3"/>', 3],
    ['<rte><rtept lat="x" lon="1"/>\n<rtept lat="2" lon="2"/></rte>', 1],
])('loses no other point to the fault in %j', async (records, points) => {
    const { count, problems } = await read(`<gpx>${records}</gpx>`)
    expect([count, problems[0].line]).toEqual([points, 1])
})

it.each([
    [',', '46.5', ['"1,257"'], 1257],
    [',', '4630.000N', ['"1,257m"', '466.0m'], 1257],
    [';', '46,5', ['1.257'], 1257],
    [';', '4630.000N', ['1.257', '466,5'], 1257],
    [';', '4630.000N', ['1.257', '466'], 1257],
    [';', '4630.000N', ['1,257', '466'], 1257],
    [',', '4630.000N', ['1.257m', '466.25m'], 1.3],
    [';', '46,5', ['1,257', '466,25'], 1.3],
    [';', '46,5', ['1,257', '466'], null],
    [';', '4630.000N', ['1.257', '2351'], null],
    [';', '4630.000N', ['1,257'], null],
])(
    'reads, parted by %j beside %s, the first of %j as %j',
    async (mark, lat, heights, elevM) => {
        const rows = heights.map(height => ['A', lat, '7', height].join(mark))
        const { waypoints, problems } = await read(
            [['name', 'lat', 'lon', 'elev'].join(mark), ...rows].join('\n'),
        )
        expect([waypoints[0].elevM, problems.length]).toEqual([
            elevM,
            elevM ? 0 : 1,
        ])
    },
)
