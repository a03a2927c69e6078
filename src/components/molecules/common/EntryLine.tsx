import ActionButton from '@vario/components/atoms/ActionButton'
import FormField from '@vario/components/atoms/FormField'
import React from 'react'
import type { TextBoxProps } from '@vario/components/atoms/TextBox'
import { space } from '@vario/theme'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { zodResolver } from '@hookform/resolvers/zod'
import { StyleSheet, View } from 'react-native'

interface EntryLineProps<Value> extends Pick<
    TextBoxProps,
    'label' | 'unit' | 'keypad' | 'autoCapitalize'
> {
    rule: z.ZodType<Value, string>
    /** The field shows it, and again whenever it changes. */
    text?: string
    actionLabel: string
    /** True for the screen's main action. */
    main?: boolean
    busy?: boolean
    onSubmit: (value: Value, clear: () => void) => void
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        gap: space.s,
    },
    field: { flexGrow: 100, flexBasis: 150 },
    button: { flexGrow: 1, marginTop: space.s, minWidth: 116 },
})

/** A form of one field, with its button. */
const EntryLine = <Value,>({
    rule,
    text = '',
    actionLabel,
    main,
    busy,
    onSubmit,
    ...field
}: EntryLineProps<Value>): React.ReactElement => {
    const { control, handleSubmit, reset } = useForm({
        values: { value: text },
        resolver: zodResolver(
            z.object({ value: rule as z.ZodType<unknown, string> }),
        ),
    })
    const submit = handleSubmit(({ value }) =>
        onSubmit(value as Value, () => reset()),
    )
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
                kind={main ? 'solid' : 'outline'}
                busy={busy}
                label={actionLabel}
                style={styles.button}
                onPress={submit}
            />
        </View>
    )
}

export default EntryLine
