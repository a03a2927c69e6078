import type { z } from 'zod'

/** How a setting is stored. Its name in the store is the name that it is exported by. */
export interface SettingSpec<Value> {
    /** For telling the pilot about it: "sites". */
    title: string
    /** The pilot's settings go into a backup; the phone's would be wrong on another phone. */
    owner: 'pilot' | 'phone'
    schema: z.ZodType<Value>
    initial: Value
    /** The first turns version 1 into 2, and so on. Add steps; never change one. */
    migrations?: readonly ((old: unknown) => unknown)[]
    /** The part of the pilot's value that holds on any phone and any day. */
    forBackup?(value: Value): Value
    /** Joins a backup's value to this phone's. Without it, a backup's is taken only where the pilot has set none. */
    merge?(here: Value, restored: Value): Value
}

/** Takes the value's type from the schema, or checks the schema against the type that is named. */
export const setting = <Value>(
    spec: Omit<SettingSpec<Value>, 'initial'> & { initial: NoInfer<Value> },
): SettingSpec<Value> => spec

/** Of two records with one id, this phone's stays. */
export const joinById = <Item extends { id: string }>(
    here: readonly Item[],
    restored: readonly Item[],
): Item[] => [
    ...here,
    ...restored.filter(({ id }) => !here.some(each => each.id === id)),
]
