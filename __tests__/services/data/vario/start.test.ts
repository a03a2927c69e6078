import { climbReadings } from '@vario/services/data/vario/readings'
import { computer } from '@vario/services/data/cockpit/computer'
import { flightOf } from '../../../support/vario-run'
import { phoneTraits } from '@vario/services/data/vario/phone-memory'
import { replayStatus } from '@vario/services/data/cockpit/status'
import { startVario } from '@vario/services/data/vario/start'

jest.mock('@vario/services/device/crash-reports', () => ({
    reportError: jest.fn(),
}))

const fly = (baroDelayS: number, isReplay: boolean): void => {
    computer.reset()
    replayStatus.set(isReplay ? { name: 'Demo', speed: 1, progress: 0 } : null)
    flightOf([{ kind: 'thermal', durationS: 130, gustMs: 0.8 }], {
        phone: { baroDelayS },
    }).advance(Infinity, computer)
}

beforeAll(startVario)

it('remembers the phone from its own sensors, and never from a replay', () => {
    fly(2, true)
    expect(phoneTraits.get()).toBeNull()
    fly(0.8, false)
    expect(phoneTraits.get()?.baroDelayS).toBeCloseTo(0.8, 1)

    const recall = jest.spyOn(computer.variometer, 'recall')
    const remembered = phoneTraits.get()
    fly(2, true)
    expect(recall).not.toHaveBeenCalled()
    expect(phoneTraits.get()).toEqual(remembered)
    fly(0.8, false)
    expect(recall.mock.calls).toEqual([[remembered]])
})

it('publishes the readings, and clears them with the source', () => {
    fly(0.2, true)
    expect(climbReadings.get().circling).toBe(true)
    computer.reset()
    expect(climbReadings.get().averageMs).toBeNull()
})
