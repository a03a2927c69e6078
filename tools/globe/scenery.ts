import { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { GlobeFlights } from '@vario/formats/globe/messages'
import { PILOT_COLORS } from '@vario/utils/pilot-colors'
import type { Staged } from './stage'
import type { Tile } from '@vario/types/terrain'
import type { Track } from '@vario/types/flight'
import { buildProfile } from '@vario/engine/analysis/profile'
import { encodeParty } from '@vario/formats/globe/party'
import { estimateScore } from '@vario/engine/scoring/solve'
import { finishJob } from '@vario/engine/job'
import { openBundle } from '@vario/formats/hgt/bundle'
import { openInputFile } from '../cli/input-file'
import { scoredFlightKml } from '@vario/formats/kml/scored-flight'
import { surveysOf } from '@vario/engine/terrain/surveys'
import { SHEET_COLUMNS, SHEET_ROWS } from '@vario/engine/terrain/coarse-layer'
import { addTile, describeTile } from '@vario/engine/terrain/tile-blocks'

/** A clean track over some tiles and the bundled coarse layer, as the app would hand them to the globe. */
export const sceneryOf = async (
    track: Track,
    tiles: Tile[],
    name = 'Flight',
): Promise<Staged> => {
    const store = new ElevationStore()
    const base = await openBundle(
        await openInputFile('assets/terrain/base.bin'),
    )
    for (let sheet = 0; sheet < SHEET_COLUMNS * SHEET_ROWS; sheet++)
        store.addSheet(sheet, await base.readSheet(sheet))
    for (const tile of tiles) finishJob(addTile(store, tile))
    const profile = finishJob(buildProfile(track, () => 48))
    const score = finishJob(estimateScore(track))
    return {
        flights: {
            format: 'kml',
            text: finishJob(
                scoredFlightKml({ name, description: name, profile }, score),
            ),
        },
        store,
        surveys: surveysOf(tiles.map(tile => finishJob(describeTile(tile)))),
    }
}

/** Several clean tracks, as the app hands them to the globe. */
export const partyOf = (tracks: Record<string, Track>): GlobeFlights => ({
    format: 'party',
    text: finishJob(
        encodeParty(
            Object.entries(tracks).map(([name, track], i) => ({
                name,
                color: PILOT_COLORS[i],
                profile: finishJob(buildProfile(track, () => 48)),
            })),
        ),
    ),
})
