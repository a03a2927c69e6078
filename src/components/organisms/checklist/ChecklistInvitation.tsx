import ActionButton from '@vario/components/atoms/ActionButton'
import React from 'react'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useFirstStart } from '@vario/hooks/checklist/use-first-start'
import { useReading } from '@vario/hooks/use-reading'

/** Leads to the checklist until the pilot has finished or skipped it. It never shows while a flight is logged. */
const ChecklistInvitation: React.FC = () => {
    const { navigate } = useAppNavigation()
    const [{ isClosed }] = useFirstStart()
    const isLogging = useReading(
        ({ flight }) => flight.logging.flightId !== null,
    )
    if (isClosed || isLogging) return null
    return (
        <ActionButton
            label="Set up"
            onPress={() =>
                navigate('SettingsTab', { screen: 'Checklist', initial: false })
            }
        />
    )
}

export default ChecklistInvitation
