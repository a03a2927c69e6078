import { BannerRoomContext } from '@vario/context/banner-room-context'
import BannerStack from './BannerStack'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import React, { useState } from 'react'

/** Puts the banners above its children, so that they never cover an instrument or a button. */
const BannerStrip: React.FC<React.PropsWithChildren<{ isLocked: boolean }>> = ({
    isLocked,
    children,
}) => {
    const [room, setRoom] = useState(0)
    return (
        <>
            <BannerStack isLocked={isLocked} onRoom={setRoom} />
            {/* A provider of its own measures the insets that are left below the strip. */}
            <SafeAreaProvider>
                <BannerRoomContext.Provider value={room}>
                    {children}
                </BannerRoomContext.Provider>
            </SafeAreaProvider>
        </>
    )
}

export default BannerStrip
