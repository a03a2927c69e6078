import type { Qnh } from '@vario/types/altimeter'
import type { Site } from '@vario/types/geo'
import dayjs from 'dayjs'
import {
    MAX_QNH_HPA,
    MIN_QNH_HPA,
    qnhForAltitude,
} from '@vario/engine/altimeter/altimeter'

/** What a QNH can be set from. */
export type QnhInput =
    | { source: 'manual'; qnhHpa: number }
    | { source: 'metar'; qnhHpa: number; metarStation: string }
    | { source: 'knownAlt'; altitudeM: number }
    | { source: 'site'; site: Site }

const measureQnh = (baroAltM: number | null, knownM: number): number => {
    if (baroAltM === null)
        throw new Error(
            'There is no pressure reading, so the altimeter cannot be set from a height',
        )
    return qnhForAltitude(baroAltM, knownM)
}

/** Throws, in words for the pilot, when the input gives no possible QNH. */
export const qnhFrom = (
    input: QnhInput,
    baroAltM: number | null,
    isReplay: boolean,
): Qnh => {
    const given = 'qnhHpa' in input
    const qnhHpa = given
        ? input.qnhHpa
        : measureQnh(
              baroAltM,
              input.source === 'site' ? input.site.elevM : input.altitudeM,
          )
    if (!(qnhHpa >= MIN_QNH_HPA && qnhHpa <= MAX_QNH_HPA))
        throw new Error(
            `That makes QNH ${Math.round(qnhHpa)} hPa, but it must be between ${MIN_QNH_HPA} and ${MAX_QNH_HPA}`,
        )
    return {
        qnhHpa,
        source: input.source,
        metarStation: input.source === 'metar' ? input.metarStation : null,
        setAt: dayjs().toISOString(),
        fromReplay: !given && isReplay,
    }
}
