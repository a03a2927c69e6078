import LogButton from '@vario/components/organisms/cockpit/LogButton'
import { PaperProvider } from 'react-native-paper'
import { Provider } from 'react-redux'
import { QueryClientProvider } from '@tanstack/react-query'
import { appStore } from '@vario/store'
import { locationAllowed } from '@vario/services/data/status'
import { phone } from '@vario/services/device/phone'
import { queryClient } from '@vario/store/query-client'
import { startLogging } from '@vario/services/data/logbook/logging'
import { render, screen, userEvent } from '@testing-library/react-native'

jest.mock('@vario/services/data/logbook/logging', () => ({
    startLogging: jest.fn(),
}))
jest.mock('@vario/services/device/phone', () => ({
    phone: { openSystemSettings: jest.fn() },
}))
jest.useFakeTimers()

// The long limit is for a first run, which compiles React Native as it renders.
it('without the location permission, explains instead of starting, and leads to the phone’s settings', async () => {
    locationAllowed.set(false)
    render(
        <Provider store={appStore}>
            <QueryClientProvider client={queryClient}>
                <PaperProvider>
                    <LogButton />
                </PaperProvider>
            </QueryClientProvider>
        </Provider>,
    )
    const user = userEvent.setup()
    await user.press(screen.getByLabelText(/Logging is disabled/))
    expect(screen.getByText(/needs your precise location/)).toBeTruthy()
    await user.press(screen.getByLabelText('Open settings'))
    expect(phone.openSystemSettings).toHaveBeenCalled()
    expect(startLogging).not.toHaveBeenCalled()
}, 180_000)
