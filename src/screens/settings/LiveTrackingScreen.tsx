import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import FormField from '@vario/components/atoms/FormField'
import type { LiveSession } from '@vario/types/live'
import Page from '@vario/components/atoms/Page'
import React from 'react'
import ShareCodeCard from '@vario/components/organisms/live/ShareCodeCard'
import TitledCard from '@vario/components/atoms/TitledCard'
import ToggleRow from '@vario/components/atoms/ToggleRow'
import UnsavedGuard from '@vario/components/molecules/common/UnsavedGuard'
import dayjs from 'dayjs'
import { useForm } from 'react-hook-form'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { useSwitchLiveTracking } from '@vario/hooks/live-actions/use-switch-live-tracking'
import { zodResolver } from '@hookform/resolvers/zod'
import {
    INTERVAL_S,
    type LiveSettings,
    liveSettingsForm,
} from '@vario/formats/live/settings'
import { useLiveSession, useLiveSettings } from '@vario/hooks/reads/live'

const resolver = zodResolver(liveSettingsForm)

const asTyped = ({ intervalS, serverUrl }: LiveSettings) => ({
    intervalS: String(intervalS),
    serverUrl: serverUrl ?? '',
})

const statusOf = ({
    state,
    problem,
    pendingCount,
    lastSentAt,
}: LiveSession): string => {
    if (state === 'off') return 'Off: no position leaves this device'
    if (state === 'offline' || state === 'failing') {
        const why =
            state === 'offline'
                ? 'No network'
                : (problem ?? 'The server dropped the last position')
        return pendingCount > 0 ? `${pendingCount} queued: ${why}` : why
    }
    return lastSentAt
        ? `Last sent ${dayjs(lastSentAt).format('D MMM, HH:mm:ss')}`
        : 'Waiting for a position'
}

const LiveTrackingScreen: React.FC = () => {
    const session = useLiveSession()
    const { mutate: turn } = useSwitchLiveTracking()
    const { settings, builtInUrl, save } = useLiveSettings()
    const confirm = useSnackbar()
    const { control, handleSubmit, reset, formState } = useForm({
        resolver,
        mode: 'onTouched',
        defaultValues: asTyped(settings),
    })
    const submit = handleSubmit(typed =>
        save.mutate(typed, {
            onSuccess: () => {
                reset(asTyped(typed))
                confirm('Saved')
            },
        }),
    )

    return (
        <Page
            footer={
                <ActionButton
                    label="Save"
                    disabled={!formState.isDirty}
                    onPress={submit}
                />
            }>
            <UnsavedGuard dirty={formState.isDirty} />
            <TitledCard flush>
                <ToggleRow
                    icon="access-point"
                    title="Live track"
                    detail={statusOf(session)}
                    value={session.state !== 'off'}
                    onChange={on => turn(on)}
                />
            </TitledCard>
            <ShareCodeCard />
            <TitledCard title="Sending">
                <FormField
                    control={control}
                    name="intervalS"
                    label="Interval"
                    unit="s"
                    keypad="decimal"
                />
                <Copy variant="caption">
                    From {INTERVAL_S.min} to {INTERVAL_S.max} seconds between
                    positions.
                </Copy>
                <FormField
                    control={control}
                    name="serverUrl"
                    label="Server address"
                    keypad="url"
                />
                <Copy variant="caption">
                    {builtInUrl
                        ? `Leave it empty to use ${builtInUrl}.`
                        : 'Live tracking and METAR lookup need a server.'}{' '}
                    You and your viewers must use the same one.
                </Copy>
            </TitledCard>
        </Page>
    )
}

export default LiveTrackingScreen
