import type { Job } from '@vario/engine/job'
import type { LandColors } from '@vario/engine/terrain/tints'
import type { Motion } from './use-situation'
import type { Size } from '@vario/types/scene'
import { bearingDeg } from '@vario/engine/geo/sphere'
import { pngUri } from '@vario/formats/png'
import { runJob } from '@vario/services/core/jobs'
import { runtime } from '@vario/services/data/instance'
import { useLandColors } from './use-land-colors'
import { useLiveResult } from './use-live-result'
import { useUnits } from '@vario/hooks/reads/preferences'
import { type Lens, lensFor } from '@vario/engine/terrain/lens'
import {
    type Outlook,
    type Situation,
    findOutlook,
} from '@vario/engine/terrain/outlook'
import { type ViewAhead, renderAhead } from '@vario/engine/terrain/view-ahead'

/** A picture with what is marked on it, all from one moment. */
export interface AheadFrame
    extends Omit<ViewAhead, 'picture' | 'top'>, Outlook {
    /** The newest comes last. A phone decodes it after the first paint, so the one before stays behind it. */
    images: { serial: number; uri: string; top: number }[]
    rangesM: number[]
    lens: Lens
    facingDeg: number
    situation: Situation & Motion
    /** For placing the target, where its elevation is only an estimate. */
    targetGroundM: number | null
}

/** A picture for each fix. */
const REFRESH_MS = 900
/** Lines are laid over the ground at these distances, in the pilot's unit. They give it shape and scale. */
const RANGES = [0.2, 0.5, 1, 2, 3, 5, 10]

function* frameOf(
    situation: Situation & Motion,
    lens: Lens,
    colors: LandColors,
    rangesM: number[],
    last: AheadFrame | null,
): Job<AheadFrame> {
    const { pilot, trackDeg, target } = situation
    const facingDeg =
        trackDeg ??
        (target ? bearingDeg(pilot, target) : (last?.facingDeg ?? 0))
    const before = last?.images.slice(-1) ?? []
    const { picture, top, ...view } = yield* renderAhead(
        runtime.elevation.store,
        pilot,
        facingDeg,
        lens,
        colors,
        rangesM,
    )
    return {
        ...view,
        ...(yield* findOutlook(runtime.elevation.store, situation)),
        images: [
            ...before,
            {
                serial: (before[0]?.serial ?? 0) + 1,
                uri: yield* pngUri(picture),
                top,
            },
        ],
        lens,
        rangesM,
        facingDeg,
        situation,
        targetGroundM:
            (target &&
                runtime.elevation.store.groundAt(target.lat, target.lon)
                    ?.elevM) ??
            null,
    }
}

export const useViewAhead = (
    situation: Situation & Motion,
    size: Size,
): AheadFrame | null => {
    const colors = useLandColors()
    const { distance } = useUnits()
    const rangesM = RANGES.map(range => 1000 * distance.toStored(range))
    return useLiveResult<AheadFrame>(
        size.width < 1 || size.height < 1
            ? null
            : (signal, last) =>
                  runJob(
                      frameOf(
                          situation,
                          lensFor(size.width, size.height),
                          colors,
                          rangesM,
                          last,
                      ),
                      signal,
                  ),
        { subject: size, everyMs: REFRESH_MS },
    )
}
