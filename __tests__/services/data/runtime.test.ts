import { AirspaceWatch } from '@vario/engine/airspace/watch'
import { BeepPlanner } from '@vario/engine/tone/beep-planner'
import { Phone } from '../../support/phone'
import { listFlights } from '@vario/services/data/logbook/flights'
import { reportError } from '@vario/services/core/faults'
import { OBSTACLE_CSV, fileOf, offset, stateAt } from '../../../fixtures/aero'
import { SHORT_FLIGHT, simulate, stand } from '../../../fixtures/logs'

const broken = () => {
    throw new Error('broken at 46.68723')
}
const dayOut = () => simulate([stand(30), ...SHORT_FLIGHT, stand(150)])

afterEach(() => jest.restoreAllMocks())

it('warns of an obstacle while the airspace warning fails, and says once that it fails', async () => {
    const app = await new Phone().launch()
    await app.dataFiles.add(fileOf(OBSTACLE_CSV))
    jest.spyOn(AirspaceWatch.prototype, 'update').mockImplementation(broken)
    for (let second = 0; second < 3; second++)
        app.second(stateAt(offset(-556), 1500))
    expect(app.heard().filter(cue => cue !== 'ready')).toEqual(['obstacle'])
    expect(
        app.notices.banners.get().filter(({ text }) => text.includes('failed')),
    ).toMatchObject([
        {
            level: 'danger',
            text: expect.stringMatching(/^The airspace warning failed/),
        },
    ])
    expect(app.faults()).toHaveLength(1)
})

it('logs and scores a flight while the tone and a listener to each reading fail', async () => {
    const app = await new Phone().launch()
    jest.spyOn(BeepPlanner.prototype, 'update').mockImplementation(broken)
    app.status.logging.watch(broken)
    app.scoring.readings.score.watch(broken)
    await app.fly(dayOut())
    expect(app.scoring.readings.score.get()?.openKm).toBeCloseTo(2.2, 0)
    expect(await listFlights(app.book)).toMatchObject([
        { state: 'finished', durationS: expect.closeTo(300, -1.3) },
    ])
    expect(app.notices.banners.get()).toMatchObject([
        { level: 'danger', text: expect.stringMatching(/^The sound failed/) },
    ])
})

it('lets any one unit fail in every call without another noticing', async () => {
    const count = (await new Phone().launch()).units.length
    for (let at = 0; at < count; at++) {
        const app = await new Phone().launch()
        const unit = app.units[at]
        const calls = (
            ['update', 'climb', 'tick', 'flightBegan', 'flightPoint'] as const
        ).filter(name => unit[name])
        for (const name of calls)
            jest.spyOn(unit, name).mockImplementation(broken)
        await app.fly(simulate(SHORT_FLIGHT), 40)
        expect(app.bannerTexts()).toEqual(
            calls.length > 0
                ? [expect.stringContaining(`${unit.name} failed`)]
                : [],
        )
        expect(app.status.logging.get().airborne).toBe(unit !== app.logging)
    }
})

describe('the fault log', () => {
    it('keeps each fault once, through a restart, with no position in it', async () => {
        const phone = new Phone()
        const app = await phone.launch()
        jest.spyOn(app.trail, 'update').mockImplementation(broken)
        app.second()
        for (let again = 0; again < 3; again++)
            reportError(new RangeError('46.68723'))
        await new Promise(setImmediate)
        const texts = (await phone.launch()).faultLog.faults
            .get()
            .map(({ text }) => text)
        expect(texts).toEqual([
            expect.stringMatching(
                /^The track on the map: Error.*runtime\.test\.ts/s,
            ),
            expect.stringMatching(/^RangeError/),
        ])
        expect(
            Buffer.from(phone.files.peek('faults.json')!).toString(),
        ).not.toContain('46.68')
    })

    it('stays small, and goes on in memory on a full disk', async () => {
        const phone = new Phone()
        const app = await phone.launch()
        phone.files.fault = () => 0
        for (let part = 0; part < 100; part++)
            reportError(new Error(), `Part ${part}`)
        await new Promise(setImmediate)
        const texts = app.faultLog.faults.get().map(({ text }) => text)
        expect(texts).toHaveLength(20)
        expect(texts.slice(-2)).toEqual([
            expect.stringContaining('Part 99'),
            'The fault log could not be saved',
        ])
    })
})
