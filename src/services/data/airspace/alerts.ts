import { AirspaceWatch } from '@vario/engine/airspace/watch'
import type { FlightState } from '@vario/types/flight'
import { ObstacleWatch } from '@vario/engine/obstacles/watch'
import { aeroLibrary } from './library'
import { computer } from '@vario/services/data/cockpit/computer'
import { currentUnits } from '@vario/services/data/settings/general'
import { elevation } from '@vario/services/data/terrain/elevation'
import { hiddenClasses } from './classes'
import { playCue } from '@vario/services/data/sound/cues'
import { airspaceAlertText, obstacleAlertText } from '@vario/utils/aero-text'
import { clearBanner, raiseBanner } from '@vario/services/data/cockpit/notices'

/** A power line is a mast and a span every few seconds; a sound for each would drown the vario. */
const OBSTACLE_CUE_GAP_S = 10

const airspaceWatch = new AirspaceWatch(elevation)
const obstacleWatch = new ObstacleWatch(elevation)
let obstacleCueS = -Infinity
let obstacleCueOwed = false

/** There is a banner for each level, so that being inside one airspace does not hide the approach to the next. */
const alertAirspace = (state: FlightState): void => {
    airspaceWatch.hiddenClasses = hiddenClasses.get()
    const alerts = airspaceWatch.update(state)
    const sounding = alerts.find(({ sounds }) => sounds)
    if (sounding)
        playCue(sounding.level === 'inside' ? 'airspaceInside' : 'airspaceNear')
    for (const level of ['inside', 'near']) {
        const id = `airspace-${level}`
        const [first, ...others] = alerts.filter(
            alert => (alert.level === 'inside') === (level === 'inside'),
        )
        if (!first) {
            clearBanner(id)
            continue
        }
        raiseBanner(
            {
                id,
                level: level === 'inside' ? 'danger' : 'warning',
                text: airspaceAlertText(first, others.length, currentUnits()),
                actionLabel: 'Acknowledge',
            },
            () => {
                airspaceWatch.acknowledge(first, state.clockS)
                alertAirspace(state)
            },
        )
    }
}

const alertObstacles = (state: FlightState): void => {
    const alerts = obstacleWatch.update(state)
    obstacleCueOwed =
        alerts.length > 0 &&
        (obstacleCueOwed || alerts.some(({ began }) => began))
    if (alerts.length === 0) return clearBanner('obstacle')
    if (obstacleCueOwed && state.clockS - obstacleCueS >= OBSTACLE_CUE_GAP_S) {
        obstacleCueOwed = false
        obstacleCueS = state.clockS
        playCue('obstacle')
    }
    raiseBanner(
        {
            id: 'obstacle',
            level: 'danger',
            text: obstacleAlertText(
                alerts[0],
                alerts.length - 1,
                currentUnits(),
            ),
            actionLabel: 'Acknowledge',
        },
        () => {
            obstacleWatch.acknowledge()
            alertObstacles(state)
        },
    )
}

export const checkAlerts = (state: FlightState): void => {
    const { airspaces, obstacles } = aeroLibrary()
    airspaceWatch.setIndex(airspaces)
    obstacleWatch.setIndex(obstacles)
    alertAirspace(state)
    alertObstacles(state)
}

export const resetAlerts = (): void => {
    airspaceWatch.reset()
    obstacleWatch.reset()
    obstacleCueS = -Infinity
    checkAlerts(computer.state)
}
