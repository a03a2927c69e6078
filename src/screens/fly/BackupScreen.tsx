import ClimbNumber from '@vario/components/molecules/cockpit/ClimbNumber'
import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import LifeLine from '@vario/components/organisms/backup/LifeLine'
import { PaletteContext } from '@vario/context/palette-context'
import { SafeAreaView } from 'react-native-safe-area-context'
import ShownAltitude from '@vario/components/molecules/cockpit/ShownAltitude'
import Tappable from '@vario/components/atoms/Tappable'
import WarningTags from '@vario/components/organisms/backup/WarningTags'
import { blackPalette } from '@vario/theme/palettes'
import { holdProps } from '@vario/components/atoms/hold-props'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useBackupMode } from '@vario/hooks/cockpit-actions/use-backup-mode'
import { usePreventRemove } from '@react-navigation/native'
import { useSize } from '@vario/hooks/use-size'
import React, { useEffect, useState } from 'react'
import { StatusBar, StyleSheet, View, useWindowDimensions } from 'react-native'
import { corner, space, touch } from '@vario/theme'

const styles = StyleSheet.create({
    screen: {
        flex: 1,
        alignItems: 'center',
        padding: space.l,
        backgroundColor: blackPalette.ground,
    },
    values: {
        flex: 1,
        minHeight: 0,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'space-evenly',
    },
    foot: {
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'space-evenly',
        gap: space.m,
    },
    sideways: { flexDirection: 'row' },
    unlock: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: touch.flight,
        paddingHorizontal: space.l,
        borderWidth: 1,
        borderRadius: corner.m,
        borderColor: blackPalette.rule,
    },
})

/** Vario, altitude and the signs of life on black. Only a long hold leaves it; Back does not. */
const BackupScreen: React.FC = () => {
    const navigation = useAppNavigation()
    const window = useWindowDimensions()
    const [{ width, height }, onLayout] = useSize()
    useBackupMode()
    const [locked, setLocked] = useState(true)
    usePreventRemove(locked, () => {})
    useEffect(() => {
        if (!locked) navigation.goBack()
    }, [locked, navigation])
    const sideways = window.width > window.height
    // Banners and warnings take their room from the figures.
    const room = sideways
        ? Math.min(width * 0.44, height * 1.6)
        : Math.min(width * 0.94, height * 0.85)

    return (
        <PaletteContext.Provider value={blackPalette}>
            <StatusBar barStyle="light-content" />
            <SafeAreaView style={styles.screen}>
                <WarningTags />
                <View
                    style={[styles.values, sideways && styles.sideways]}
                    onLayout={onLayout}>
                    {room > 0 && (
                        <>
                            <ClimbNumber width={room} />
                            <ShownAltitude width={room} />
                        </>
                    )}
                </View>
                <View style={[styles.foot, sideways && styles.sideways]}>
                    <LifeLine />
                    <Tappable
                        aria-label="Hold to unlock"
                        style={styles.unlock}
                        {...holdProps(() => setLocked(false))}>
                        <Glyph name="lock" />
                        <Copy tone="inkSoft" selectable={false}>
                            Hold to unlock
                        </Copy>
                    </Tappable>
                </View>
            </SafeAreaView>
        </PaletteContext.Provider>
    )
}

export default BackupScreen
