import AlertBanner from '@vario/components/molecules/cockpit/AlertBanner'
import { BannerRoomContext } from '@vario/context/banner-room-context'
import React from 'react'
import { space } from '@vario/theme'
import { useBanners } from '@vario/hooks/reads/notices'
import { useSize } from '@vario/hooks/use-size'
import {
    SafeAreaProvider,
    useSafeAreaInsets,
} from 'react-native-safe-area-context'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

/** Below this height a second banner would squeeze the instruments. */
const ROOM_FOR_TWO = 700

const styles = StyleSheet.create({
    strip: { gap: space.xs, margin: space.xs, marginBottom: 0 },
})

/** Puts the banners above its children, so that they never cover an instrument or a button. */
const BannerStrip: React.FC<React.PropsWithChildren> = ({ children }) => {
    const [banners, act] = useBanners()
    const { top, left, right } = useSafeAreaInsets()
    const [size, onLayout] = useSize()
    const shown = banners.slice(
        0,
        useWindowDimensions().height < ROOM_FOR_TWO ? 1 : 2,
    )
    return (
        <>
            {shown.length > 0 ? (
                <View
                    onLayout={onLayout}
                    style={[
                        styles.strip,
                        {
                            paddingTop: top,
                            paddingLeft: left,
                            paddingRight: right,
                        },
                    ]}>
                    {shown.map(banner => (
                        <AlertBanner
                            key={banner.id}
                            banner={banner}
                            waiting={
                                banner === shown[shown.length - 1]
                                    ? banners.length - shown.length
                                    : 0
                            }
                            onAction={() => act(banner.id)}
                        />
                    ))}
                </View>
            ) : null}
            {/* A provider of its own measures the insets that are left below the strip. */}
            <SafeAreaProvider>
                <BannerRoomContext.Provider
                    value={shown.length > 0 ? size.height + space.xs : 0}>
                    {children}
                </BannerRoomContext.Provider>
            </SafeAreaProvider>
        </>
    )
}

export default BannerStrip
