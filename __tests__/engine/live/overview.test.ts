import { viewOf } from '@vario/engine/map/projection'
import { CLOSE_UP_SPAN_M, overviewOf } from '@vario/engine/live/overview'

const NOW = 1e12
const seen = (lat: number, lon: number, ageMin = 0) => ({
    t: 0,
    lat,
    lon,
    altM: null,
    distKm: null,
    localT: NOW - ageMin * 60_000,
})
const size = { width: 360, height: 340 }
const view = (...fixes: ReturnType<typeof seen>[]) =>
    viewOf(overviewOf(fixes, NOW)!, size)

it.each([
    ['one pilot', [seen(46, 8)]],
    ['a gaggle', [seen(46, 8), seen(46.001, 8)]],
    ['two across the date line', [seen(-17, 179.99), seen(-17, -179.99)]],
])('is wider than a close-up, and still local, for %s', (_, fixes) => {
    const spanM = view(...fixes).metresPerPoint * size.height
    expect(spanM).toBeGreaterThan(3 * CLOSE_UP_SPAN_M)
    expect(spanM).toBeLessThan(25_000)
})

it("leaves yesterday's pilots out while any is live", () => {
    const far = seen(40, 0, 600)
    expect(view(far, seen(46, 8))).toEqual(view(seen(46, 8)))
    expect(view(far).centre.lat).toBeCloseTo(40)
    expect(overviewOf([], NOW)).toBeNull()
})
