import { faiSectors } from '@vario/engine/scoring/fai-sectors'
import fc from 'fast-check'
import { distanceM, travel } from '@vario/engine/geo/sphere'

it('outlines both sectors where the shortest leg is just 28 %', () => {
    const between = (min: number, max: number) => fc.integer({ min, max })
    fc.assert(
        fc.property(
            between(-80, 80),
            between(-180, 179),
            between(0, 359),
            between(500, 300_000),
            (lat, lon, course, legM) => {
                const from = { lat, lon }
                const to = travel(from, course, legM)
                const [left, right] = faiSectors(from, to)
                for (const corner of [...left, ...right]) {
                    const legs = [
                        legM,
                        distanceM(from, corner),
                        distanceM(to, corner),
                    ]
                    expect(
                        Math.min(...legs) / (legs[0] + legs[1] + legs[2]),
                    ).toBeCloseTo(0.28, 6)
                }
                expect(distanceM(left[0], right[0])).toBeGreaterThan(0.7 * legM)
            },
        ),
        { seed: 5, numRuns: 40 },
    )
})
