import type { ClosingAdvice } from '@vario/types/score'
import type { Readout } from '@vario/components/atoms/Instrument'
import { shallowEqual } from 'react-redux'
import { shortPointsText } from '@vario/utils/route-names'
import { useClosingGlide } from '@vario/hooks/scoring/use-closing-glide'
import { useReading } from '@vario/hooks/use-reading'
import { useTurn } from '@vario/hooks/map-view/use-turn'
import { useUnits } from '@vario/hooks/reads/preferences'

/** A way to more points; without `toGoKm`, one that has been flown. */
type Way = { points: number; toGoKm?: number; bearingDeg?: number } | null

/** The advice is new with each fix, so only what is shown of it is selected. */
const useWay = (
    wayOf: (advice: ClosingAdvice) => Way,
): Omit<Readout, 'label'> => {
    const { distance } = useUnits()
    const { value, note, bearingDeg } = useReading(
        ({ scoring: { advice } }) => {
            const way = advice && wayOf(advice)
            return {
                value:
                    way && way.toGoKm === undefined
                        ? null
                        : distance.number(way?.toGoKm),
                note: way ? shortPointsText(way.points) : undefined,
                bearingDeg: way?.bearingDeg && Math.round(way.bearingDeg),
            }
        },
        shallowEqual,
    )
    const turnDeg = useTurn(bearingDeg)
    return value === null
        ? { value: 'Done', tone: 'lift', note }
        : { value, unit: distance.unit, note, turnDeg }
}

/** How far it is to the next closing circle, which way to turn, the triangle's points there, and whether it is in glide. */
export const useClosingReadout = (): Readout => ({
    testID: 'to-close',
    label: 'To close',
    arrowTone: 'caution',
    ...useWay(({ next, bearingDeg, points }) =>
        next ? { ...next, bearingDeg } : { points },
    ),
    ...(useClosingGlide() === 'in glide' && {
        label: 'In glide',
        tone: 'lift',
    }),
})

/** How far it is to the nearest turn that makes the triangle FAI, which way, and the points after closing it. */
export const useFaiReadout = (): Readout => ({
    testID: 'to-fai',
    label: 'To FAI',
    arrowTone: 'lift',
    ...useWay(({ isFai, fullPoints, toFai }) =>
        isFai ? { points: fullPoints } : toFai,
    ),
})
