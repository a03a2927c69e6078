import { UNSEEN } from '../../../../tools/desk/desk'
import { flightOf } from '../../../support/vario-run'
import { type App, Phone } from '../../../support/phone'

let app: App

const fly = (baroDelayS: number, isReplay: boolean): void => {
    app.computer.reset()
    app.status.replay.set(
        isReplay ? { name: 'Demo', speed: 1, progress: 0 } : null,
    )
    flightOf([{ kind: 'thermal', durationS: 130, gustMs: 0.8 }], {
        phone: { baroDelayS },
    }).advance(Infinity, app.computer)
}

beforeEach(async () => void (app = await new Phone().launch()))

it('remembers the phone from its own sensors, and never from a replay', () => {
    fly(2, true)
    expect(app.settings.phoneTraits.get()).toBeNull()
    fly(0.8, false)
    expect(app.settings.phoneTraits.get()?.baroDelayS).toBeCloseTo(0.8, 0.7)

    const recall = jest.spyOn(app.computer.variometer, 'recall')
    const remembered = app.settings.phoneTraits.get()
    fly(2, true)
    expect(recall).not.toHaveBeenCalled()
    expect(app.settings.phoneTraits.get()).toEqual(remembered)
    fly(0.8, false)
    expect(recall.mock.calls).toEqual([[remembered]])
})

it('draws the thermal only while the app can be seen', async () => {
    fly(0.2, true)
    expect(app.thermals.readings.picture.get()?.trail.length).toBeGreaterThan(
        20,
    )
    app = await new Phone().launch({ visibility: UNSEEN })
    fly(0.2, true)
    expect(app.thermals.readings.picture.get()).toBeNull()
    expect(app.thermals.readings.climb.get().circling).toBe(true)
})

it('publishes the readings, and clears them with the source', () => {
    fly(0.2, true)
    expect(app.thermals.readings.climb.get().circling).toBe(true)
    app.computer.reset()
    expect(app.thermals.readings.climb.get().averageMs).toBeNull()
})
