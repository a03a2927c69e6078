import type { Site } from '@vario/types/geo'
import { computer } from '@vario/services/data/cockpit/computer'
import dayjs from 'dayjs'
import { defineSetting } from '@vario/services/local/settings'
import { replayStatus } from '@vario/services/data/cockpit/status'
import { z } from 'zod'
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

export const altimeterSetting = defineSetting<AltimeterSetting>(
    'altimeter',
    z.object({
        mode: z.enum(['QNH', 'QNE', 'QFE']),
        qfeSiteId: z.string().nullable(),
        qnh: z
            .object({
                qnhHpa: z.number().min(MIN_QNH_HPA).max(MAX_QNH_HPA),
                source: z.enum(['manual', 'knownAlt', 'site', 'metar']),
                metarStation: z.string().nullable(),
                setAt: z.iso.datetime(),
                fromReplay: z.boolean(),
            })
            .nullable(),
    }),
    { mode: 'QNH', qfeSiteId: null, qnh: null },
)

/** What a QNH can be set from. */
export type QnhInput =
    | { source: 'manual'; qnhHpa: number }
    | { source: 'metar'; qnhHpa: number; metarStation: string }
    | { source: 'knownAlt'; altitudeM: number }
    | { source: 'site'; site: Site }

const change = (part: Partial<AltimeterSetting>): Promise<void> =>
    altimeterSetting.set({ ...altimeterSetting.get(), ...part })

const measureQnh = (knownM: number): number => {
    const { baroAltM } = computer.state
    if (baroAltM === null)
        throw new Error(
            'There is no pressure reading, so the altimeter cannot be set from a height',
        )
    return qnhForAltitude(baroAltM, knownM)
}

/** A site also becomes the zero of QFE. Resolves to the new QNH; a refusal keeps the old one. */
export const setQnh = async (input: QnhInput): Promise<number> => {
    const given = 'qnhHpa' in input
    const qnhHpa = given
        ? input.qnhHpa
        : measureQnh(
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
        fromReplay: !given && replayStatus.get() !== null,
    }
    await change(
        input.source === 'site' ? { qnh, qfeSiteId: input.site.id } : { qnh },
    )
    return qnhHpa
}

export const clearQnh = (): Promise<void> => change({ qnh: null })

export const setAltimeterMode = (mode: AltimeterMode): Promise<void> =>
    change({ mode })

export const chooseQfeSite = (qfeSiteId: string): Promise<void> =>
    change({ mode: 'QFE', qfeSiteId })
