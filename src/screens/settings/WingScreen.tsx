import ActionButton from '@vario/components/atoms/ActionButton'
import Choice from '@vario/components/atoms/Choice'
import FormField from '@vario/components/atoms/FormField'
import Page from '@vario/components/atoms/Page'
import TitledCard from '@vario/components/atoms/TitledCard'
import UnsavedGuard from '@vario/components/molecules/common/UnsavedGuard'
import { WING_PRESETS } from '@vario/engine/terrain/wing'
import { useForm } from 'react-hook-form'
import { useUnits } from '@vario/hooks/reads/preferences'
import { useWing } from '@vario/hooks/reads/terrain'
import { zodResolver } from '@hookform/resolvers/zod'
import React, { useState } from 'react'
import { wingFields, wingRules } from '@vario/utils/wing-form'

const KINDS = [
    { value: 'paraglider', label: 'Paraglider' },
    { value: 'hangGlider', label: 'Hang glider' },
] as const

const WingScreen: React.FC = () => {
    const units = useUnits()
    const [wing, save] = useWing()
    const [saved, setSaved] = useState(false)
    const { control, formState, handleSubmit, reset, watch } = useForm({
        defaultValues: wingFields(wing, units),
        resolver: zodResolver(wingRules(units)),
        mode: 'onTouched',
    })
    const submit = handleSubmit(values =>
        save(values, { onSuccess: () => setSaved(true) }),
    )

    return (
        <Page footer={<ActionButton label="Save" onPress={submit} />}>
            <TitledCard
                title="Preset"
                hint="Choosing one fills in the figures below.">
                <Choice
                    label="Kind of wing"
                    options={KINDS}
                    value={watch('kind')}
                    onChange={kind =>
                        reset(wingFields(WING_PRESETS[kind], units), {
                            keepDefaultValues: true,
                        })
                    }
                />
            </TitledCard>
            <TitledCard
                title="Glide"
                hint="In still air at trim. Reach and arrival height add the wind, but not sinking air, so enter a little less than the maker claims.">
                <FormField
                    control={control}
                    name="glideRatio"
                    label="Glide ratio"
                    keypad="decimal"
                    unit=": 1"
                />
                <FormField
                    control={control}
                    name="trimKmh"
                    label="Trim speed"
                    keypad="decimal"
                    unit={units.speed.unit}
                />
            </TitledCard>
            <TitledCard
                title="Safety"
                hint="A glide is clear only with this much height over every ridge and the target. Terrain data reads sharp summits tens of metres too low, and knows no trees or cables.">
                <FormField
                    control={control}
                    name="marginM"
                    label="Safety margin"
                    keypad="decimal"
                    unit={units.altitude.unit}
                />
            </TitledCard>
            <UnsavedGuard dirty={formState.isDirty} saved={saved} />
        </Page>
    )
}

export default WingScreen
