import { FakeBackend } from '../../../support/live-stand-ins'
import type { Network } from '@vario/types/runtime'
import { Phone } from '../../../support/phone'
import { faultyFeed } from '../../../../fixtures/faults'
import { NOON, SHORT_FLIGHT, simulate, stand } from '../../../../fixtures/logs'

it('shows viewers neither the place nor the distance of a spoofer', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'], now: NOON })
    const backend = new FakeBackend()
    const app = await new Phone().launch({
        network: {
            builtInServerUrl: () => 'https://track.test',
            watchOnline: () => {},
            postBatch: (_url, batch) => backend.postBatch(batch),
        } as Network,
    })
    await app.live.setOn(true)
    const feed = faultyFeed(simulate([stand(20), ...SHORT_FLIGHT]), [
        { kind: 'spoof', fromS: 100, toS: 220, metres: 85_000, bearingDeg: 0 },
    ])
    const states = new Map<number, string>()
    for (let s = 1; s <= feed.durationS; s++) {
        feed.advance(s, app.computer)
        await jest.advanceTimersByTimeAsync(1000)
        states.set(s, app.live.readings.session.get().state)
    }

    const sent = backend.track(app.live.readings.session.get().shareCode)
    const seconds = sent.map(({ t }) => (t - NOON) / 1000)
    expect(seconds.filter(s => s >= 100 && s < 220)).toEqual([])
    expect(seconds.filter(s => s >= 220)).not.toEqual([])
    expect(Math.max(...sent.map(({ lat }) => lat))).toBeLessThan(46.51)
    expect(sent.at(-1)?.distKm).toBeCloseTo(2, 0)
    expect(states.get(150)).toBe('noFix')
    expect(states.get(300)).toBe(states.get(90))
})
