import fc from 'fast-check'
import { showing } from '@vario/engine/map/camera'
import { travel } from '@vario/engine/geo/sphere'
import { offsetOf, viewOf } from '@vario/engine/map/projection'

const centre = { lat: 45.8, lon: 6.2 }
const size = { width: 170, height: 120 }

describe("a thermal's close-up", () => {
    it('widens to show any danger that is being alerted, and no further than it must', () => {
        fc.assert(
            fc.property(
                fc.nat(359),
                fc.integer({ min: 60, max: 700 }),
                (bearing, awayM) => {
                    const danger = travel(centre, bearing, awayM)
                    const view = viewOf(
                        showing({ centre, spanM: 100 }, [danger]),
                        size,
                    )
                    const fromMiddle = Math.hypot(...offsetOf(view, danger))
                    expect(fromMiddle).toBeLessThan(size.height / 2)
                    expect(fromMiddle).toBeGreaterThan(size.height / 4)
                },
            ),
            { seed: 1 },
        )
    })

    it('stays when the way out of an airspace is far off', () => {
        expect(
            showing({ centre, spanM: 100 }, [travel(centre, 0, 5000)]).spanM,
        ).toBe(100)
    })
})
