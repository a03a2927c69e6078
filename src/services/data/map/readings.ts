import type { LatLon } from '@vario/types/geo'
import type { TrackChunk } from '@vario/engine/map/flown-track'
import { defineReading } from '@vario/services/data/cockpit/readings'

/** The track of the present or the last flight. */
export const flownTrack = defineReading<{
    chunks: readonly TrackChunk[]
    tail: readonly LatLon[]
}>('flownTrack', { chunks: [], tail: [] })

/** Where the pilot was last seen. It outlasts a loss of GNSS, so that the map stays in place. */
export const lastPosition = defineReading<LatLon | null>('lastPosition', null)
