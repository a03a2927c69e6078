import ActionButton from '@vario/components/atoms/ActionButton'
import ListRow from '@vario/components/atoms/ListRow'
import Popup from '@vario/components/atoms/Popup'
import type { Site } from '@vario/types/geo'
import { positionText } from '@vario/utils/position-text'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import type { Landing, Spot } from '@vario/types/whereabouts'
import React, { useState } from 'react'

/** Opens the site form, filled in with the take-off or the landing. */
const SaveSiteButton: React.FC<{ landing: Landing }> = ({ landing }) => {
    const { navigate } = useAppNavigation()
    const [open, setOpen] = useState(false)
    const row = (
        title: string,
        icon: string,
        kind: Site['kind'],
        spot: Spot,
    ): React.ReactNode => (
        <ListRow
            icon={icon}
            title={title}
            detail={positionText(spot)}
            onPress={() => {
                setOpen(false)
                navigate('SiteForm', {
                    kind,
                    lat: spot.lat,
                    lon: spot.lon,
                    ...(spot.altM !== null && { elevM: Math.round(spot.altM) }),
                })
            }}
        />
    )
    return (
        <>
            <ActionButton
                kind="outline"
                size="flight"
                label="Save site"
                onPress={() => setOpen(true)}
            />
            <Popup
                visible={open}
                title="Save as a site"
                onClose={() => setOpen(false)}>
                {landing.takeoff &&
                    row(
                        'The take-off',
                        'airplane-takeoff',
                        'start',
                        landing.takeoff,
                    )}
                {row('The landing', 'airplane-landing', 'landing', landing.at)}
            </Popup>
        </>
    )
}

export default SaveSiteButton
