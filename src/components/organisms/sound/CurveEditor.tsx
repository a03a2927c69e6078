import Choice from '@vario/components/atoms/Choice'
import Copy from '@vario/components/atoms/Copy'
import CurveGraph from '@vario/components/molecules/sound/CurveGraph'
import FieldRow from '@vario/components/atoms/FieldRow'
import FormField from '@vario/components/atoms/FormField'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import type { SoundForm } from '@vario/hooks/sound-actions/use-sound-form'
import TitledCard from '@vario/components/atoms/TitledCard'
import type { Tone } from '@vario/types/sound'
import { useUnits } from '@vario/hooks/reads/preferences'
import {
    CLIMB_STEP_MS,
    MAX_POINTS,
    withPointBefore,
} from '@vario/engine/tone/curve'
import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'

interface CurveEditorProps {
    form: SoundForm
    markMs: number | null
}

const QUANTITIES = [
    { value: 'freqHz', label: 'Frequency' },
    { value: 'cycleMs', label: 'Cycle' },
    { value: 'dutyPct', label: 'Duty' },
] as const
const UNITS: Record<keyof Tone, string> = {
    freqHz: 'Hz',
    cycleMs: 'ms',
    dutyPct: '%',
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center' },
    place: { flex: 1, textAlign: 'center' },
})

const CurveEditor: React.FC<CurveEditorProps> = ({
    form: { control, draft, selected, setCurve },
    markMs,
}) => {
    const { climb } = useUnits()
    const [quantity, setQuantity] = useState<keyof Tone>('freqHz')
    const { points } = draft
    const last = points.length - 1
    const addAt = Math.min(selected + 1, last)
    const canAdd =
        points.length < MAX_POINTS &&
        points[addAt].climbMs - points[addAt - 1].climbMs > 1.5 * CLIMB_STEP_MS

    return (
        <TitledCard
            title="Curve"
            hint="Drag a point, or type its numbers. The cycle is one beep and its pause; the duty is the share of it that sounds.">
            <Choice
                label="Quantity in the graph"
                options={QUANTITIES}
                value={quantity}
                onChange={setQuantity}
            />
            <CurveGraph
                rule={draft}
                quantity={quantity}
                unit={UNITS[quantity]}
                selected={selected}
                markMs={markMs}
                onChange={setCurve}
            />
            <View style={styles.bar}>
                <GlyphButton
                    icon="chevron-left"
                    label="Previous point"
                    disabled={selected === 0}
                    onPress={() => setCurve(points, selected - 1)}
                />
                <Copy
                    variant="strong"
                    maxFontSizeMultiplier={1.4}
                    style={
                        styles.place
                    }>{`Point ${selected + 1} of ${points.length}`}</Copy>
                <GlyphButton
                    icon="chevron-right"
                    label="Next point"
                    disabled={selected === last}
                    onPress={() => setCurve(points, selected + 1)}
                />
                <GlyphButton
                    icon="plus-circle-outline"
                    label="Add a point"
                    disabled={!canAdd}
                    onPress={() =>
                        setCurve(withPointBefore(points, addAt), addAt)
                    }
                />
                <GlyphButton
                    icon="minus-circle-outline"
                    label="Remove this point"
                    disabled={points.length <= 2}
                    onPress={() =>
                        setCurve(
                            points.filter((_, index) => index !== selected),
                            Math.min(selected, last - 1),
                        )
                    }
                />
            </View>
            <FieldRow>
                <FormField
                    control={control}
                    name="point.climbMs"
                    label="Climb"
                    keypad="signed"
                    unit={climb.unit}
                />
                {QUANTITIES.map(({ value, label }) => (
                    <FormField
                        key={value}
                        control={control}
                        name={`point.${value}`}
                        label={label}
                        keypad="decimal"
                        unit={UNITS[value]}
                    />
                ))}
            </FieldRow>
        </TitledCard>
    )
}

export default CurveEditor
