import * as SPECS from '@vario/models/settings'
import type { SettingSpec } from '@vario/models/settings/spec'
import type { TextStore } from '@vario/types/runtime'
import { reportError } from '@vario/services/core/faults'
import {
    type Observable,
    type Watchable,
    observable,
} from '@vario/services/core/observable'
import { decodeSetting, encodeSetting } from '@vario/models/setting-text'

/**
 * `unread`: the store has not answered, so what it holds is unknown and must not be written over.
 * `damaged` and `lost`: part or all of it was unreadable. That text has been set aside.
 */
export type SettingHealth = 'unread' | 'unset' | 'sound' | 'damaged' | 'lost'

const HEALTH_AFTER = { none: 'sound', part: 'damaged', all: 'lost' } as const

/** A small stored value. It has its initial value until it is loaded. */
export class Setting<Value> implements Watchable<Value> {
    readonly health = observable<SettingHealth>('unread')
    private readonly value: Observable<Value>

    constructor(
        private readonly store: TextStore,
        private readonly key: string,
        readonly spec: SettingSpec<Value>,
    ) {
        this.value = observable(spec.initial)
    }

    readonly get = (): Value => this.value.get()

    readonly watch = (listener: (value: Value) => void): (() => void) =>
        this.value.watch(listener)

    /** Takes effect at once. If it cannot be stored, the old value returns and this rejects. */
    readonly set = async (wanted: Value): Promise<void> => {
        if (this.health.get() === 'unread') {
            // Even if this reads it, `wanted` was made without knowing it.
            await this.load()
            throw new Error(
                `The stored ${this.spec.title} could not be read, so nothing was changed. Try again.`,
            )
        }
        const previous = this.get()
        const value = this.spec.schema.parse(wanted)
        this.value.set(value)
        try {
            await this.store.setItem(this.key, encodeSetting(this.spec, value))
        } catch (error) {
            if (this.get() === value) this.value.set(previous)
            throw error
        }
        this.health.set('sound')
    }

    /** Does nothing once it has been read. A failure shows in `health`. */
    async load(): Promise<void> {
        const { store, key, spec, health } = this
        if (health.get() !== 'unread') return
        try {
            const text = await store.getItem(key)
            if (health.get() !== 'unread') return
            if (text === null) return health.set('unset')
            const { value, loss } = decodeSetting(spec, text)
            this.value.set(value)
            if (loss !== 'none') {
                reportError(new SyntaxError(), key)
                await store.setItem(`unreadable/${key}`, text)
            }
            health.set(HEALTH_AFTER[loss])
        } catch (error) {
            reportError(error, key)
        }
    }
}

export type Settings = {
    readonly [Name in keyof typeof SPECS]: Setting<
        (typeof SPECS)[Name]['initial']
    >
}

export const openSettings = (store: TextStore): Settings =>
    Object.fromEntries(
        Object.entries<SettingSpec<unknown>>(SPECS).map(([name, spec]) => [
            name,
            new Setting(store, `setting/${name}`, spec),
        ]),
    ) as Settings

/** Each with its name, for work that is the same for all. */
export const everySetting = (
    settings: Settings,
): [string, Setting<unknown>][] =>
    Object.entries(settings) as [string, Setting<unknown>][]
