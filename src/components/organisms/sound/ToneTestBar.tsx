import Copy from '@vario/components/atoms/Copy'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import RangeSlider from '@vario/components/atoms/RangeSlider'
import React from 'react'
import { hundredths } from '@vario/engine/tone/curve'
import { multiplesWithin } from '@vario/utils/round-steps'
import { toneZone } from '@vario/engine/tone/zone'
import { useUnits } from '@vario/hooks/reads/preferences'
import { StyleSheet, View } from 'react-native'
import type { Thresholds, ToneZone } from '@vario/types/sound'
import { space, themedStyles } from '@vario/theme'

interface ToneTestBarProps extends React.PropsWithChildren {
    thresholds: Thresholds
    climbMs: number
    playing: boolean
    onClimb: (climbMs: number) => void
    onPlaying: (playing: boolean) => void
}

/** The slider's stops: tenths where the thresholds lie, and halves beyond. */
const STOPS_MS = [
    ...multiplesWithin(-10, -4.5, 0.5),
    ...multiplesWithin(-4, 4, 0.1),
    ...multiplesWithin(4.5, 10, 0.5),
].map(hundredths)

const ZONE_NAMES: Record<ToneZone, string> = {
    lift: 'Lift tone',
    preLift: 'Pre-lift tone',
    silence: 'Silence',
    sink: 'Sink tone',
}

const useStyles = themedStyles(palette => ({
    bar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: space.l,
        marginTop: -space.s,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: palette.inkSoft,
    },
    half: {
        flexGrow: 1,
        flexBasis: 230,
        flexDirection: 'row',
        alignItems: 'center',
    },
    reading: { flex: 1, paddingHorizontal: space.xs },
}))

/** The test slider, which stays in view while the sound is edited. Its children stand at its end. */
const ToneTestBar: React.FC<ToneTestBarProps> = ({
    thresholds,
    climbMs,
    playing,
    onClimb,
    onPlaying,
    children,
}) => {
    const styles = useStyles()
    const { climb } = useUnits()
    const stop = STOPS_MS.indexOf(climbMs)
    const moveTo = (index: number): void => {
        onClimb(STOPS_MS[index])
        onPlaying(true)
    }
    return (
        <View style={styles.bar}>
            <View style={styles.half}>
                <GlyphButton
                    icon="minus"
                    label="Test less climb"
                    disabled={stop === 0}
                    onPress={() => moveTo(stop - 1)}
                />
                <RangeSlider
                    label="Test climb rate"
                    valueText={climb.text(climbMs)}
                    value={stop}
                    min={0}
                    max={STOPS_MS.length - 1}
                    step={1}
                    onChange={moveTo}
                />
                <GlyphButton
                    icon="plus"
                    label="Test more climb"
                    disabled={stop === STOPS_MS.length - 1}
                    onPress={() => moveTo(stop + 1)}
                />
            </View>
            <View style={styles.half}>
                <GlyphButton
                    icon={playing ? 'stop-circle' : 'play-circle'}
                    label={playing ? 'Stop the test' : 'Play the test'}
                    onPress={() => onPlaying(!playing)}
                />
                <View style={styles.reading}>
                    <Copy
                        variant="strong"
                        testID="test-climb"
                        maxFontSizeMultiplier={1.3}
                        numberOfLines={1}>{`Test ${climb.text(climbMs)}`}</Copy>
                    <Copy
                        variant="caption"
                        maxFontSizeMultiplier={1.3}
                        numberOfLines={1}>
                        {ZONE_NAMES[toneZone(thresholds, climbMs)]}
                    </Copy>
                </View>
                {children}
            </View>
        </View>
    )
}

export default ToneTestBar
