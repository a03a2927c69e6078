import type { FlightReview } from './use-flight-review'
import { runtime } from '@vario/services/data/instance'
import { useWatched } from '@vario/hooks/use-watched'
import {
    type AirspaceReport,
    checkAirspace,
} from '@vario/services/data/logbook/airspace-check'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import {
    useAeroLibrary,
    useHiddenClasses,
    useImportedFiles,
} from '@vario/hooks/reads/aero'

/** It runs anew when airspace, terrain or the track changes. */
export const useAirspaceCheck = (
    review: FlightReview,
): UseQueryResult<AirspaceReport> => {
    const library = useAeroLibrary()
    const hidden = useHiddenClasses()
    const { t } = review.profile
    return useQuery({
        queryKey: [
            'airspace-check',
            [review.flight.id, t[0], t.length],
            useImportedFiles().map(file => file.copy),
            [...library.classCounts],
            hidden,
            useWatched(runtime.elevation.revision),
        ],
        queryFn: ({ signal }) =>
            checkAirspace(runtime.elevation, library, hidden, review, signal),
        enabled: library.ready,
        structuralSharing: false,
        gcTime: 0,
    })
}
