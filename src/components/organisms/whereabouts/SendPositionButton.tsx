import ActionButton from '@vario/components/atoms/ActionButton'
import type { KnownPosition } from '@vario/types/whereabouts'
import React from 'react'
import { useSendPosition } from '@vario/hooks/whereabouts-actions/use-send-position'
import type { StyleProp, ViewStyle } from 'react-native'

interface SendPositionButtonProps {
    at: KnownPosition
    style?: StyleProp<ViewStyle>
}

const SendPositionButton: React.FC<SendPositionButtonProps> = ({
    at,
    style,
}) => {
    const send = useSendPosition()
    return (
        <ActionButton
            size="flight"
            label={send.isCopied ? 'Copied: paste it' : 'Send my position'}
            style={style}
            onPress={() => send.start(at)}
        />
    )
}

export default SendPositionButton
