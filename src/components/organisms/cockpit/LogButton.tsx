import CockpitButton from '@vario/components/atoms/CockpitButton'
import Confirmation from '@vario/components/molecules/common/Confirmation'
import { hoursText } from '@vario/utils/time-text'
import { useLogging } from '@vario/hooks/logging-actions/use-logging'
import { useOpenSystemSettings } from '@vario/hooks/cockpit-actions/use-open-system-settings'
import { useStartLogging } from '@vario/hooks/logging-actions/use-start-logging'
import { useStopLogging } from '@vario/hooks/logging-actions/use-stop-logging'
import React, { useState } from 'react'

/** Starts and stops the log. A brush of a glove cannot stop it: that takes a long press or a confirmation. */
const LogButton: React.FC = () => {
    const { state, minutes } = useLogging()
    const start = useStartLogging()
    const stop = useStopLogging()
    const openSettings = useOpenSystemSettings()
    // A question is about one state, and must not come back with the next flight.
    const [askedIn, setAskedIn] = useState<typeof state | null>(null)
    if (askedIn !== null && askedIn !== state) setAskedIn(null)
    const ask = (): void => setAskedIn(state)
    const close = (): void => setAskedIn(null)

    const button = {
        off: {
            icon: 'record-circle-outline',
            label: 'Start',
            spokenLabel: 'Start logging',
            onPress: () => start.mutate(),
        },
        waitingForFix: {
            icon: 'crosshairs-question',
            label: 'No fix yet',
            spokenLabel: 'Logging starts with the first fix. Cancel',
            fill: 'caution' as const,
            onPress: () => stop.mutate(),
        },
        logging: {
            icon: 'stop-circle-outline',
            label: minutes === null ? 'Stop' : `Stop ${hoursText(minutes)}`,
            spokenLabel: 'Stop logging',
            fill: 'danger' as const,
            onPress: ask,
            onLongPress: () => stop.mutate(),
        },
        notAllowed: {
            icon: 'map-marker-off-outline',
            label: 'No log',
            spokenLabel: 'Logging is disabled. Why?',
            onPress: ask,
        },
    }[state]

    return (
        <>
            {/* Without `onLongPress`, letting go after a long Stop would count as a press on Start. */}
            <CockpitButton onLongPress={button.onPress} {...button} />
            <Confirmation
                visible={askedIn === 'logging'}
                title="Stop logging?"
                message="The flight ends here and goes into the flight book. Holding the button stops it without this question."
                confirmLabel="Stop and save"
                cancelLabel="Keep logging"
                destructive
                onConfirm={() => stop.mutate()}
                onClose={close}
            />
            <Confirmation
                visible={askedIn === 'notAllowed'}
                title="Logging is disabled"
                message="Logging needs your precise location, also with the screen off. Allow it in the phone’s settings. The vario works without it."
                confirmLabel="Open settings"
                cancelLabel="Not now"
                onConfirm={() => openSettings()}
                onClose={close}
            />
        </>
    )
}

export default LogButton
