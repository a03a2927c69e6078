import type { Obstacle } from '@vario/types/aero'
import { ObstacleWatch } from '@vario/engine/obstacles/watch'
import { finishJob } from '@vario/engine/job'
import { indexObstacles } from '@vario/engine/obstacles/obstacle-index'
import {
    flatGround,
    obstacleFactory,
    offset,
    stateAt,
    vertex,
} from '../../../fixtures/aero'

const watchOf = (obstacle: Partial<Obstacle> = {}, ground = flatGround(null)) =>
    new ObstacleWatch(
        ground,
        finishJob(indexObstacles([obstacleFactory.build(obstacle)])),
    )

it.each([
    [499, 1049, 1],
    [501, 1049, 0],
    [499, 1051, 0],
    [0, 200, 1],
])(
    '%d m from a top of 1000 m, at %d m, gives %d alerts',
    (awayM, altitudeM, count) =>
        expect(
            watchOf().update(stateAt(offset(0, awayM), altitudeM)),
        ).toHaveLength(count),
)

it('alerts along a cable, far from its ends, and tells the way to it', () => {
    const [alert] = watchOf({ span: [vertex(0, 0), vertex(6000, 0)] }).update(
        stateAt(offset(3000, 400), 900),
    )
    expect([Math.round(alert.distanceM), Math.round(alert.bearingDeg)]).toEqual(
        [400, 270],
    )
})

it.each([
    [flatGround(1500), 1609, [{ approximate: false }]],
    [flatGround(1500), 1611, []],
    [flatGround(1500, false), 2109, [{ approximate: true }]],
    [flatGround(null), 3000, [{ approximate: true }]],
])(
    'stands an obstacle with no top on the terrain, case %#',
    (ground, altitudeM, alerts) =>
        expect(
            watchOf({ topMslM: null }, ground).update(
                stateAt(offset(100), altitudeM),
            ),
        ).toMatchObject(alerts),
)

it('begins once for each approach, and stays acknowledged until the pilot has left', () => {
    const watch = watchOf()
    const began = (awayM: number) =>
        watch.update(stateAt(offset(awayM), 900)).map(alert => alert.began)
    expect([490, 520, 490].map(began)).toEqual([[true], [], [false]])
    watch.acknowledge()
    expect([300, 800, 490].map(began)).toEqual([[], [], [true]])
})

it('counts an unknown height as 150 m on surveyed ground, even above the listed top', () => {
    const watch = watchOf(
        { heightAglM: 150, heightAssumed: true },
        flatGround(1000),
    )
    expect(
        [1201, 1199].map(
            altitudeM => watch.update(stateAt(offset(100), altitudeM)).length,
        ),
    ).toEqual([0, 1])
})

it('gives no alert high over the mast while the only height is missing for up to 10 s', () => {
    const watch = watchOf()
    const alertsAt = (clockS: number, altitudeM: number | null) =>
        watch.update({ ...stateAt(offset(100), altitudeM), clockS }).length
    expect([alertsAt(0, 3000), alertsAt(10, null), alertsAt(11, null)]).toEqual(
        [0, 0, 1],
    )
})
