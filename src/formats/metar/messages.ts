import { z } from 'zod'

export const STATION_DATA_UNAVAILABLE = 'Station data unavailable'

export const icaoSchema = z
    .string()
    .trim()
    .regex(/^[a-z0-9]{4}$/i, 'An ICAO code has 4 letters or digits')
    .toUpperCase()

export const nearbyStationSchema = z.object({
    icao: icaoSchema,
    name: z.string(),
    distanceKm: z.number().min(0),
})
export type NearbyStation = z.infer<typeof nearbyStationSchema>

export const stationQnhSchema = z.object({
    icao: icaoSchema,
    qnhHpa: z.number().min(900).max(1100),
    observedAt: z.iso.datetime(),
})
export type StationQnh = z.infer<typeof stationQnhSchema>
