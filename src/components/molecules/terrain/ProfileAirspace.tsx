import type { AirspaceSlab } from '@vario/services/data/airspace/section'
import HaloText from '@vario/components/atoms/HaloText'
import type { ProfileScale } from '@vario/utils/profile-scale'
import React from 'react'
import { airspaceStyle } from '@vario/utils/airspace-style'
import { usePalette } from '@vario/theme'
import { G, Rect } from 'react-native-svg'

interface ProfileAirspaceProps {
    airspaces: readonly AirspaceSlab[]
    scale: ProfileScale
}

const LETTER_POINTS = 7
const LABEL_POINTS = 16

/** The airspace that a profile passes through, over or under. */
const ProfileAirspace: React.FC<ProfileAirspaceProps> = ({
    airspaces,
    scale,
}) => {
    const { x, y, lowM, highM } = scale
    const { dark, panel } = usePalette()
    const labelled: { left: number; right: number; top: number }[] = []
    return airspaces
        .filter(({ floorM, ceilingM }) => floorM < highM && ceilingM > lowM)
        .map(cut => {
            const { color } = airspaceStyle(cut.class, dark)
            const box = {
                left: x(cut.fromM),
                right: x(cut.toM),
                // Just outside the drawing, so that a higher ceiling shows no line.
                top: Math.max(-2, y(cut.ceilingM)),
            }
            const height = y(Math.max(lowM, cut.floorM)) - box.top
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
                <G key={`${cut.id}-${cut.fromM}`}>
                    <Rect
                        x={box.left}
                        y={box.top}
                        width={box.right - box.left}
                        height={height}
                        fill={color}
                        fillOpacity={0.16}
                        stroke={color}
                        strokeWidth={1.5}
                    />
                    {hasRoom && (
                        <HaloText
                            x={box.left + 4}
                            y={box.top + 13}
                            size={11}
                            anchor="start"
                            text={
                                cut.name.length > letters
                                    ? `${cut.name.slice(0, letters - 1)}…`
                                    : cut.name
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
