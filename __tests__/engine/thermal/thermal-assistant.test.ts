import type { Phase } from '@vario/engine/simulator/script'
import { distanceM } from '@vario/engine/geo/sphere'
import { assistedComputer, twoTurns } from '../../../fixtures/vario/thermals'
import { flightOf, largest } from '../../support/vario-run'

const PHASES: Phase[] = [
    { kind: 'straight', durationS: 60 },
    { kind: 'circle', durationS: 80, climbMs: 2 },
    { kind: 'straight', durationS: 60 },
]

const flying = (phases = PHASES, speedKmh = 0) => {
    const flight = flightOf(phases, { wind: { dirDeg: 90, speedKmh } })
    const { computer, assistant } = assistedComputer()
    const at = (clockS: number) => {
        flight.advance(clockS, computer)
        return assistant.readings
    }
    return { at, assistant, computer }
}

it('gives the glide ratio on glides, and the gain in thermals', () => {
    const { at } = flying()
    expect(at(5).averageMs).toBeNull()
    expect(at(55)).toEqual({
        averageMs: expect.closeTo(-1.1, 1),
        glideRatio: expect.closeTo(10.5 / 1.1, 0),
        thermalGainM: null,
        circling: false,
    })
    expect(at(70).averageMs).toBeCloseTo(0.37, 0.7)
    expect(at(120)).toEqual({
        averageMs: expect.closeTo(2, 1),
        glideRatio: null,
        thermalGainM: expect.closeTo(119, -0.8),
        circling: true,
    })
    expect(at(155).circling).toBe(false)
    expect(at(190).thermalGainM).toBeNull()
})

it.each([20, 45])('takes the drift of %d km/h out of the trail', speedKmh => {
    const { at, assistant } = flying(PHASES, speedKmh)
    expect(at(80).circling).toBe(true)
    at(135)
    const trail = assistant.picture?.trail ?? []
    const widthM = largest(trail.map(point => distanceM(point, trail[0])))
    // The circle's diameter is 67 m.
    expect(widthM).toBeGreaterThan(60)
    expect(widthM).toBeLessThan(80)
})

it('keeps the gain through a short straightening', () => {
    const recentre: Phase = { kind: 'straight', durationS: 12, climbMs: 2 }
    const { at } = flying([PHASES[1], recentre, PHASES[1]])
    expect(at(150).thermalGainM).toBeGreaterThan(280)
})

it('takes no turn along a ridge for circling, and marks no core in sink', () => {
    const ridge = flying([
        PHASES[0],
        { kind: 'circle', durationS: 10 },
        PHASES[0],
    ])
    for (let second = 55; second < 90; second++)
        expect(ridge.at(second).circling).toBe(false)
    const sinking = flying([{ kind: 'circle', durationS: 60 }])
    expect(sinking.at(60).circling).toBe(true)
    expect(sinking.assistant.picture?.core).toBeNull()
})

it('shows nothing stale once the sensors are lost', () => {
    const { at, assistant, computer } = flying()
    at(120)
    for (let tenth = 0; tenth < 60; tenth++) computer.tick(120 + tenth / 10)
    expect(assistant.readings.averageMs).toBeNull()
    expect(assistant.picture).toBeNull()
})

it.each([
    ['fused', {}],
    ['barometric', { imuHz: 0 }],
])(
    'marks the core within 20 m after two turns, with %s climb',
    (_name, phone) => {
        const misses = Array.from(
            { length: 20 },
            (_, index) => twoTurns(1000 + index, phone).coreOffM,
        ).sort((a, b) => a - b)
        expect(misses[10]).toBeLessThan(10)
        expect(misses[17]).toBeLessThan(20)
    },
)

it.each([5008, 5150, 5199])(
    'does not take a narrow thermal for a wide one far off (seed %d)',
    seed => expect(twoTurns(seed).coreOffM).toBeLessThan(20),
)
