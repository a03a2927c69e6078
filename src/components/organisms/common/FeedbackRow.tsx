import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import ListRow from '@vario/components/atoms/ListRow'
import Popup from '@vario/components/atoms/Popup'
import { countText } from '@vario/utils/flight-text'
import { useSendFeedback } from '@vario/hooks/cockpit-actions/use-send-feedback'
import React, { useState } from 'react'

/** Opens the feedback mail, and first offers to attach the fault log if it holds any. */
const FeedbackRow: React.FC = () => {
    const { faultCount, send } = useSendFeedback()
    const [isAsking, setAsking] = useState(false)
    const answer = (withFaults: boolean) => (): void => {
        setAsking(false)
        send(withFaults)
    }
    return (
        <>
            <ListRow
                icon="email"
                title="Send feedback"
                detail="A mail with the app version and device model"
                onPress={faultCount > 0 ? () => setAsking(true) : answer(false)}
            />
            <Popup
                visible={isAsking}
                title="Attach the fault log?"
                onClose={() => setAsking(false)}
                actions={
                    <>
                        <ActionButton
                            kind="plain"
                            label="Leave out"
                            onPress={answer(false)}
                        />
                        <ActionButton label="Attach" onPress={answer(true)} />
                    </>
                }>
                <Copy>
                    {`The app has noted ${countText(faultCount, 'fault')}. The log holds their times and places in the app’s code, and no position, name or file. You can read it at the end of the mail.`}
                </Copy>
            </Popup>
        </>
    )
}

export default FeedbackRow
