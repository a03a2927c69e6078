import type { LatLon } from '@vario/types/geo'
import { callServer } from './client'
import {
    type NearbyStation,
    type StationQnh,
    nearbyStationSchema,
    stationQnhSchema,
} from '@vario/formats/metar/messages'

export const getNearbyStations = (
    baseURL: string,
    { lat, lon }: LatLon,
): Promise<NearbyStation[]> =>
    callServer(
        {
            baseURL,
            url: '/metar/nearby',
            // To the kilometre: the server need not know more.
            params: { lat: lat.toFixed(2), lon: lon.toFixed(2) },
        },
        nearbyStationSchema.array().min(1),
    )

export const getStationQnh = (
    baseURL: string,
    icao: string,
): Promise<StationQnh> =>
    callServer({ baseURL, url: `/metar/${icao}` }, stationQnhSchema)
