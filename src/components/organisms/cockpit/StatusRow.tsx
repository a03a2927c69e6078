import ChecklistInvitation from '@vario/components/organisms/checklist/ChecklistInvitation'
import Copy from '@vario/components/atoms/Copy'
import FlightMenu from './FlightMenu'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import PositionButton from '@vario/components/organisms/whereabouts/PositionButton'
import PreflightLine from './PreflightLine'
import ProgressLine from '@vario/components/atoms/ProgressLine'
import React from 'react'
import SnackbarHost from '@vario/components/atoms/SnackbarHost'
import Tag from '@vario/components/atoms/Tag'
import Tappable from '@vario/components/atoms/Tappable'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useReplay } from '@vario/hooks/cockpit-actions/use-replay'
import { useSize } from '@vario/hooks/use-size'
import { Platform, StyleSheet, View } from 'react-native'
import { space, touch } from '@vario/theme'

/** A narrower row leaves out the shortcuts that have another way: a tap on the replay's mark, and Settings. */
const ROOMY_WIDTH = 340

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        height: touch.flight,
        zIndex: 1,
    },
    replay: {
        flex: 1,
        justifyContent: 'center',
        gap: space.xs,
        height: touch.flight,
        paddingLeft: space.xs,
    },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: space.s,
    },
    name: { maxWidth: '100%' },
})

/** The top of the flight screen: the pre-flight line, or the mark of a replay. */
const StatusRow: React.FC = () => {
    const { status, end } = useReplay()
    const [{ width }, onLayout] = useSize()
    const isRoomy = width === 0 || width >= ROOMY_WIDTH
    const navigation = useAppNavigation()
    const openReplay = (): void => navigation.navigate('Replay')

    return (
        <View style={styles.row} onLayout={onLayout}>
            {status ? (
                <Tappable
                    aria-label={`Replay of ${status.name} at ${status.speed}×`}
                    style={styles.replay}
                    onPress={openReplay}>
                    <View style={styles.heading}>
                        <Tag label={`REPLAY ${status.speed}×`} tone="accent" />
                        <Copy
                            variant="label"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}
                            style={styles.name}>
                            {status.name}
                        </Copy>
                    </View>
                    <ProgressLine fraction={status.progress} />
                </Tappable>
            ) : null}
            <PreflightLine compact={status !== null} />
            {!status && isRoomy ? <ChecklistInvitation /> : null}
            {status && isRoomy ? (
                <GlyphButton
                    icon="close"
                    label="End replay"
                    size="flight"
                    onPress={end}
                />
            ) : null}
            {/* A browser has no sensors, so there a replay is the way to fly. */}
            {!status && Platform.OS === 'web' ? (
                <GlyphButton
                    label="Replay"
                    icon="play-circle-outline"
                    size="flight"
                    onPress={openReplay}
                />
            ) : null}
            <PositionButton />
            <FlightMenu />
            <SnackbarHost place="top" />
        </View>
    )
}

export default StatusRow
