import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import { space } from '@vario/theme'
import { useDeleteFlight } from '@vario/hooks/book-actions/use-delete-flight'
import { useMakeRideAFlight } from '@vario/hooks/book-actions/use-make-ride-a-flight'
import React, { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

interface RideActionsProps {
    flightId: string
}

/** One tap deletes a ride, which might be a flight after all, so the tap can be taken back for this long. */
const UNDO_MS = 5000

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: space.s,
        paddingHorizontal: space.l,
        paddingBottom: space.s,
    },
})

const RideActions: React.FC<RideActionsProps> = ({ flightId }) => {
    const keep = useMakeRideAFlight()
    const remove = useDeleteFlight()
    const [isDoomed, setDoomed] = useState(false)
    const timer = useRef<ReturnType<typeof setTimeout>>(undefined)
    const spare = (): void => {
        clearTimeout(timer.current)
        timer.current = undefined
        setDoomed(false)
    }
    const { mutate } = remove
    const doom = (): void => {
        setDoomed(true)
        timer.current = setTimeout(() => {
            timer.current = undefined
            mutate(flightId, { onError: spare })
        }, UNDO_MS)
    }
    // When the row goes, so does its Undo, and there is nothing to wait for.
    useEffect(
        () => () => {
            if (timer.current === undefined) return
            clearTimeout(timer.current)
            mutate(flightId)
        },
        [flightId, mutate],
    )

    return isDoomed ? (
        <View style={styles.row}>
            <Copy variant="caption">Deleting…</Copy>
            <ActionButton
                kind="outline"
                label="Undo"
                disabled={remove.isPending}
                onPress={spare}
            />
        </View>
    ) : (
        <View style={styles.row}>
            <ActionButton
                kind="outline"
                label="It was a flight"
                busy={keep.isPending}
                onPress={() => keep.mutate(flightId)}
            />
            <ActionButton
                kind="plain"
                destructive
                label="Delete"
                onPress={doom}
            />
        </View>
    )
}

export default RideActions
