import ActionButton from '@vario/components/atoms/ActionButton'
import FormField from '@vario/components/atoms/FormField'
import React from 'react'
import { space } from '@vario/theme'
import { typedCodesSchema } from '@vario/formats/live/keys'
import { useFollowCodes } from '@vario/hooks/live-actions/use-follow-codes'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { zodResolver } from '@hookform/resolvers/zod'
import { Keyboard, StyleSheet, View } from 'react-native'

const resolver = zodResolver(z.object({ codes: typedCodesSchema }))

const styles = StyleSheet.create({
    form: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: space.s,
        paddingHorizontal: space.l,
        paddingBottom: space.m,
    },
    field: { flex: 1 },
    button: { marginTop: space.s },
})

const FollowForm: React.FC = () => {
    const follow = useFollowCodes()
    const { control, handleSubmit, reset } = useForm({
        resolver,
        defaultValues: { codes: '' },
    })
    const submit = handleSubmit(({ codes }) =>
        follow.mutate(codes, {
            onSuccess: () => {
                reset()
                Keyboard.dismiss()
            },
        }),
    )
    return (
        <View style={styles.form}>
            <FormField
                control={control}
                name="codes"
                label="Share codes"
                autoCapitalize="characters"
                style={styles.field}
                onSubmitEditing={() => submit()}
            />
            <ActionButton
                label="Follow"
                style={styles.button}
                onPress={submit}
            />
        </View>
    )
}

export default FollowForm
