import { boundsOf } from '@vario/engine/geo/bounds'
import fc from 'fast-check'
import { travel } from '@vario/engine/geo/sphere'
import {
    evenPieces,
    fillPath,
    isInFrame,
    project,
    ribbonPaths,
    strokePath,
} from '@vario/engine/map/paths'
import {
    frameAround,
    frameServes,
    offsetOf,
    panned,
    positionAt,
    viewOf,
    zoomed,
} from '@vario/engine/map/projection'

const size = { width: 360, height: 240 }
const place = fc.record({
    lat: fc.double({ min: -70, max: 70, noNaN: true }),
    lon: fc.oneof(
        fc.double({ min: -180, max: 179.9, noNaN: true }),
        fc.constant(179.999),
    ),
})
const view = { centre: { lat: -17, lon: 179.99 }, metresPerPoint: 10 }
const frame = frameAround(view, size)

describe('the map projection', () => {
    it('is true to scale in every direction', () => {
        fc.assert(
            fc.property(place, fc.nat(359), (centre, bearing) => {
                const offset = offsetOf(
                    viewOf({ centre, spanM: 2400 }, size),
                    travel(centre, bearing, 1000),
                )
                expect(Math.hypot(...offset)).toBeCloseTo(100, 0)
            }),
            { seed: 1 },
        )
    })

    it('keeps the place under the fingers while zooming', () => {
        const under = positionAt(view, [150, -80])
        const [x, y] = offsetOf(zoomed(view, 3, [150, -80]), under)
        expect([x, y]).toEqual([expect.closeTo(150, 1), expect.closeTo(-80, 1)])
    })

    it('fits any flight, across the date line too', () => {
        const leg = fc.tuple(fc.nat(359), fc.nat(200_000))
        fc.assert(
            fc.property(
                place,
                fc.array(leg, { minLength: 1 }),
                (start, legs) => {
                    const points = legs.map(([bearing, m]) =>
                        travel(start, bearing, m),
                    )
                    const fitted = viewOf({ fit: boundsOf(points)! }, size)
                    expect(fitted.metresPerPoint).toBeLessThan(2500)
                    for (const point of points) {
                        const [x, y] = offsetOf(fitted, point)
                        expect(Math.abs(x)).toBeLessThan(size.width / 2)
                        expect(Math.abs(y)).toBeLessThan(size.height / 2)
                    }
                },
            ),
            { seed: 2 },
        )
    })

    it('turns the track to the top, keeps the pilot at the anchor, and finds a tapped place again', () => {
        fc.assert(
            fc.property(place, fc.nat(359), (centre, upDeg) => {
                const turned = viewOf(
                    { centre, spanM: 2400, upDeg, anchor: [0, 50] },
                    size,
                )
                const ahead = travel(centre, upDeg, 1000)
                expect(offsetOf(turned, centre)).toEqual([
                    expect.closeTo(0, 0),
                    expect.closeTo(50, 0),
                ])
                expect(offsetOf(turned, ahead)).toEqual([
                    expect.closeTo(0, 0),
                    expect.closeTo(-50, 0),
                ])
                expect(offsetOf(turned, positionAt(turned, [70, -30]))).toEqual(
                    [expect.closeTo(70), expect.closeTo(-30)],
                )
            }),
            { seed: 3 },
        )
    })

    it('draws a frame that holds every corner of a map that turns', () => {
        const around = frameAround({ ...view, upDeg: 0 }, size)
        for (let upDeg = 0; upDeg < 360; upDeg += 15) {
            const turned = { ...view, upDeg }
            const [x, y] = offsetOf(around, positionAt(turned, [180, 120]))
            expect(frameServes(around, turned, size)).toBe(true)
            expect(Math.abs(x)).toBeLessThan(around.width / 2)
            expect(Math.abs(y)).toBeLessThan(around.height / 2)
        }
    })

    it('keeps its frame for a small move, and not for a large one or a zoom', () => {
        expect(frameServes(frame, panned(view, [90, 60]), size)).toBe(true)
        expect(frameServes(frame, panned(view, [0, 120]), size)).toBe(false)
        expect(frameServes(frame, zoomed(view, 2), size)).toBe(false)
    })
})

describe('paths', () => {
    const along = (...metres: number[]) =>
        metres.map(m => travel(view.centre, 90, m))

    it('cross the date line without a jump', () => {
        expect(strokePath(project(along(0, 2000), frame), frame)).toBe(
            'M0 0L200 0',
        )
    })

    it('are cut to the frame', () => {
        const line = project(along(-30_000, 30_000), frame)
        expect(strokePath(line, frame)).toMatch(/^M-276 \S+L276 \S+$/)
        const ring = [0, 90, 180, 270].map(to =>
            travel(view.centre, to, 50_000),
        )
        expect(
            fillPath(project(ring, frame), frame)
                .match(/-?[\d.]+/g)
                ?.map(n => Math.abs(+n))
                .sort(),
        ).toEqual([216, 216, 216, 216, 276, 276, 276, 276])
    })

    it('are left out for a shape beyond the frame, or with no points', () => {
        const line = (points: ReturnType<typeof along>) =>
            ({
                id: 'a',
                kind: 'line',
                points,
                stroke: { color: '#000000', width: 1 },
            }) as const
        expect(isInFrame(line(along(2000, 3000)), frame)).toBe(true)
        expect(isInFrame(line(along(4000, 5000)), frame)).toBe(false)
        expect(isInFrame(line([]), frame)).toBe(false)
    })

    it("cut a ribbon where its width changes, for the phone's own map", () => {
        const points = along(0, 100, 200, 300)
        expect(
            evenPieces({
                id: 'a',
                kind: 'ribbon',
                points,
                colors: [],
                casing: '',
                width: 5,
                widths: [9, 2, 2, 9],
            }),
        ).toEqual([
            { from: 0, to: 3, width: 2 },
            { from: 2, to: 4, width: 9 },
        ])
    })

    it('join the colours of a ribbon end to end', () => {
        expect(
            ribbonPaths(
                {
                    points: along(0, 100, 200, 300, 400),
                    colors: ['a', 'a', 'b', 'a', 'a'],
                    width: 3,
                    widths: [3, 3, 3, 3, 9],
                },
                frame,
            ),
        ).toEqual([
            { color: 'a', width: 3, path: 'M0 0L10 0M20 0L30 0' },
            { color: 'b', width: 3, path: 'M10 0L20 0' },
            { color: 'a', width: 9, path: 'M30 0L40 0' },
        ])
    })
})

it('fits bounds into what the buttons leave free', () => {
    const fit = { south: 46, north: 46.01, west: 8, east: 8.2 }
    const view = viewOf({ fit, clearRight: 40 }, { width: 360, height: 240 })
    expect(
        [fit.west, fit.east].map(lon => offsetOf(view, { lat: 46, lon })[0]),
    ).toEqual([expect.closeTo(-152, 1), expect.closeTo(112, 1)])
})
