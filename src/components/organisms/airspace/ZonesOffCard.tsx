import ActionButton from '@vario/components/atoms/ActionButton'
import ListRow from '@vario/components/atoms/ListRow'
import React from 'react'
import TitledCard from '@vario/components/atoms/TitledCard'
import { classTitle } from '@vario/utils/airspace-style'
import { useSwitchZone } from '@vario/hooks/aero-actions/use-switch-zone'
import { useZonesOff } from '@vario/hooks/reads/aero'

/** The single airspaces that are switched off, each with the way back. */
const ZonesOffCard: React.FC = () => {
    const zones = useZonesOff()
    const { mutate: switchZone } = useSwitchZone()
    if (zones.length === 0) return null
    return (
        <TitledCard
            flush
            title="Switched off"
            hint="These are drawn thinly, and give no alert. One whose name or limits change in a new file is on again.">
            {zones.map(zone => (
                <ListRow
                    key={zone.id}
                    title={zone.name}
                    detail={`${classTitle(zone.class)} · ${zone.untilT === null ? 'always off' : 'off today'}`}
                    end={
                        <ActionButton
                            kind="plain"
                            label="Switch on"
                            onPress={() => switchZone({ zone, to: 'on' })}
                        />
                    }
                />
            ))}
        </TitledCard>
    )
}

export default ZonesOffCard
