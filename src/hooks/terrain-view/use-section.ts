import type { Job } from '@vario/engine/job'
import { REFRESH_MS } from './use-touchdown'
import { runJob } from '@vario/services/core/jobs'
import { runtime } from '@vario/services/data/instance'
import { useLiveResult } from './use-live-result'
import {
    type AirspaceSlab,
    airspaceSlabs,
} from '@vario/engine/airspace/section'
import {
    type GlideSection,
    type Situation,
    cutSection,
} from '@vario/engine/terrain/outlook'

type FullSection = GlideSection & { airspaces: AirspaceSlab[] }

function* withAirspace(cut: Job<GlideSection | null>): Job<FullSection | null> {
    const section = yield* cut
    return (
        section && {
            ...section,
            airspaces: yield* airspaceSlabs(
                runtime.airspaceAlerts.sky(),
                section.pilot,
                section.bearingDeg,
                section.lengthM,
            ),
        }
    )
}

export const useSection = (
    situation: Situation,
    along: 'track' | 'target',
): FullSection | null =>
    useLiveResult<FullSection | null>(
        signal =>
            runJob(
                withAirspace(
                    cutSection(runtime.elevation.store, situation, along),
                ),
                signal,
            ),
        {
            subject: along === 'target' ? situation.target : along,
            everyMs: REFRESH_MS,
        },
    )
