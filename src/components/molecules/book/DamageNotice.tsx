import type { Flight } from '@vario/types/book'
import NoticeLine from './NoticeLine'
import React from 'react'
import { useAcceptMarks } from '@vario/hooks/book-actions/use-accept-marks'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'

interface DamageNoticeProps {
    flight: Flight
}

const DamageNotice: React.FC<DamageNoticeProps> = ({ flight }) => {
    const { navigate } = useAppNavigation()
    const accept = useAcceptMarks()
    if (flight.damage === 'log')
        return (
            <NoticeLine
                text="Its IGC file is damaged. The figures are from before that. A good copy or a backup mends it."
                actionLabel="Mend"
                onPress={() => navigate('PhoneBackup')}
            />
        )
    return (
        flight.damage === 'marks' && (
            <NoticeLine
                text="Its notes and marks were damaged, so some may be missing. Restoring a backup brings them back."
                actionLabel="OK"
                busy={accept.isPending}
                onPress={() => accept.mutate(flight.id)}
            />
        )
    )
}

export default DamageNotice
