import type { AheadFrame } from '@vario/hooks/terrain-view/use-view-ahead'
import HaloPath from '@vario/components/atoms/HaloPath'
import HaloText from '@vario/components/atoms/HaloText'
import React from 'react'
import { ringAt } from '@vario/utils/svg-line'
import { roughUnless } from '@vario/utils/glide-words'
import { useMapColors } from '@vario/theme/map-colors'
import { usePalette } from '@vario/theme'
import { useUnits } from '@vario/hooks/reads/preferences'
import { CURVATURE, project } from '@vario/engine/terrain/lens'

interface AheadMarksProps {
    frame: AheadFrame
}

/** Marks keep this far inside the picture. */
const EDGE = 22
const POLE = 34

/** The horizon, the flight-path marker with its touchdown point, and the target. */
const AheadMarks: React.FC<AheadMarksProps> = ({ frame }) => {
    const { lens, facingDeg, situation, touchdown, glide, targetGroundM } =
        frame
    const { pilot, target, slope } = situation
    const { ink, ground, accent } = usePalette()
    const targetColor = useMapColors().target
    const units = useUnits()
    const middle = lens.width / 2
    const inside = (y: number): number =>
        Math.max(3 * EDGE, Math.min(lens.height - 2 * EDGE, y))
    const pathY =
        slope === null
            ? null
            : inside(
                  lens.horizonY +
                      lens.focal * (CURVATURE * (touchdown?.atM ?? 0) - slope),
              )
    const at =
        target &&
        project(
            lens,
            pilot,
            facingDeg,
            target,
            glide?.targetElevM ?? targetGroundM ?? pilot.altitudeM,
        )
    const side = at && (at.x < 0 ? -1 : at.x > lens.width ? 1 : 0)
    const edgeX = middle + (side ?? 0) * (middle - 6)

    return (
        <>
            <HaloPath
                d={`M0 ${lens.horizonY}H${middle - 34}M${middle + 34} ${lens.horizonY}H${lens.width}`}
                color={ink}

                width={1}
                dash={[7, 5]}
            />
            <HaloText
                x={6}
                y={lens.horizonY - 6}
                size={12}
                anchor="start"
                text={units.altitude.text(pilot.altitudeM)}
                color={ink}
                halo={ground}
            />
            {at && glide && side === 0 && (
                <>
                    <HaloPath
                        d={`${ringAt(at.x, inside(at.y), 9, 3.5)}M${at.x} ${inside(at.y)}v${-POLE}`}
                        color={targetColor}
                        halo={ground}
                        dash={glide.blockedAtM === null ? undefined : [2, 4]}
                    />
                    <HaloPath
                        d={`M${at.x} ${inside(at.y) - POLE}l18 7l-18 7z`}
                        color={targetColor}
                        halo={ground}
                        filled
                    />
                </>
            )}
            {at && side ? (
                <>
                    <HaloPath
                        d={`M${edgeX} ${lens.height - 44}l${-18 * side} -12v24z`}
                        color={targetColor}
                        halo={ground}
                        filled
                    />
                    <HaloText
                        x={edgeX}
                        y={lens.height - 12}
                        within={lens.width}
                        text={`${Math.round(Math.abs(at.rightDeg))}° ${side > 0 ? 'right' : 'left'}`}
                        color={targetColor}
                        halo={ground}
                    />
                </>
            ) : null}
            {pathY !== null && (
                <HaloPath
                    d={`${ringAt(middle, pathY, 10)}M${middle - 26} ${pathY}h16m20 0h16M${middle} ${pathY - 10}v-9`}
                    color={accent}
                    halo={ground}
                    width={2.5}
                />
            )}
            {pathY !== null && touchdown && (
                <>
                    <HaloPath
                        d={ringAt(middle, pathY, 2)}
                        color={accent}
                        halo={ground}
                        filled={touchdown.certain}
                    />
                    <HaloText
                        x={middle}
                        y={pathY + 32}
                        size={17}
                        text={roughUnless(
                            touchdown.certain,
                            units.distance.text(touchdown.atM / 1000),
                        )}
                        color={accent}
                        halo={ground}
                    />
                </>
            )}
        </>
    )
}

export default React.memo(AheadMarks)
