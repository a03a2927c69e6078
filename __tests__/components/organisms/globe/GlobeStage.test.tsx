import * as mockWebView from '../../../support/web-view'
import { PaperProvider } from 'react-native-paper'
import type { Playback } from '@vario/hooks/globe-view/use-playback'
import { installFakePhone } from '../../../support/fake-phone'
import type { FromGlobe, ToGlobe } from '@vario/formats/globe/messages'
import {
    act,
    fireEvent,
    render,
    screen,
    waitFor,
} from '@testing-library/react-native'

installFakePhone()
// In place of the fake phone's, which keeps no messages.
jest.doMock('react-native-webview', () => mockWebView)
const GlobeStage =
    require('@vario/components/organisms/globe/GlobeStage').default
const { posted } = mockWebView

const content = {
    pageUri: 'file:///cache/page.html',
    flights: { format: 'kml', text: '<kml>é𝄞'.repeat(40_000) } as const,
    surveys: [],
    missingTiles: [],
}
const START: Playback = {
    t: 1000,
    serial: 0,
    isPlaying: true,
    speed: 30,
    camera: 'follow',
    framing: 0,
}

const stage = (playback: Playback) => (
    <PaperProvider>
        <GlobeStage content={content} playback={playback} onTime={() => {}} />
    </PaperProvider>
)

const pageSays = (message: FromGlobe) =>
    fireEvent(screen.getByTestId('web-view'), 'message', {
        nativeEvent: { data: JSON.stringify(message) },
    })

const loadPage = async (): Promise<ToGlobe[]> => {
    posted.length = 0
    pageSays({ type: 'ready' })
    await waitFor(() => expect(posted.at(-1)).toContain('"open"'), {
        timeout: 20_000,
    })
    pageSays({ type: 'drawn' })
    return posted.map(text => JSON.parse(text))
}

const kill = (event: 'onRenderProcessGone' | 'onContentProcessDidTerminate') =>
    act(() => screen.getByTestId('web-view').props[event]())

// The long limit is for a first run, which compiles React Native as it renders.
it('hands the flight over in pieces, and again at the same moment after the WebView dies', async () => {
    render(stage(START))
    expect(posted).toEqual([])
    const first = await loadPage()
    expect(
        first.map(each => (each.type === 'piece' ? each.text : '')).join(''),
    ).toBe(content.flights.text)
    expect(Math.max(...posted.map(text => text.length))).toBeLessThan(256_000)
    expect(screen.queryByText('Raising the terrain…')).toBeNull()

    screen.rerender(stage({ ...START, t: 5000 }))
    expect(posted).toHaveLength(first.length)
    await kill('onRenderProcessGone')
    expect(screen.getByText('Raising the terrain…')).toBeTruthy()
    const second = await loadPage()
    expect(second[0]).toMatchObject({
        view: { seek: { t: 5000 }, speed: 30, camera: 'follow' },
    })
    expect(second.slice(1)).toEqual(first.slice(1))

    await kill('onContentProcessDidTerminate')
    await kill('onContentProcessDidTerminate')
    expect(screen.getByText(/lack of memory/)).toBeTruthy()
    fireEvent.press(screen.getByLabelText('Try again'))
    expect(await loadPage()).toEqual(second)
}, 180_000)

it('does not wait for ever on a page that never loads', () => {
    jest.useFakeTimers()
    jest.spyOn(console, 'error').mockImplementation(() => {})
    render(stage(START))
    act(() => jest.advanceTimersByTime(60_000))
    expect(screen.getByText(/Its page did not load/)).toBeTruthy()
})
