import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import EntryLine from '@vario/components/molecules/common/EntryLine'
import type { FollowedPilot } from '@vario/types/live'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import { positionText } from '@vario/utils/position-text'
import { space } from '@vario/theme'
import { usePilotActions } from '@vario/hooks/live-actions/use-pilot-actions'
import { useUnfollowCode } from '@vario/hooks/live-actions/use-unfollow-code'
import { z } from 'zod'
import { StyleSheet, View } from 'react-native'

interface PilotDialogProps {
    pilot: FollowedPilot
    /** As in the pilot's row. */
    detail: string
    onClose: () => void
}

const NICKNAME_LETTERS = 30
const typedNickname = z
    .string()
    .trim()
    .max(NICKNAME_LETTERS, `Use at most ${NICKNAME_LETTERS} letters`)

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
})

const PilotDialog: React.FC<PilotDialogProps> = ({
    pilot,
    detail,
    onClose,
}) => {
    const { shareCode, nickname, serverUrl, fix } = pilot
    const actions = usePilotActions(shareCode)
    const { mutate: unfollow } = useUnfollowCode()
    // Each closes the dialog, which would hide its confirmation or its error.
    const closeAnd = (action: () => void) => (): void => {
        action()
        onClose()
    }
    return (
        <Popup visible title={nickname ?? shareCode} onClose={onClose}>
            {fix && (
                <Copy variant="strong" selectable>
                    {positionText(fix)}
                </Copy>
            )}
            <Copy>{detail}</Copy>
            {fix && (
                <View style={styles.actions}>
                    <ActionButton
                        icon="map"
                        label="Open in maps"
                        onPress={closeAnd(() => actions.openInMaps(fix))}
                    />
                    <ActionButton
                        kind="outline"
                        icon="content-copy"
                        label="Copy"
                        onPress={closeAnd(() => actions.copy(fix))}
                    />
                </View>
            )}
            <EntryLine
                label="Nickname"
                autoCapitalize="words"
                rule={typedNickname}
                text={nickname}
                actionLabel="Save"
                onSubmit={name => closeAnd(() => actions.name(name))()}
            />
            <Copy variant="caption" selectable>
                {serverUrl
                    ? `Code ${shareCode}, on ${serverUrl}`
                    : `Code ${shareCode}`}
            </Copy>
            <ActionButton
                kind="plain"
                destructive
                label="Stop following"
                onPress={closeAnd(() => unfollow(shareCode))}
            />
        </Popup>
    )
}

export default PilotDialog
