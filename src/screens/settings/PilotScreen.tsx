import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import FormField from '@vario/components/atoms/FormField'
import Page from '@vario/components/atoms/Page'
import TitledCard from '@vario/components/atoms/TitledCard'
import UnsavedGuard from '@vario/components/molecules/common/UnsavedGuard'
import { useForm } from 'react-hook-form'
import { usePilot } from '@vario/hooks/reads/preferences'
import { useSigningText } from '@vario/hooks/book-queries/use-signing'
import React, { useState } from 'react'

/** An IGC line holds 99 characters, and spelling out accents may lengthen a name. */
const MAX_LENGTH = 60

const PilotScreen: React.FC = () => {
    const [pilot, save] = usePilot()
    const [saved, setSaved] = useState(false)
    const { control, formState, handleSubmit } = useForm({
        defaultValues: pilot,
    })
    const submit = handleSubmit(({ name, glider }) =>
        save(
            { name: name.trim(), glider: glider.trim() },
            { onSuccess: () => setSaved(true) },
        ),
    )

    return (
        <Page footer={<ActionButton label="Save" onPress={submit} />}>
            <TitledCard hint="They go into the header of each new IGC file, which allows only plain Latin letters. An imported flight with another name stays out of your totals.">
                <FormField
                    control={control}
                    name="name"
                    label="Pilot name"
                    autoCapitalize="words"
                    maxLength={MAX_LENGTH}
                />
                <FormField
                    control={control}
                    name="glider"
                    label="Glider"
                    autoCapitalize="words"
                    maxLength={MAX_LENGTH}
                />
            </TitledCard>
            <TitledCard title="Signature">
                <Copy>{useSigningText()}</Copy>
            </TitledCard>
            <UnsavedGuard dirty={formState.isDirty} saved={saved} />
        </Page>
    )
}

export default PilotScreen
