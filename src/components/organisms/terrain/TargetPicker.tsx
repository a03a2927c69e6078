import Copy from '@vario/components/atoms/Copy'
import ListRow from '@vario/components/atoms/ListRow'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import { bearingText } from '@vario/utils/units'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useGlideTarget } from '@vario/hooks/terrain-actions/use-glide-target'
import { useLandingSites } from '@vario/hooks/reads/terrain'
import { useLastPosition } from '@vario/hooks/reads/cockpit'
import { useUnits } from '@vario/hooks/reads/preferences'
import { bearingDeg, distanceM } from '@vario/engine/geo/sphere'

interface TargetPickerProps {
    onClose: () => void
    onUseMap: () => void
}

/** Farther sites are out of any glide, and would only lengthen the list. */
const MOST_SITES = 20

/** The landing sites, nearest first, and the other ways to set a target. */
const TargetPicker: React.FC<TargetPickerProps> = ({ onClose, onUseMap }) => {
    const navigation = useAppNavigation()
    const units = useUnits()
    const [target, setTarget] = useGlideTarget()
    const position = useLastPosition()
    // The order is fixed on opening, so that no row moves under the thumb.
    const [origin] = React.useState(position)
    const sites = useLandingSites()
        .sort((one, other) =>
            origin ? distanceM(origin, one) - distanceM(origin, other) : 0,
        )
        .slice(0, origin ? MOST_SITES : undefined)
    const closeAfter = (action: () => void) => (): void => {
        action()
        onClose()
    }

    return (
        <Popup visible title="Glide target" onClose={onClose}>
            {sites.length === 0 && (
                <Copy tone="inkSoft">You have no landing sites yet.</Copy>
            )}
            {sites.map(site => (
                <ListRow
                    key={site.id}
                    icon="flag-variant"
                    title={site.name}
                    detail={[
                        ...(position
                            ? [
                                  units.distance.text(
                                      distanceM(position, site) / 1000,
                                  ),
                                  bearingText(bearingDeg(position, site)),
                              ]
                            : []),
                        units.altitude.text(site.elevM),
                    ].join(' · ')}
                    onPress={closeAfter(() =>
                        setTarget({ ...site, kind: 'site' }),
                    )}
                />
            ))}
            <ListRow
                icon="gesture-tap"
                title="Tap a point on the map"
                onPress={closeAfter(onUseMap)}
            />
            <ListRow
                icon="map-marker-plus"
                title="Add a landing site"
                onPress={closeAfter(() => navigation.navigate('Sites'))}
            />
            {target && (
                <ListRow
                    icon="close"
                    title="No target"
                    onPress={closeAfter(() => setTarget(null))}
                />
            )}
        </Popup>
    )
}

export default TargetPicker
