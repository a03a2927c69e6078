import type { MapCamera } from '@vario/types/map'
import type { SeenFix } from '@vario/types/live'
import { boundsAround } from '@vario/engine/geo/sphere'
import { boundsOf } from '@vario/engine/geo/bounds'

/** More than two of the longest intervals: the pilot has no coverage, or has stopped. */
const STALE_MS = 5 * 60_000
/** A valley, with its ridges. */
export const CLOSE_UP_SPAN_M = 4000
/** So that the overview shows where a lone pilot is, and a close-up is always closer. */
const AROUND_EACH_M = 2 * CLOSE_UP_SPAN_M

export const isStale = ({ localT }: SeenFix, now: number): boolean =>
    now - localT > STALE_MS

/** Shows the pilots who are live, or if there are none, all of them. Null for no pilots. */
export const overviewOf = (
    fixes: readonly SeenFix[],
    now: number,
): MapCamera | null => {
    const live = fixes.filter(fix => !isStale(fix, now))
    const fit = boundsOf(
        (live.length > 0 ? live : fixes).flatMap(fix => {
            const { south, west, north, east } = boundsAround(
                fix,
                AROUND_EACH_M,
            )
            return [
                { lat: south, lon: west },
                { lat: north, lon: east },
            ]
        }),
    )
    return fit && { fit }
}
