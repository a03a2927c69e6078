import { beginReplay } from './source'
import { demoFeed } from '@vario/engine/simulator/demo-flight'
import { ensureGeoid } from './geoid'
import { pickFiles } from '@vario/services/device/file-picker'
import { readIgc } from '@vario/formats/igc/read'
import { readWithinLimit } from '@vario/formats/limits'
import { runJob } from '@vario/services/core/jobs'
import { trackFeed } from '@vario/engine/replay/track-feed'

export const replayDemo = async (speed: number): Promise<void> => {
    const startT = Math.floor(Date.now() / 1000) * 1000
    await beginReplay(
        'Demo flight',
        demoFeed(startT, await ensureGeoid()),
        speed,
    )
}

/** False when the pilot picks no file. A file that is not a flight rejects, and changes nothing. */
export const replayPickedFile = async (speed: number): Promise<boolean> => {
    const [file] = await pickFiles({ multiple: false })
    if (!file) return false
    const { track } = await runJob(
        readIgc(await readWithinLimit(file, 'an IGC file')),
    )
    await beginReplay(file.name, trackFeed(track, await ensureGeoid()), speed)
    return true
}
