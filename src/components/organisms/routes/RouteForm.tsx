import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import FormField from '@vario/components/atoms/FormField'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import ListRow from '@vario/components/atoms/ListRow'
import Page from '@vario/components/atoms/Page'
import RouteEnding from './RouteEnding'
import TitledCard from '@vario/components/atoms/TitledCard'
import WaypointPicker from './WaypointPicker'
import { routeLengthKm } from '@vario/engine/navigation/route'
import { useSaveRoute } from '@vario/hooks/aero-actions/use-save-route'
import { useUnits } from '@vario/hooks/reads/preferences'
import { z } from 'zod'
import { zodResolver } from '@hookform/resolvers/zod'
import React, { useState } from 'react'
import type { Route, Waypoint } from '@vario/types/aero'
import { useFieldArray, useForm } from 'react-hook-form'

export interface RouteFormProps {
    /** Undefined for a new route. */
    route?: Route
    /** False for a route of an imported file, which is saved as a copy. */
    isOwn: boolean
}

const schema = z.object({
    name: z.string().trim().min(1, 'Give the route a name'),
    waypoints: z
        .array(z.custom<Waypoint>())
        .min(1, 'Add at least one waypoint'),
})

const RouteForm: React.FC<RouteFormProps> = ({ route, isOwn }) => {
    const units = useUnits()
    const save = useSaveRoute(route, { isOwn })
    const [isAdding, setAdding] = useState(false)
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(schema),
        defaultValues: {
            name: route?.name ?? '',
            waypoints: route?.waypoints ?? [],
        },
    })
    const { fields, append, remove, swap } = useFieldArray({
        control,
        name: 'waypoints',
        keyName: 'key',
    })
    const listError =
        formState.errors.waypoints?.root ?? formState.errors.waypoints

    return (
        <Page
            footer={
                <ActionButton
                    label={route && !isOwn ? 'Save as my route' : 'Save'}
                    busy={save.isPending}
                    onPress={handleSubmit(draft => save.mutate(draft))}
                />
            }>
            <FormField
                control={control}
                name="name"
                label="Route name"
                maxLength={120}
            />
            {fields.length > 0 ? (
                <TitledCard
                    flush
                    title="Waypoints"
                    hint={`Length ${units.distance.text(routeLengthKm(fields))}`}>
                    {fields.map(({ key, name, elevM }, index) => (
                        <ListRow
                            key={key}
                            title={`${index + 1}. ${name}`}
                            detail={units.altitude.text(elevM)}
                            end={
                                <>
                                    <GlyphButton
                                        icon="arrow-up"
                                        label={`Move ${name} up`}
                                        disabled={index === 0}
                                        onPress={() => swap(index, index - 1)}
                                    />
                                    <GlyphButton
                                        icon="arrow-down"
                                        label={`Move ${name} down`}
                                        disabled={index === fields.length - 1}
                                        onPress={() => swap(index, index + 1)}
                                    />
                                    <GlyphButton
                                        icon="close"
                                        label={`Remove ${name}`}
                                        onPress={() => remove(index)}
                                    />
                                </>
                            }
                        />
                    ))}
                </TitledCard>
            ) : null}
            {listError?.message ? (
                <Copy role="alert" tone="danger">
                    {listError.message}
                </Copy>
            ) : null}
            <ActionButton
                kind="outline"
                icon="plus"
                label="Add waypoint"
                onPress={() => setAdding(true)}
            />
            <WaypointPicker
                visible={isAdding}
                title="Add waypoint"
                near={fields[fields.length - 1] ?? null}
                onPick={append}
                onClose={() => setAdding(false)}
            />
            <RouteEnding
                ownId={isOwn ? route?.id : undefined}
                isChanged={formState.isDirty}
                isSaved={save.isSuccess}
            />
        </Page>
    )
}

export default RouteForm
