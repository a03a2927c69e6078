import { finishJob } from '@vario/engine/job'
import { lensFor } from '@vario/engine/terrain/lens'
import { placesAhead } from '@vario/engine/places/ahead'

const town = (name: string, lat: number, lon = 7) => ({
    kind: 'town' as const,
    name,
    lat,
    lon,
    rank: 10,
})
const PLACES = [
    town('Near', 46.03),
    town('Beside it', 46.0301),
    town('Behind the ridge', 46.12),
    town('Behind the pilot', 45.95),
    town('Right', 46.04, 7.015),
]
/** A plain at 500 m, with a ridge across it 10 km to the north. */
const groundM = ({ lat }: { lat: number }) =>
    Math.abs(lat - 46.09) < 0.005 ? 1500 : 500
const seenFrom = (altitudeM: number) =>
    finishJob(
        placesAhead(PLACES, groundM, {
            pilot: { lat: 46, lon: 7, altitudeM },
            facingDeg: 0,
            lens: lensFor(400, 900),
        }),
    )

it('names what is in sight, where it lies, and no name over another', () => {
    const [near, right, ...others] = seenFrom(2000)
    expect([near.place.name, right.place.name, others]).toEqual([
        'Near',
        'Right',
        [],
    ])
    expect(near.x).toBeCloseTo(200)
    expect(right.x).toBeGreaterThan(280)
    expect(seenFrom(5500).map(({ place }) => place.name)).toContain(
        'Behind the ridge',
    )
})
