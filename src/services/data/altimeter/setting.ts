import type { Base } from '@vario/services/data/base'
import type { Settings } from '@vario/services/local/settings'
import type { Site } from '@vario/types/geo'
import dayjs from 'dayjs'
import type {
    AltimeterMode,
    AltimeterSetting,
    Qnh,
} from '@vario/types/altimeter'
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

const change = (
    { altimeter }: Settings,
    part: Partial<AltimeterSetting>,
): Promise<void> => altimeter.set({ ...altimeter.get(), ...part })

const measureQnh = (baroAltM: number | null, knownM: number): number => {
    if (baroAltM === null)
        throw new Error(
            'There is no pressure reading, so the altimeter cannot be set from a height',
        )
    return qnhForAltitude(baroAltM, knownM)
}

/** A site also becomes the zero of QFE. Resolves to the new QNH; a refusal keeps the old one. */
export const setQnh = async (
    { settings, status, computer }: Base,
    input: QnhInput,
): Promise<number> => {
    const given = 'qnhHpa' in input
    const qnhHpa = given
        ? input.qnhHpa
        : measureQnh(
              computer.state.baroAltM,
              input.source === 'site' ? input.site.elevM : input.altitudeM,
          )
    if (!(qnhHpa >= MIN_QNH_HPA && qnhHpa <= MAX_QNH_HPA))
        throw new Error(
            `That makes QNH ${Math.round(qnhHpa)} hPa, but it must be between ${MIN_QNH_HPA} and ${MAX_QNH_HPA}`,
        )
    const qnh: Qnh = {
        qnhHpa,
        source: input.source,
        metarStation: input.source === 'metar' ? input.metarStation : null,
        setAt: dayjs().toISOString(),
        fromReplay: !given && status.replay.get() !== null,
    }
    await change(
        settings,
        input.source === 'site' ? { qnh, qfeSiteId: input.site.id } : { qnh },
    )
    return qnhHpa
}

export const clearQnh = (settings: Settings): Promise<void> =>
    change(settings, { qnh: null })

export const setAltimeterMode = (
    settings: Settings,
    mode: AltimeterMode,
): Promise<void> => change(settings, { mode })

export const chooseQfeSite = (
    settings: Settings,
    qfeSiteId: string,
): Promise<void> => change(settings, { mode: 'QFE', qfeSiteId })
