import { gzipSync } from 'node:zlib'
import { join } from 'node:path'
import { watchMetarFolder } from '../../server/metar/folder'
import { TEST_STATIONS, stationFile } from '../../fixtures/stations'
import { describeWithData, sharedData } from '../support/shared-data'
import { rmSync, writeFileSync } from 'node:fs'
import { scratchDir, testServer } from '../support/live-server'

const NEARBY = '/metar/nearby?lat=46.69&lon=7.86'
const UNAVAILABLE = { status: 404, body: { error: 'Station data unavailable' } }
const MINUTE_MS = 60_000

const start = async () => {
    const dir = scratchDir()
    const server = await testServer({ METAR_DIR: dir })
    const write = (content: string | Buffer, name = 'reports.json') =>
        writeFileSync(join(dir, name), content)
    return { ...server, dir, write }
}

it('lists the nearest stations that have a QNH, and gives it in hPa', async () => {
    const server = await start()
    server.write(stationFile(Date.now()))
    expect((await server.get(NEARBY)).body).toEqual([
        { icao: 'LSMM', name: 'Meiringen', distanceKm: 19.9 },
        { icao: 'LSZB', name: 'Bern', distanceKm: 37.1 },
    ])
    expect((await server.get('/metar/lszb')).body).toMatchObject({
        icao: 'LSZB',
        qnhHpa: 1021,
    })
    expect((await server.get('/metar/KJFK')).body.qnhHpa).toBe(1006.4)
    expect(await server.get('/metar/LSGS')).toEqual(UNAVAILABLE)
})

it('serves nothing without files, nor a report that is stale or from the future', async () => {
    const server = await testServer()
    expect(await server.get(NEARBY)).toEqual(UNAVAILABLE)
    expect(await server.get('/metar/LSZB')).toEqual(UNAVAILABLE)

    const fed = await start()
    fed.write(stationFile(Date.now()))
    fed.clock.aheadMs = 178 * MINUTE_MS
    expect((await fed.get('/metar/LSZB')).status).toBe(200)
    for (const minutes of [181, -60]) {
        fed.clock.aheadMs = minutes * MINUTE_MS
        expect(await fed.get('/metar/LSZB')).toEqual(UNAVAILABLE)
        expect(await fed.get(NEARBY)).toEqual(UNAVAILABLE)
    }
})

it('follows the files as they change, taking the newest report', async () => {
    const server = await start()
    const qnh = async () => (await server.get('/metar/LSZB')).body.qnhHpa
    const report = (minutesAgo: number, group: string) =>
        stationFile(Date.now() - minutesAgo * MINUTE_MS, [
            { ...TEST_STATIONS[0], group },
        ])
    server.write(report(60, 'Q1021'))
    expect(await qnh()).toBe(1021)
    server.write(gzipSync(report(30, 'Q0998')), 'a.JSON.gz')
    expect(await qnh()).toBe(998)
    server.write(`${report(0, 'Q1003')}\n`)
    expect(await qnh()).toBe(1003)

    server.write('[{"icaoId": "LS')
    expect(await qnh()).toBe(1003)
    expect(server.log).toEqual([expect.stringContaining('reports.json')])
    rmSync(join(server.dir, 'reports.json'))
    expect(await qnh()).toBe(998)
})

it.each([
    ['/metar/nearby?lat=91&lon=0', /Latitude/],
    ['/metar/nearby?lat=&lon=0', /Latitude/],
    ['/metar/nearby?lat=1', /^lon/],
    ['/metar/toolong', /ICAO/],
])('refuses %s with the cause', async (path, cause) => {
    expect(await (await testServer()).get(path)).toEqual({
        status: 400,
        body: { error: expect.stringMatching(cause) },
    })
})

describeWithData('the weather service’s own files', () => {
    it('reads each format, and names stations from the list', () => {
        const log = jest.fn()
        const stations = watchMetarFolder(sharedData('metar'), log)()
        const qnh = (icao: string, time: string) =>
            stations.qnhAt(icao, Date.parse(time))?.qnhHpa
        expect(qnh('OPLA', '2025-01-27T22:30Z')).toBe(1011)
        expect(qnh('KDTA', '2026-03-20T15:30Z')).toBe(1026.4)
        expect(qnh('SKEJ', '2026-03-20T15:30Z')).toBe(1013)
        expect(qnh('LFPO', '2026-06-11T21:30Z')).toBe(1024)
        expect(
            stations.near(
                { lat: 47.45, lon: 8.56 },
                Date.UTC(2025, 0, 27, 22, 30),
            )[0],
        ).toMatchObject({ icao: 'LSZH', name: expect.stringMatching(/rich/) })
        expect(log).not.toHaveBeenCalled()
    })
})
