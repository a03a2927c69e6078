import type { Elevation } from '@vario/services/data/terrain/elevation'
import type { FlightProfile } from '@vario/types/analysis'
import type { GroundedPlace } from '@vario/types/places'
import type { Job } from '@vario/engine/job'
import type { PlaceSources } from '@vario/services/data/places/labels'
import { placesAround } from './places'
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
    places: GroundedPlace[]
    /** The tiles under the flight for which there is only coarse terrain. */
    missingTiles: string[]
}

/** `writing` gives the text of `profiles` in `format`. */
export const loadGlobeContent = async (
    sources: PlaceSources & { elevation: Elevation },
    format: GlobeFlights['format'],
    writing: Job<string>,
    profiles: readonly FlightProfile[],
    signal: AbortSignal,
): Promise<Omit<GlobeContent, 'pageUri'>> => {
    const { elevation } = sources
    const [text, bundled] = await Promise.all([
        runJob(writing, signal),
        elevation.bundledTiles(),
    ])
    const surveys = surveysOf([...elevation.imported.list.get(), ...bundled])
    const track = profiles.flatMap(profile =>
        spreadIndices(profile.t.length, PLACES_CHECKED).map(fix =>
            positionOf(profile, fix),
        ),
    )
    return {
        flights: { format, text },
        surveys,
        places: await placesAround(sources, track, signal),
        missingTiles: unsurveyedTiles(surveys, track),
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
