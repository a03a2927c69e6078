import Cockpit from '@vario/components/organisms/cockpit/Cockpit'
import Foreground from '@vario/components/atoms/Foreground'
import React from 'react'
import SwitchedOff from '@vario/components/organisms/backup/SwitchedOff'
import { space } from '@vario/theme'
import { usePower } from '@vario/hooks/cockpit-actions/use-power'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useScreenAwake } from '@vario/hooks/use-screen-awake'
import { useSize } from '@vario/hooks/use-size'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden' },
    room: { flex: 1, margin: space.xs, marginTop: 0 },
})

const FlightScreen: React.FC = () => {
    const { top, left, right, bottom } = useSafeAreaInsets()
    const [size, onLayout] = useSize()
    const { off, setOn } = usePower()
    useScreenAwake(!off)

    return (
        <Foreground>
            <View
                style={[
                    styles.screen,
                    {
                        paddingTop: top,
                        paddingLeft: left,
                        paddingRight: right,
                        paddingBottom: bottom,
                    },
                ]}>
                <View style={styles.room} onLayout={onLayout}>
                    {off ? (
                        <SwitchedOff onSwitchOn={() => setOn(true)} />
                    ) : (
                        size.width > 0 && <Cockpit {...size} />
                    )}
                </View>
            </View>
        </Foreground>
    )
}

export default FlightScreen
