import { Platform } from 'react-native'
import { useNetInfo } from '@react-native-community/netinfo'

/** Android crashes when a Google map is mounted without a key. */
const HAS_PROVIDER =
    Platform.OS === 'ios' || !!process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY

/** Whether the phone's own map can show anything. Offline it has no tiles, and Google's may stay blank. */
export const useHasBaseMap = (): boolean =>
    useNetInfo().isConnected === true && HAS_PROVIDER
