import React from 'react'
import Tag from '@vario/components/atoms/Tag'
import type { Tone } from '@vario/theme'
import type { VarioSource } from '@vario/types/flight'
import { useFlightState } from '@vario/hooks/reads/flight'

const TAGS: Record<VarioSource, { label: string; tone: Tone } | null> = {
    fused: null,
    baro: { label: 'no IMU', tone: 'caution' },
    gnss: { label: 'GNSS climb', tone: 'caution' },
    external: { label: 'external', tone: 'second' },
    none: { label: 'no sensor', tone: 'danger' },
}

/** Says so when the vario does not rest on the phone's fused sensors. */
const VarioSourceTag: React.FC = () => {
    const tag = TAGS[useFlightState(state => state.varioSource)]
    return tag && <Tag {...tag} />
}

export default VarioSourceTag
