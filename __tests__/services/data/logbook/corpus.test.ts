import { DeskFlight } from '../../../../fixtures/desk-flight'
import { Phone } from '../../../support/phone'
import { expectValidIgc } from '../../../support/igc-conformance'
import { finishJob } from '@vario/engine/job'
import { importFlights } from '@vario/services/data/logbook/import'
import { namedFile } from '../../../../fixtures/files'
import { readFileSync } from 'node:fs'
import { readIgc } from '@vario/formats/igc/read'
import { readLog } from '@vario/engine/book/log-contents'
import { trackFeed } from '@vario/engine/replay/track-feed'
import { describeWithData, sharedData } from '../../../support/shared-data'
import { flatGeoid, igcText } from '../../../../fixtures/logs'
import { gpsBabel, itWithGpsBabel } from '../../../support/gpsbabel'

jest.mock('@vario/services/data/logbook/refine', () => ({
    refineFlights: async () => {},
}))

/** Every other file holds one flight. The first of these never leaves the ground. */
const FLIGHTS_IN: Record<string, number> = {
    'xctrack_colombia_2min_zerobaro.igc': 0,
    'flymaster_lunch_break.igc': 2,
    'no_a_record_middle_landing.igc': 2,
}

/** Replaying every flight takes over a minute: set REPLAY_ALL for that. */
const SHORT_FLIGHT_MS = 90 * 60_000

describeWithData('real flights', () => {
    const rows = readFileSync(sharedData('igc/EXPECTED.tsv'), 'utf8')
        .trim()
        .split('\n')
        .slice(1)
        .map(row => row.split('\t'))
    const bytesOf = (name: string) => readFileSync(sharedData('igc', name))
    const logs: string[] = []

    const flightsOf = (name: string) =>
        finishJob(readLog(bytesOf(name))).flights.filter(
            flight => !flight.looksLikeRide,
        )

    it.each(rows.map(row => row.slice(0, 2)))('%s reads', (name, fixes) => {
        const { track, problems } = finishJob(readIgc(bytesOf(name)))
        expect([
            track.valid.reduce((sum, valid) => sum + valid),
            problems,
        ]).toEqual([Number(fixes), []])
        expect(flightsOf(name).length).toBe(FLIGHTS_IN[name] ?? 1)
    })

    const replayed = rows
        .map(([name]) => name)
        .filter(name => {
            if (process.env.REPLAY_ALL || name in FLIGHTS_IN) return true
            const { t } = finishJob(readIgc(bytesOf(name))).track
            return t[t.length - 1] - t[0] < SHORT_FLIGHT_MS
        })

    it.each(replayed)(
        '%s replays into valid logs of the same flights',
        name => {
            const { track } = finishJob(readIgc(bytesOf(name)))
            const desk = new DeskFlight(flatGeoid)
            const events: number[] = []
            desk.logger.on('takeoff', t => events.push(t))
            desk.logger.on('landing', t => events.push(t))
            desk.fly(trackFeed(track, flatGeoid))
            const within30S = (t: number) =>
                expect.closeTo(t, -Math.log10(60_002))
            expect(events).toEqual(
                flightsOf(name).flatMap(({ track: { t } }) =>
                    [t[0], t[t.length - 1]].map(within30S),
                ),
            )
            for (const records of desk.logs) {
                const text = igcText(records)
                expect(expectValidIgc(text).fixes.length).toBe(records.length)
                logs.push(text)
            }
        },
    )

    itWithGpsBabel('GPSBabel reads those logs without complaint', () => {
        expect(logs.length).toBeGreaterThanOrEqual(replayed.length)
        for (const log of logs)
            expect(gpsBabel(log, '-i igc -f -')).toMatchObject({
                status: 0,
                stderr: '',
            })
    })

    it('all import', async () => {
        const app = await new Phone().launch()
        const report = await importFlights(
            app.book,
            rows.map(([name]) => namedFile(name, bytesOf(name))),
        )
        expect([report.added.length, report.duplicates, report.failed]).toEqual(
            [rows.length + 2, [], []],
        )
    })
})
