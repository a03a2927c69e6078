import { VOID } from '@vario/engine/terrain/block'
import { describeWithData } from '../../support/shared-data'
import { flatGround } from '../../../fixtures/aero'
import { tileNameAt } from '@vario/engine/terrain/lattice'
import {
    REAL_TILES,
    rangeFit,
    realTile,
    storeAround,
    withMoreVoids,
} from '../../../fixtures/real-terrain'
import { elevationOf, heightOver } from '@vario/engine/terrain/ground'
import { makeTile, storeOf } from '../../../fixtures/terrain'

describeWithData('the range of the ground', () => {
    it.each(REAL_TILES)(
        'on the coarse layer holds 99.9 %% of %s',
        async name => {
            const { share } = rangeFit(
                await storeAround(name),
                await realTile(name),
                127,
            )
            expect(share).toBeGreaterThanOrEqual(0.999)
        },
    )

    it('in voids holds 99.9 % of the ground that they hide', async () => {
        const tile = await realTile('N47E011')
        const store = await storeAround(tile.name, withMoreVoids(tile, 9, 7))
        expect(rangeFit(store, tile, 13).share).toBeGreaterThanOrEqual(0.999)
    })
})

it.each([
    ['the Beauce', 48.2, 1.7, 138],
    ['the Netherlands', 52.4, 5.5, -4],
    ['the Po valley', 45.1, 10, 35],
    ['Kansas', 38.5, -98, 500],
    ['Hungary, where four sheets nearly meet', 47, 20, 85],
])(
    '850 m above %s, a pilot is sure to be 100 m clear of 300 m AGL',
    async (_, lat, lon, groundM) => {
        const ground = (await storeAround(tileNameAt({ lat, lon }))).groundAt(
            lat,
            lon,
        )
        const altitudeM = groundM + 850
        const { lowM, highM } = heightOver(
            { lowM: altitudeM, highM: altitudeM },
            ground,
        )
        expect(lowM).toBeGreaterThan(400)
        expect(highM).toBeGreaterThanOrEqual(850)
    },
)

it('reaches below sea level only in a depression', async () => {
    expect(
        (await storeAround('N31E035')).groundAt(31.5, 35.47)!.lowM,
    ).toBeLessThan(-430)
    expect((await storeAround('N43E007')).groundAt(43.76, 7.45)!.lowM).toBe(-15)
})

it('gives a void a range that grows from its rim, and none to surveyed ground', () => {
    const store = storeOf(
        makeTile('N45E006', (column, row) =>
            (column === 660 && row === 660) ||
            Math.hypot(column - 60, row - 60) < 10
                ? VOID
                : 500,
        ),
    )
    const [surveyed, small, large] = [300, 660, 60].map(cells => {
        const { lowM, highM } = store.groundAt(
            46 - cells / 1200,
            6 + cells / 1200,
        )!
        expect([lowM <= 500, highM >= 500]).toEqual([true, true])
        return highM - lowM
    })
    expect(surveyed).toBe(0)
    expect(small).toBeLessThan(200)
    expect(large).toBeGreaterThan(3 * small)
})

it.each([
    [{ elevM: 0 }, 1624, true, 1624],
    [{ elevM: 1700 }, 1624, true, 1700],
    [{ elevM: null }, 1624, true, 1624],
    [{ elevM: null }, 1624, false, null],
    [{ elevM: 0 }, 400, false, null],
    [{ elevM: 0 }, 20, false, 0],
    [{ elevM: 0 }, null, false, null],
    [{ elevM: 0, kind: 'site' }, 400, false, 0],
    [{ elevM: -237 }, 400, false, null],
    [{ elevM: 1 }, 1624, false, null],
    [{ elevM: 1200 }, 1624, false, 1200],
])(
    'takes %j over ground at %s m (surveyed: %s) as %s',
    (place, groundM, certain, elevM) =>
        expect(
            elevationOf(place, flatGround(groundM, certain).groundAt(0, 0)),
        ).toBe(elevM),
)
