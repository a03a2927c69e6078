import Confirmation from './Confirmation'
import {
    type NavigationAction,
    useNavigation,
    usePreventRemove,
} from '@react-navigation/native'
import React, { useEffect, useState } from 'react'

interface UnsavedGuardProps {
    dirty: boolean
    /** Set it once the form is saved, and the screen closes. */
    saved?: boolean
}

/** Put in a form's screen: asks before typed text is left behind. */
const UnsavedGuard: React.FC<UnsavedGuardProps> = ({
    dirty,
    saved = false,
}) => {
    const navigation = useNavigation()
    const [leaving, setLeaving] = useState<NavigationAction | null>(null)
    usePreventRemove(dirty && !saved, ({ data }) => setLeaving(data.action))
    useEffect(() => {
        if (saved && navigation.canGoBack()) navigation.goBack()
    }, [saved, navigation])

    return (
        <Confirmation
            visible={leaving !== null}
            title="Discard changes?"
            message="What you changed here has not been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            destructive
            onConfirm={() => leaving && navigation.dispatch(leaving)}
            onClose={() => setLeaving(null)}
        />
    )
}

export default UnsavedGuard
