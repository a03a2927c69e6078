import type { Devices } from '@vario/types/runtime'
import { TurboModuleRegistry } from 'react-native'
import { withoutContent } from '@vario/services/core/faults'

/** Sends faults to Crashlytics where the build has Firebase files. Elsewhere even importing it would throw. */
export const openCrashReports: Devices['openCrashReports'] = async () => {
    if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return null
    const { getApps } = await import('@react-native-firebase/app')
    if (getApps().length === 0) return null
    const { getCrashlytics, recordError } =
        await import('@react-native-firebase/crashlytics')
    const crashlytics = getCrashlytics()
    // Crashlytics has just put in its own handler, which would send a crash's message as it is.
    const handleCrash = ErrorUtils.getGlobalHandler()
    if (!__DEV__) {
        ErrorUtils.setGlobalHandler((error, isFatal) =>
            handleCrash(withoutContent(error), isFatal),
        )
    }
    return fault => recordError(crashlytics, fault)
}
