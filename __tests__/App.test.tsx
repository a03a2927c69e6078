import { demoFeed } from '@vario/engine/simulator/demo-flight'
import { PhoneFlight, installFakePhone } from './support/fake-phone'
import { act, fireEvent, render, screen } from '@testing-library/react-native'

const START_T = Date.UTC(2026, 5, 14, 15, 0, 0)

const settle = () => act(() => jest.advanceTimersByTimeAsync(300))

/** Nothing is laid out under jest, so every view that measures itself is told a size. */
const layOut = async () => {
    for (const view of screen.UNSAFE_root.findAll(
        each => typeof each.type === 'string' && each.props.onLayout,
    )) {
        fireEvent(view, 'layout', {
            nativeEvent: { layout: { x: 0, y: 0, width: 380, height: 700 } },
        })
    }
    await settle()
}

// The browser tests run the browser's twins of the device modules. This runs the phone's.
it('starts as the phone app, flies, and opens every tab', async () => {
    jest.useFakeTimers({
        now: START_T,
        doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    })
    installFakePhone()
    const App = require('../App').default
    render(<App />)
    await settle()
    // The screen's place, the cockpit in it, and the instruments in that.
    for (let depth = 0; depth < 3; depth++) await layOut()

    await act(() =>
        new PhoneFlight(
            demoFeed(START_T, () => -30),
            START_T,
        ).flyUntil(200),
    )
    await settle()
    expect(screen.getByTestId('vario-value')).toHaveTextContent(/^\+\d\.\d$/)
    expect(screen.getByTestId('altitude')).toHaveTextContent(/^1\d{3}$/)
    expect(screen.getByLabelText('Stop logging')).toBeOnTheScreen()

    fireEvent.press(screen.getByLabelText('Full-screen map'))
    await settle()
    for (let depth = 0; depth < 2; depth++) await layOut()
    expect(screen.getByTestId('vario-value')).toHaveTextContent(/^\+\d\.\d$/)
    expect(screen.getByLabelText('Zoom in')).toBeOnTheScreen()
    fireEvent.press(screen.getByLabelText('Back to the vario'))
    await settle()

    for (const [tab, text] of [
        ['Flight book', /Mark corrupt|Recording|recording/],
        ['Tracking', /paste their invitations/],
        ['Settings', /early-access beta/],
    ] as const) {
        fireEvent.press(screen.getByLabelText(tab))
        await settle()
        await settle()
        expect(screen.getAllByText(text).length).toBeGreaterThan(0)
    }
}, 180_000)
