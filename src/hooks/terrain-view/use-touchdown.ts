import { runJob } from '@vario/services/core/jobs'
import { runtime } from '@vario/services/data/instance'
import { useLiveResult } from './use-live-result'
import {
    type Situation,
    type Touchdown,
    findOutlook,
} from '@vario/engine/terrain/outlook'

/** With this pause, every fix is seen. */
export const REFRESH_MS = 500

/** Where the glide being flown meets the ground. */
export const useTouchdown = (situation: Situation | null): Touchdown | null =>
    useLiveResult<Touchdown | null>(
        situation &&
            (async signal =>
                (
                    await runJob(
                        findOutlook(runtime.elevation.store, {
                            ...situation,
                            target: null,
                        }),
                        signal,
                    )
                ).touchdown),
        { subject: null, everyMs: REFRESH_MS },
    )
