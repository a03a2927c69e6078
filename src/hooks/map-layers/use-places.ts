import type { NamedPlace } from '@vario/types/places'
import { runtime } from '@vario/services/data/instance'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useAsyncResult } from '@vario/hooks/use-job-result'
import { useCallback } from 'react'
import {
    type LabelRoom,
    placesToLabel,
} from '@vario/services/data/places/labels'

const NONE: readonly NamedPlace[] = []

/** The places to label. Memoise `room`. */
export const usePlaces = (room: LabelRoom | null): readonly NamedPlace[] => {
    const { waypoints } = useAeroLibrary()
    return (
        useAsyncResult(
            useCallback(
                async signal =>
                    room ? placesToLabel(runtime, room, signal) : NONE,
                // eslint-disable-next-line react-hooks/exhaustive-deps -- An import changes the result.
                [room, waypoints],
            ),
        ) ?? NONE
    )
}
