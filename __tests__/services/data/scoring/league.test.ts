import { Phone } from '../../../support/phone'
import { importFlights } from '@vario/services/data/logbook/import'
import { listFlights } from '@vario/services/data/logbook/flights'
import { namedFile } from '../../../../fixtures/files'
import { personalBests } from '@vario/engine/book/totals'
import { trimFlight } from '@vario/services/data/logbook/times'
import { SHORT_FLIGHT, simulatedIgc } from '../../../../fixtures/logs'

it('gives the book its points under the chosen rules, and keeps them until the flight changes', async () => {
    const phone = new Phone()
    let app = await phone.launch()
    const flight = async () => {
        await app.idle()
        return (await listFlights(app.book))[0]
    }
    await importFlights(app.book, [
        namedFile('a.igc', simulatedIgc(SHORT_FLIGHT)),
    ])
    const before = await flight()
    expect(before).toMatchObject({
        rules: 'xcontest',
        points: before.xcontestPoints,
    })
    // Points by other rules are never ranked with it.
    expect(personalBests([before], 'ffvl').points).toBeNull()

    // It stays within 3 km, where FFVL closes any triangle for free.
    await app.settings.scoringRules.set('ffvl')
    const after = await flight()
    expect(after).toMatchObject({
        rules: 'ffvl',
        xcontestPoints: before.points,
    })
    expect(after.scoredAs).not.toBe('threeTp')
    expect(after.points).toBeGreaterThan(1.2 * before.points)

    app = await phone.launch()
    expect(await flight()).toEqual(after)
    const fromT = Date.parse(after.startedAt)
    await trimFlight(app.book, after.id, { fromT, toT: fromT + 100_000 })
    const trimmed = await flight()
    expect(trimmed.rules).toBe('ffvl')
    expect(trimmed.points).toBeLessThan(after.points)

    await app.settings.scoringRules.set('xcontest')
    expect(await flight()).toMatchObject({ points: trimmed.xcontestPoints })
})
