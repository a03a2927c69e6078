import { APP_VERSION } from '@vario/utils/version'
import type { Phone } from '@vario/types/devices'

/** The part of the Battery Status API that is used; only Chromium has it. */
interface BatteryNavigator {
    getBattery?(): Promise<{ level: number; charging: boolean }>
}

export const phone: Phone = {
    status: async () => {
        const battery = await (navigator as BatteryNavigator).getBattery?.()
        return {
            batteryLevel: battery?.level ?? null,
            charging: battery?.charging ?? false,
            batterySaver: false,
            volume: null,
            location: null,
            motionDenied: false,
        }
    },
    askPermissions: async () => {},
    openSystemSettings: async () => {},
    describe: () => ({ appVersion: APP_VERSION, model: navigator.userAgent }),
}
