import type { Base } from '@vario/services/data/base'
import type { InputFile } from '@vario/types/files'
import type { Source } from './source'
import { demoFeed } from '@vario/engine/simulator/demo-flight'
import { readIgc } from '@vario/formats/igc/read'
import { readWithinLimit } from '@vario/formats/limits'
import { runJob } from '@vario/services/core/jobs'
import { trackFeed } from '@vario/engine/replay/track-feed'

type Player = Pick<Base, 'loadGeoid'> & { source: Source }

export const replayDemo = async (
    { source, loadGeoid }: Player,
    speed: number,
): Promise<void> => {
    const startT = Math.floor(Date.now() / 1000) * 1000
    await source.beginReplay(
        'Demo flight',
        demoFeed(startT, await loadGeoid()),
        speed,
    )
}

/** A file that is not a flight rejects, and changes nothing. */
export const replayFile = async (
    { source, loadGeoid }: Player,
    file: InputFile,
    speed: number,
): Promise<void> => {
    const { track } = await runJob(
        readIgc(await readWithinLimit(file, 'an IGC file')),
    )
    const feed = trackFeed(track, await loadGeoid())
    if (feed.durationS === 0)
        throw new Error(
            `${file.name} holds a single fix, so there is nothing to replay`,
        )
    await source.beginReplay(file.name, feed, speed)
}
