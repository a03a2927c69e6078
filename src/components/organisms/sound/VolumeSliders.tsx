import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import RangeSlider from '@vario/components/atoms/RangeSlider'
import React from 'react'
import TitledCard from '@vario/components/atoms/TitledCard'
import { useVolumes } from '@vario/hooks/sound-actions/use-volumes'
import { StyleSheet, View } from 'react-native'

const SLIDERS = [
    { key: 'varioVol', label: 'Vario volume' },
    { key: 'generalVol', label: 'General volume' },
] as const

const styles = StyleSheet.create({
    head: { flexDirection: 'row', justifyContent: 'space-between' },
})

const VolumeSliders: React.FC = () => {
    const { volumes, change, playAlert } = useVolumes()
    return (
        <TitledCard
            title="Volume"
            hint="The general volume is for alerts, which Mute never silences. Both are shares of the phone’s media volume.">
            {SLIDERS.map(({ key, label }) => (
                <View key={key}>
                    <View aria-hidden style={styles.head}>
                        <Copy variant="strong">{label}</Copy>
                        <Copy testID={key}>{volumes[key]}</Copy>
                    </View>
                    <RangeSlider
                        label={label}
                        valueText={String(volumes[key])}
                        value={volumes[key]}
                        min={0}
                        max={100}
                        step={5}
                        onChange={volume => change({ [key]: volume })}
                    />
                </View>
            ))}
            <ActionButton
                kind="outline"
                icon="bell-ring-outline"
                label="Play an alert"
                onPress={playAlert}
            />
        </TitledCard>
    )
}

export default VolumeSliders
