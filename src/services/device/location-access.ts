import type { PhoneStatus } from '@vario/types/devices'
import { Platform } from 'react-native'
import { hasServicesEnabledAsync } from 'expo-location'
import {
    PERMISSIONS,
    RESULTS,
    check,
    checkLocationAccuracy,
} from 'react-native-permissions'

const { ANDROID, IOS } = PERMISSIONS

export const isGranted = async (
    permission: Parameters<typeof check>[0],
): Promise<boolean> => (await check(permission)) === RESULTS.GRANTED

/** Updates that start while the app is visible go on in the background, on both platforms, with "while in use" alone. */
export const locationAccess = async (): Promise<PhoneStatus['location']> => {
    if (!(await hasServicesEnabledAsync())) return 'switchedOff'
    if (Platform.OS === 'ios') {
        if (!(await isGranted(IOS.LOCATION_WHEN_IN_USE))) return 'denied'
        return (await checkLocationAccuracy()) === 'full'
            ? 'granted'
            : 'approximate'
    }
    if (await isGranted(ANDROID.ACCESS_FINE_LOCATION)) return 'granted'
    return (await isGranted(ANDROID.ACCESS_COARSE_LOCATION))
        ? 'approximate'
        : 'denied'
}
