import { climbBand } from '@vario/utils/climb-colors'
import { distanceM } from '@vario/engine/geo/sphere'
import { FlightPath, thinFixes } from '../../globe/flight/path'
import { TWO_THERMALS, profileOf, trackOfLegs } from '../../fixtures/profiles'

const fixesFrom = (lon: number) => {
    const profile = profileOf(trackOfLegs(TWO_THERMALS, { lat: 46, lon }))
    return Array.from(profile.t, (t, i) => ({
        t,
        lat: profile.lat[i],
        lon: profile.lon[i],
        altM: profile.altM[i],
        color: climbBand(profile.varioMs[i]),
    }))
}

it.each([8, 179.99])(
    'thins a track from %d° E, and keeps each fix’s place within 2 m and its colour',
    lon => {
        const fixes = fixesFrom(lon)
        const kept = thinFixes(fixes)
        const path = new FlightPath(kept)
        expect(kept.length).toBeLessThan(0.6 * fixes.length)
        for (const fix of fixes) {
            const place = path.placeAt(fix.t)
            expect(
                Math.hypot(distanceM(place, fix), place.altM - fix.altM),
            ).toBeLessThan(2.01)
            expect(kept.find(({ t }) => t >= fix.t)!.color).toBe(fix.color)
        }
    },
)

it('stays at its ends outside the flight, and holds the camera still in a thermal', () => {
    const fixes = fixesFrom(8)
    const path = new FlightPath(fixes)
    expect(distanceM(path.placeAt(0), fixes[0])).toBeCloseTo(0)
    expect(distanceM(path.placeAt(Infinity), fixes.at(-1)!)).toBeCloseTo(0)

    const [one, opposite] = [fixes[200].t, fixes[210].t]
    expect(
        distanceM(path.placeAt(one), path.placeAt(opposite)),
    ).toBeGreaterThan(60)
    expect(
        distanceM(path.meanPlaceAt(one, 22), path.meanPlaceAt(opposite, 22)),
    ).toBeLessThan(3)
    expect(path.courseAt(fixes[60].t, 20).heading).toBeCloseTo(Math.PI / 2)
})
