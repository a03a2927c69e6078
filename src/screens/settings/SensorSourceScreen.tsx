import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import DeviceScan from '@vario/components/organisms/external/DeviceScan'
import LinkReport from '@vario/components/organisms/external/LinkReport'
import Page from '@vario/components/atoms/Page'
import React from 'react'
import { SENSOR_SPACE_MB } from '@vario/formats/limits'
import StandInControls from '@vario/components/organisms/external/StandInControls'
import TitledCard from '@vario/components/atoms/TitledCard'
import ToggleRow from '@vario/components/atoms/ToggleRow'
import type { VarioSource } from '@vario/types/flight'
import { View } from 'react-native'
import { transports } from '@vario/hooks/external-actions/use-device-scan'
import { useChooseDevice } from '@vario/hooks/external-actions/use-choose-device'
import { useExternalDevice } from '@vario/hooks/external-actions/use-external-vario'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useRecordSensors, useUnits } from '@vario/hooks/reads/preferences'

const SOURCES: Record<VarioSource, string> = {
    fused: 'the barometer and motion sensors',
    baro: 'the barometer alone',
    gnss: 'GNSS height, which is slow',
    external: 'the external vario',
    none: '',
}

const SensorSourceScreen: React.FC = () => {
    const { climb } = useUnits()
    const [isRecording, setIsRecording] = useRecordSensors()
    const device = useExternalDevice()
    const choose = useChooseDevice()
    const reading = useFlightState(({ varioMs, varioSource }) =>
        varioSource === 'none'
            ? 'Nothing measures climb at the moment.'
            : `${climb.text(varioMs)} from ${SOURCES[varioSource]}`,
    )
    return (
        <Page>
            <TitledCard title="Source">
                <View>
                    <Copy variant="strong" numberOfLines={2}>
                        {device?.name ?? 'The phone’s own sensors'}
                    </Copy>
                    <Copy variant="caption" testID="source-reading">
                        {reading}
                    </Copy>
                </View>
                {device && <LinkReport device={device} />}
                {device && (
                    <ActionButton
                        kind="outline"
                        label="Use the phone’s sensors"
                        onPress={() => choose.mutate(null)}
                    />
                )}
            </TitledCard>
            {device?.transport === 'standIn' && <StandInControls />}
            {transports.map(transport => (
                <DeviceScan
                    key={transport}
                    transport={transport}
                    onChoose={choose.mutate}
                />
            ))}
            <TitledCard
                title="Sensor recorder"
                flush
                hint={`It takes about 12 MB an hour, and ${SENSOR_SPACE_MB} MB at most: the oldest recordings make room. Share or delete one under its flight’s Stats.`}>
                <ToggleRow
                    icon="waveform"
                    title="Record raw sensors"
                    detail="With each logged flight, to help improve the vario"
                    value={isRecording}
                    onChange={setIsRecording}
                />
            </TitledCard>
        </Page>
    )
}

export default SensorSourceScreen
