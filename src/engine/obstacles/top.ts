import type { Obstacle } from '@vario/types/aero'
import { groundRange } from '@vario/engine/terrain/ground'
import type { GroundSource, HeightRange } from '@vario/types/geo'

/** The file's top, or else the height on the highest ground that it stands on. */
export const topOf = (
    { topMslM, heightAglM, heightAssumed, span, lat, lon }: Obstacle,
    ground: GroundSource,
): HeightRange => {
    if (topMslM !== null && !heightAssumed)
        return { lowM: topMslM, highM: topMslM }
    const { lowM, highM } = (span ?? [[lat, lon]])
        .map(vertex => groundRange(ground.groundAt(vertex[0], vertex[1])))
        .reduce((a, b) => (a.highM >= b.highM ? a : b))
    if (topMslM === null)
        return { lowM: lowM + heightAglM, highM: highM + heightAglM }
    // Where nobody measured the height, the listed top may be only the ground's.
    const topM = Math.max(topMslM, lowM + heightAglM)
    return { lowM: topM, highM: topM }
}
