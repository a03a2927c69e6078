import AlertBanner from '@vario/components/molecules/cockpit/AlertBanner'
import type { Banner } from '@vario/types/notices'
import { space } from '@vario/theme'
import { useBanners } from '@vario/hooks/reads/notices'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import React, { useEffect } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

/** Below this height a second banner would squeeze the instruments. */
const ROOM_FOR_TWO = 700
const NONE: readonly Banner[] = []

const styles = StyleSheet.create({
    strip: { gap: space.xs, margin: space.xs, marginBottom: 0 },
})

/** The most urgent banners. `onRoom` is told the height that they take. */
const BannerStack: React.FC<{
    isLocked: boolean
    onRoom: (height: number) => void
}> = ({ isLocked, onRoom }) => {
    const [banners, act] = useBanners()
    const { top, left, right } = useSafeAreaInsets()
    const shown = banners.slice(
        0,
        useWindowDimensions().height < ROOM_FOR_TWO ? 1 : 2,
    )
    const isEmpty = shown.length === 0
    useEffect(() => {
        if (isEmpty) onRoom(0)
    }, [isEmpty, onRoom])
    if (isEmpty) return null

    return (
        <View
            onLayout={({ nativeEvent }) =>
                onRoom(nativeEvent.layout.height + space.xs)
            }
            style={[
                styles.strip,
                { paddingTop: top, paddingLeft: left, paddingRight: right },
            ]}>
            {shown.map((banner, place) => (
                <AlertBanner
                    key={banner.id}
                    banner={banner}
                    behind={
                        place === shown.length - 1
                            ? banners.slice(shown.length)
                            : NONE
                    }
                    needsHold={isLocked}
                    onAction={act}
                />
            ))}
        </View>
    )
}

export default BannerStack
