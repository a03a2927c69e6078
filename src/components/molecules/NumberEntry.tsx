import ActionButton from '@vario/components/atoms/ActionButton'
import FormField from '@vario/components/atoms/FormField'
import React from 'react'
import { space } from '@vario/theme'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { zodResolver } from '@hookform/resolvers/zod'
import { StyleSheet, View } from 'react-native'

interface NumberEntryProps {
    label: string
    unit: string
    keypad: 'decimal' | 'signed'
    rule: z.ZodType<number, string>
    /** The field shows it, and again whenever it changes. */
    text?: string
    actionLabel: string
    onSubmit: (value: number) => void
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        gap: space.s,
    },
    field: { flexGrow: 100, flexBasis: 160 },
    button: { flexGrow: 1, marginTop: space.s, minWidth: 120 },
})

/** A form of one number, with its button. */
const NumberEntry: React.FC<NumberEntryProps> = ({
    rule,
    text = '',
    actionLabel,
    onSubmit,
    ...field
}) => {
    const { control, handleSubmit } = useForm({
        values: { value: text },
        resolver: zodResolver(z.object({ value: rule })),
    })
    const submit = handleSubmit(({ value }) => onSubmit(value))
    return (
        <View style={styles.row}>
            <FormField
                {...field}
                control={control}
                name="value"
                style={styles.field}
                onSubmitEditing={() => submit()}
            />
            <ActionButton
                kind="outline"
                label={actionLabel}
                style={styles.button}
                onPress={submit}
            />
        </View>
    )
}

export default NumberEntry
