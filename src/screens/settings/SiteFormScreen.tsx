import ActionButton from '@vario/components/atoms/ActionButton'
import Choice from '@vario/components/atoms/Choice'
import Confirmation from '@vario/components/molecules/common/Confirmation'
import FieldRow from '@vario/components/atoms/FieldRow'
import FormField from '@vario/components/atoms/FormField'
import Page from '@vario/components/atoms/Page'
import type { RootRoutes } from '@vario/types/navigation'
import TitledCard from '@vario/components/atoms/TitledCard'
import UnsavedGuard from '@vario/components/molecules/common/UnsavedGuard'
import { useDeleteSite } from '@vario/hooks/altimeter-actions/use-delete-site'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useForm } from 'react-hook-form'
import { useSaveSite } from '@vario/hooks/altimeter-actions/use-save-site'
import { useSites } from '@vario/hooks/reads/altimeter'
import { useUnits } from '@vario/hooks/reads/preferences'
import { zodResolver } from '@hookform/resolvers/zod'
import React, { useState } from 'react'
import { type RouteProp, useRoute } from '@react-navigation/native'
import {
    degreesText,
    siteFields,
    siteSchema,
} from '@vario/utils/altimeter-forms'

const KINDS = [
    { value: 'start', label: 'Start' },
    { value: 'landing', label: 'Landing' },
] as const
const MAX_NAME_LENGTH = 60
const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true }

const SiteFormScreen: React.FC = () => {
    const { params } = useRoute<RouteProp<RootRoutes, 'SiteForm'>>()
    const { altitude } = useUnits()
    const site = useSites().find(({ id }) => id === params?.siteId)
    const { position, altitudeM, gnssMslM } = useFlightState(state => state)
    const save = useSaveSite()
    const remove = useDeleteSite()
    const [deleting, setDeleting] = useState(false)
    const { control, formState, handleSubmit, setValue, watch } = useForm({
        defaultValues: siteFields(altitude, site ?? params),
        resolver: zodResolver(siteSchema(altitude)),
    })

    const takePosition = (): void => {
        if (!position) return
        setValue('lat', degreesText(position.lat), AS_IF_TYPED)
        setValue('lon', degreesText(position.lon), AS_IF_TYPED)
        if (gnssMslM !== null && altitudeM !== null)
            setValue(
                'elevM',
                String(Math.round(altitude.fromStored(altitudeM))),
                AS_IF_TYPED,
            )
    }

    return (
        <Page
            footer={
                <ActionButton
                    label="Save"
                    busy={save.isPending}
                    onPress={handleSubmit(fields =>
                        save.mutate({ ...fields, id: site?.id }),
                    )}
                />
            }>
            <TitledCard>
                <FormField
                    control={control}
                    name="name"
                    label="Name"
                    autoCapitalize="words"
                    maxLength={MAX_NAME_LENGTH}
                />
                <Choice
                    label="Kind of site"
                    options={KINDS}
                    value={watch('kind')}
                    onChange={kind => setValue('kind', kind, AS_IF_TYPED)}
                />
            </TitledCard>
            <TitledCard hint="Decimal degrees, with a minus for south and west. The elevation is above sea level.">
                <FieldRow>
                    <FormField
                        control={control}
                        name="lat"
                        label="Latitude"
                        keypad="signed"
                    />
                    <FormField
                        control={control}
                        name="lon"
                        label="Longitude"
                        keypad="signed"
                    />
                </FieldRow>
                <FormField
                    control={control}
                    name="elevM"
                    label="Elevation"
                    keypad="signed"
                    unit={altitude.unit}
                />
                <ActionButton
                    kind="outline"
                    icon="crosshairs-gps"
                    label={position ? 'Use my position' : 'No position yet'}
                    disabled={!position}
                    onPress={takePosition}
                />
            </TitledCard>
            {site && (
                <ActionButton
                    kind="plain"
                    destructive
                    label="Delete site"
                    onPress={() => setDeleting(true)}
                />
            )}
            <Confirmation
                visible={deleting}
                title={`Delete ${site?.name}?`}
                message="Flights from this site stay in the flight book."
                confirmLabel="Delete"
                destructive
                onConfirm={() => site && remove.mutate(site.id)}
                onClose={() => setDeleting(false)}
            />
            <UnsavedGuard
                dirty={formState.isDirty}
                saved={save.isSuccess || remove.isSuccess}
            />
        </Page>
    )
}

export default SiteFormScreen
