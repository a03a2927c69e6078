import type { Watchable } from '@vario/services/core/observable'
import { runtime } from '@vario/services/data/instance'
import { type Reducer, createAction } from '@reduxjs/toolkit'

/** A slice for each feature, which mirrors that feature's observables under their names. */
export const FEATURES = {
    flight: runtime.status,
    notices: {
        banners: runtime.notices.banners,
        preflight: runtime.notices.preflight,
    },
    thermals: runtime.thermals.readings,
    altimeter: runtime.altimeter.readings,
    terrain: runtime.groundBelow.readings,
    scoring: runtime.scoring.readings,
    trail: runtime.trail.readings,
    live: runtime.live.readings,
    life: runtime.life.readings,
    whereabouts: runtime.whereabouts.readings,
    external: runtime.externalVario.readings,
}

export type Feature = keyof typeof FEATURES

type ValuesOf<Sources> = {
    readonly [Name in keyof Sources]: Sources[Name] extends Watchable<
        infer Value
    >
        ? Value
        : never
}
type Slices = { readonly [Name in Feature]: ValuesOf<(typeof FEATURES)[Name]> }

const mapValues = <From, To>(
    from: object,
    change: (value: From, key: string) => To,
): Record<string, To> =>
    Object.fromEntries(
        Object.entries(from).map(([key, value]) => [key, change(value, key)]),
    )

const valuesOf = (sources: object): object =>
    mapValues(sources, (source: Watchable<unknown>) => source.get())

/** Brings the slices of these features up to date, all at one moment. */
export const readingsArrived = createAction(
    'readings/arrived',
    (features: readonly Feature[]) => ({
        payload: Object.fromEntries(
            features.map(name => [name, valuesOf(FEATURES[name])]),
        ),
    }),
)

/** Written without Immer, which would walk and freeze every track and outline in the readings. */
export const featureReducers = mapValues(
    FEATURES,
    (sources: object, name): Reducer<object> =>
        (state = valuesOf(sources), action) =>
            (readingsArrived.match(action) && action.payload[name]) || state,
) as { [Name in Feature]: Reducer<Slices[Name]> }
