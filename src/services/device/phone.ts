import DeviceInfo from 'react-native-device-info'
import FlightSensors from '@vario/specs/NativeFlightSensors'
import type { Phone } from '@vario/types/devices'
import { Platform } from 'react-native'
import {
    PERMISSIONS,
    openSettings,
    request,
    requestMultiple,
    requestNotifications,
} from 'react-native-permissions'
import { isGranted, locationAccess } from './location-access'

const { ANDROID, IOS } = PERMISSIONS

const askOnAndroid = async (): Promise<void> => {
    await requestMultiple([
        ANDROID.ACCESS_FINE_LOCATION,
        ANDROID.ACCESS_COARSE_LOCATION,
    ])
    await requestNotifications()
    // "All the time" lets a log resume by itself after Android has killed the app. It can be asked only after the others.
    if (await isGranted(ANDROID.ACCESS_FINE_LOCATION))
        await request(ANDROID.ACCESS_BACKGROUND_LOCATION)
}

const askOnIos = async (): Promise<void> => {
    await request(IOS.MOTION)
    await request(IOS.LOCATION_WHEN_IN_USE)
}

export const phone: Phone = {
    status: async () => {
        const [power, volume, location, motionAllowed] = await Promise.all([
            DeviceInfo.getPowerState(),
            FlightSensors.getVolume(),
            locationAccess(),
            Platform.OS !== 'ios' || isGranted(IOS.MOTION),
        ])
        // An unknown level is -1.
        const { batteryLevel = -1, batteryState, lowPowerMode = false } = power
        return {
            batteryLevel: batteryLevel < 0 ? null : batteryLevel,
            charging: batteryState === 'charging' || batteryState === 'full',
            batterySaver: lowPowerMode,
            volume,
            location,
            motionDenied: !motionAllowed,
        }
    },
    askPermissions: Platform.OS === 'ios' ? askOnIos : askOnAndroid,
    openSystemSettings: () => openSettings('application'),
    describe: () => ({
        appVersion: `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,
        model: `${DeviceInfo.getBrand()} ${DeviceInfo.getModel()}, ${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
    }),
}
