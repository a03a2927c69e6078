import GlyphButton from '@vario/components/atoms/GlyphButton'
import ListRow from '@vario/components/atoms/ListRow'
import Placard from '@vario/components/molecules/common/Placard'
import SceneMap from '@vario/components/organisms/map/SceneMap'
import type { Units } from '@vario/utils/units'
import { ageText } from '@vario/utils/age'
import { boundsOf } from '@vario/engine/geo/bounds'
import { usePalette } from '@vario/theme'
import { useReliefLayer } from '@vario/hooks/map-layers/use-relief-layer'
import { useUnfollowCode } from '@vario/hooks/live-actions/use-unfollow-code'
import { useUnits } from '@vario/hooks/reads/preferences'
import type { FollowedPilot, ReadOutcome, SeenFix } from '@vario/types/live'
import type { MapShape, MapWindow } from '@vario/types/map'
import React, { useState } from 'react'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'

interface FollowedPilotsProps {
    pilots: readonly FollowedPilot[]
    now: number
    /** Stands above the list. */
    form: React.ReactNode
}

/** More than two of the longest intervals: the pilot has no coverage, or has stopped. */
const STALE_MS = 5 * 60_000
const CLOSE_UP_SPAN_M = 3000

const NOTES: Record<ReadOutcome, string | null> = {
    found: null,
    unknown: 'No position under this code now',
    refused: 'The server refused the read; trying again',
    unreachable: 'No connection; trying again',
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    sideways: { flex: 1, flexDirection: 'row' },
    listBelow: { flexGrow: 0, maxHeight: '40%' },
})

const summary = (fix: SeenFix, now: number, units: Units): string =>
    [
        units.altitude.text(fix.altM),
        `${units.distance.number(fix.distKm)} ${units.distance.unit}`,
        ageText(now - fix.localT),
    ].join(' · ')

/** The map of the followed pilots, and their list. A tap on a row closes in on that pilot. */
const FollowedPilots: React.FC<FollowedPilotsProps> = ({
    pilots,
    now,
    form,
}) => {
    const units = useUnits()
    const palette = usePalette()
    const { width, height } = useWindowDimensions()
    const { mutate: unfollow } = useUnfollowCode()
    const [chosen, setChosen] = useState<string | null>(null)

    const [window, setWindow] = useState<MapWindow | null>(null)
    const relief = useReliefLayer(window)

    const markers = pilots.flatMap(({ shareCode, fix }): MapShape[] =>
        fix
            ? [
                  {
                      id: shareCode,
                      kind: 'marker',
                      symbol: 'pilot',
                      at: fix,
                      color:
                          now - fix.localT > STALE_MS
                              ? palette.inkSoft
                              : palette.accent,
                      label: `${shareCode.slice(0, 4)} · ${summary(fix, now, units)}`,
                  },
              ]
            : [],
    )
    const fit = boundsOf(pilots.flatMap(({ fix }) => fix ?? []))
    const centre = pilots.find(pilot => pilot.shareCode === chosen)?.fix

    const map = fit ? (
        <SceneMap
            key={chosen}
            interactive
            shapes={[...relief, ...markers]}
            onWindowChange={setWindow}
            camera={centre ? { centre, spanM: CLOSE_UP_SPAN_M } : { fit }}
        />
    ) : (
        <Placard
            icon="map-marker-radius"
            message={
                pilots.length > 0
                    ? 'The map appears with the first position. Check that the pilot has live track on.'
                    : 'Enter the share codes of the pilots you want to follow. You need no account.'
            }
        />
    )
    const rows = pilots.map(({ shareCode, fix, outcome }) => (
        <ListRow
            key={shareCode}
            icon={shareCode === chosen ? 'crosshairs-gps' : 'paragliding'}
            title={shareCode}
            detail={
                [
                    fix && `${summary(fix, now, units)} ago`,
                    outcome && NOTES[outcome],
                ]
                    .filter(Boolean)
                    .join('\n') || 'Connecting…'
            }
            onPress={
                fix
                    ? () => setChosen(shareCode === chosen ? null : shareCode)
                    : undefined
            }
            end={
                <GlyphButton
                    icon="close"
                    label={`Stop following ${shareCode}`}
                    onPress={() => unfollow(shareCode)}
                />
            }
        />
    ))

    // The form keeps its place in the tree, so turning the phone loses no typed text.
    const sideways = width > height
    return (
        <View style={sideways ? styles.sideways : styles.fill}>
            <View style={styles.fill}>
                {form}
                {sideways ? null : <View style={styles.fill}>{map}</View>}
                <ScrollView
                    style={sideways ? styles.fill : styles.listBelow}
                    keyboardShouldPersistTaps="handled">
                    {rows}
                </ScrollView>
            </View>
            {sideways ? <View style={styles.fill}>{map}</View> : null}
        </View>
    )
}

export default FollowedPilots
