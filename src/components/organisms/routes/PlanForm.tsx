import ActionButton from '@vario/components/atoms/ActionButton'
import Choice from '@vario/components/atoms/Choice'
import Copy from '@vario/components/atoms/Copy'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import MapSplit from '@vario/components/molecules/map/MapSplit'
import Page from '@vario/components/atoms/Page'
import PlanLegs from './PlanLegs'
import PlanMap from './PlanMap'
import RouteEnding from './RouteEnding'
import type { RouteFormProps } from './RouteForm'
import TextBox from '@vario/components/atoms/TextBox'
import WaypointPicker from './WaypointPicker'
import { dateText } from '@vario/utils/time-text'
import { measurePlan } from '@vario/engine/scoring/plan'
import { space } from '@vario/theme'
import { usePlan } from '@vario/hooks/routes/use-plan'
import { usePlanCamera } from '@vario/hooks/routes/use-plan-camera'
import { useRules } from '@vario/hooks/reads/scoring'
import { useSaveRoute } from '@vario/hooks/aero-actions/use-save-route'
import React, { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

const TURNPOINTS = [0, 1, 2].map(value => ({ value, label: `TP${value + 1}` }))

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    panel: { padding: space.s, gap: space.s },
    wide: { flex: 1 },
})

/** Plans a triangle on the map, and saves it as the active route: three turnpoints, and back to the first. */
const PlanForm: React.FC<RouteFormProps> = ({ route, isOwn }) => {
    const plan = usePlan(route?.waypoints.slice(0, 3) ?? [])
    const { turnpoints, chosen } = plan
    const [camera, lookAt] = usePlanCamera(turnpoints)
    const save = useSaveRoute(route, { isOwn, activates: !route })
    const [name, setName] = useState(route?.name ?? '')
    const [isPicking, setPicking] = useState(false)
    const figures = measurePlan(turnpoints, useRules())

    const footer = (
        <View style={styles.row}>
            <GlyphButton
                icon="undo"
                label="Undo"
                disabled={!plan.isChanged}
                onPress={plan.undo}
            />
            <GlyphButton
                icon="magnify"
                label={`Put TP${chosen + 1} on a waypoint`}
                onPress={() => setPicking(true)}
            />
            <ActionButton
                label={route && !isOwn ? 'Save as my route' : 'Save'}
                style={styles.wide}
                disabled={!figures}
                busy={save.isPending}
                onPress={() =>
                    save.mutate({
                        name:
                            name.trim() ||
                            `Triangle of ${dateText(Date.now())}`,
                        waypoints: [...turnpoints, turnpoints[0]],
                    })
                }
            />
        </View>
    )
    return (
        <Page scroll={false} footer={footer}>
            <MapSplit
                share={0.64}
                map={<PlanMap plan={plan} camera={camera} />}>
                <ScrollView
                    contentContainerStyle={styles.panel}
                    keyboardShouldPersistTaps="handled">
                    <PlanLegs plan={plan} />
                    {turnpoints.length === 3 ? (
                        <>
                            <Copy variant="caption">
                                Drag a turnpoint, or choose it and tap its new
                                place.
                            </Copy>
                            <Choice
                                label="Turnpoint to move"
                                options={TURNPOINTS}
                                value={chosen}
                                onChange={plan.choose}
                            />
                            <TextBox
                                label="Route name"
                                value={name}
                                maxLength={120}
                                onChangeText={setName}
                            />
                        </>
                    ) : null}
                    <RouteEnding
                        ownId={isOwn ? route?.id : undefined}
                        isChanged={
                            plan.isChanged || name !== (route?.name ?? '')
                        }
                        isSaved={save.isSuccess}
                    />
                </ScrollView>
            </MapSplit>
            <WaypointPicker
                visible={isPicking}
                title={`Put TP${chosen + 1} on a waypoint`}
                near={turnpoints[chosen] ?? turnpoints[0] ?? null}
                onPick={waypoint => {
                    plan.place(chosen, waypoint)
                    lookAt(waypoint)
                }}
                onClose={() => setPicking(false)}
            />
        </Page>
    )
}

export default PlanForm
