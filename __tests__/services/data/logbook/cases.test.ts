import { Desk } from '../../../../tools/desk/desk'
import type { Flight } from '@vario/types/book'
import { Phone } from '../../../support/phone'
import type { Wind } from '@vario/types/flight'
import { findThermals } from '@vario/engine/analysis/phases'
import { finishJob } from '@vario/engine/job'
import { flatGeoid } from '../../../../fixtures/logs'
import { importFlights } from '@vario/services/data/logbook/import'
import { isDated } from '@vario/engine/book/totals'
import { listFlights } from '@vario/services/data/logbook/flights'
import { loadFlight } from '@vario/services/data/logbook/detail'
import { namedFile } from '../../../../fixtures/files'
import { readFileSync } from 'node:fs'
import { readIgc } from '@vario/formats/igc/read'
import { trackFeed } from '@vario/engine/replay/track-feed'
import { describeWithData, sharedData } from '../../../support/shared-data'

const bytesOf = (name: string) =>
    readFileSync(sharedData('cases/logs', `${name}.igc`))

const imported = async (name: string) => {
    const app = await new Phone().launch()
    await importFlights(app.book, [namedFile(name, bytesOf(name))])
    await app.idle()
    return { app, flights: (await listFlights(app.book)).reverse() }
}

const replayed = async (name: string) => {
    const desk = new Desk({ loadGeoid: async () => flatGeoid })
    const { book, status } = await desk.start()
    const winds = new Set<Wind>()
    status.state.watch(({ wind }) => wind && winds.add(wind))
    await desk.replay(
        trackFeed(finishJob(readIgc(bytesOf(name))).track, flatGeoid),
    )
    return { winds: [...winds], flights: (await listFlights(book)).reverse() }
}

const minutesOf = (time: string) => Date.parse(`1970-01-01T${time}Z`) / 60_000
const spansOf = (flights: Flight[]) =>
    flights
        .filter(flight => !flight.isRide)
        .map(({ startedAt, endedAt }) =>
            [startedAt, endedAt!].map(iso => minutesOf(iso.slice(11, 19))),
        )
/** Within 25 s. */
const near = (spans: string[]) =>
    spans.map(span =>
        span.split('-').map(time => expect.closeTo(minutesOf(time), 0.08)),
    )

describeWithData('logs that are hard to read', () => {
    it.each<[string, string[], number?]>([
        ['clean', ['10:01-10:21'], 8.16],
        ['position-jump-lasting', ['10:01-10:21'], 8.16],
        ['position-jump-two-fixes', ['10:01-10:21'], 8.1],
        ['time-run-back', ['10:01-10:21'], 8.16],
        ['frozen-fix', ['10:01-10:41:40']],
        ['date-unreadable', ['10:01-10:21'], 8.13],
        ['soaring-slow-missed', ['10:01-10:06:30']],
        ['dune-as-ride', ['10:01-10:19:50']],
        ['hops-merged', ['10:01-10:03', '10:09-10:11']],
        [
            'real-dune-soaring',
            ['19:06:05-19:07:35', '19:10:40-19:20', '19:27:50-19:54:30'],
        ],
        [
            'real-dune-hops',
            ['17:55:30-18:00:10', '18:22:10-18:23:35', '18:29:40-18:32:10'],
        ],
        ['drive-down', ['10:01-10:09:50'], 3.48],
    ])(
        '%s gives the same flights imported and flown',
        async (name, spans, ...[points]) => {
            for (const { flights } of [
                await imported(name),
                await replayed(name),
            ]) {
                expect(spansOf(flights)).toEqual(near(spans))
                if (typeof points === 'number')
                    expect(flights[0].xcontestPoints).toBeCloseTo(points, 1)
            }
        },
    )

    it.each(['altitude-wrapped', 'altitude-minus-six-wide'])(
        '%s has its true heights',
        async name => {
            expect(finishJob(readIgc(bytesOf(name))).track.baroAltM[0]).toBe(
                -52,
            )
            expect((await imported(name)).flights[0].maxAltM).toBeCloseTo(
                525,
                -1,
            )
        },
    )

    it.each(['date-1970', 'date-unreadable'])('%s has no date', async name =>
        expect((await imported(name)).flights.map(isDated)).toEqual([false]),
    )

    it('a tow gives no wind and no thermal', async () => {
        expect((await replayed('wind-tow-launch')).winds).toEqual([])
        const { app, flights } = await imported('tow-as-thermal')
        const { profile } = await loadFlight(app.book, flights[0].id)
        expect(finishJob(findThermals(profile))).toEqual([])
    })

    it('the wind that hairpins show is forgotten after the drive', async () => {
        const app = await new Phone().launch()
        const { track } = finishJob(readIgc(bytesOf('drive-down')))
        await app.fly(trackFeed(track, flatGeoid))
        expect(app.computer.state.wind).toBeNull()
    })

    it('beats give a partial wind', async () =>
        expect((await replayed('wind-beats-only')).winds.at(-1)).toMatchObject({
            dirDeg: expect.closeTo(270, -1),
            speedKmh: expect.closeTo(20, -0.8),
            quality: 'partial',
        }))
})
