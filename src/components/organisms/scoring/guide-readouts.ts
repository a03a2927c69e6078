import { DASH } from '@vario/utils/units'
import type { Readout } from '@vario/components/atoms/Instrument'
import { shortPointsText } from '@vario/utils/route-names'
import { useClosingAdvice } from '@vario/hooks/reads/scoring'
import { useClosingGlide } from '@vario/hooks/scoring/use-closing-glide'
import { useTurn } from '@vario/hooks/map-view/use-turn'
import { useUnits } from '@vario/hooks/reads/preferences'

/** How far it is to the next closing circle, which way to turn, the triangle's points there, and whether it is in glide. */
export const useClosingReadout = (): Readout => {
    const { distance } = useUnits()
    const advice = useClosingAdvice()
    const turnDeg = useTurn(advice?.bearingDeg)
    const isInGlide = useClosingGlide(advice) === 'in glide'
    const cell = { testID: 'to-close', label: 'To close', unit: distance.unit }
    if (!advice) return { ...cell, value: DASH }
    if (!advice.next)
        return {
            ...cell,
            unit: undefined,
            value: 'Done',
            tone: 'lift',
            note: shortPointsText(advice.points),
        }
    return {
        ...cell,
        label: isInGlide ? 'In glide' : cell.label,
        tone: isInGlide ? 'lift' : 'ink',
        value: distance.number(advice.next.toGoKm),
        turnDeg,
        arrowTone: 'caution',
        note: shortPointsText(advice.next.points),
    }
}

/** How far it is to the nearest turn that makes the triangle FAI, which way, and the points after closing it. */
export const useFaiReadout = (): Readout => {
    const { distance } = useUnits()
    const advice = useClosingAdvice()
    const turnDeg = useTurn(advice?.toFai?.bearingDeg)
    const cell = { testID: 'to-fai', label: 'To FAI' }
    if (advice?.isFai)
        return {
            ...cell,
            value: 'Done',
            tone: 'lift',
            note: shortPointsText(advice.fullPoints),
        }
    return {
        ...cell,
        unit: distance.unit,
        value: distance.number(advice?.toFai?.toGoKm),
        turnDeg,
        arrowTone: 'lift',
        note: advice?.toFai ? shortPointsText(advice.toFai.points) : undefined,
    }
}
