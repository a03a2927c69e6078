import { heightAbove } from '@vario/engine/flight/height-above'

it('takes a height above take-off from one kind of altitude, never across two', () => {
    const takeoff = { baroAltM: 900, gnssMslM: 1000 }
    expect(heightAbove(takeoff, { baroAltM: 1400, gnssMslM: 1530 })).toBe(500)
    expect(heightAbove(takeoff, { baroAltM: null, gnssMslM: 1530 })).toBe(530)
    expect(
        heightAbove(
            { baroAltM: null, gnssMslM: 1000 },
            { baroAltM: 1400, gnssMslM: null },
        ),
    ).toBeNull()
})
