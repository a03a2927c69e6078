import Copy from '@vario/components/atoms/Copy'
import type { LatLon } from '@vario/types/geo'
import SearchField from '@vario/components/atoms/SearchField'
import type { Waypoint } from '@vario/types/aero'
import { space } from '@vario/theme'
import { useWaypointSearch } from '@vario/hooks/reads/waypoints'
import { FlatList, StyleSheet } from 'react-native'
import React, { useState } from 'react'

interface WaypointSearchProps {
    waypoints: readonly Waypoint[]
    /** The nearest to this come first; without it, the list keeps its order. */
    near: LatLon | null
    /** Stands above the rows, and scrolls with them. */
    header?: React.ReactElement | null
    renderRow: (waypoint: Waypoint, index: number) => React.ReactElement
}

const styles = StyleSheet.create({
    list: { flexGrow: 0 },
    header: { marginBottom: space.s },
})

/** A search field over a list of waypoints, for a dialog. */
const WaypointSearch: React.FC<WaypointSearchProps> = ({
    waypoints,
    near,
    header,
    renderRow,
}) => {
    const [query, setQuery] = useState('')
    // Rows must not change places under a finger as the pilot moves.
    const [origin] = useState(near)
    const { shown = [], total } =
        useWaypointSearch(waypoints, query, origin) ?? {}

    if (waypoints.length === 0)
        return (
            <Copy>
                No waypoints yet. Import a waypoint file in Settings, under Data
                import.
            </Copy>
        )
    return (
        <>
            <SearchField
                label="Search waypoints"
                value={query}
                onChange={setQuery}
            />
            <FlatList
                style={styles.list}
                data={shown}
                keyExtractor={({ index }) => String(index)}
                renderItem={({ item }) => renderRow(item.waypoint, item.index)}
                keyboardShouldPersistTaps="handled"
                windowSize={3}
                ListHeaderComponent={header}
                ListHeaderComponentStyle={styles.header}
                ListEmptyComponent={
                    total === 0 ? (
                        <Copy>No waypoint matches. Try fewer letters.</Copy>
                    ) : null
                }
                ListFooterComponent={
                    total && total > shown.length ? (
                        <Copy variant="caption">
                            Search to find the other {total - shown.length}.
                        </Copy>
                    ) : null
                }
            />
        </>
    )
}

export default WaypointSearch
