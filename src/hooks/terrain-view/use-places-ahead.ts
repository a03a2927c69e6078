import type { AheadFrame } from './use-view-ahead'
import { boundsAround } from '@vario/engine/geo/sphere'
import { runtime } from '@vario/services/data/instance'
import { useJobResult } from '@vario/hooks/use-job-result'
import { usePlaces } from '@vario/hooks/map-layers/use-places'
import { type PlaceAhead, placesAhead } from '@vario/engine/places/ahead'
import { useCallback, useMemo } from 'react'

const RADIUS_M = 25_000
const SPACING_M = 2500
const MAX_CANDIDATES = 150

/** To about 5 km, so that the candidates are chosen anew only every few minutes. */
const roughly = (deg: number): number => Math.round(deg * 20) / 20

export const usePlacesAhead = ({
    situation: { pilot },
    facingDeg,
    lens,
}: AheadFrame): readonly PlaceAhead[] => {
    const [lat, lon] = [roughly(pilot.lat), roughly(pilot.lon)]
    const places = usePlaces(
        useMemo(
            () => ({
                bounds: boundsAround({ lat, lon }, RADIUS_M),
                spacingM: SPACING_M,
                limit: MAX_CANDIDATES,
            }),
            [lat, lon],
        ),
    )
    return (
        useJobResult(
            useCallback(
                () =>
                    placesAhead(
                        places,
                        at =>
                            runtime.elevation.store.surfaceAt(at.lat, at.lon)
                                ?.elevM,
                        { pilot, facingDeg, lens },
                    ),
                [places, pilot, facingDeg, lens],
            ),
        ) ?? []
    )
}
