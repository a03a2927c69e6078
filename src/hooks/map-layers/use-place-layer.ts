import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { usePlaces } from './use-places'
import type { MapShape, MapWindow } from '@vario/types/map'

/** About the width of a name. */
const SPACING_POINTS = 80
/** For the whole window, of which a part is in view. */
const MAX_PLACES = 30

/** Towns, and imported peaks and waypoints. */
export const usePlaceLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const color = useMapColors().place
    const places = usePlaces(
        useMemo(
            () =>
                window && {
                    bounds: window.bounds,
                    spacingM: SPACING_POINTS * window.metresPerPoint,
                    limit: MAX_PLACES,
                    withoutSites: true,
                },
            [window],
        ),
    )
    return useMemo(
        () =>
            // The last marker's label is placed first.
            [...places].reverse().map((place): MapShape => ({
                id: `place-${place.lat}-${place.lon}`,
                kind: 'marker',
                at: place,
                symbol:
                    place.kind === 'town' || place.kind === 'peak'
                        ? place.kind
                        : 'waypoint',
                color,
                label: place.name,
                isBackground: true,
            })),
        [places, color],
    )
}
