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

/** Every definition, by trying every triangle. It shares nothing with the solver. */
export const bruteForce = (fixes: FixColumns) => {
    const km = kmTable(fixes)
    const paths = bruteForcePaths(fixes)
    const best = {
        ...paths,
        freeTriangleKm: 0,
        faiTriangleKm: 0,
        xcontestPoints: paths.threeTpKm,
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
                const perimeter = km[a][b] + km[b][c] + km[c][a]
                if (gap > 0.2 * perimeter) continue
                const isFai =
                    Math.min(km[a][b], km[b][c], km[c][a]) >= 0.28 * perimeter
                const multiplier =
                    1.2 +
                    (isFai ? 0.2 : 0) +
                    (gap <= 0.05 * perimeter ? 0.2 : 0)
                best.freeTriangleKm = Math.max(
                    best.freeTriangleKm,
                    perimeter - gap,
                )
                if (isFai)
                    best.faiTriangleKm = Math.max(
                        best.faiTriangleKm,
                        perimeter - gap,
                    )
                best.xcontestPoints = Math.max(
                    best.xcontestPoints,
                    multiplier * (perimeter - gap),
                )
            }
        }
    }
    return best
}
