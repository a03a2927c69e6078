import React from 'react'
import ToggleRow from '@vario/components/atoms/ToggleRow'
import {
    useAlertsOnly,
    useSilentUntilTakeoff,
} from '@vario/hooks/sound-actions/use-quiet'

const QuietToggles: React.FC = () => {
    const [silent, setSilent] = useSilentUntilTakeoff()
    const [alertsOnly, setAlertsOnly] = useAlertsOnly()
    return (
        <>
            <ToggleRow
                icon="volume-low"
                title="Silent until take-off"
                detail="No tone on the launch"
                value={silent !== 'never'}
                onChange={on => setSilent(on ? 'always' : 'never')}
            />
            {silent !== 'never' && (
                <ToggleRow
                    icon="subdirectory-arrow-right"
                    title="Only in backup mode"
                    value={silent === 'inBackupMode'}
                    onChange={on => setSilent(on ? 'inBackupMode' : 'always')}
                />
            )}
            <ToggleRow
                icon="bell-ring-outline"
                title="Alerts only"
                detail="No tone, beside a main vario"
                value={alertsOnly}
                onChange={setAlertsOnly}
            />
        </>
    )
}

export default QuietToggles
