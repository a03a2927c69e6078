import Arrow from '@vario/components/atoms/Arrow'
import Glyph from '@vario/components/atoms/Glyph'
import type { LatLon } from '@vario/types/geo'
import React from 'react'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useTurn } from '@vario/hooks/map-view/use-turn'
import { bearingDeg, distanceM } from '@vario/engine/geo/sphere'

interface BannerPointerProps {
    icon: string
    place?: LatLon
}

const SIZE = 32
/** Nearer than the error of a fix, or straight above or below, a place has no direction. */
const LEAST_M = 10

/** Points at a banner's place, with straight on at the top. Without one, it is the banner's icon. */
const BannerPointer: React.FC<BannerPointerProps> = ({ icon, place }) => {
    const turnDeg = useTurn(
        useFlightState(({ position }) =>
            position && place && distanceM(position, place) >= LEAST_M
                ? bearingDeg(position, place)
                : null,
        ),
    )
    return turnDeg === null ? (
        <Glyph name={icon} tone="onFill" size={SIZE} />
    ) : (
        <Arrow kind="pointer" deg={turnDeg} size={SIZE} tone="onFill" />
    )
}

export default React.memo(BannerPointer)
