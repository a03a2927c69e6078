import type { Quantity } from './units'
import type { Site } from '@vario/types/geo'
import { typedNumber } from './typed-number'
import { z } from 'zod'
import {
    MAX_ELEVATION_M,
    MAX_QNH_HPA,
    MIN_ELEVATION_M,
    MIN_QNH_HPA,
} from '@vario/engine/altimeter/altimeter'

export const typedQnh = typedNumber('QNH', MIN_QNH_HPA, MAX_QNH_HPA)

/** "1,200" and "1.200" are a thousand and more to one pilot, and about one to another. */
const GROUPED = /^\s*[+−-]?[1-9]\d?[.,]\d{3}\s*$/

/** A height above sea level, typed in the pilot's unit; it gives metres. */
export const typedElevation = (
    altitude: Quantity,
    label: string,
): z.ZodType<number, string> =>
    z
        .string()
        .refine(
            text => !GROUPED.test(text),
            `Write the ${label.toLowerCase()} without a thousands separator`,
        )
        .pipe(
            typedNumber(
                label,
                Math.round(altitude.fromStored(MIN_ELEVATION_M)),
                Math.round(altitude.fromStored(MAX_ELEVATION_M)),
            ),
        )
        .transform(altitude.toStored)

export type SiteFields = Record<'name' | 'lat' | 'lon' | 'elevM', string> &
    Pick<Site, 'kind'>

export const siteSchema = (
    altitude: Quantity,
): z.ZodType<Omit<Site, 'id'>, SiteFields> =>
    z.object({
        name: z.string().trim().min(1, 'Name is missing'),
        kind: z.enum(['start', 'landing']),
        lat: typedNumber('Latitude', -90, 90),
        lon: typedNumber('Longitude', -180, 180),
        elevM: typedElevation(altitude, 'Elevation'),
    })

/** Five decimals of a degree are about a metre. */
export const degreesText = (deg: number): string =>
    String(Number(deg.toFixed(5)))

const elevationText = (altitude: Quantity, elevM: number): string =>
    String(Number(altitude.fromStored(elevM).toFixed(1)))

export const siteFields = (
    altitude: Quantity,
    { name = '', kind = 'start', lat, lon, elevM }: Partial<Site> = {},
): SiteFields => ({
    name,
    kind,
    lat: lat === undefined ? '' : degreesText(lat),
    lon: lon === undefined ? '' : degreesText(lon),
    elevM: elevM === undefined ? '' : elevationText(altitude, elevM),
})
