import type { StationQnh } from '@vario/formats/metar/messages'
import { lookUpQnh } from '@vario/services/data/altimeter/metar'
import { runtime } from '@vario/services/data/instance'
import { useSetQnh } from '@vario/hooks/altimeter-actions/use-set-qnh'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

/** Sets the QNH from a station's report. A failure leaves it as it was. */
export const useStationQnh = (): UseMutationResult<
    StationQnh,
    Error,
    string
> => {
    const setQnh = useSetQnh()
    return useMutation({
        mutationFn: icao => lookUpQnh(runtime, icao),
        meta: { showsError: true },
        onSuccess: ({ icao, qnhHpa }) =>
            setQnh.mutateAsync({ source: 'metar', qnhHpa, metarStation: icao }),
    })
}
