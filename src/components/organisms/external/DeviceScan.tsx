import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import ListRow from '@vario/components/atoms/ListRow'
import React from 'react'
import TitledCard from '@vario/components/atoms/TitledCard'
import { useDeviceScan } from '@vario/hooks/external-actions/use-device-scan'
import type { FoundDevice, VarioTransport } from '@vario/types/external'

interface DeviceScanProps {
    transport: VarioTransport
    onChoose: (device: FoundDevice) => void
}

const WORDS: Record<
    VarioTransport,
    { title: string; icon: string; action: string; hint: string }
> = {
    ble: {
        title: 'Bluetooth',
        icon: 'bluetooth',
        action: 'Scan',
        hint: 'Switch the vario on, set it to send LK8EX1, PRS, XCTRC, POV or LXWP0, and disconnect it from other apps.',
    },
    usb: {
        title: 'USB',
        icon: 'usb',
        action: 'Look for a USB device',
        hint: 'Plug the vario in with an OTG cable.',
    },
    standIn: {
        title: 'Stand-in device',
        icon: 'test-tube',
        action: 'Scan',
        hint: 'Bluetooth and USB varios need the phone app. In the browser, a made-up one shows how they behave.',
    },
}

const DeviceScan: React.FC<DeviceScanProps> = ({ transport, onChoose }) => {
    const { devices, scan, dismiss } = useDeviceScan(transport)
    const { title, icon, action, hint } = WORDS[transport]
    const choose = (device: FoundDevice): void => {
        dismiss()
        onChoose(device)
    }
    return (
        <TitledCard title={title} hint={hint}>
            {devices.map(device => (
                <ListRow
                    key={device.id}
                    icon={icon}
                    title={device.name}
                    detail="Tap to connect"
                    onPress={() => choose(device)}
                />
            ))}
            {scan.isSuccess && devices.length === 0 && (
                <Copy>No device was found.</Copy>
            )}
            {scan.isError && <Copy tone="danger">{scan.error.message}</Copy>}
            <ActionButton
                kind="outline"
                label={scan.isPending ? 'Scanning…' : action}
                busy={scan.isPending}
                onPress={() => scan.mutate()}
            />
        </TitledCard>
    )
}

export default DeviceScan
