import type { Base } from '@vario/services/data/base'
import { ServerError } from '@vario/services/network/server-error'
import { messageOf } from '@vario/utils/errors'
import { requireServerUrl } from '@vario/services/data/settings/server-address'
import type { NearbyStation, StationQnh } from '@vario/formats/metar/messages'

/** Says why there is no station data, where the server only says that there is none. */
const explain =
    (whenNone: string) =>
    (error: unknown): never => {
        const isNone = error instanceof ServerError && error.status === 404
        throw new Error(`${isNone ? whenNone : messageOf(error)}.`)
    }

export const findNearbyStations = async (
    base: Base,
): Promise<NearbyStation[]> => {
    const server = requireServerUrl(base)
    const { position } = base.computer.state
    if (!position)
        throw new Error(
            'No position yet. Wait for a fix, or enter a station’s code.',
        )
    return base.devices.network
        .getNearbyStations(server, position)
        .catch(explain('The server has no current report from near here'))
}

export const lookUpQnh = async (
    base: Base,
    icao: string,
): Promise<StationQnh> =>
    base.devices.network
        .getStationQnh(requireServerUrl(base), icao)
        .catch(explain(`The server has no current report from ${icao}`))
