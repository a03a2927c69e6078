import type { AheadFrame } from '@vario/hooks/terrain-view/use-view-ahead'
import HaloText from '@vario/components/atoms/HaloText'
import { Path } from 'react-native-svg'
import React from 'react'
import { lineThrough } from '@vario/utils/svg-line'
import { usePalette } from '@vario/theme'
import { useUnits } from '@vario/hooks/reads/preferences'

interface AheadRangesProps {
    frame: AheadFrame
}

const LABEL_HEIGHT = 16
/** The bottom corners are for the arrow to a target that is out of view. */
const ARROW_ROOM = 58
/** A line is labelled at its right end, if that is this near the picture's edge. */
const LABEL_ROOM = 70

/** Lines of equal distance, laid over the ground. */
const AheadRanges: React.FC<AheadRangesProps> = ({ frame }) => {
    const { lens, ranges, rangesM } = frame
    const { dark, ink, ground } = usePalette()
    const { distance } = useUnits()
    const labels: { x: number; y: number; km: number }[] = []
    ranges.forEach((lines, range) => {
        const [x, y] = lines.at(-1)?.slice(-2) ?? [0, 0]
        const isFree = labels.every(
            label => Math.abs(label.y - y) > LABEL_HEIGHT,
        )
        if (
            x > lens.width - LABEL_ROOM &&
            y < lens.height - ARROW_ROOM &&
            isFree
        )
            labels.push({ x, y, km: rangesM[range] / 1000 })
    })
    return (
        <>
            <Path
                d={ranges.flat().map(lineThrough).join('')}
                fill="none"
                stroke="#ffffff"
                strokeOpacity={dark ? 0.4 : 0.75}
                strokeLinejoin="round"
            />
            {labels.map(({ x, y, km }) => (
                <HaloText
                    key={km}
                    x={x - 3}
                    y={y - 3}
                    size={11}
                    anchor="end"
                    text={distance.text(
                        km,
                        distance.fromStored(km) < 0.9 ? 1 : 0,
                    )}
                    color={ink}
                    halo={ground}
                />
            ))}
        </>
    )
}

export default React.memo(AheadRanges)
