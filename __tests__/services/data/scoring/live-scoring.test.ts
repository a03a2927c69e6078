import type { TrackPoint } from '@vario/types/flight'
import { type App, Phone } from '../../../support/phone'
import {
    type EastNorth,
    drawTrack,
    glides,
} from '../../../../fixtures/scoring/drawn-tracks'

jest.mock('@vario/services/core/jobs', () => ({
    ...jest.requireActual('@vario/services/core/jobs'),
    runJob: async (job: never) =>
        jest.requireActual('@vario/engine/job').finishJob(job),
}))

/** The corners of an equilateral triangle of 12 km, and points on its last leg by their distance from home. */
const OUT: EastNorth[] = [
    [0, 0],
    [4000, 0],
    [2000, 3464],
]
const homeward = (metres: number): EastNorth => [metres / 2, metres * 0.866]

const pointsAlong = (corners: EastNorth[]): TrackPoint[] => {
    const { t, lat, lon } = drawTrack(glides(corners))
    return t.map(
        (time, at) => ({ t: time, lat: lat[at], lon: lon[at] }) as TrackPoint,
    )
}

const flyOn = async (points: TrackPoint[]): Promise<void> => {
    for (const point of points) {
        app.logging.logger.emit('flightPoint', point)
        await Promise.resolve()
    }
}

const flyAlong = (...corners: EastNorth[]): Promise<void> => {
    app.logging.logger.emit('flightBegan', [])
    return flyOn(pointsAlong(corners))
}

let app: App
beforeEach(async () => void (app = await new Phone().launch()))

it('pitfall scoring: a triangle 20 m short of closing shows its gap, the limit and the way left', async () => {
    await flyAlong(...OUT, homeward(2420))
    const advice = app.scoring.readings.advice.get()
    expect(advice).toMatchObject({
        isFai: true,
        gapKm: expect.closeTo(2.42, 1),
        next: { share: 0.2, radiusKm: expect.closeTo(2.4, 1) },
    })
    expect(advice?.next?.toGoKm).toBeGreaterThan(0)
    expect(advice?.next?.toGoKm).toBeLessThan(0.05)
    expect(app.heard()).toEqual([])
})

it('points the way home, and says what closing is worth', async () => {
    await flyAlong(...OUT, homeward(3500))
    const advice = app.scoring.readings.advice.get()
    expect(advice?.goals[0].points).toBeCloseTo(12 * 0.8 * 1.4, 0)
    expect(advice?.goals[1].points).toBeCloseTo(12 * 0.95 * 1.6, 0)
    expect(Math.abs((advice?.bearingDeg ?? 0) - 210)).toBeLessThan(2)
})

it('sounds once at 20 % and once at 5 %, however often a circle is crossed', async () => {
    await flyAlong(...OUT, ...[2300, 2500, 2300, 2500, 2300].map(homeward))
    expect(app.heard()).toEqual(['triangleClosed'])
    await flyAlong(...OUT, homeward(0))
    expect(app.heard()).toHaveLength(3)
    expect(app.scoring.readings.advice.get()?.next).toBeNull()
})

it('takes up a resumed flight without announcing its old closing', async () => {
    const points = pointsAlong([...OUT, homeward(1500)])
    app.logging.logger.emit('flightBegan', points.slice(0, -20))
    await flyOn(points.slice(-20))
    expect(app.scoring.readings.score.get()?.triangleType).toBe('fai')
    expect(app.heard()).toEqual([])
})

it('keeps the distances after landing, and forgets them with a new source', async () => {
    await flyAlong(...OUT)
    app.logging.logger.emit('flightEnded')
    await new Promise(setImmediate)
    expect(app.scoring.readings.score.get()?.openKm).toBeCloseTo(8, 1)
    expect([
        app.scoring.readings.prospect.get(),
        app.scoring.readings.advice.get(),
    ]).toEqual([null, null])
    app.computer.reset()
    expect(app.scoring.readings.score.get()).toBeNull()
})

it('scores the flight so far anew when the rules are changed in the air', async () => {
    await flyAlong(...OUT, homeward(2900))
    expect(app.scoring.readings.score.get()?.best).toBe('threeTp')
    await app.settings.scoringRules.set('ffvl')
    await new Promise(setImmediate)
    // Within 3 km, the gap is free.
    expect(app.scoring.readings.score.get()).toMatchObject({
        rules: 'ffvl',
        best: 'faiTriangle',
        points: expect.closeTo(12 * 1.4, 0),
    })
    expect(app.heard()).toEqual([])
})
