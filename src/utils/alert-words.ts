import type { Banner } from '@vario/types/notices'
import type { ObstacleAlert } from '@vario/engine/obstacles/watch'
import type { Units } from './units'
import { wrap360 } from '@vario/engine/geo/sphere'
import type { AirspaceAlert, Doubt } from '@vario/engine/airspace/watch'
import { LABEL_LETTERS, classLabel } from './airspace-style'
import { airspaceText, obstacleName } from './aero-text'

type Words = Pick<Banner, 'headline' | 'text'>

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']
const SIDES = ['ahead', 'right', 'behind', 'left']

const sectorOf = (names: string[], deg: number): string =>
    names[Math.round((wrap360(deg) * names.length) / 360) % names.length]

/** As the pilot sees it, or by the compass while there is no track. */
const sideText = (bearingDeg: number, trackDeg: number | null): string =>
    trackDeg === null
        ? sectorOf(COMPASS, bearingDeg)
        : sectorOf(SIDES, bearingDeg - trackDeg)

/** Rounded down to tens: the last digit is noise, and less is the safe side. */
const gapText = (metres: number, { altitude }: Units): string => {
    const shown = altitude.fromStored(metres)
    return `${shown < 10 ? Math.ceil(shown) : Math.floor(shown / 10) * 10} ${altitude.unit}`
}

const CAUSES = {
    void: 'the terrain has a gap here',
    altitude: 'no altitude',
    barometer: 'no barometer for flight levels',
}

/** Why an alert is only possible, and what would settle it. */
export const doubtText = (doubt: Doubt): string =>
    doubt.cause === 'coarse'
        ? `ground unsure without tile ${doubt.tile}`
        : CAUSES[doubt.cause]

const airspaceHeadline = (
    { airspace, level, sidewaysM, verticalM, edge, doubt }: AirspaceAlert,
    trackDeg: number | null,
    units: Units,
): string => {
    const label = classLabel(airspace.class)
    if (level === 'inside') return `Inside ${label}`
    if (sidewaysM > 0 && edge)
        return `${label} ${gapText(sidewaysM, units)} ${sideText(edge.bearingDeg, trackDeg)}`
    if (doubt) return `Maybe ${verticalM === 0 ? 'in' : 'near'} ${label}`
    return `${label} ${gapText(Math.abs(verticalM), units)} ${verticalM > 0 ? 'above' : 'below'}`
}

export const airspaceAlertWords = (
    alert: AirspaceAlert,
    trackDeg: number | null,
    units: Units,
): Words => ({
    headline: airspaceHeadline(alert, trackDeg, units),
    // The doubt comes first, since a narrow screen cuts the end off.
    text: `${alert.doubt ? `Possible: ${doubtText(alert.doubt)}. ` : ''}${airspaceText(alert.airspace, units)}`,
})

/** For the nearest, which comes first. */
export const obstacleAlertWords = (
    [
        { obstacle, distanceM, bearingDeg, approximate },
        ...others
    ]: readonly ObstacleAlert[],
    trackDeg: number | null,
    units: Units,
): Words => {
    const name = obstacleName(obstacle.type)
    const label =
        name && name.length <= LABEL_LETTERS
            ? name
            : obstacle.span
              ? 'Cable'
              : 'Obstacle'
    const facts = [
        name,
        obstacle.topMslM !== null &&
            `top ${units.altitude.text(obstacle.topMslM)}`,
        approximate && 'height unsure',
        others.length > 0 && `${others.length} more near`,
    ]
    return {
        headline: `${label} ${gapText(distanceM, units)} ${sideText(bearingDeg, trackDeg)}`,
        text: `${facts.filter(Boolean).join(', ')} (beta data)`,
    }
}
