import type { Elevation } from '@vario/services/data/terrain/elevation'
import type { FlightProfile } from '@vario/types/analysis'
import type { Job } from '@vario/engine/job'
import { locateGlobePage } from '@vario/services/device/globe-page'
import { runJob } from '@vario/services/core/jobs'
import type {
    GlobeFlights,
    SheetAddress,
    Survey,
} from '@vario/formats/globe/messages'
import {
    SHEET_SIDE,
    encodeSheet,
    sheetBounds,
} from '@vario/formats/globe/sheet'
import { positionOf, spreadIndices } from '@vario/engine/analysis/series'
import { surveysOf, unsurveyedTiles } from '@vario/engine/terrain/surveys'

/** Enough to find each tile that a flight crosses for more than a minute or two. */
const PLACES_CHECKED = 400

export interface GlobeContent {
    pageUri: string
    flights: GlobeFlights
    surveys: Survey[]
    /** The tiles under the flight for which there is only coarse terrain. */
    missingTiles: string[]
}

/** `writing` gives the text of `profiles` in `format`. */
export const loadGlobeContent = async (
    elevation: Elevation,
    format: GlobeFlights['format'],
    writing: Job<string>,
    profiles: readonly FlightProfile[],
    signal: AbortSignal,
): Promise<GlobeContent> => {
    const [pageUri, text, bundled] = await Promise.all([
        locateGlobePage(),
        runJob(writing, signal),
        elevation.bundledTiles(),
    ])
    const surveys = surveysOf([...elevation.imported.list.get(), ...bundled])
    const places = profiles.flatMap(profile =>
        spreadIndices(profile.t.length, PLACES_CHECKED).map(fix =>
            positionOf(profile, fix),
        ),
    )
    return {
        pageUri,
        flights: { format, text },
        surveys,
        missingTiles: unsurveyedTiles(surveys, places),
    }
}

export const readSheet = async (
    elevation: Elevation,
    sheet: SheetAddress,
    signal: AbortSignal,
): Promise<string> => {
    const grid = await elevation.grid(
        sheetBounds(sheet),
        SHEET_SIDE,
        SHEET_SIDE,
        signal,
    )
    return runJob(encodeSheet(grid), signal)
}
