import * as SPECS from '@vario/models/settings'
import { APP_VERSION } from '@vario/utils/version'
import IGCParser from 'igc-parser'
import { PIECE_BYTES } from '@vario/services/local/terrain-tiles'
import { VOID } from '@vario/engine/terrain/block'
import { WholePhone } from '../support/whole-phone'
import { everySetting } from '@vario/services/local/settings'
import { flightFile } from '@vario/services/data/logbook/exports'
import { importFlights } from '@vario/services/data/logbook/import'
import { importTiles } from '@vario/services/data/terrain/tiles'
import { listFlights } from '@vario/services/data/logbook/flights'
import { loadFlight } from '@vario/services/data/logbook/detail'
import { namedFile } from '../../fixtures/files'
import { strFromU8 } from 'fflate'
import { CUP_SAMPLE, OBSTACLE_CSV, OPENAIR_SAMPLE } from '../../fixtures/aero'
import {
    NOON,
    SHORT_FLIGHT,
    overGround,
    simulate,
    simulatedIgc,
    stand,
} from '../../fixtures/logs'
import { hgtBytes, makeTile } from '../../fixtures/terrain'
import {
    makeRideAFlight,
    setFlightState,
} from '@vario/services/data/logbook/marks'
import { readFileSync, readdirSync, writeFileSync } from 'node:fs'
import { readKeys, saveKeys } from '@vario/services/local/live-keys'

const FOLDER = 'fixtures/stores'
const DAY_MS = 86_400_000
const NOTES = 'Föhn,\n"rough" 🪂'
const KEYS = { shareCode: 'ABCD2345', writeSecret: 'not-a-secret-not-a-secret' }
const FIX = { t: NOON, lat: 46.5, lon: 8.1, altM: 2000, distKm: 1.5 }
const SETTINGS = {
    altimeter: {
        mode: 'QFE',
        qfeSiteId: 'upper',
        qnh: {
            qnhHpa: 1021,
            source: 'metar',
            metarStation: 'LSGS',
            setAt: '2026-06-20T11:50:00.000Z',
            fromReplay: false,
        },
    },
    autoStart: false,
    externalDevice: {
        id: 'AA:BB',
        transport: 'ble',
        name: 'Vario',
        protocol: 'LK8EX1',
        lastSeenAt: null,
    },
    followedPilots: [{ shareCode: 'WXYZ6789', fix: { ...FIX, localT: NOON } }],
    hiddenAirspaceClasses: ['E'],
    liveQueue: { shareCode: KEYS.shareCode, pending: [FIX], lastSentAt: null },
    liveSwitch: true,
    liveTracking: { intervalS: 60, serverUrl: 'https://example.org' },
    permissionsAsked: true,
    phoneTraits: { baroDelayS: 0.4 },
    pilot: { name: 'Test Pilot', glider: 'Test Wing' },
    routes: [
        {
            id: 'own',
            name: 'Home',
            waypoints: [
                {
                    id: 'w',
                    name: 'Église',
                    lat: 46,
                    lon: 7,
                    elevM: null,
                    description: '',
                },
            ],
        },
    ],
    silentUntilTakeoff: 'inBackupMode',
    sites: [
        {
            id: 'upper',
            name: 'Upper',
            lat: 46.5,
            lon: 8.1,
            elevM: 2000,
            kind: 'start',
        },
    ],
    sound: {
        activeId: 'mine',
        own: [
            {
                id: 'mine',
                name: 'Mine',
                preset: false,
                liftMs: 0.3,
                preLiftMs: -0.1,
                sinkMs: -3,
                points: [
                    { climbMs: 0, freqHz: 500, cycleMs: 600, dutyPct: 50 },
                    { climbMs: 5, freqHz: 1200, cycleMs: 200, dutyPct: 60 },
                ],
            },
        ],
    },
    theme: 'dark',
    units: { altitude: 'ft', distance: 'mi', speed: 'kt', climb: 'ft/min' },
    volumes: { varioVol: 35, generalVol: 55 },
    waypointNavigation: { enabled: true, activeRouteId: 'own' },
    wing: { kind: 'hangGlider', glideRatio: 12, trimKmh: 45, marginM: 120 },
}
/** Release 0.1.0's store has none of these. */
const NEWER_SETTINGS = {
    recordSensors: true,
    fields: {
        first: ['clock', '', 'wind', 'speed', 'average'],
        map: ['', '', 'clock', 'wind'],
        hasLargeField: true,
    },
    mapPage: { trackUp: true, spanM: 16_000 },
    airspaceZonesOff: [
        { id: 'Range|R', name: 'Range', class: 'R', untilT: null },
    ],
    scoringRules: 'ffvl',
    alertsOnly: true,
    firstStart: { isClosed: true, hasHeardSound: true },
}
const ALL_SETTINGS = { ...SETTINGS, ...NEWER_SETTINGS }
/** The app writes these by itself. */
const LISTS = ['aim', 'importedFiles', 'terrainTiles']

