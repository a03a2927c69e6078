import fc from 'fast-check'
import {
    type DrawnTrack,
    type EastNorth,
    drawTrack,
} from '../../../fixtures/scoring/drawn-tracks'

const ORIGINS = [
    { lat: 46, lon: 8 },
    { lat: -17, lon: 179.999 },
    { lat: 78, lon: -179.99 },
    { lat: 89.995, lon: 20 },
    { lat: 0, lon: 0 },
]

/** Tracks that glide, circle and stand still: in the Alps, across the date line and the equator, and over the pole. */
export const wanderings = (
    maxFixes: number,
    stridesM: number[],
): fc.Arbitrary<DrawnTrack> =>
    fc
        .record({
            origin: fc.constantFrom(...ORIGINS),
            strideM: fc.constantFrom(...stridesM),
            agility: fc.constantFrom(0.3, 1, 3.2),
            moves: fc.array(
                fc.tuple(fc.integer({ min: -1000, max: 1000 }), fc.nat(1000)),
                { maxLength: maxFixes, size: 'max' },
            ),
        })
        .map(({ origin, strideM, agility, moves }) => {
            let [east, north, heading] = [0, 0, 0]
            const offsets = moves.map(([turn, stride]): EastNorth => {
                heading += (agility * turn) / 1000
                east += (Math.sin(heading) * strideM * stride) / 1000
                north += (Math.cos(heading) * strideM * stride) / 1000
                return [east, north]
            })
            return drawTrack(offsets, origin)
        })
