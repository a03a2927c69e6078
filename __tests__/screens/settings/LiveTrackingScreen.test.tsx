import { PaperProvider } from 'react-native-paper'
import { Provider } from 'react-redux'
import { QueryClientProvider } from '@tanstack/react-query'
import { Share } from 'react-native'
import { installFakePhone } from '../../support/fake-phone'
import { postBatch } from '@vario/services/network/live'
import { render, screen, userEvent } from '@testing-library/react-native'

jest.mock('@vario/services/network/live', () => ({
    postBatch: jest.fn(async () => {}),
}))
jest.mock('@vario/components/molecules/common/UnsavedGuard', () => () => null)
jest.mock('@vario/components/atoms/SnackbarHost', () => () => null)
installFakePhone()
const LiveTrackingScreen =
    require('@vario/screens/settings/LiveTrackingScreen').default
const { appStore } = require('@vario/store')
const { queryClient } = require('@vario/store/query-client')
const { readingsArrived } = require('@vario/store/slices/readings')
const { runtime } = require('@vario/services/data/instance')
jest.useFakeTimers()

// The long limit is for a first run, which compiles React Native as it renders.
it('on a phone, needs a server first, then claims the code as it is shared', async () => {
    const share = jest
        .spyOn(Share, 'share')
        .mockResolvedValue({ action: 'sharedAction' })
    await (
        await runtime.start()
    ).started
    appStore.dispatch(readingsArrived(['live']))
    render(
        <Provider store={appStore}>
            <QueryClientProvider client={queryClient}>
                <PaperProvider>
                    <LiveTrackingScreen />
                </PaperProvider>
            </QueryClientProvider>
        </Provider>,
    )
    const user = userEvent.setup()
    await user.press(screen.getByRole('switch'))
    expect(JSON.stringify(appStore.getState().snackbar)).toContain(
        'No server is set',
    )

    await user.paste(screen.getByLabelText('Server address'), 'track.test')
    await user.press(screen.getByLabelText('Save'))
    await user.press(screen.getByLabelText('Share'))
    const { shareCode } = runtime.live.readings.session.get()
    expect(share).toHaveBeenCalledWith({
        message: expect.stringContaining(
            `${shareCode}\nServer: https://track.test`,
        ),
    })
    expect(postBatch).toHaveBeenCalledWith(
        'https://track.test',
        expect.objectContaining({ shareCode, fixes: [] }),
    )
}, 180_000)
