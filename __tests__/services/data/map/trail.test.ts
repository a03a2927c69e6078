import type { TrackPoint } from '@vario/types/flight'
import { type App, Phone } from '../../../support/phone'

let app: App
const point = (i: number) => ({ lat: 46 + i / 1e4, lon: 8 }) as TrackPoint
const nextTrack = () =>
    new Promise(resolve => app.trail.readings.track.watch(resolve))

describe('the map service', () => {
    beforeEach(async () => void (app = await new Phone().launch()))

    it('adds the fixes that come during a resume after the resumed ones', async () => {
        app.logging.logger.emit(
            'flightBegan',
            Array.from({ length: 130 }, (_, i) => point(i)),
        )
        app.logging.logger.emit('flightPoint', point(130))
        await nextTrack()
        app.logging.logger.emit('flightPoint', point(131))
        const { chunks, tail } = app.trail.readings.track.get()
        expect(chunks[0].points[0]).toEqual(point(0))
        expect(tail.slice(-3)).toEqual([129, 130, 131].map(point))
    })

    it('drops a resume that a new flight overtook', async () => {
        app.logging.logger.emit('flightBegan', [point(1), point(2)])
        app.logging.logger.emit('flightBegan', [point(7)])
        await nextTrack()
        expect(app.trail.readings.track.get().tail).toEqual([point(7)])
    })

    it('keeps the last position through a loss of GNSS, but not into a new source', () => {
        app.second({ position: point(1) })
        app.second()
        expect(app.trail.readings.lastPosition.get()).toEqual(point(1))
        app.computer.reset()
        expect(app.trail.readings.lastPosition.get()).toBeNull()
    })
})
