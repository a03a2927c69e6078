import GlyphButton from '@vario/components/atoms/GlyphButton'
import ListRow from '@vario/components/atoms/ListRow'
import PilotDialog from './PilotDialog'
import Placard from '@vario/components/molecules/common/Placard'
import SceneMap from '@vario/components/organisms/map/SceneMap'
import { ageText } from '@vario/utils/age'
import { useCurrentPosition } from '@vario/hooks/reads/whereabouts'
import { usePalette } from '@vario/theme'
import { usePlaceLayer } from '@vario/hooks/map-layers/use-place-layer'
import { useReliefLayer } from '@vario/hooks/map-layers/use-relief-layer'
import { useServerUrl } from '@vario/hooks/reads/live'
import { useUnits } from '@vario/hooks/reads/preferences'
import {
    CLOSE_UP_SPAN_M,
    isStale,
    overviewOf,
} from '@vario/engine/live/overview'
import type { FollowedPilot, ReadOutcome, SeenFix } from '@vario/types/live'
import type { MapShape, MapWindow } from '@vario/types/map'
import React, { useState } from 'react'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'
import { type Units, bearingText } from '@vario/utils/units'
import { bearingDeg, distanceM } from '@vario/engine/geo/sphere'

interface FollowedPilotsProps {
    pilots: readonly FollowedPilot[]
    now: number
    /** Unseen, it does not follow the viewer's own position. */
    isSeen: boolean
    /** Stands above the list. */
    form: React.ReactNode
}

/** With more of a nickname, a marker's label would lose the age of its fix. */
const LABEL_LETTERS = 8

const NOTES: Record<ReadOutcome, string | null> = {
    found: null,
    unknown: 'No position under this code now',
    refused: 'The server refused the read; trying again',
    unreachable: 'No connection; trying again',
}

const NO_SERVER =
    'No server is set: paste the whole invitation, or set one in Settings'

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
    isSeen,
    form,
}) => {
    const units = useUnits()
    const palette = usePalette()
    const { width, height } = useWindowDimensions()
    const me = useCurrentPosition(isSeen)
    const hasServer = useServerUrl() !== null
    const [opened, setOpened] = useState<string | null>(null)
    const [chosen, setChosen] = useState<string | null>(null)

    const [window, setWindow] = useState<MapWindow | null>(null)
    const relief = useReliefLayer(window)
    const places = usePlaceLayer(window)

    const seen = pilots.flatMap(({ fix, ...pilot }) =>
        fix ? { ...pilot, fix } : [],
    )
    // The later a marker, the higher it lies, and the sooner its label gets a place.
    const markers = seen
        .sort(
            (a, b) => Number(isStale(b.fix, now)) - Number(isStale(a.fix, now)),
        )
        .map(({ shareCode, nickname, fix }): MapShape => ({
            id: shareCode,
            kind: 'marker',
            symbol: 'pilot',
            at: fix,
            color: isStale(fix, now) ? palette.inkSoft : palette.accent,
            label: `${nickname ? [...nickname].slice(0, LABEL_LETTERS).join('') : shareCode.slice(0, 4)} · ${summary(fix, now, units)}`,
        }))
    if (me)
        markers.unshift({
            id: 'me',
            kind: 'marker',
            symbol: 'dot',
            at: me,
            color: palette.second,
            label: 'Me',
        })
    const overview = overviewOf(
        seen.map(({ fix }) => fix),
        now,
    )
    const centre = seen.find(pilot => pilot.shareCode === chosen)?.fix

    const map = overview ? (
        <SceneMap
            key={chosen}
            interactive
            shapes={[...relief, ...places, ...markers]}
            onWindowChange={setWindow}
            camera={centre ? { centre, spanM: CLOSE_UP_SPAN_M } : overview}
        />
    ) : (
        <Placard
            icon="map-marker-radius"
            message={
                pilots.length > 0
                    ? 'The map appears with the first position. Check that the pilot has live track on.'
                    : 'Enter the share codes of the pilots you want to follow, or paste their invitations. You need no account.'
            }
        />
    )
    const detailOf = ({ fix, outcome, serverUrl }: FollowedPilot): string =>
        [
            fix && `${summary(fix, now, units)} ago`,
            fix &&
                me &&
                `${units.distance.text(distanceM(me, fix) / 1000)} from me, bearing ${bearingText(bearingDeg(me, fix))}`,
            serverUrl || hasServer ? outcome && NOTES[outcome] : NO_SERVER,
        ]
            .filter(Boolean)
            .join('\n') || 'Connecting…'
    const rows = pilots.map(pilot => {
        const { shareCode, nickname = shareCode, fix } = pilot
        return (
            <ListRow
                key={shareCode}
                icon={shareCode === chosen ? 'crosshairs-gps' : 'paragliding'}
                title={nickname}
                detail={detailOf(pilot)}
                onPress={
                    fix
                        ? () =>
                              setChosen(shareCode === chosen ? null : shareCode)
                        : undefined
                }
                end={
                    <GlyphButton
                        icon="dots-vertical"
                        label={`More about ${nickname}`}
                        onPress={() => setOpened(shareCode)}
                    />
                }
            />
        )
    })
    const shown = pilots.find(pilot => pilot.shareCode === opened)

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
            {shown && (
                <PilotDialog
                    pilot={shown}
                    detail={detailOf(shown)}
                    onClose={() => setOpened(null)}
                />
            )}
        </View>
    )
}

export default FollowedPilots
