import { TurboModuleRegistry } from 'react-native'
import { setCrashReporter, withoutContent } from './crash-reports'

/** Sends reports to Crashlytics where the build has Firebase files. Elsewhere even importing it would throw. */
export const startCrashReports = async (): Promise<void> => {
    if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return
    const { getApps } = await import('@react-native-firebase/app')
    if (getApps().length === 0) return
    const { getCrashlytics, recordError } =
        await import('@react-native-firebase/crashlytics')
    const crashlytics = getCrashlytics()
    setCrashReporter({ record: error => recordError(crashlytics, error) })
    // Crashlytics has just put in its own handler, which would send a crash's message as it is.
    const handleCrash = ErrorUtils.getGlobalHandler()
    if (!__DEV__) {
        ErrorUtils.setGlobalHandler((error, isFatal) =>
            handleCrash(withoutContent(error), isFatal),
        )
    }
}
