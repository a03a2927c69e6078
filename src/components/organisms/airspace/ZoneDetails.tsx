import type { Airspace } from '@vario/types/aero'
import Choice from '@vario/components/atoms/Choice'
import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import { classTitle } from '@vario/utils/airspace-style'
import { space } from '@vario/theme'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useSwitchZone } from '@vario/hooks/aero-actions/use-switch-zone'
import { useUnits } from '@vario/hooks/reads/preferences'
import { useZonesOff } from '@vario/hooks/reads/aero'
import { StyleSheet, View } from 'react-native'
import { activeTimesText, limitsText } from '@vario/utils/aero-text'
import {
    isActive,
    isGlidingSector,
    zoneKey,
} from '@vario/engine/airspace/standing'

const SWITCHES = [
    { value: 'on', label: 'Alerts on' },
    { value: 'today', label: 'Off today' },
    { value: 'always', label: 'Always off' },
] as const

const styles = StyleSheet.create({ zone: { gap: space.xs } })

/** What the file says of one airspace, and its own switch. */
const ZoneDetails: React.FC<{ airspace: Airspace }> = ({ airspace }) => {
    const units = useUnits()
    const zone = { ...airspace, id: zoneKey(airspace) }
    const off = useZonesOff().find(({ id }) => id === zone.id)
    const isNow = useFlightState(({ t }) => isActive(airspace, t))
    const { mutate: switchZone } = useSwitchZone()
    const times = activeTimesText(airspace)
    return (
        <View style={styles.zone}>
            <Copy variant="strong">{airspace.name}</Copy>
            <Copy>{`${classTitle(airspace.class)} · ${limitsText(airspace, units)}`}</Copy>
            <Copy variant="caption">{`In the file: ${airspace.floorText} to ${airspace.ceilingText}`}</Copy>
            {times && (
                <Copy variant="caption">{`${times}.${isNow ? '' : ' Not active now, so silent.'}`}</Copy>
            )}
            {isGlidingSector(airspace.class) ? (
                <Copy variant="caption">A gliding sector gives no alert.</Copy>
            ) : (
                <Choice
                    label={`Alerts for ${airspace.name}`}
                    size="flight"
                    options={SWITCHES}
                    value={
                        !off ? 'on' : off.untilT === null ? 'always' : 'today'
                    }
                    onChange={to => switchZone({ zone, to })}
                />
            )}
        </View>
    )
}

export default ZoneDetails
