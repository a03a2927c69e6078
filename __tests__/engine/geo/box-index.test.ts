import { BoxIndex } from '@vario/engine/geo/box-index'
import { boundsOverlap } from '@vario/engine/geo/bounds'
import fc from 'fast-check'

it('finds what a search of every box finds, also across the date line', () => {
    const size = fc
        .oneof(
            fc.integer({ min: 0, max: 30 }),
            fc.integer({ min: 0, max: 30_000 }),
        )
        .map(n => n / 997)
    const place = fc.integer({ min: -300, max: 300 }).map(n => n / 1009 + 1e-7)
    const box = fc
        .tuple(place, place, size, size)
        .map(([south, lon, height, width]) => ({
            south,
            north: south + height,
            west: 180 + lon,
            east: 180 + lon + width,
        }))
    fc.assert(
        fc.property(
            fc.array(box, { minLength: 150, maxLength: 200 }),
            box,
            (boxes, wanted) => {
                const index = new BoxIndex()
                boxes.forEach(each => index.add(each))
                const found = index
                    .search(wanted)
                    .map(each => boxes.indexOf(each))
                expect(found.sort((a, b) => a - b)).toEqual(
                    boxes.flatMap((each, at) =>
                        boundsOverlap(each, wanted) ? [at] : [],
                    ),
                )
            },
        ),
        { seed: 3, numRuns: 200 },
    )
})
