import type { SettingSpec } from './settings/spec'
import { z } from 'zod'
import { Allow, parse } from 'partial-json'

export interface DecodedSetting<Value> {
    value: Value
    /** What had to be left out: some records or fields, or everything. */
    loss: 'none' | 'part' | 'all'
}

const envelopeSchema = z.object({ version: z.int().min(1), value: z.unknown() })

const versionOf = ({ migrations = [] }: SettingSpec<unknown>): number =>
    migrations.length + 1

const isObject = (value: unknown): value is Record<PropertyKey, unknown> =>
    typeof value === 'object' && value !== null

/** The record that a cut fell in may look valid, as a route with half its waypoints. A whole one reads as it was written. */
const wholeRecords = (value: unknown, text: string): unknown => {
    if (Array.isArray(value))
        return value.filter(record => text.includes(JSON.stringify(record)))
    if (!isObject(value)) return value
    return Object.fromEntries(
        Object.entries(value).map(([key, part]) => [
            key,
            wholeRecords(part, text),
        ]),
    )
}

const readJson = (text: string): { json: unknown; isCut: boolean } => {
    try {
        return { json: JSON.parse(text), isCut: false }
    } catch {
        return {
            json: wholeRecords(parse(text, Allow.COLLECTION), text),
            isCut: true,
        }
    }
}

/** Drops the record that `path` lies in or, outside any list, gives its field the initial value. */
const without = (
    value: unknown,
    [key, ...rest]: PropertyKey[],
    initial: unknown,
): unknown => {
    if (key === undefined || !isObject(value)) return initial
    if (Array.isArray(value)) return value.filter((_, at) => at !== key)
    const usual = isObject(initial) ? initial[key] : undefined
    const isInList = rest.some(step => typeof step === 'number')
    if (!isInList && usual === undefined) return initial
    return {
        ...value,
        [key]: isInList ? without(value[key], rest, usual) : usual,
    }
}

export const encodeSetting = <Value>(
    spec: SettingSpec<Value>,
    value: Value,
): string => JSON.stringify({ version: versionOf(spec), value })

export const backedUp = <Value>(
    spec: SettingSpec<Value>,
    value: Value,
): Value => spec.forBackup?.(value) ?? value

/** Reads any earlier version, and whatever is whole in a damaged text. */
export const decodeSetting = <Value>(
    spec: SettingSpec<Value>,
    text: string,
): DecodedSetting<Value> => {
    const lost: DecodedSetting<Value> = { value: spec.initial, loss: 'all' }
    try {
        const { json, isCut } = readJson(text)
        const stored = envelopeSchema.parse(json)
        if (stored.version > versionOf(spec)) return lost
        let value = (spec.migrations ?? [])
            .slice(stored.version - 1)
            .reduce((old, step) => step(old), stored.value)
        for (
            let isWhole = !isCut;
            value !== spec.initial || isWhole;
            isWhole = false
        ) {
            const { success, data, error } = spec.schema.safeParse(value)
            if (success) return { value: data, loss: isWhole ? 'none' : 'part' }
            const mended = without(value, error.issues[0].path, spec.initial)
            if (JSON.stringify(mended) === JSON.stringify(value)) break
            value = mended
        }
        return lost
    } catch {
        return lost
    }
}
