import Choice from '@vario/components/atoms/Choice'
import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import RangeSlider from '@vario/components/atoms/RangeSlider'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import { View } from 'react-native'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'
import type {
    Playback,
    PlaybackActions,
} from '@vario/hooks/globe-view/use-playback'
import { corner, space, themedStyles, touch } from '@vario/theme'

interface PlaybackBarProps extends React.PropsWithChildren {
    startT: number
    endT: number
    /** Stands before the scrubber. */
    time?: React.ReactNode
    playback: Playback
    actions: PlaybackActions
}

const CAMERAS = [
    { value: 'overview', label: 'Overview' },
    { value: 'follow', label: 'Follow' },
] as const

const useStyles = themedStyles(palette => ({
    bar: { paddingVertical: space.s },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        paddingHorizontal: space.m,
    },
    button: {
        minWidth: touch.flight,
        minHeight: touch.ground + 2,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: corner.m,
    },
    play: { backgroundColor: palette.accent },
    speed: { borderWidth: 1, borderColor: palette.inkSoft },
    cameras: { flex: 1 },
}))

/** The scrubber and the buttons of a playback, under the readout that is its child. */
const PlaybackBar: React.FC<PlaybackBarProps> = ({
    startT,
    endT,
    time,
    children,
    playback: { t, isPlaying, speed, camera },
    actions,
}) => {
    const styles = useStyles()
    const clock = useFlightClock()
    return (
        <View style={styles.bar}>
            {children}
            <View style={styles.row}>
                {time}
                <RangeSlider
                    label="Time in the flight"
                    valueText={clock(t)}
                    value={Math.round((t - startT) / 1000)}
                    min={0}
                    max={Math.ceil((endT - startT) / 1000)}
                    step={1}
                    onChange={seconds => actions.seek(startT + 1000 * seconds)}
                />
            </View>
            <View style={styles.row}>
                <Tappable
                    aria-label={isPlaying ? 'Pause' : 'Play'}
                    style={[styles.button, styles.play]}
                    onPress={actions.toggle}>
                    <Glyph
                        name={isPlaying ? 'pause' : 'play'}
                        tone="onFill"
                        size={28}
                    />
                </Tappable>
                <Tappable
                    aria-label={`Speed ${speed}×`}
                    style={[styles.button, styles.speed]}
                    onPress={actions.nextSpeed}>
                    <Copy variant="strong" maxFontSizeMultiplier={1.4}>
                        {speed}×
                    </Copy>
                </Tappable>
                <View style={styles.cameras}>
                    <Choice
                        label="Camera"
                        options={CAMERAS}
                        value={camera}
                        onChange={actions.chooseCamera}
                    />
                </View>
            </View>
        </View>
    )
}

export default PlaybackBar
