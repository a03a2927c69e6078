import type { Quantity } from '@vario/utils/units'
import { useUnits } from '@vario/hooks/reads/preferences'
import { zodResolver } from '@hookform/resolvers/zod'
import { type Control, useForm } from 'react-hook-form'
import {
    type ParsedSound,
    type SoundFields,
    pointFields,
    soundFields,
    soundSchema,
    thresholdsSchema,
    typedPoint,
} from '@vario/utils/sound-form'
import type { ProfileDraft, SoundProfile, TonePoint } from '@vario/types/sound'
import { useEffect, useMemo } from 'react'

export interface SoundForm {
    control: Control<SoundFields, unknown, ParsedSound>
    /** The profile as edited. A part that is typed wrongly keeps an earlier value. */
    draft: ProfileDraft
    selected: number
    changed: boolean
    valid: boolean
    /** Replaces the curve, and puts one of its points in the number fields. */
    setCurve: (points: TonePoint[], selected: number) => void
    revert: () => void
    /** Gives the way to put the present edits back: a failed save restores the old profile, which resets the form. */
    keepEdits: () => () => void
}

const contentOf = (
    { name, thresholds, points }: SoundFields,
    climb: Quantity,
): string =>
    JSON.stringify([
        name,
        thresholds,
        points.map(point => pointFields(climb, point)),
    ])

/** Edits a profile; it starts anew whenever `profile` changes. */
export const useSoundForm = (profile: SoundProfile): SoundForm => {
    const { climb } = useUnits()
    const saved = useMemo(() => soundFields(climb, profile), [climb, profile])
    const { control, watch, setValue, trigger, reset } = useForm<
        SoundFields,
        unknown,
        ParsedSound
    >({
        values: saved,
        resolver: (fields, context, options) =>
            zodResolver(soundSchema(climb, fields))(fields, context, options),
    })

    // A change in one field can make another wrong, so each change checks them all.
    useEffect(() => watch(() => void trigger()).unsubscribe, [watch, trigger])

    const fields = watch()
    const { liftMs, preLiftMs, sinkMs } =
        thresholdsSchema(climb).safeParse(fields.thresholds).data ?? profile
    const points = fields.points.map((point, index) =>
        index === fields.selected ? typedPoint(climb, fields) : point,
    )
    const draft = {
        id: profile.id,
        name: fields.name.trim(),
        liftMs,
        preLiftMs,
        sinkMs,
        points,
    }
    const valid = soundSchema(climb, fields).safeParse(fields).success
    const edited = soundFields(climb, { ...profile, ...draft, preset: false })

    return {
        control,
        draft,
        selected: fields.selected,
        valid,
        changed: !valid || contentOf(edited, climb) !== contentOf(saved, climb),
        setCurve: (curve, selected) => {
            setValue('points', curve)
            setValue('selected', selected)
            setValue('point', pointFields(climb, curve[selected]))
        },
        revert: () => reset(saved),
        keepEdits: () => {
            const edits = {
                ...fields,
                thresholds: { ...fields.thresholds },
                point: { ...fields.point },
            }
            return () => reset(edits)
        },
    }
}
