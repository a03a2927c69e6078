import { runJob } from '@vario/services/core/jobs'
import { runtime } from '@vario/services/data/instance'
import { useLiveResult } from './use-live-result'
import {
    type Outlook,
    type Situation,
    findOutlook,
} from '@vario/engine/terrain/outlook'

/** With this pause, every fix is seen. */
export const REFRESH_MS = 500

export const useOutlook = (situation: Situation | null): Outlook | null =>
    useLiveResult<Outlook>(
        situation &&
            (signal =>
                runJob(
                    findOutlook(runtime.elevation.store, situation),
                    signal,
                )),
        {
            subject: situation?.target,
            everyMs: REFRESH_MS,
        },
    )
