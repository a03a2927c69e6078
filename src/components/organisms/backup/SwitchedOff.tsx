import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import Page from '@vario/components/atoms/Page'
import Placard from '@vario/components/molecules/common/Placard'
import PositionReport from '@vario/components/organisms/whereabouts/PositionReport'
import React from 'react'
import TitledCard from '@vario/components/atoms/TitledCard'
import { useKnownPosition } from '@vario/hooks/reads/whereabouts'
import { useLiveSession } from '@vario/hooks/reads/live'
import { useScreenAwake } from '@vario/hooks/use-screen-awake'

/** The flight screen while the vario is off. */
const SwitchedOff: React.FC<{ onSwitchOn: () => void }> = ({ onSwitchOn }) => {
    const { state, pendingCount } = useLiveSession()
    const isUnsent = state !== 'off' && pendingCount > 0
    // A phone that sleeps would suspend the app, and with it the retries.
    useScreenAwake(isUnsent)
    const isKnown = useKnownPosition() !== null
    return (
        <Page>
            {isUnsent && (
                <TitledCard>
                    <Copy role="alert" variant="strong" tone="caution">
                        Live tracking has not sent your last position yet. It
                        goes out when the network is back, so keep the app open.
                    </Copy>
                </TitledCard>
            )}
            <Placard
                icon="power"
                message="The vario is switched off: no tone, no alerts and no logging.">
                <ActionButton label="Switch on" onPress={onSwitchOn} />
            </Placard>
            {isKnown && (
                <TitledCard title="My position">
                    <PositionReport />
                </TitledCard>
            )}
        </Page>
    )
}

export default SwitchedOff
