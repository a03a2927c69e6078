import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import Instrument from '@vario/components/atoms/Instrument'
import React from 'react'
import type { Situation } from '@vario/engine/terrain/outlook'
import Tappable from '@vario/components/atoms/Tappable'
import { View } from 'react-native'
import { useGlideTarget } from '@vario/hooks/terrain-actions/use-glide-target'
import { useHeightAboveGround } from '@vario/hooks/reads/terrain'
import { useSize } from '@vario/hooks/use-size'
import { useTargetPlan } from '@vario/hooks/terrain-view/use-glides'
import { useTouchdown } from '@vario/hooks/terrain-view/use-touchdown'
import { useUnits } from '@vario/hooks/reads/preferences'
import {
    arrivalReadout,
    roughUnless,
    verdictWords,
    wayText,
} from '@vario/utils/glide-words'
import { corner, space, themedStyles, touch, usePalette } from '@vario/theme'

interface GlidePanelProps {
    situation: Situation | null
    onChooseTarget: () => void
}

const ROW_HEIGHT = 72

const useStyles = themedStyles(palette => ({
    panel: { flexGrow: 1, gap: space.xs },
    figures: {
        flexDirection: 'row',
        flexGrow: 1,
        gap: space.xs,
        minHeight: ROW_HEIGHT,
    },
    stacked: { flexDirection: 'column' },
    pair: { flex: 2, flexDirection: 'row', gap: space.xs },
    pairAbove: { flex: 1 },
    verdict: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: touch.flight,
        paddingHorizontal: space.m,
        borderRadius: corner.m,
        backgroundColor: palette.panel,
    },
    words: { flex: 1 },
}))

/** The terrain view's figures, and its verdict on the glide to the target. */
const GlidePanel: React.FC<GlidePanelProps> = ({
    situation,
    onChooseTarget,
}) => {
    const styles = useStyles()
    const palette = usePalette()
    const units = useUnits()
    const [target] = useGlideTarget()
    const above = useHeightAboveGround()
    const touchdown = useTouchdown(situation)
    const glide = useTargetPlan()
    const [room, onLayout] = useSize()
    // Sideways there is height to spare, and the arrival gets a row of its own.
    const isStacked = room.height >= 1.8 * ROW_HEIGHT
    const words = glide && verdictWords(glide, units)
    const tone = words ? 'onFill' : 'ink'
    const headline =
        words?.headline ??
        (target ? 'Waiting for a position' : 'Where can I land?')
    const detail = target
        ? [target.name, glide && wayText(glide, units)]
              .filter(Boolean)
              .join(' · ')
        : 'Choose a landing or another target'

    return (
        <View style={styles.panel}>
            <View
                style={[styles.figures, isStacked && styles.stacked]}
                onLayout={onLayout}>
                <View style={[styles.pair, isStacked && styles.pairAbove]}>
                    <Instrument
                        label="Above ground"
                        testID="terrain-height"
                        digits={4}
                        unit={units.altitude.unit}
                        value={roughUnless(
                            above?.certain ?? true,
                            units.altitude.number(above?.heightM),
                        )}
                        tone={above?.certain === false ? 'caution' : 'ink'}
                        note={
                            above?.certain === false ? 'rough guess' : undefined
                        }
                    />
                    <Instrument
                        label="Touchdown"
                        testID="terrain-touchdown"
                        digits={4}
                        unit={units.distance.unit}
                        value={roughUnless(
                            touchdown?.certain ?? true,
                            units.distance.number(
                                touchdown && touchdown.atM / 1000,
                            ),
                        )}
                        tone={touchdown?.certain === false ? 'caution' : 'ink'}
                        note={
                            touchdown?.certain === false
                                ? 'unchecked'
                                : undefined
                        }
                    />
                </View>
                <Instrument
                    label="Arrival"
                    testID="terrain-arrival"
                    digits={4}
                    {...arrivalReadout(glide, units)}
                />
            </View>
            <Tappable
                aria-label={`Target: ${headline}. ${detail}`}
                style={[
                    styles.verdict,
                    words && { backgroundColor: palette[words.tone] },
                ]}
                onPress={onChooseTarget}>
                <Glyph
                    name={words?.icon ?? 'flag-variant-outline'}
                    size={28}
                    tone={tone}
                />
                <View style={styles.words}>
                    <Copy
                        variant="heading"
                        tone={tone}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.1}>
                        {headline}
                    </Copy>
                    <Copy
                        variant="label"
                        tone={tone}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}>
                        {detail}
                    </Copy>
                </View>
                <Glyph name="chevron-right" tone={tone} />
            </Tappable>
        </View>
    )
}

export default GlidePanel
