import ActionButton from '@vario/components/atoms/ActionButton'
import Confirmation from '@vario/components/molecules/common/Confirmation'
import Copy from '@vario/components/atoms/Copy'
import { space } from '@vario/theme'
import { useFinishFlight } from '@vario/hooks/book-actions/use-finish-flight'
import { useIsBeingLogged } from '@vario/hooks/book-queries/use-flights'
import { useMarkCorrupt } from '@vario/hooks/book-actions/use-mark-corrupt'
import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'

interface RecordingActionsProps {
    flightId: string
}

const styles = StyleSheet.create({
    block: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.m },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
    button: { flexGrow: 1 },
})

/** What the pilot can do with a flight that is still recording. */
const RecordingActions: React.FC<RecordingActionsProps> = ({ flightId }) => {
    const isLive = useIsBeingLogged(flightId)
    const actions = { finish: useFinishFlight(), corrupt: useMarkCorrupt() }
    const [asked, setAsked] = useState<keyof typeof actions | null>(null)
    const choose = (action: keyof typeof actions): void =>
        isLive ? setAsked(action) : actions[action].mutate(flightId)
    return (
        <View style={styles.block}>
            <Copy variant="caption">
                {isLive
                    ? 'This flight is being logged now.'
                    : 'The app closed while this flight was being logged. The track up to then is kept.'}
            </Copy>
            <View style={styles.buttons}>
                <ActionButton
                    label="Finish"
                    style={styles.button}
                    busy={actions.finish.isPending}
                    disabled={actions.corrupt.isPending}
                    onPress={() => choose('finish')}
                />
                <ActionButton
                    label="Mark corrupt"
                    kind="outline"
                    style={styles.button}
                    busy={actions.corrupt.isPending}
                    disabled={actions.finish.isPending}
                    onPress={() => choose('corrupt')}
                />
            </View>
            <Confirmation
                visible={asked !== null}
                title="Stop logging?"
                message="This flight is still being logged. It ends here."
                confirmLabel="Stop logging"
                onConfirm={() => asked && actions[asked].mutate(flightId)}
                onClose={() => setAsked(null)}
            />
        </View>
    )
}

export default RecordingActions
