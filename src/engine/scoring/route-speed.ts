import type { ScoredRoute } from '@vario/types/score'

/** The scored distance over the time from start to finish. Null where the log's clock stood still or ran back. */
export const routeSpeedKmh = ({
    points,
    closing,
    distanceKm,
}: ScoredRoute): number | null => {
    const start = closing?.start ?? points[0]
    const finish = closing?.finish ?? points[points.length - 1]
    return finish.t > start.t
        ? (distanceKm * 3_600_000) / (finish.t - start.t)
        : null
}
