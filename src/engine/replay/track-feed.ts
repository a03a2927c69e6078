// PLACEHOLDER
import type { Geoid } from '@vario/engine/geo/geoid'
import type { SampleFeed } from '@vario/types/samples'
import type { Track } from '@vario/types/flight'

/** Flies a logged track again, as pressure samples, fixes and ticks. */
export const trackFeed = (_track: Track, _geoid: Geoid): SampleFeed => ({
    durationS: 0,
    advance: () => {},
})
