import type { AirspaceSlab } from '@vario/engine/airspace/section'
import HaloText from '@vario/components/atoms/HaloText'
import type { ProfileScale } from '@vario/utils/profile-scale'
import React from 'react'
import { airspaceStyle } from '@vario/utils/airspace-style'
import { lineThrough } from '@vario/utils/svg-line'
import { usePalette } from '@vario/theme'
import { G, Path } from 'react-native-svg'

interface ProfileAirspaceProps {
    airspaces: readonly AirspaceSlab[]
    scale: ProfileScale
}

const LETTER_POINTS = 7
const LABEL_POINTS = 16

/** The airspace that a profile passes through, over or under. A limit on unsure ground is dashed. */
const ProfileAirspace: React.FC<ProfileAirspaceProps> = ({
    airspaces,
    scale,
}) => {
    const { x, y, lowM, highM } = scale
    const { dark, panel } = usePalette()
    const labelled: { left: number; right: number; top: number }[] = []
    return airspaces
        .filter(
            ({ floorsM, ceilingsM }) =>
                Math.min(...floorsM) < highM && Math.max(...ceilingsM) > lowM,
        )
        .map((slab, index) => {
            const { airspace, fromM, toM, floorsM, ceilingsM } = slab
            const { color } = airspaceStyle(airspace.class, dark)
            const edge = (heightsM: number[]): number[][] =>
                heightsM.map((heightM, step) => [
                    x(fromM + ((toM - fromM) * step) / (heightsM.length - 1)),
                    // Just outside the drawing, so that a higher limit shows no line.
                    Math.max(-2, y(Math.max(lowM, heightM))),
                ])
            const [ceiling, floor] = [edge(ceilingsM), edge(floorsM)]
            const box = { left: x(fromM), right: x(toM), top: ceiling[0][1] }
            const height = floor[0][1] - box.top
            const letters = Math.floor(
                (box.right - box.left - 6) / LETTER_POINTS,
            )
            const hasRoom =
                letters >= 3 &&
                height >= LABEL_POINTS &&
                !labelled.some(
                    other =>
                        other.left < box.right &&
                        other.right > box.left &&
                        Math.abs(other.top - box.top) < LABEL_POINTS,
                )
            if (hasRoom) labelled.push(box)
            return (
                <G key={index}>
                    <Path
                        d={`${lineThrough([...ceiling, ...floor.reverse()].flat())}Z`}
                        fill={color}
                        fillOpacity={
                            slab.isSilent ? 0.04 : slab.isRough ? 0.08 : 0.16
                        }
                        stroke={color}
                        strokeWidth={slab.isSilent ? 0.75 : 1.5}
                        strokeDasharray={slab.isRough ? [5, 4] : undefined}
                    />
                    {hasRoom && (
                        <HaloText
                            x={box.left + 4}
                            y={box.top + 13}
                            size={11}
                            anchor="start"
                            text={
                                airspace.name.length > letters
                                    ? `${airspace.name.slice(0, letters - 1)}…`
                                    : airspace.name
                            }
                            color={color}
                            halo={panel}
                        />
                    )}
                </G>
            )
        })
}

export default ProfileAirspace
