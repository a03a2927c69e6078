import NetInfo from '@react-native-community/netinfo'

/** Calls `listener` whenever the phone gets or loses a network. */
export const watchOnline = (listener: (isOnline: boolean) => void): void => {
    // Its reachability test would call a third party's server.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
    )
}

/** A phone has no server until its publisher or its pilot names one. */
export const builtInServerUrl = (): string | null =>
    process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || null
