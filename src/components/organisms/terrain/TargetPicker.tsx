import Copy from '@vario/components/atoms/Copy'
import LandingRow from '@vario/components/molecules/terrain/LandingRow'
import ListRow from '@vario/components/atoms/ListRow'
import Popup from '@vario/components/atoms/Popup'
import type { Target } from '@vario/types/geo'
import WaypointSearch from '@vario/components/organisms/routes/WaypointSearch'
import { distanceM } from '@vario/engine/geo/sphere'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useGlideTarget } from '@vario/hooks/terrain-actions/use-glide-target'
import { useLastPosition } from '@vario/hooks/reads/cockpit'
import { useNearestLandings } from '@vario/hooks/terrain-view/use-glides'
import { useUnits } from '@vario/hooks/reads/preferences'
import React, { useState } from 'react'

interface TargetPickerProps {
    onClose: () => void
    onUseMap: () => void
}

/** The nearest landings, the best first, and the other ways to set a target. */
const TargetPicker: React.FC<TargetPickerProps> = ({ onClose, onUseMap }) => {
    const navigation = useAppNavigation()
    const { distance } = useUnits()
    const [target, setTarget] = useGlideTarget()
    const position = useLastPosition()
    const { waypoints } = useAeroLibrary()
    const landings = useNearestLandings()
    const [isSearching, setSearching] = useState(false)
    // The order is fixed on opening, so that no row moves under the thumb.
    const [order, setOrder] = useState<string[] | null>(null)
    if (landings && !order) setOrder(landings.map(({ id }) => id))
    const closeAfter = (action: () => void) => (): void => {
        action()
        onClose()
    }
    const aimAt = (place: Target | null): (() => void) =>
        closeAfter(() => setTarget(place))

    if (isSearching)
        return (
            <Popup visible scroll={false} title="Waypoints" onClose={onClose}>
                <WaypointSearch
                    waypoints={waypoints}
                    near={position}
                    renderRow={({ name, lat, lon, elevM }) => (
                        <ListRow
                            title={name}
                            detail={
                                position
                                    ? distance.text(
                                          distanceM(position, { lat, lon }) /
                                              1000,
                                      )
                                    : undefined
                            }
                            onPress={aimAt({
                                name,
                                lat,
                                lon,
                                elevM,
                                kind: 'waypoint',
                            })}
                        />
                    )}
                />
            </Popup>
        )
    // Rows that came before the landings would be pushed from under the thumb.
    if (!landings || !order) return null
    return (
        <Popup visible title="Where to land" onClose={onClose}>
            {landings.length === 0 && (
                <Copy tone="inkSoft">
                    No landing is known near here. Add one, or import a waypoint
                    file that marks them.
                </Copy>
            )}
            {order
                .flatMap(id => landings.filter(landing => landing.id === id))
                .map(landing => (
                    <LandingRow
                        key={landing.id}
                        landing={landing}
                        onPress={aimAt(landing.target)}
                    />
                ))}
            {waypoints.length > 0 && (
                <ListRow
                    icon="magnify"
                    title="Choose a waypoint"
                    onPress={() => setSearching(true)}
                />
            )}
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
                <ListRow icon="close" title="No target" onPress={aimAt(null)} />
            )}
        </Popup>
    )
}

export default TargetPicker
