import { PaperProvider } from 'react-native-paper'
import { Provider } from 'react-redux'
import { QueryClientProvider } from '@tanstack/react-query'
import { installFakePhone } from '../../../support/fake-phone'
import { render, screen, userEvent } from '@testing-library/react-native'

installFakePhone()
const LogButton =
    require('@vario/components/organisms/cockpit/LogButton').default
const { appStore } = require('@vario/store')
const { queryClient } = require('@vario/store/query-client')
const { readingsArrived } = require('@vario/store/slices/readings')
const {
    status,
    logging,
    devices: { phone },
} = require('@vario/services/data/instance').runtime
jest.spyOn(phone, 'openSystemSettings')
jest.spyOn(logging, 'startLog')
jest.useFakeTimers()

// The long limit is for a first run, which compiles React Native as it renders.
it('without the location permission, explains instead of starting, and leads to the phone’s settings', async () => {
    status.locationAllowed.set(false)
    appStore.dispatch(readingsArrived(['flight']))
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
    expect(logging.startLog).not.toHaveBeenCalled()
}, 180_000)
