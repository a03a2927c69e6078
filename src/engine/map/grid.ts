import type { MapFrame } from '@vario/types/scene'
import { pathThrough } from './paths'
import { pointsPerDegree } from './projection'
import { multiplesWithin, roundStepBelow } from '@vario/utils/round-steps'

/** In points. */
const MAX_SPACING = 160

/** Meridians and parallels, which show that the map moves where nothing else is on it. */
export const gridPath = (frame: MapFrame): string => {
    const [east, north] = pointsPerDegree(frame)
    const lines = (centre: number, scale: number, half: number): number[] =>
        multiplesWithin(
            centre - half / scale,
            centre + half / scale,
            roundStepBelow(MAX_SPACING / scale),
        ).map(degrees => (degrees - centre) * scale)
    const right = frame.width / 2
    const bottom = frame.height / 2
    return [
        ...lines(frame.centre.lon, east, right).map(x =>
            pathThrough([
                [x, -bottom],
                [x, bottom],
            ]),
        ),
        ...lines(frame.centre.lat, north, bottom).map(y =>
            pathThrough([
                [-right, -y],
                [right, -y],
            ]),
        ),
    ].join('')
}
