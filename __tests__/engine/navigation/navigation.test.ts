import { courseTo } from '@vario/engine/navigation/course'
import { finishJob } from '@vario/engine/job'
import { searchWaypoints } from '@vario/engine/navigation/search'
import { ORIGIN, offset } from '../../../fixtures/aero'

it.each([
    [1501, 500, expect.closeTo(7.99), false],
    [1499, 500, expect.closeTo(8.01), true],
    [500, 500, 'below', true],
    [null, 500, null, false],
    [1500, null, null, false],
])('8 km from %s m to %s m', (altitudeM, elevM, glide, outOfReach) =>
    expect(courseTo(ORIGIN, altitudeM, offset(8000), elevM)).toMatchObject({
        glide,
        outOfReach,
    }),
)

it('searches without case or accents, the nearest first', () => {
    const waypoints = ['Zürich far', 'Bern', 'ZURICH mid', 'Zurich near'].map(
        (name, index) => ({
            id: name,
            name,
            description: '',
            elevM: 0,
            ...offset(9000 - 1000 * index),
        }),
    )
    const { shown, total } = finishJob(
        searchWaypoints(waypoints, ' zur ', ORIGIN, 2),
    )
    expect([total, shown.map(({ index }) => index)]).toEqual([3, [3, 2]])
})
