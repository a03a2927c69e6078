import { Phone } from '../../../support/phone'
import { airspacesAt } from '@vario/engine/airspace/airspace-index'
import { switchZone } from '@vario/services/data/airspace/switches'
import { zoneKey } from '@vario/engine/airspace/standing'
import {
    OBSTACLE_CSV,
    OPENAIR_SAMPLE,
    fileOf,
    offset,
    stateAt,
} from '../../../../fixtures/aero'

const launch = async (file?: string, phone = new Phone()) => {
    const app = await phone.launch()
    if (file) await app.dataFiles.add(fileOf(file))
    let clockS = 0
    return Object.assign(app, {
        at: (northM: number | null) =>
            app.second(
                stateAt(northM === null ? null : offset(northM), 1500, {
                    clockS: clockS++,
                }),
            ),
        headlines: () =>
            app.notices.banners.get().map(({ headline }) => headline),
        alarms: () => app.heard().filter(cue => cue !== 'ready'),
        acknowledge: () =>
            app.notices.act(app.notices.banners.get().at(-1)!.id),
    })
}

afterEach(() => jest.restoreAllMocks())

it('raises a banner and a sound, takes an acknowledgement, and alerts on each entry', async () => {
    const app = await launch(OPENAIR_SAMPLE)
    app.at(-195)
    app.at(-185)
    expect(app.notices.banners.get()).toMatchObject([
        {
            level: 'warning',
            headline: 'Class D 180 m ahead',
            text: 'Vallée CTR (D), GND–FL95',
            place: { lat: expect.closeTo(46, 5) },
        },
    ])
    for (const outM of [-100, -60]) {
        app.acknowledge()
        app.at(outM)
        expect(app.headlines()).toEqual([])
        app.at(10)
        expect(app.notices.banners.get()).toMatchObject([
            { level: 'danger', headline: 'Inside Class D' },
        ])
    }
    expect(app.alarms()).toEqual([
        'airspaceNear',
        'airspaceInside',
        'airspaceInside',
    ])
    app.computer.reset()
    expect(app.headlines()).toEqual([])
})

it('gives each airspace a banner, and names the tile that would settle a possible one', async () => {
    const reserve = OPENAIR_SAMPLE.replace('AC D', 'AC P')
        .replace('Vallée CTR', 'Reserve')
        .replace('FL95', '300m AGL')
    const app = await launch(OPENAIR_SAMPLE + reserve)
    app.at(500)
    expect(app.notices.banners.get()).toMatchObject([
        {
            level: 'warning',
            headline: 'Maybe in Prohibited',
            text: expect.stringContaining('without tile N46E007'),
        },
        { level: 'danger', headline: 'Inside Class D' },
    ])
    expect(app.library.contents.get().aglTiles.get('N46E006')).toBe(1)
})

it('keeps a zone off through a restart and a new edition, for the day or for always', async () => {
    const phone = new Phone()
    const first = await launch(OPENAIR_SAMPLE, phone)
    const [zone] = airspacesAt(
        first.library.contents.get().airspaces,
        offset(500),
    )
    const alertsWhen = async (
        to: 'on' | 'today' | 'always',
        laterH: number,
    ) => {
        jest.restoreAllMocks()
        const app = await launch(undefined, phone)
        await switchZone(app.settings, { ...zone, id: zoneKey(zone) }, to)
        const again = await launch(undefined, phone)
        await again.dataFiles.add(
            fileOf(`* A new edition\n${OPENAIR_SAMPLE}`),
            { replacing: again.settings.importedFiles.get()[0] },
        )
        const { untilT } = again.settings.airspaceZonesOff.get()[0] ?? {}
        jest.spyOn(Date, 'now').mockReturnValue(
            (untilT ?? Date.now()) + laterH * 3_600_000,
        )
        again.at(500)
        return again.headlines().length
    }
    expect([
        await alertsWhen('today', -1),
        await alertsWhen('today', 1),
        await alertsWhen('always', 999),
        await alertsWhen('on', 0),
    ]).toEqual([0, 1, 0, 1])
})

it('says once that alerts are paused while a flight has no position', async () => {
    const app = await launch(OPENAIR_SAMPLE)
    jest.spyOn(app.status.logging, 'get').mockReturnValue({
        flightId: 'f',
        airborne: true,
        since: 0,
    })
    const lose = (seconds: number) => {
        for (let second = 0; second < seconds; second++) {
            app.at(null)
        }
        return app.headlines().includes('Alerts paused')
    }
    app.at(-3000)
    expect([lose(4), lose(1)]).toEqual([false, true])
    app.notices.act('alerts-paused')
    expect(lose(10)).toBe(false)
    app.at(-3000)
    expect(lose(5)).toBe(true)
    app.at(-3000)
    expect(app.headlines()).not.toContain('Alerts paused')
})

it('cautions that obstacles are beta, and alerts near one', async () => {
    const app = await launch(OBSTACLE_CSV)
    app.at(-556)
    expect(app.notices.banners.get()).toMatchObject([
        { text: expect.stringContaining('beta and may contain errors') },
        {
            headline: 'Pylon 230 m right',
            text: 'Pylon, top 1520 m (beta data)',
        },
    ])
    expect(app.alarms()).toEqual(['obstacle'])
})

it('brings the obstacles’ banner back to the top for a new one', async () => {
    const app = await launch(`${OBSTACLE_CSV}M2,46.001,7.002,45,mast,1520\n`)
    const newest = () => app.notices.banners.get().at(-1)!.id
    app.at(-556)
    app.notices.raise({ id: 'zone', level: 'danger', text: 'Inside' })
    for (let s = 0; s < 10; s++) app.at(-556)
    expect(newest()).toBe('zone')
    app.at(-300)
    expect(app.alarms()).toEqual(['obstacle', 'obstacle'])
    expect(newest()).toBe('obstacle')
})
