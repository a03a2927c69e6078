import type { FastifyInstance } from 'fastify'
import { Refusal } from '../refusal'
import type { Stations } from './stations'
import { typedNumber } from '@vario/utils/typed-number'
import { z } from 'zod'
import {
    STATION_DATA_UNAVAILABLE,
    icaoSchema,
} from '@vario/formats/metar/messages'

const querySchema = z.object({
    lat: typedNumber('Latitude', -90, 90),
    lon: typedNumber('Longitude', -180, 180),
})
const paramsSchema = z.object({ icao: icaoSchema })

export const addMetarRoutes = (
    api: FastifyInstance,
    stations: () => Stations,
    now: () => number,
): void => {
    api.get<{ Querystring: z.infer<typeof querySchema> }>(
        '/metar/nearby',
        { schema: { querystring: querySchema } },
        async ({ query }) => {
            const near = stations().near(query, now())
            if (near.length > 0) return near
            throw new Refusal(404, STATION_DATA_UNAVAILABLE)
        },
    )

    api.get<{ Params: z.infer<typeof paramsSchema> }>(
        '/metar/:icao',
        { schema: { params: paramsSchema } },
        async ({ params }) => {
            const qnh = stations().qnhAt(params.icao, now())
            if (qnh) return qnh
            throw new Refusal(404, STATION_DATA_UNAVAILABLE)
        },
    )
}
