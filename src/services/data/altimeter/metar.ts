import { ServerError } from '@vario/services/network/client'
import { computer } from '@vario/services/data/cockpit/computer'
import { messageOf } from '@vario/utils/errors'
import { requireServerUrl } from '@vario/services/data/live/server-address'
import type { NearbyStation, StationQnh } from '@vario/formats/metar/messages'
import { getNearbyStations, getStationQnh } from '@vario/services/network/metar'

/** Says why there is no station data, where the server only says that there is none. */
const explain =
    (whenNone: string) =>
    (error: unknown): never => {
        const isNone = error instanceof ServerError && error.status === 404
        throw new Error(`${isNone ? whenNone : messageOf(error)}.`)
    }

export const findNearbyStations = async (): Promise<NearbyStation[]> => {
    const server = requireServerUrl()
    const { position } = computer.state
    if (!position)
        throw new Error(
            'No position yet. Wait for a fix, or enter a station’s code.',
        )
    return getNearbyStations(server, position).catch(
        explain('The server has no current report from near here'),
    )
}

export const lookUpQnh = async (icao: string): Promise<StationQnh> =>
    getStationQnh(requireServerUrl(), icao).catch(
        explain(`The server has no current report from ${icao}`),
    )
