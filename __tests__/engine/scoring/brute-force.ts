import type { FixColumns } from '@vario/types/score'
import { metresBetween } from '@vario/engine/geo/sphere'

const kmTable = ({ t, lat, lon }: FixColumns): number[][] =>
    Array.from(t, (_, i) =>
        Array.from(
            t,
            (__, j) => metresBetween(lat[i], lon[i], lat[j], lon[j]) / 1000,
        ),
    )

const longestOfFourLegs = (km: number[][], starts: number[]): number => {
    let longest = starts
    for (let leg = 0; leg < 4; leg++) {
        const before = longest
        longest = km.map((row, to) =>
            before
                .slice(0, to + 1)
                .reduce(
                    (most, soFar, from) => Math.max(most, soFar + row[from]),
                    -Infinity,
                ),
        )
    }
    return Math.max(0, ...longest)
}

/** The definitions of the two paths, by comparing every pair of fixes. */
export const bruteForcePaths = (fixes: FixColumns) => {
    const km = kmTable(fixes)
    return {
        openKm: longestOfFourLegs(
            km,
            km.map((_, at) => (at === 0 ? 0 : -Infinity)),
        ),
        straightKm: Math.max(0, ...(km[0] ?? [])),
        threeTpKm: longestOfFourLegs(
            km,
            km.map(() => 0),
        ),
    }
}

/** Each league's rules, as it words them: a triangle's distance and its points per km. */
const LEAGUES = {
    xcontest: (perimeter: number, gap: number, isFai: boolean) => [
        gap <= 0.2 * perimeter ? perimeter - gap : 0,
        1.2 + (isFai ? 0.2 : 0) + (gap <= 0.05 * perimeter ? 0.2 : 0),
    ],
    ffvl: (perimeter: number, gap: number, isFai: boolean) => [
        gap <= 3 ? perimeter : gap <= 0.05 * perimeter ? perimeter - gap : 0,
        isFai ? 1.4 : 1.2,
    ],
}

/** Every definition, by trying every triangle. It shares nothing with the solver. */
export const bruteForce = (
    fixes: FixColumns,
    league: keyof typeof LEAGUES = 'xcontest',
) => {
    const km = kmTable(fixes)
    const paths = bruteForcePaths(fixes)
    const best = {
        ...paths,
        freeTriangleKm: 0,
        faiTriangleKm: 0,
        points: paths.threeTpKm,
    }
    const gaps = km.map(() => Infinity)
    for (let a = 0; a < km.length; a++) {
        for (let c = km.length - 1; c > a + 1; c--) {
            const gap = (gaps[c] = Math.min(
                gaps[c],
                gaps[c + 1] ?? Infinity,
                km[a][c],
            ))
            for (let b = a + 1; b < c; b++) {
                // Standing still makes no second turnpoint.
                if (km[a][b] === 0 || km[b][c] === 0) continue
                const perimeter = km[a][b] + km[b][c] + km[c][a]
                const isFai =
                    Math.min(km[a][b], km[b][c], km[c][a]) >= 0.28 * perimeter
                const [distance, multiplier] = LEAGUES[league](
                    perimeter,
                    gap,
                    isFai,
                )
                best.freeTriangleKm = Math.max(best.freeTriangleKm, distance)
                if (isFai)
                    best.faiTriangleKm = Math.max(best.faiTriangleKm, distance)
                best.points = Math.max(best.points, multiplier * distance)
            }
        }
    }
    return best
}
