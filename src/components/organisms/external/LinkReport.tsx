import Copy from '@vario/components/atoms/Copy'
import { DASH } from '@vario/utils/units'
import React from 'react'
import type { Tone } from '@vario/theme'
import { View } from 'react-native'
import dayjs from 'dayjs'
import { useLinkStatus } from '@vario/hooks/external-actions/use-external-vario'
import type { ExternalDevice, LinkStatus } from '@vario/types/external'

interface LinkReportProps {
    device: ExternalDevice
}

const STATES: Record<LinkStatus['state'], { text: string; tone: Tone }> = {
    off: { text: 'Not connected', tone: 'inkSoft' },
    connecting: { text: 'Connecting…', tone: 'caution' },
    receiving: { text: 'Connected', tone: 'lift' },
    lost: { text: 'Device lost. Reconnecting…', tone: 'danger' },
}

/** The state of the link to an external vario, and its last line. */
const LinkReport: React.FC<LinkReportProps> = ({ device }) => {
    const { state, protocol, problem, lastLine, droppedLines } = useLinkStatus()
    const { text, tone } = STATES[state]
    const receiving = state === 'receiving'
    return (
        <>
            <View>
                <Copy variant="strong" tone={tone} testID="link-state">
                    {receiving ? `${text}, ${protocol}` : text}
                </Copy>
                {!receiving && problem && (
                    <Copy variant="caption">{problem}</Copy>
                )}
                {!receiving && device.lastSeenAt && (
                    <Copy variant="caption">{`Last seen ${dayjs(device.lastSeenAt).format('D MMM, HH:mm')}`}</Copy>
                )}
            </View>
            <View>
                <Copy variant="label">Last line</Copy>
                <Copy
                    variant="caption"
                    tone="ink"
                    testID="last-line"
                    numberOfLines={2}>
                    {lastLine ?? DASH}
                </Copy>
                {droppedLines > 0 && (
                    <Copy variant="caption">{`Damaged lines dropped: ${droppedLines}`}</Copy>
                )}
            </View>
        </>
    )
}

export default LinkReport
