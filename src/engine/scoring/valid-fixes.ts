import type { FixColumns } from '@vario/types/score'
import type { FlightProfile } from '@vario/types/analysis'

/** Every `A` fix of a log, untrimmed. */
export const validFixes = ({
    t,
    lat,
    lon,
    valid,
}: Pick<FlightProfile, 't' | 'lat' | 'lon' | 'valid'>): FixColumns => {
    if (!valid?.includes(0)) return { t, lat, lon }
    const isValid = (_: number, row: number): boolean => valid[row] === 1
    return {
        t: t.filter(isValid),
        lat: lat.filter(isValid),
        lon: lon.filter(isValid),
    }
}
