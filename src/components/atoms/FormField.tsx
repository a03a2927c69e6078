import React from 'react'
import {
    type Control,
    type FieldPath,
    type FieldValues,
    useController,
} from 'react-hook-form'
import TextBox, { type TextBoxProps } from './TextBox'

interface FormFieldProps<Fields extends FieldValues, Parsed> extends Omit<
    TextBoxProps,
    'value' | 'onChangeText' | 'error'
> {
    control: Control<Fields, unknown, Parsed>
    name: FieldPath<Fields>
}

/** A text field of a react-hook-form form. */
const FormField = <Fields extends FieldValues, Parsed>({
    control,
    name,
    ...box
}: FormFieldProps<Fields, Parsed>): React.ReactElement => {
    const { field, fieldState } = useController({ control, name })
    return (
        <TextBox
            {...box}
            value={field.value ?? ''}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
        />
    )
}

export default FormField
