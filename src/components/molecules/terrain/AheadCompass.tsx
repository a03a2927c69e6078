import type { AheadFrame } from '@vario/hooks/terrain-view/use-view-ahead'
import HaloPath from '@vario/components/atoms/HaloPath'
import HaloText from '@vario/components/atoms/HaloText'
import React from 'react'
import { Rect } from 'react-native-svg'
import { bearingText } from '@vario/utils/units'
import { driftDeg } from '@vario/engine/terrain/wing'
import { multiplesWithin } from '@vario/utils/round-steps'
import { usePalette } from '@vario/theme'
import { xOfAngle } from '@vario/engine/terrain/lens'
import { RAD, wrap360 } from '@vario/engine/geo/sphere'

interface AheadCompassProps {
    frame: AheadFrame
}

const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']
/** Less than this is within the error of the wind. */
const LEAST_DRIFT_DEG = 2
const NOSE_Y = 46

/** The bearings along the top, the track in their middle, and where the wing points when the wind is known. */
const AheadCompass: React.FC<AheadCompassProps> = ({ frame }) => {
    const { lens, facingDeg, situation } = frame
    const { wind, trackDeg, speedKmh } = situation
    const { ink, ground, second, accent, onFill } = usePalette()
    const middle = lens.width / 2
    const halfDeg = Math.atan(middle / lens.focal) / RAD
    const marks = multiplesWithin(
        facingDeg - halfDeg,
        facingDeg + halfDeg,
        5,
    ).map(deg => ({
        deg: wrap360(deg),
        x: xOfAngle(lens, deg - facingDeg),
    }))
    const drift =
        wind && trackDeg !== null && speedKmh !== null
            ? driftDeg(wind, trackDeg, speedKmh)
            : 0
    const noseX = Math.max(
        14,
        Math.min(lens.width - 14, xOfAngle(lens, -drift)),
    )

    return (
        <>
            <Rect
                width={lens.width}
                height={30}
                fill={ground}
                fillOpacity={0.6}
            />
            <HaloPath
                d={marks
                    .map(({ deg, x }) => `M${x} 30v${deg % 15 ? -3 : -7}`)
                    .join('')}
                color={ink}

                width={1}
            />
            {marks
                .filter(
                    ({ deg, x }) => deg % 15 === 0 && Math.abs(x - middle) > 44,
                )
                .map(({ deg, x }) => (
                    <HaloText
                        key={deg}
                        x={x}
                        y={17}
                        size={13}
                        text={POINTS[deg / 45] ?? String(deg)}
                        color={ink}
                    />
                ))}
            <Rect
                x={middle - 28}
                y={3}
                width={56}
                height={25}
                rx={6}
                fill={accent}
            />
            <HaloText
                x={middle}
                y={22}
                size={17}
                text={bearingText(facingDeg)}
                color={onFill}
            />
            {Math.abs(drift) >= LEAST_DRIFT_DEG && (
                <>
                    <HaloPath
                        d={`M${middle} 30V${NOSE_Y}H${noseX}`}
                        color={second}
                        halo={ground}
                        width={1.5}
                    />
                    <HaloPath
                        d={`M${noseX} ${NOSE_Y - 9}l8 16l-8 -4l-8 4z`}
                        color={second}
                        halo={ground}
                        width={1}
                        filled
                    />
                    <HaloText
                        x={(noseX + middle) / 2}
                        y={NOSE_Y + 24}
                        size={13}
                        within={lens.width}
                        text={`Drift ${Math.round(Math.abs(drift))}° ${drift > 0 ? 'right' : 'left'}`}
                        color={second}
                        halo={ground}
                    />
                </>
            )}
        </>
    )
}

export default React.memo(AheadCompass)