/** Uses the app as a pilot would, and ends with a kill in the air. */
const writeStore = async (): Promise<Uint8Array> => {
    const phone = new WholePhone()
    const app = await phone.launch()
    for (const [name, setting] of everySetting(app.settings))
        if (name in ALL_SETTINGS)
            await setting.set(ALL_SETTINGS[name as keyof typeof ALL_SETTINGS])
    await saveKeys(phone.secrets, KEYS)
    await app.dataFiles.add(
        namedFile('valley.txt', `${OPENAIR_SAMPLE}\nAC D\nAN Broken\n`),
    )
    await app.dataFiles.add(namedFile('valley.cup', CUP_SAMPLE))
    await app.dataFiles.add(namedFile('masts.csv', OBSTACLE_CSV))
    const corner = makeTile('N45E006', (column, row) =>
        column < 120 && row < 120 ? 900 + column : VOID,
    )
    await importTiles(
        app.elevation,
        [namedFile('N45E006.hgt', hgtBytes(corner))],
        () => {},
    )

    const daysAgo = (days: number) => ({ startT: NOON - days * DAY_MS })
    const { added } = await importFlights(app.book, [
        namedFile('flight.igc', simulatedIgc(SHORT_FLIGHT, daysAgo(2))),
        namedFile('drive.igc', simulatedIgc([overGround(100, 20)], daysAgo(3))),
        namedFile('odd.igc', simulatedIgc([overGround(100, 20)], daysAgo(4))),
    ])
    await app.book.change(added[0], { notes: NOTES })
    await makeRideAFlight(app.book, added[2])
    await setFlightState(app.logging, added[2], 'corrupt')
    await app.logging.startLog()
    await app.fly(
        simulate([stand(10), ...SHORT_FLIGHT, stand(120)], daysAgo(1)),
    )
    app.computer.reset()
    await app.logging.startLog()
    await app.fly(simulate(SHORT_FLIGHT), 100)
    return phone.pack()
}

const expectToOpenWhole = async (
    store: Uint8Array,
    settings: object = ALL_SETTINGS,
) => {
    const phone = await WholePhone.from(store)
    const app = await phone.launch()
    expect(
        Object.fromEntries(
            everySetting(app.settings).map(([name, each]) => [
                name,
                each.get(),
            ]),
        ),
    ).toMatchObject(settings)
    expect(await readKeys(phone.secrets)).toEqual(KEYS)

    const flights = await listFlights(app.book)
    const flown = {
        state: 'finished',
        siteName: 'Upper',
        pilot: 'Test Pilot',
        utcOffsetMin: 120,
        edits: { site: null, glider: null },
        otherFiles: [],
        durationS: expect.closeTo(300, -1.3),
        maxAltM: expect.closeTo(2060, -1.6),
        openKm: expect.closeTo(2.2, 0),
    }
    expect(flights).toMatchObject([
        { origin: 'logged', state: 'recording', endedAt: null },
        { ...flown, origin: 'logged' },
        { ...flown, origin: 'imported', notes: NOTES },
        { state: 'finished', isRide: true },
        { state: 'corrupt', isRide: false },
    ])
    const { score, track } = await loadFlight(app.book, flights[1].id)
    expect([score?.exact, score?.openKm, track.t.length]).toEqual([
        true,
        flights[1].openKm,
        flights[1].durationS + 1,
    ])
    expect(score?.routes[score.best!]?.worth).toBe(score?.points)
    expect(score?.points).toBeGreaterThan(2)
    expect(strFromU8(phone.files.peek(flights[1].kmlPath!)!)).toContain(
        '<gx:Track>',
    )
    await setFlightState(app.logging, flights[0].id, 'finished')
    const { bytes } = await flightFile(app.book, flights[0].id, 'igc')
    expect(
        IGCParser.parse(strFromU8(bytes), { lenient: false }).fixes.length,
    ).toBeGreaterThan(98)

    const library = app.library.contents.get()
    expect(library).toMatchObject({
        obstacleCount: 2,
        routes: [{ name: 'Valley run' }],
    })
    expect([library.faults, Object.fromEntries(library.classCounts)]).toEqual([
        {},
        { D: 1, R: 1 },
    ])
    expect(library.waypoints[0]).toMatchObject({
        name: 'Col, upper',
        elevM: 1450,
    })
    expect(
        await app.dataFiles.copies.readProblems(
            app.settings.importedFiles.get()[2].copy,
        ),
    ).toEqual([
        {
            line: expect.any(Number),
            message: expect.stringContaining('Broken'),
        },
    ])

    const [tile] = app.elevation.imported.open()
    const block = await tile.readBlock(0, 0, PIECE_BYTES)
    expect([tile.name, tile.blocks, new Int16Array(block.buffer)[50]]).toEqual([
        'N45E006',
        [0],
        950,
    ])
    await app.idle()
    expect(app.faults()).toEqual([])
}

describe('a whole store', () => {
    // On the day that it was written, when its QNH has not lapsed.
    beforeEach(() =>
        jest.useFakeTimers({
            now: NOON,
            doNotFake: ['nextTick', 'setImmediate', 'performance'],
        }),
    )

    it.each(readdirSync(FOLDER))('opens as release %s left it', name =>
        expectToOpenWhole(
            readFileSync(`${FOLDER}/${name}`),
            name === '0.1.0.zip' ? SETTINGS : ALL_SETTINGS,
        ),
    )

    it('opens as today’s code writes it', async () => {
        const store = await writeStore()
        await expectToOpenWhole(store)
        if (process.env.KEEP_STORE)
            writeFileSync(`${FOLDER}/${APP_VERSION}.zip`, store, { flag: 'wx' })
    })

    it('holds every setting that the app has', () => {
        const names = Object.keys(SPECS)
        expect(names.sort()).toEqual(
            [...Object.keys(ALL_SETTINGS), ...LISTS].sort(),
        )
    })
})
