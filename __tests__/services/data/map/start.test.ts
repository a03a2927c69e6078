import type { TrackPoint } from '@vario/types/flight'
import { computer } from '@vario/services/data/cockpit/computer'
import { startMap } from '@vario/services/data/map/start'
import { flownTrack, lastPosition } from '@vario/services/data/map/readings'

const point = (i: number) => ({ lat: 46 + i / 1e4, lon: 8 }) as TrackPoint
const nextTrack = () => new Promise(resolve => flownTrack.watch(resolve))

describe('the map service', () => {
    beforeAll(startMap)
    beforeEach(() => computer.reset())

    it('adds the fixes that come during a resume after the resumed ones', async () => {
        computer.emit(
            'flightBegan',
            Array.from({ length: 130 }, (_, i) => point(i)),
        )
        computer.emit('flightPoint', point(130))
        await nextTrack()
        computer.emit('flightPoint', point(131))
        const { chunks, tail } = flownTrack.get()
        expect(chunks[0].points[0]).toEqual(point(0))
        expect(tail.slice(-3)).toEqual([129, 130, 131].map(point))
    })

    it('drops a resume that a new flight overtook', async () => {
        computer.emit('flightBegan', [point(1), point(2)])
        computer.emit('flightBegan', [point(7)])
        await nextTrack()
        expect(flownTrack.get().tail).toEqual([point(7)])
    })

    it('keeps the last position through a loss of GNSS, but not into a new source', () => {
        computer.emit('second', { ...computer.state, position: point(1) })
        computer.emit('second', computer.state)
        expect(lastPosition.get()).toEqual(point(1))
        computer.reset()
        expect(lastPosition.get()).toBeNull()
    })
})
