import type { Tile } from '@vario/types/terrain'
import { VOID } from '@vario/engine/terrain/block'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { tilesInFolder } from '../../../tools/terrain/folder'
import {
    RAYS,
    findReach,
    outlineOf,
    rangeToCover,
} from '@vario/engine/terrain/reach'
import { WING_PRESETS, ratioOverGround } from '@vario/engine/terrain/wing'
import { boundsAround, distanceM, travel } from '@vario/engine/geo/sphere'
import { describeWithData, sharedData } from '../../support/shared-data'
import { makeTile, mountains, storeOf } from '../../../fixtures/terrain'

const CELL_M = 93
const wing = WING_PRESETS.paraglider

/** Two readings of the raw tile between its samples: bilinear, and the higher of its two triangulations. NaN at a void. */
const surfacesAt = ({ heights }: Tile, lat: number, lon: number) => {
    const [x, y] = [(lon - 6) * 1200, (46 - lat) * 1200]
    const [u, v] = [x % 1, y % 1]
    const at = Math.floor(y) * 1201 + Math.floor(x)
    const [a, b, c, d] = [
        heights[at],
        heights[at + 1],
        heights[at + 1201],
        heights[at + 1202],
    ]
    if (Math.min(a, b, c, d) === VOID) return { smooth: NaN, roof: NaN }
    const one =
        u > v ? a + u * (b - a) + v * (d - b) : a + v * (c - a) + u * (d - c)
    const other =
        u + v < 1
            ? a + u * (b - a) + v * (c - a)
            : d + (1 - u) * (c - d) + (1 - v) * (b - d)
    return {
        smooth: (a * (1 - u) + b * u) * (1 - v) + (c * (1 - u) + d * u) * v,
        roof: Math.max(one, other),
    }
}

const places = fc.sample(
    fc.noBias(
        fc.record({
            north: fc.integer({ min: 0, max: 4000 }),
            east: fc.integer({ min: 0, max: 4000 }),
            heightM: fc.integer({ min: 220, max: 1200 }),
            dirDeg: fc.integer({ min: 0, max: 359 }),
            speedKmh: fc.integer({ min: 0, max: 20 }),
        }),
    ),
    { seed: 6, numRuns: 12 },
)

/** How far short of brute force each ray stops, against either surface. */
const shortfalls = (tile: Tile) => {
    const store = storeOf(tile)
    return places.flatMap(({ north, east, heightM, ...air }) => {
        const place = { lat: 45.3 + north / 10_000, lon: 6.3 + east / 10_000 }
        const pilot = {
            ...place,
            altitudeM: store.groundAt(place.lat, place.lon)!.elevM + heightM,
        }
        const wind = { ...air, quality: 'fullCircle' as const, t: 0 }
        return finishJob(findReach(store, pilot, wing, wind)).checkedM.map(
            (lengthM, ray) => {
                const bearing = (360 * ray) / RAYS
                const ratio = ratioOverGround(wing, wind, bearing)
                let roofM = Infinity
                // The steps shrink where the ray stopped, so as to find a corner that it only clipped.
                for (
                    let atM = 0;
                    ;
                    atM += Math.abs(atM - lengthM - 10) < 10 ? 0.05 : 5
                ) {
                    const { lat, lon } = travel(pilot, bearing, atM)
                    const { smooth, roof } = surfacesAt(tile, lat, lon)
                    const floorM = pilot.altitudeM - atM / ratio - wing.marginM
                    if (!(floorM >= roof)) roofM = Math.min(roofM, atM)
                    if (!(floorM >= smooth))
                        return { roof: roofM - lengthM, smooth: atM - lengthM }
                }
            },
        )
    })
}

const expectAgreement = (tile: Tile) => {
    const rays = shortfalls(tile)
    expect(rays.filter(({ roof, smooth }) => roof < 0 || smooth < 0)).toEqual(
        [],
    )
    expect(rays.filter(({ roof }) => roof > CELL_M)).toEqual([])
    // A ray may graze a crest that the bilinear surface rounds off.
    expect(
        rays.filter(({ smooth }) => smooth <= CELL_M).length,
    ).toBeGreaterThan(0.99 * rays.length)
}

describeWithData('reach over N45E006', () => {
    it('agrees with brute force to one cell, and is never hopeful', async () => {
        const [packed] = await tilesInFolder(
            sharedData('terrain'),
            name => name === 'N45E006',
        )
        expectAgreement(await packed.read())
    })
})

describe('reach', () => {
    it('agrees with brute force over generated mountains', () => {
        expectAgreement(makeTile('N45E006', mountains))
    })

    it('lies downwind over a plain, less the margin', () => {
        const wind = {
            dirDeg: 270,
            speedKmh: 18.5,
            quality: 'fullCircle' as const,
            t: 0,
        }
        const { checkedM } = finishJob(
            findReach(
                storeOf(makeTile('N45E006', () => 400)),
                { lat: 45.5, lon: 6.5, altitudeM: 1500 },
                wing,
                wind,
            ),
        )
        expect(checkedM[RAYS / 4]).toBeCloseTo(11_990, 0)
        expect(checkedM[(3 * RAYS) / 4]).toBeCloseTo(3990, 0)
    })

    it('draws its outline in beside a short ray', () => {
        const centre = { lat: 45.5, lon: 6.5 }
        const lengths = outlineOf(centre, [900, 100, 900, 900, 900]).map(
            point => Math.round(distanceM(centre, point)),
        )
        expect(lengths).toEqual([100, 100, 100, 900, 900])
    })
})

it('for a small map, stops its rays outside the map and changes nothing inside', () => {
    // Voids make part of the ground doubtful.
    const store = storeOf(
        makeTile('N45E006', (column, row) =>
            column > 610 && column < 640 ? VOID : mountains(column, row),
        ),
    )
    for (const [heightM, halfSideM] of [
        [300, 150],
        [900, 150],
        [900, 2500],
    ]) {
        const at = { lat: 45.5, lon: 6.5 }
        const groundM = store.groundAt(at.lat, at.lon)!.elevM
        const pilot = { ...at, altitudeM: groundM + heightM }
        const rangeM = rangeToCover(at, boundsAround(at, halfSideM))
        const cornerM = Math.SQRT2 * halfSideM
        const onMap = (range?: number) => {
            const reach = finishJob(findReach(store, pilot, wing, null, range))
            return [...reach.checkedM, ...reach.estimatedM].map(lengthM =>
                Math.min(cornerM, lengthM),
            )
        }
        expect(rangeM).toBeLessThanOrEqual(Math.max(1000, 2.2 * cornerM))
        expect(onMap(rangeM)).toEqual(
            onMap().map(lengthM => expect.closeTo(lengthM, -1)),
        )
    }
})
