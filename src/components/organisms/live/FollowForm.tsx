import EntryLine from '@vario/components/molecules/common/EntryLine'
import React from 'react'
import { space } from '@vario/theme'
import { typedCodesSchema } from '@vario/formats/live/invitation'
import { useFollowCodes } from '@vario/hooks/live-actions/use-follow-codes'
import { Keyboard, StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    form: { paddingHorizontal: space.l, paddingBottom: space.m },
})

const FollowForm: React.FC = () => {
    const follow = useFollowCodes()
    return (
        <View style={styles.form}>
            <EntryLine
                main
                label="Share codes"
                autoCapitalize="characters"
                rule={typedCodesSchema}
                actionLabel="Follow"
                onSubmit={(codes, clear) =>
                    follow.mutate(codes, {
                        onSuccess: () => {
                            clear()
                            Keyboard.dismiss()
                        },
                    })
                }
            />
        </View>
    )
}

export default FollowForm
