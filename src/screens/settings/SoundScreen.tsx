import ActionButton from '@vario/components/atoms/ActionButton'
import ChipChoice from '@vario/components/molecules/common/ChipChoice'
import Confirmation from '@vario/components/molecules/common/Confirmation'
import CurveEditor from '@vario/components/organisms/sound/CurveEditor'
import FormField from '@vario/components/atoms/FormField'
import { MAX_NAME_LENGTH } from '@vario/utils/sound-form'
import Page from '@vario/components/atoms/Page'
import TitledCard from '@vario/components/atoms/TitledCard'
import ToneFiles from '@vario/components/organisms/sound/ToneFiles'
import ToneTestBar from '@vario/components/organisms/sound/ToneTestBar'
import UnsavedGuard from '@vario/components/molecules/common/UnsavedGuard'
import VolumeSliders from '@vario/components/organisms/sound/VolumeSliders'
import { useChooseProfile } from '@vario/hooks/sound-actions/use-choose-profile'
import { useDeleteProfile } from '@vario/hooks/sound-actions/use-delete-profile'
import { useSaveProfile } from '@vario/hooks/sound-actions/use-save-profile'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { useSoundForm } from '@vario/hooks/sound-actions/use-sound-form'
import { useSoundProfiles } from '@vario/hooks/sound-actions/use-sound-profiles'
import { useToneTest } from '@vario/hooks/sound-actions/use-tone-test'
import { useUnits } from '@vario/hooks/reads/preferences'
import React, { useState } from 'react'

const THRESHOLDS = [
    { key: 'liftMs', label: 'Lift' },
    { key: 'preLiftMs', label: 'Pre-lift' },
    { key: 'sinkMs', label: 'Sink' },
] as const

const SoundScreen: React.FC = () => {
    const { climb } = useUnits()
    const tell = useSnackbar()
    const { profiles, active } = useSoundProfiles()
    const save = useSaveProfile()
    const form = useSoundForm(active)
    const { control, draft, changed, valid } = form
    const choose = useChooseProfile()
    const remove = useDeleteProfile()

    const [testMs, setTestMs] = useState(1)
    const [playing, setPlaying] = useToneTest(draft, testMs)
    const [waiting, setWaiting] = useState<{ action: () => void } | null>(null)
    const [deleting, setDeleting] = useState(false)

    const replace = (action: () => void): void =>
        changed ? setWaiting({ action }) : action()

    return (
        <Page
            footer={
                <ToneTestBar
                    thresholds={draft}
                    climbMs={testMs}
                    playing={playing}
                    onClimb={setTestMs}
                    onPlaying={setPlaying}>
                    <ActionButton
                        label="Save"
                        disabled={!changed || !valid}
                        busy={save.isPending}
                        onPress={() =>
                            save.mutate(draft, {
                                onSuccess: ({ name }) =>
                                    tell(`Saved as ${name}`),
                                onError: form.keepEdits(),
                            })
                        }
                    />
                </ToneTestBar>
            }>
            <TitledCard title="Preset">
                <ChipChoice
                    label="Preset"
                    options={profiles}
                    chosenId={active.id}
                    onChoose={id => replace(() => choose.mutate(id))}
                />
            </TitledCard>
            <TitledCard
                title="Thresholds"
                hint="Beeps from lift upwards, soft ticks from pre-lift, and a low tone from sink downwards.">
                {THRESHOLDS.map(({ key, label }) => (
                    <FormField
                        key={key}
                        control={control}
                        name={`thresholds.${key}`}
                        label={label}
                        keypad="signed"
                        unit={climb.unit}
                    />
                ))}
            </TitledCard>
            <CurveEditor form={form} markMs={playing ? testMs : null} />
            {(changed || !active.preset) && (
                <TitledCard
                    title="Your profile"
                    hint={
                        active.preset
                            ? 'The preset stays as it is: Save adds your changes under this name.'
                            : undefined
                    }>
                    <FormField
                        control={control}
                        name="name"
                        label="Name"
                        maxLength={MAX_NAME_LENGTH}
                    />
                    {!active.preset && (
                        <ActionButton
                            kind="outline"
                            destructive
                            label="Delete profile"
                            onPress={() => setDeleting(true)}
                        />
                    )}
                </TitledCard>
            )}
            <VolumeSliders />
            <ToneFiles rule={valid ? draft : null} replace={replace} />
            <UnsavedGuard dirty={changed} />
            <Confirmation
                visible={waiting !== null}
                title="Discard changes?"
                message={`Your changes to ${active.name} have not been saved.`}
                confirmLabel="Discard"
                cancelLabel="Keep editing"
                destructive
                onConfirm={() => {
                    form.revert()
                    waiting?.action()
                }}
                onClose={() => setWaiting(null)}
            />
            <Confirmation
                visible={deleting}
                title={`Delete ${active.name}?`}
                message={`The vario will play ${profiles[0].name}.`}
                confirmLabel="Delete"
                destructive
                onConfirm={() => remove.mutate(active.id)}
                onClose={() => setDeleting(false)}
            />
        </Page>
    )
}

export default SoundScreen
