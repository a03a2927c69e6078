import type { ReadOutcome } from '@vario/types/live'
import type { Settings } from '@vario/services/local/settings'
import { liveFixFactory } from '../../../../fixtures/live'
import { watchFollowed } from '@vario/services/data/live/viewers'
import { type App, Phone } from '../../../support/phone'
import {
    FakeBackend,
    FakeSocket,
    fixMessage,
} from '../../../support/live-stand-ins'
import { POLL_MS, Viewer } from '@vario/services/data/live/viewer'
import {
    followCodes,
    namePilot,
    noteFix,
} from '@vario/services/data/live/followed'

let mockBackend: FakeBackend
let mockSocket: FakeSocket
const mockAsked: string[] = []

jest.mock('@vario/services/network/live', () => ({
    getLatestFix: (url: string, code: string) => {
        mockAsked.push(`${url} ${code}`)
        return mockBackend.getLatestFix(code)
    },
    openViewerSocket: () => mockSocket,
}))

const CODE = 'ABCD2345'
const [first, second, third] = liveFixFactory.buildList(3)
const lastKnown = () => settings.followedPilots.get()[0].fix
const wait = (polls: number) => jest.advanceTimersByTimeAsync(polls * POLL_MS)

let app: App
let settings: Settings
let viewer: Viewer
let outcome: ReadOutcome | null

beforeEach(async () => {
    jest.useRealTimers()
    app = await new Phone().launch()
    settings = app.settings
    jest.useFakeTimers()
    mockBackend = new FakeBackend()
    mockSocket = new FakeSocket()
    outcome = null
    await followCodes(settings, [{ shareCode: CODE }])
    viewer = new Viewer('https://track.test', {
        onFix: message => noteFix(settings, message),
        onOutcome: (_, latest) => (outcome = latest),
    })
})
afterEach(() => viewer.close())

it('takes fixes from the socket, keeps the latest by fix time, and does not poll', async () => {
    mockSocket.connect()
    viewer.follow([CODE])
    expect(outcome).toBe('unknown')
    mockSocket.emit('fix', fixMessage(CODE, second, 40))
    mockSocket.emit('fix', fixMessage(CODE, first))
    mockSocket.emit('fix', fixMessage(CODE, { ...third, lat: 91 }))
    expect(lastKnown()).toEqual({ ...second, localT: Date.now() - 40_000 })
    await wait(10)
    expect([outcome, mockBackend.reads]).toEqual(['found', []])
    viewer.follow([])
    expect(mockSocket.rooms.size).toBe(0)
})

it('polls while the socket is down, and rejoins when it is back', async () => {
    mockBackend.tracks.set(CODE, [first])
    viewer.follow([CODE])
    await wait(0)
    expect(lastKnown()).toMatchObject(first)
    mockBackend.tracks.set(CODE, [second])
    await wait(1)
    expect(lastKnown()).toMatchObject(second)

    mockSocket.connect()
    expect(mockSocket.rooms).toEqual(new Set([CODE]))
    mockSocket.emit('fix', fixMessage(CODE, second))
    mockBackend.tracks.set(CODE, [third])
    mockSocket.disconnect()
    await wait(0)
    expect(lastKnown()).toMatchObject(third)
})

it.each([
    [401, 'refused'],
    [429, 'refused'],
    [404, 'unknown'],
    [503, 'unreachable'],
    ['offline', 'unreachable'],
] as const)(
    'keeps the last known fix when a read gets %s',
    async (failure, expected) => {
        mockBackend.tracks.set(CODE, [first])
        viewer.follow([CODE])
        await wait(0)
        mockBackend.failure = failure
        await wait(1)
        expect(outcome).toBe(expected)
        expect(lastKnown()).toMatchObject(first)
    },
)

it('asks for an unknown code only once a minute', async () => {
    viewer.follow([CODE])
    await wait(12)
    expect(mockBackend.reads).toHaveLength(3)
})

it('joins again after a join was refused', async () => {
    mockSocket.joinStatus = 429
    mockSocket.connect()
    viewer.follow([CODE])
    expect(outcome).toBe('refused')
    mockSocket.joinStatus = 404
    await wait(1)
    expect(mockSocket.rooms).toEqual(new Set([CODE]))
})

it("asks each pilot's own server, and no other, and keeps a nickname through fixes and invitations", async () => {
    await settings.liveTracking.set({
        intervalS: 30,
        serverUrl: 'https://own.test',
    })
    await namePilot(settings, CODE, 'Ana')
    await followCodes(settings, [
        { shareCode: 'WXYZ6789', serverUrl: 'https://theirs.test' },
    ])
    mockBackend.tracks.set(CODE, [first])
    mockAsked.length = 0
    const stop = watchFollowed(app, () => {})
    await wait(0)
    await followCodes(settings, [
        { shareCode: CODE, serverUrl: 'https://theirs.test' },
    ])
    stop()
    await wait(10)
    expect(mockAsked).toEqual([
        `https://own.test ${CODE}`,
        'https://theirs.test WXYZ6789',
        `https://theirs.test ${CODE}`,
    ])
    expect(settings.followedPilots.get()[0]).toMatchObject({
        nickname: 'Ana',
        fix: first,
    })
})
