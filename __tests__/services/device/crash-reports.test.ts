import { Phone } from '../../support/phone'
import { openCrashReports } from '@vario/services/device/crashlytics'
import { reportError, setFaultSink } from '@vario/services/core/faults'

const mockFirebase = {
    linked: false,
    apps: [] as string[],
    recordError: jest.fn(),
}

jest.mock('react-native', () => ({
    TurboModuleRegistry: { get: () => mockFirebase.linked },
}))
jest.mock('@react-native-firebase/app', () => {
    if (!mockFirebase.linked) throw new Error('No native module')
    return { getApps: () => mockFirebase.apps }
})
jest.mock('@react-native-firebase/crashlytics', () => {
    if (mockFirebase.apps.length === 0) throw new Error('No default app')
    return {
        getCrashlytics: () => 'crashlytics',
        recordError: mockFirebase.recordError,
    }
})

const LINE = 'B1101354641234N00749123EA0150001550'
const textOf = (error: Error) =>
    JSON.stringify([error, error.message, error.stack])

it.each([
    new RangeError(
        `Anna.igc, line 7: "${LINE}"\n    at 46.68723, 7.81872 (x:1:2)`,
    ),
    Object.assign(new Error('Anna'), {
        code: 'ENOSPC',
        config: { lat: 46.68723 },
    }),
    `46.68723 ${LINE}`,
    { lat: 46.68723 },
    undefined,
])('reports no position, name or file content (%#)', thrown => {
    const record = jest.fn()
    setFaultSink(record)
    reportError(thrown)
    const [[report]] = record.mock.calls
    expect(textOf(report)).not.toMatch(/Anna|46\.68|B1101/)
    if (thrown instanceof Error) {
        expect(report.message).toMatch(/^(RangeError|ENOSPC)$/)
        expect(report.stack).toContain('crash-reports.test.ts')
    }
})

it('uses Crashlytics only where the build has Firebase, and strips crashes too', async () => {
    const handleCrash = jest.fn()
    const ErrorUtils = {
        getGlobalHandler: () => handleCrash,
        setGlobalHandler: jest.fn(),
    }
    Object.assign(globalThis, { ErrorUtils, __DEV__: false })

    expect(await openCrashReports()).toBeNull()
    mockFirebase.linked = true
    expect(await openCrashReports()).toBeNull()

    mockFirebase.apps = ['default']
    const app = await new Phone().launch({ openCrashReports })
    reportError(new Error(LINE))
    await app.idle()
    await new Promise(setImmediate)
    ErrorUtils.setGlobalHandler.mock.calls[0][0](new Error(LINE), true)
    expect(mockFirebase.recordError).toHaveBeenCalledWith(
        'crashlytics',
        new Error('Error'),
    )
    expect(handleCrash).toHaveBeenCalledWith(new Error('Error'), true)
})
