import type { AheadFrame } from '@vario/hooks/terrain-view/use-view-ahead'
import React from 'react'
import { lineThrough } from '@vario/utils/svg-line'
import { useLandColors } from '@vario/hooks/terrain-view/use-land-colors'
import { usePalette } from '@vario/theme'
import { Defs, Image, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { cssColor, skyColors } from '@vario/theme/land-colors'

interface AheadLandProps {
    frame: AheadFrame
}

/** Nearer crests are drawn heavier, which gives the picture its depth. */
const PENS = [
    { upToM: 3000, width: 1.6, opacity: 0.7 },
    { upToM: 8000, width: 1.3, opacity: 0.55 },
    { upToM: 18_000, width: 1, opacity: 0.38 },
    { upToM: Infinity, width: 0.8, opacity: 0.22 },
]

/** The shaded land, its crests and the sky. */
const AheadLand: React.FC<AheadLandProps> = ({ frame }) => {
    const { lens, images, skyline, ridges } = frame
    const land = useLandColors()
    const [zenith, horizon] = skyColors(usePalette().dark)
    const shadow = cssColor(land.shadow)
    const edge = lineThrough([
        0,
        skyline[1],
        ...skyline,
        lens.width,
        skyline[skyline.length - 1],
    ])
    return (
        <>
            <Defs>
                <LinearGradient
                    id="ahead-sky"
                    gradientUnits="userSpaceOnUse"
                    x1={0}
                    y1={0}
                    x2={0}
                    y2={lens.horizonY}>
                    <Stop offset={0} stopColor={zenith} />
                    <Stop offset={1} stopColor={horizon} />
                </LinearGradient>
            </Defs>
            <Rect
                width={lens.width}
                height={lens.height}
                fill={cssColor(land.tints[2][1])}
            />
            {images.map(({ serial, uri, top }) => (
                <Image
                    key={serial}
                    href={{ uri }}
                    y={top}
                    width={lens.width}
                    height={lens.height - top}
                    preserveAspectRatio="none"
                />
            ))}
            {PENS.map(({ upToM, width, opacity }, pen) => (
                <Path
                    key={upToM}
                    d={ridges
                        .filter(
                            ({ depthM }) =>
                                depthM < upToM &&
                                depthM >= (PENS[pen - 1]?.upToM ?? 0),
                        )
                        .map(ridge => lineThrough(ridge.points))
                        .join('')}
                    fill="none"
                    stroke={shadow}
                    strokeWidth={width}
                    strokeOpacity={opacity}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            ))}
            <Path d={`${edge}V0H0Z`} fill="url(#ahead-sky)" />
            <Path
                d={edge}
                fill="none"
                stroke={shadow}
                strokeOpacity={0.35}
                strokeLinejoin="round"
            />
        </>
    )
}

export default React.memo(AheadLand)
