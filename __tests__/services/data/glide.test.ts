import { Phone } from '../../support/phone'
import { addTile } from '@vario/engine/terrain/tile-blocks'
import { boundsAround } from '@vario/engine/geo/sphere'
import { courseTo } from '@vario/engine/navigation/course'
import { finishJob } from '@vario/engine/job'
import { makeTile } from '../../../fixtures/terrain'
import { saveSite } from '@vario/services/data/altimeter/sites'
import { unitsFor } from '@vario/utils/units'
import { arrivalText, verdictWords } from '@vario/utils/glide-words'
import { fileOf, offset, stateAt } from '../../../fixtures/aero'

const HERE = { lat: 45.5, lon: 6.5 }
const FIELDS = `name,code,country,lat,lon,elev,style
"Far",,FR,4545.000N,00630.000E,500m,21
"Near",,FR,4531.000N,00630.000E,0.0m,21
"Near again",,FR,4531.010N,00630.000E,500m,3
"Beyond the zone",,FR,4528.500N,00630.000E,500m,21
"Launch",,FR,4530.100N,00630.000E,500m,20
"Church",,FR,4530.200N,00630.000E,500m,1
`
const ZONE =
    'AC P\nAN Plant\nAL GND\nAH FL95\nV X=45:29:12 N 006:30:00 E\nDC 0.2\n'

it('ranks the sites and the landings of a waypoint file, the best first', async () => {
    const app = await new Phone().launch()
    finishJob(
        addTile(
            app.elevation.store,
            makeTile('N45E006', () => 500),
        ),
    )
    for (const file of [FIELDS, ZONE]) await app.dataFiles.add(fileOf(file))
    await app.settings.sites.set([
        {
            id: 's',
            name: 'Home',
            ...offset(0, 4000, HERE),
            elevM: 500,
            kind: 'landing',
        },
    ])
    const units = unitsFor(app.settings.units.get())
    const area = { centre: HERE, bounds: boundsAround(HERE, 50_000), count: 12 }
    const listed = () =>
        finishJob(app.glides.landings(area)).map(({ target, plan }) => [
            target.name,
            plan && verdictWords(plan, units).headline,
            plan && arrivalText(plan, units),
        ])
    expect(listed()[0]).toEqual(['Near', null, null])

    const wind = {
        dirDeg: 0,
        speedKmh: 0,
        quality: 'fullCircle',
        t: 0,
    } as const
    app.second(stateAt(HERE, 1500, { wind }))
    expect(listed()).toEqual([
        ['Near', 'Clear', '+760'],
        ['Home', 'Clear', expect.stringMatching(/^\+(490|500)$/)],
        ['Beyond the zone', 'Clear, but for airspace', '+650'],
        ['Far', 'Too low', null],
    ])
    expect(finishJob(app.glides.fields('start', area))).toMatchObject([
        { target: { name: 'Launch' } },
    ])

    const standing = offset(60, 4000, HERE)
    app.second(stateAt(standing, 495, { wind }))
    expect(listed().find(([name]) => name === 'Home')?.[1]).toBe(
        'You are there',
    )
    expect(app.groundBelow.readings.heightAboveGround.get()?.heightM).toBe(0)
    expect(courseTo(standing, 501, offset(0, 4000, HERE), 500)).toMatchObject({
        glide: null,
        outOfReach: false,
    })
})

it('offers the launches and landings of a waypoint file as sites, each once and with no placeholder elevation', async () => {
    const app = await new Phone().launch()
    await app.dataFiles.add(fileOf(FIELDS))
    const offered = () => finishJob(app.glides.sitesOnOffer(HERE))
    const listed = () => offered().map(({ name, elevM }) => [name, elevM])
    expect(listed()).toEqual([
        ['Launch', 500],
        ['Beyond the zone', 500],
        ['Far', 500],
    ])

    finishJob(
        addTile(
            app.elevation.store,
            makeTile('N45E006', (_, row) => (row < 400 ? 900 : 520)),
        ),
    )
    await saveSite(app.settings, offered()[0])
    expect(listed()).toEqual([
        ['Near', 520],
        ['Beyond the zone', 500],
        ['Far', 900],
    ])
})
