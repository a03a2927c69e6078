import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import ListRow from '@vario/components/atoms/ListRow'
import Page from '@vario/components/atoms/Page'
import type { Route } from '@vario/types/aero'
import RouteRow from '@vario/components/molecules/routes/RouteRow'
import SearchField from '@vario/components/atoms/SearchField'
import TitledCard from '@vario/components/atoms/TitledCard'
import ToggleRow from '@vario/components/atoms/ToggleRow'
import { counted } from '@vario/utils/aero-text'
import { matcherFor } from '@vario/engine/navigation/search'
import { measurePlan } from '@vario/engine/scoring/plan'
import { useActivateRoute } from '@vario/hooks/aero-actions/use-activate-route'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useEnableWaypoints } from '@vario/hooks/aero-actions/use-enable-waypoints'
import { useRoutes } from '@vario/hooks/reads/waypoints'
import { useRules } from '@vario/hooks/reads/scoring'
import { useUnits } from '@vario/hooks/reads/preferences'
import { FlatList, StyleSheet, View } from 'react-native'
import { READABLE_WIDTH, space } from '@vario/theme'
import React, { useState } from 'react'
import { isPlan, routeLengthKm } from '@vario/engine/navigation/route'
import { pointsText, shapeName } from '@vario/utils/route-names'

/** With more routes than fit on a screen, there is a search field. */
const SEARCH_FROM = 8

const styles = StyleSheet.create({
    list: {
        width: '100%',
        maxWidth: READABLE_WIDTH,
        alignSelf: 'center',
        padding: space.l,
        gap: space.s,
    },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
    action: { flexGrow: 1 },
    head: { gap: space.s },
    heading: { marginTop: space.s },
})

const RoutesScreen: React.FC = () => {
    const { navigate } = useAppNavigation()
    const units = useUnits()
    const rules = useRules()
    const { enabled, all, active } = useRoutes()
    const { waypoints } = useAeroLibrary()
    const { mutate: enable } = useEnableWaypoints()
    const { mutate: activate } = useActivateRoute()
    const [query, setQuery] = useState('')
    const matches = matcherFor(query)

    const describe = (route: Route): string => {
        const plan =
            isPlan(route) && measurePlan(route.waypoints.slice(0, 3), rules)
        const length = units.distance.text(routeLengthKm(route.waypoints))
        return plan
            ? `${shapeName(plan.isFai)} triangle · ${length} · ${pointsText(plan.points, 1)}`
            : `${counted(route.waypoints.length, 'waypoint')} · ${length}`
    }

    const head = (
        <View style={styles.head}>
            <TitledCard flush>
                <ToggleRow
                    title="Waypoints"
                    detail="Tap the waypoint field in flight to choose a target"
                    value={enabled}
                    onChange={enable}
                />
                <ListRow
                    title="Import waypoints"
                    detail={
                        waypoints.length > 0
                            ? `${counted(waypoints.length, 'waypoint')} loaded`
                            : 'None yet: a new route is made from them'
                    }
                    onPress={() => navigate('DataImport')}
                />
            </TitledCard>
            <Copy variant="heading" style={styles.heading}>
                Active route
            </Copy>
            {all.length >= SEARCH_FROM ? (
                <SearchField
                    label="Search routes"
                    value={query}
                    onChange={setQuery}
                />
            ) : null}
            <RouteRow
                name="No route"
                detail="Choose from all waypoints"
                active={!active}
                onChoose={() => activate(null)}
            />
        </View>
    )
    return (
        <Page
            scroll={false}
            footer={
                <View style={styles.actions}>
                    <ActionButton
                        kind="outline"
                        label="New route"
                        style={styles.action}
                        disabled={waypoints.length === 0}
                        onPress={() => navigate('RouteEditor')}
                    />
                    <ActionButton
                        label="Plan a triangle"
                        style={styles.action}
                        onPress={() => navigate('Planner')}
                    />
                </View>
            }>
            <FlatList
                contentContainerStyle={styles.list}
                keyboardShouldPersistTaps="handled"
                data={all.filter(({ name }) => matches(name))}
                ListHeaderComponent={head}
                ListEmptyComponent={
                    <Copy variant="caption">
                        {all.length > 0
                            ? 'No route matches. Try fewer letters.'
                            : 'No routes yet. Plan a triangle, or import a task (CUP, GPX or XCTSK).'}
                    </Copy>
                }
                renderItem={({ item: route }) => (
                    <RouteRow
                        name={route.name}
                        detail={describe(route)}
                        active={route === active}
                        onChoose={() => activate(route.id)}
                        onEdit={() =>
                            navigate(
                                isPlan(route) ? 'Planner' : 'RouteEditor',
                                { routeId: route.id },
                            )
                        }
                    />
                )}
            />
        </Page>
    )
}

export default RoutesScreen
