import ActionButton from '@vario/components/atoms/ActionButton'
import Confirmation from '@vario/components/molecules/common/Confirmation'
import Copy from '@vario/components/atoms/Copy'
import { DASH } from '@vario/utils/units'
import TitledCard from '@vario/components/atoms/TitledCard'
import { space } from '@vario/theme'
import { useHandOutCode } from '@vario/hooks/live-actions/use-hand-out-code'
import { useLiveSession } from '@vario/hooks/reads/live'
import { useRenewShareCode } from '@vario/hooks/live-actions/use-renew-share-code'
import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    code: { textAlign: 'center', letterSpacing: 4 },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: space.s,
    },
})

const ShareCodeCard: React.FC = () => {
    const { shareCode, isReplay } = useLiveSession()
    const { copy, share } = useHandOutCode()
    const renew = useRenewShareCode()
    const [asking, setAsking] = useState(false)

    return (
        <TitledCard
            title={isReplay ? 'Code for this replay' : 'Your share code'}
            hint={
                isReplay
                    ? 'A replay never uses your own code, which returns when the replay ends.'
                    : 'Anyone with this code sees where you are while live track is on. Your last position stays visible for 48 hours.'
            }>
            <Copy
                variant="figure"
                selectable
                maxFontSizeMultiplier={1.5}
                testID="share-code"
                style={styles.code}>
                {shareCode ?? DASH}
            </Copy>
            <View style={styles.actions}>
                {shareCode && (
                    <ActionButton
                        kind="outline"
                        icon="content-copy"
                        label="Copy"
                        onPress={() => copy(shareCode)}
                    />
                )}
                {shareCode && share && (
                    <ActionButton
                        kind="outline"
                        icon="share-variant"
                        label="Share"
                        onPress={() => share(shareCode)}
                    />
                )}
                <ActionButton
                    kind="outline"
                    icon="refresh"
                    label="New code"
                    onPress={() => setAsking(true)}
                />
            </View>
            <Confirmation
                visible={asking}
                title="Get a new code?"
                message="Everyone who has your present code will see no new positions. You cannot get it back."
                confirmLabel="Replace code"
                destructive
                onConfirm={() => renew.mutate()}
                onClose={() => setAsking(false)}
            />
        </TitledCard>
    )
}

export default ShareCodeCard
