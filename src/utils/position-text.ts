import type { KnownPosition } from '@vario/types/whereabouts'
import type { LatLon } from '@vario/types/geo'
import type { Quantity } from './units'
import dayjs from 'dayjs'

/** Five decimals are a metre, and what emergency services and maps apps take. */
const degrees = (deg: number): string => deg.toFixed(5)

/** With no minus sign, which is lost over a radio: "46.69120° N, 7.82340° E". */
export const positionText = ({ lat, lon }: LatLon): string =>
    `${degrees(Math.abs(lat))}° ${lat < 0 ? 'S' : 'N'}, ${degrees(Math.abs(lon))}° ${lon < 0 ? 'W' : 'E'}`

/** As the search box of a maps app takes it. */
export const coordinatePair = ({ lat, lon }: LatLon): string =>
    `${degrees(lat)},${degrees(lon)}`

export const geoLink = (at: LatLon): string => `geo:${coordinatePair(at)}`

/** Plain text for a retrieve or a rescue. It bears the fix's own time, since a message may get through hours later. */
export const positionMessage = (
    at: KnownPosition,
    altitude: Quantity,
): string =>
    [
        `${at.isReplay ? 'Replay, not a real position' : 'My position'}: ${positionText(at)}`,
        ...(at.altM === null
            ? []
            : [`${altitude.text(at.altM)} above sea level`]),
        dayjs(at.t).format('[At] HH:mm [on] D MMM YYYY ([UTC]Z)'),
        geoLink(at),
    ].join('\n')
