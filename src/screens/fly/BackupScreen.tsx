import ClimbNumber from '@vario/components/molecules/cockpit/ClimbNumber'
import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import { PaletteContext } from '@vario/context/palette-context'
import { SafeAreaView } from 'react-native-safe-area-context'
import ShownAltitude from '@vario/components/molecules/cockpit/ShownAltitude'
import Tag from '@vario/components/atoms/Tag'
import Tappable from '@vario/components/atoms/Tappable'
import VarioSourceTag from '@vario/components/molecules/cockpit/VarioSourceTag'
import { blackPalette } from '@vario/theme/palettes'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useBackupMode } from '@vario/hooks/cockpit-actions/use-backup-mode'
import { usePreventRemove } from '@react-navigation/native'
import { useReplay } from '@vario/hooks/cockpit-actions/use-replay'
import React, { useEffect, useState } from 'react'
import { StatusBar, StyleSheet, View, useWindowDimensions } from 'react-native'
import { corner, space, touch } from '@vario/theme'

/** Longer than a pocket or a sleeve presses on one spot. */
const UNLOCK_HOLD_MS = 2000

const styles = StyleSheet.create({
    screen: {
        flex: 1,
        alignItems: 'center',
        padding: space.l,
        backgroundColor: blackPalette.ground,
    },
    tags: {
        flexDirection: 'row',
        gap: space.s,
        minHeight: 24,
        alignItems: 'center',
    },
    values: {
        flex: 1,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'space-evenly',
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

/** Vario and altitude on black. Only a long hold leaves it; Back does not. */
const BackupScreen: React.FC = () => {
    const navigation = useAppNavigation()
    const { width, height } = useWindowDimensions()
    const waitsForTakeoff = useBackupMode()
    const replaying = useReplay().status !== null
    const [locked, setLocked] = useState(true)
    usePreventRemove(locked, () => {})
    useEffect(() => {
        if (!locked) navigation.goBack()
    }, [locked, navigation])
    const sideways = width > height
    const room = sideways ? width * 0.42 : Math.min(width * 0.86, height * 0.5)

    return (
        <PaletteContext.Provider value={blackPalette}>
            <StatusBar barStyle="light-content" />
            <SafeAreaView style={styles.screen}>
                <View style={styles.tags}>
                    {replaying ? <Tag label="REPLAY" tone="accent" /> : null}
                    <VarioSourceTag />
                    {waitsForTakeoff ? (
                        <Tag label="Silent until take-off" />
                    ) : null}
                </View>
                <View style={[styles.values, sideways && styles.sideways]}>
                    <ClimbNumber width={room} />
                    <ShownAltitude width={room} />
                </View>
                <Tappable
                    aria-label="Hold to unlock"
                    accessibilityActions={[{ name: 'activate' }]}
                    onAccessibilityAction={() => setLocked(false)}
                    delayLongPress={UNLOCK_HOLD_MS}
                    style={styles.unlock}
                    onLongPress={() => setLocked(false)}>
                    <Glyph name="lock" />
                    <Copy tone="inkSoft" selectable={false}>
                        Hold to unlock
                    </Copy>
                </Tappable>
            </SafeAreaView>
        </PaletteContext.Provider>
    )
}

export default BackupScreen
