import type { ParseProblem } from '@vario/types/files'
import type { TrackPoint } from '@vario/types/flight'
import { finishJob } from '@vario/engine/job'
import { loadGeoid } from '@vario/engine/geo/geoid'
import { readIgc } from '@vario/formats/igc/read'
import { trackPoints } from '@vario/engine/logging/track-points'

/** The answer of `vario inspect` for an IGC file: its valid fixes, in file order. */
export const describeIgc = async (
    bytes: Uint8Array,
): Promise<{
    kind: 'igc'
    count: number
    items: TrackPoint[]
    problems: ParseProblem[]
}> => {
    const { track, problems } = finishJob(readIgc(bytes))
    const items = finishJob(trackPoints(track, await loadGeoid()))
    return { kind: 'igc', count: items.length, items, problems }
}
