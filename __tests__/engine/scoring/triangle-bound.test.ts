import { Cluster } from '@vario/engine/scoring/cluster'
import { FixSpace } from '@vario/engine/scoring/fix-space'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { greatestPerimeter } from '@vario/engine/scoring/triangle-bound'
import { hasFaiShape } from '@vario/engine/scoring/rules'

const share = fc.integer({ min: -1000, max: 1000 }).map(each => each / 1000)
const corner = fc.record({
    north: share,
    east: share,
    spread: fc.constantFrom(0.01, 0.1, 0.5),
    offsets: fc.array(fc.tuple(share, share), { minLength: 1, maxLength: 6 }),
})

it('no triangle in three clusters is longer than their bound, from a thermal to a continent', () => {
    let faiCount = 0
    fc.assert(
        fc.property(
            fc.tuple(corner, corner, corner),
            fc.constantFrom(0.001, 0.1, 2, 20),
            (corners, degrees) => {
                const lat = []
                const lon = []
                const lists = corners.map(({ north, east, spread, offsets }) =>
                    offsets.map(([up, right]) => {
                        lat.push(40 + degrees * (north + spread * up))
                        return lon.push(degrees * (east + spread * right)) - 1
                    }),
                )
                const space = new FixSpace({ t: lat, lat, lon })
                finishJob(space.catchUp())
                // A fix on top of the one before is left out.
                fc.pre(space.count === lat.length)
                const [a, b, c] = lists.map(list =>
                    finishJob(Cluster.around(space, Int32Array.from(list))),
                )
                let flatM = 0
                let faiM = 0
                for (const p of lists[0])
                    for (const q of lists[1])
                        for (const r of lists[2]) {
                            const pq = space.metres(p, q)
                            const qr = space.metres(q, r)
                            const rp = space.metres(r, p)
                            flatM = Math.max(flatM, pq + qr + rp)
                            if (hasFaiShape(pq, qr, rp))
                                faiM = Math.max(faiM, pq + qr + rp)
                        }
                if (faiM > 0) faiCount++
                return (
                    greatestPerimeter(a, b, c, false, 0) > flatM - 0.001 &&
                    greatestPerimeter(a, b, c, true, 0) > faiM - 0.001
                )
            },
        ),
        { seed: 1, numRuns: 3000 },
    )
    expect(faiCount).toBeGreaterThan(200)
})
