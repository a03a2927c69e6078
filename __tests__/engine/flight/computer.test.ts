import { FlightComputer } from '@vario/engine/flight/computer'
import { loadGeoid } from '@vario/engine/geo/geoid'

const T = Date.UTC(2026, 5, 1, 12)
const fixAt = (second: number) => ({
    t: T + second * 1000,
    lat: 46 + second * 1e-4,
    lon: 7,
    ellM: 1550,
    speedMs: 11,
    trackDeg: 0,
    satCount: 14,
})

const fly = (
    computer: FlightComputer,
    seconds: number,
    hasFix: (second: number) => boolean,
) => {
    const states = []
    computer.on('second', state => states.push(state))
    for (let step = 0; step < seconds * 50; step++) {
        if (step % 50 === 0 && hasFix(step / 50))
            computer.fix(step / 50, fixAt(step / 50))
        computer.tick(step / 50)
    }
    return states
}

it('gives both GNSS heights, and none above sea level until the geoid is there', async () => {
    const computer = new FlightComputer()
    expect(fly(computer, 5, () => true).at(-1)).toMatchObject({
        gnssEllM: 1550,
        gnssMslM: null,
    })
    computer.reset()
    computer.geoid = await loadGeoid()
    const { gnssEllM, gnssMslM } = fly(computer, 5, () => true).at(-1)
    // EGM96 lies about 51 m above the ellipsoid in the western Alps.
    expect(gnssEllM - gnssMslM).toBeGreaterThan(49)
    expect(gnssEllM - gnssMslM).toBeLessThan(54)
})

it('speaks once a second through a loss of GNSS, and shows nothing stale', () => {
    const states = fly(new FlightComputer(), 30, second => second < 10)
    expect(states.length).toBeGreaterThanOrEqual(29)
    expect(states.filter(state => state.hasNewFix).length).toBeLessThanOrEqual(
        10,
    )
    expect(states.at(-1)).toMatchObject({
        position: null,
        speedKmh: null,
        trackDeg: null,
        gnssEllM: null,
        satCount: null,
        varioMs: null,
    })
    expect(states.at(-1).t).toBe(T + states.at(-1).clockS * 1000)
})
