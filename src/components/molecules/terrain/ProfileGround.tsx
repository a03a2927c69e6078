import type { GlideSection } from '@vario/engine/terrain/outlook'
import HaloText from '@vario/components/atoms/HaloText'
import type { ProfileScale } from '@vario/utils/profile-scale'
import React from 'react'
import { cssColor } from '@vario/theme/land-colors'
import { lineThrough } from '@vario/utils/svg-line'
import { tintAt } from '@vario/engine/terrain/tints'
import { useLandColors } from '@vario/hooks/terrain-view/use-land-colors'
import { usePalette } from '@vario/theme'
import { useUnits } from '@vario/hooks/reads/preferences'
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg'
import { multiplesWithin, roundStepBelow } from '@vario/utils/round-steps'

interface ProfileGroundProps {
    section: GlideSection
    scale: ProfileScale
}

/** Stretches of one kind of ground. Unknown ground is left out. */
const stretchesOf = (
    { elevM, certain, lengthM }: GlideSection,
    { x, y }: ProfileScale,
): { certain: boolean; points: number[] }[] => {
    const stretches: { certain: boolean; points: number[] }[] = []
    const binM = lengthM / elevM.length
    elevM.forEach((topM, bin) => {
        if (Number.isNaN(topM)) return
        const joins = (other: number): boolean =>
            Number.isFinite(elevM[other]) && certain[other] === certain[bin]
        const edge = (other: number): number =>
            y(Number.isFinite(elevM[other]) ? (topM + elevM[other]) / 2 : topM)
        if (!joins(bin - 1))
            stretches.push({
                certain: certain[bin],
                points: [x(bin * binM), edge(bin - 1)],
            })
        const { points } = stretches[stretches.length - 1]
        points.push(x((bin + 0.5) * binM), y(topM))
        if (!joins(bin + 1)) points.push(x((bin + 1) * binM), edge(bin + 1))
    })
    return stretches
}

const STOPS = [0, 0.2, 0.4, 0.6, 0.8, 1]

/** The ground of a profile, with its scales. Ground that is not surveyed is grey, under a dashed line. */
const ProfileGround: React.FC<ProfileGroundProps> = ({ section, scale }) => {
    const { x, y, left, right, top, bottom, lowM, highM } = scale
    const { ink, inkSoft, rule, panel } = usePalette()
    const land = useLandColors()
    const { altitude, distance } = useUnits()
    const [low, high] = [altitude.fromStored(lowM), altitude.fromStored(highM)]
    const levels = multiplesWithin(
        low,
        high,
        roundStepBelow((high - low) / Math.max(2, (bottom - top) / 130)),
    )
        .map(altitude.toStored)
        .filter(
            levelM =>
                y(levelM) > top + 16 &&
                Math.abs(y(levelM) - y(section.pilot.altitudeM) - 8) > 30,
        )
    const length = distance.fromStored(section.lengthM / 1000)
    const step = roundStepBelow(length / 3)
    const marks = multiplesWithin(step, 0.95 * length, step).map(
        distance.toStored,
    )

    return (
        <>
            <Defs>
                <LinearGradient
                    id="profile-land"
                    gradientUnits="userSpaceOnUse"
                    x1={0}
                    y1={bottom}
                    x2={0}
                    y2={top}>
                    {STOPS.map(share => (
                        <Stop
                            key={share}
                            offset={share}
                            stopColor={cssColor(
                                tintAt(land, lowM + share * (highM - lowM)),
                            )}
                        />
                    ))}
                </LinearGradient>
            </Defs>
            {stretchesOf(section, scale).map(({ certain, points }) => (
                <G key={points[0]}>
                    <Path
                        d={`${lineThrough(points)}V${bottom}H${points[0]}Z`}
                        fill={certain ? 'url(#profile-land)' : rule}
                    />
                    <Path
                        d={lineThrough(points)}
                        fill="none"
                        stroke={inkSoft}
                        strokeWidth={1.5}
                        strokeLinejoin="round"
                        strokeDasharray={certain ? undefined : [3, 3]}
                    />
                </G>
            ))}
            <Path
                d={levels
                    .map(levelM => `M${left} ${y(levelM)}H${right}`)
                    .join('')}
                stroke={ink}
                strokeOpacity={0.12}
            />
            <Path
                d={`M${left} ${bottom}H${right}${marks.map(km => `M${x(km * 1000)} ${bottom}v4`).join('')}`}
                stroke={inkSoft}
            />
            {levels.map(levelM => (
                <HaloText
                    key={levelM}
                    x={left + 2}
                    y={y(levelM) - 4}
                    size={11}
                    anchor="start"
                    text={altitude.text(levelM)}
                    color={inkSoft}
                    halo={panel}
                />
            ))}
            {marks.map(km => (
                <HaloText
                    key={km}
                    x={x(km * 1000)}
                    y={bottom + 15}
                    size={11}
                    within={right}
                    text={distance.text(km, step < 1 ? 1 : 0)}
                    color={inkSoft}
                    halo={panel}
                />
            ))}
        </>
    )
}

export default ProfileGround
