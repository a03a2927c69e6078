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

/** Android opens a settings page for this permission, and gives no reason there. */
const WHY_ALL_THE_TIME = {
    title: 'Location in the background',
    message:
        'If Android closes the app in flight, it restarts and goes on logging your position. For that, choose "Allow all the time". Location is used only while the vario is on.',
    buttonPositive: 'Continue',
    buttonNegative: 'No thanks',
}

const askOnAndroid = async (): Promise<void> => {
    await requestMultiple([
        ANDROID.ACCESS_FINE_LOCATION,
        ANDROID.ACCESS_COARSE_LOCATION,
    ])
    await requestNotifications()
    // It can be asked only after the others.
    if (await isGranted(ANDROID.ACCESS_FINE_LOCATION))
        await request(ANDROID.ACCESS_BACKGROUND_LOCATION, WHY_ALL_THE_TIME)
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
    askPermissions: () => (Platform.OS === 'ios' ? askOnIos() : askOnAndroid()),
    openSystemSettings: () => openSettings('application'),
    describe: () => ({
        appVersion: `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,
        model: `${DeviceInfo.getBrand()} ${DeviceInfo.getModel()}, ${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
    }),
}
