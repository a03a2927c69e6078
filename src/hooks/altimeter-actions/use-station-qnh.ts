import type { StationQnh } from '@vario/formats/metar/messages'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

/** Sets the QNH from a station's report. A failure leaves it as it was, and so does a late answer, which gives null. */
export const useStationQnh = (): UseMutationResult<
    StationQnh | null,
    Error,
    string
> =>
    useMutation({
        mutationFn: icao => runtime.altimeter.takeStationQnh(icao),
        meta: { showsError: true },
    })
